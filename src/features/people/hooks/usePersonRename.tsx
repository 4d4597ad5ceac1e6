import type { Person } from '@/domain/person';
import { findPeopleByName } from '@/domain/personMatch';
import { useOverlay } from '@/shared/ui/overlay/useOverlay';
import { recordsUpserted } from '@/store/datasetSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPeople } from '@/store/selectors';

import { RenameDialog } from '../components/RenameDialog';

import { usePersonMerge } from './usePersonMerge';
import { useSamePersonQuestion } from './useSamePersonQuestion';

/** Returns a function that asks for a new name, and offers a merge if someone else has it. */
export function usePersonRename(person: Person): () => Promise<void> {
  const dispatch = useAppDispatch();
  const showOverlay = useOverlay();
  const people = useAppSelector(selectPeople);
  const askSamePerson = useSamePersonQuestion();
  const requestMerge = usePersonMerge(person);

  return async () => {
    const displayName = await showOverlay<string>((close) => (
      <RenameDialog initialName={person.displayName} onClose={close} />
    ));
    if (displayName === null || displayName === person.displayName) {
      return;
    }
    const otherPeople = people.filter((other) => other.id !== person.id);
    const answer = await askSamePerson(displayName, findPeopleByName(otherPeople, displayName));
    if (answer === 'noMatch') {
      dispatch(recordsUpserted({ people: [{ ...person, displayName }] }));
    } else if (answer !== 'dismissed') {
      await requestMerge(answer);
    }
  };
}

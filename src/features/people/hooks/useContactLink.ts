import { useTranslation } from 'react-i18next';

import { linkPersonToContact, type Contact } from '@/domain/contact';
import type { Person } from '@/domain/person';
import { findLinkedPerson, findPartialMatches } from '@/domain/personMatch';
import { useRootNavigation } from '@/shared/navigation/routes';
import { useSnackbar } from '@/shared/ui/snackbar/useSnackbar';
import { recordsUpserted } from '@/store/datasetSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPeople } from '@/store/selectors';

import { usePersonMerge } from './usePersonMerge';
import { useSamePersonQuestion } from './useSamePersonQuestion';

/** Returns a function that links `person` to a contact, or offers a merge if it is saved already. */
export function useContactLink(
  person: Person,
  allContacts: Contact[],
): (contact: Contact) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const showSnackbar = useSnackbar();
  const people = useAppSelector(selectPeople);
  const askSamePerson = useSamePersonQuestion();
  const requestMerge = usePersonMerge(person);

  return async (contact) => {
    const otherPeople = people.filter((other) => other.id !== person.id);
    const answer =
      findLinkedPerson(otherPeople, contact) ??
      (await askSamePerson(
        contact.displayName,
        findPartialMatches(otherPeople, contact, allContacts),
      ));
    if (answer === 'noMatch') {
      dispatch(recordsUpserted({ people: [linkPersonToContact(person, contact)] }));
      navigation.popTo('PersonDetail', { personId: person.id });
      showSnackbar({ message: t('people.link.done', { name: contact.displayName }) });
    } else if (answer !== 'dismissed') {
      await requestMerge(linkPersonToContact(answer, contact));
    }
  };
}

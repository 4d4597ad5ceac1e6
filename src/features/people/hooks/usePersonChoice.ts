import { linkPersonToContact, type Contact } from '@/domain/contact';
import type { Person } from '@/domain/person';
import { findPartialMatches, findPeopleByName } from '@/domain/personMatch';
import { useRootNavigation } from '@/shared/navigation/routes';
import { recordsUpserted } from '@/store/datasetSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { personPicked } from '@/store/pendingPersonSlice';
import { selectPeople } from '@/store/selectors';

import { createUnsavedPerson } from '../model/peopleThunks';

import { useSamePersonQuestion } from './useSamePersonQuestion';

interface PersonChoice {
  choosePerson: (person: Person) => void;
  chooseContact: (contact: Contact) => Promise<void>;
  chooseName: (displayName: string) => Promise<void>;
}

/** Resolves a choice to one person, hands that person to the item form and closes the picker. */
export function usePersonChoice(allContacts: Contact[]): PersonChoice {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const people = useAppSelector(selectPeople);
  const askSamePerson = useSamePersonQuestion();

  function choosePerson(person: Person): void {
    // A second tap during the closing transition would otherwise close the form too.
    if (navigation.isFocused()) {
      dispatch(personPicked(person));
      navigation.goBack();
    }
  }

  async function chooseContact(contact: Contact): Promise<void> {
    const candidates = findPartialMatches(people, contact, allContacts);
    const answer = await askSamePerson(contact.displayName, candidates);
    if (answer === 'noMatch') {
      const newPerson = dispatch(createUnsavedPerson(contact.displayName));
      choosePerson(linkPersonToContact(newPerson, contact));
    } else if (answer !== 'dismissed') {
      // The link is stored now, so that the question is not repeated if the form is abandoned.
      const linkedPerson = linkPersonToContact(answer, contact);
      dispatch(recordsUpserted({ people: [linkedPerson] }));
      choosePerson(linkedPerson);
    }
  }

  async function chooseName(displayName: string): Promise<void> {
    const answer = await askSamePerson(displayName, findPeopleByName(people, displayName));
    if (answer !== 'dismissed') {
      choosePerson(answer === 'noMatch' ? dispatch(createUnsavedPerson(displayName)) : answer);
    }
  }

  return { choosePerson, chooseContact, chooseName };
}

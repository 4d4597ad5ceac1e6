import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contact } from '@/domain/contact';
import { filterByName } from '@/domain/nameSearch';
import { listUnsavedContacts } from '@/domain/personMatch';
import { useAppSelector } from '@/store/hooks';
import { selectPeople } from '@/store/selectors';

import { selectPersonEntriesByRecency, type PersonEntry } from '../model/peopleSelectors';
import type { Section } from '../model/sectionRows';

export type PickerEntry = PersonEntry | Contact;

/** Returns the saved people who match `query`, then the matching contacts who are not saved. */
export function usePickerSections(contacts: Contact[], query: string): Section<PickerEntry>[] {
  const { t } = useTranslation();
  const people = useAppSelector(selectPeople);
  const personEntries = useAppSelector(selectPersonEntriesByRecency);
  const unsavedContacts = useMemo(() => listUnsavedContacts(contacts, people), [contacts, people]);

  return [
    {
      key: 'people',
      title: t('personPicker.savedPeople'),
      entries: filterByName(personEntries, query),
    },
    {
      key: 'contacts',
      title: t('personPicker.contacts'),
      entries: filterByName(unsavedContacts, query),
    },
  ];
}

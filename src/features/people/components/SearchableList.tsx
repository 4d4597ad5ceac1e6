import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { filterByName, type NamedEntry } from '@/domain/nameSearch';
import { CardCell } from '@/shared/ui/CardCell';

import { ListMessage } from './ListMessage';
import { NameSearchField } from './NameSearchField';
import { SectionedList } from './SectionedList';

interface SearchableListProps<Entry> {
  searchLabel: string;
  /** Must not be empty: the list's only empty state is that of a search without a match. */
  entries: Entry[];
  renderEntry: (entry: Entry) => ReactNode;
  header?: ReactElement;
}

export function SearchableList<Entry extends NamedEntry & { id: string }>({
  searchLabel,
  entries,
  renderEntry,
  header,
}: SearchableListProps<Entry>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <NameSearchField label={searchLabel} value={query} onChangeText={setQuery} />
      <SectionedList
        sections={[{ key: 'matches', entries: filterByName(entries, query) }]}
        renderEntry={(entry, position) => <CardCell {...position}>{renderEntry(entry)}</CardCell>}
        query={query}
        ListHeaderComponent={header}
        ListEmptyComponent={<ListMessage message={t('people.noMatch')} />}
      />
    </>
  );
}

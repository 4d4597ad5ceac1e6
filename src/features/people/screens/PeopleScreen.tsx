import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '@/shared/navigation/routes';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { useAppSelector } from '@/store/hooks';

import { PersonRow } from '../components/PersonRow';
import { SearchableList } from '../components/SearchableList';
import { selectPersonEntriesByStatus } from '../model/peopleSelectors';

export function PeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const entries = useAppSelector(selectPersonEntriesByStatus);
  const openPerson = useCallback(
    (personId: string) => navigation.navigate('PersonDetail', { personId }),
    [navigation],
  );

  return (
    <Screen>
      <Header title={t('ui.tabs.people')} />
      {entries.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title={t('people.empty.title')}
          message={t('people.empty.message')}
          action={{
            label: t('people.empty.action'),
            icon: 'add-outline',
            onPress: () => navigation.navigate('ItemForm', {}),
          }}
        />
      ) : (
        <SearchableList
          searchLabel={t('people.search')}
          entries={entries}
          renderEntry={({ person }) => <PersonRow person={person} onPress={openPerson} />}
        />
      )}
    </Screen>
  );
}

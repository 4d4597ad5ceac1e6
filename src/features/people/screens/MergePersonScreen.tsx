import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPersonName } from '@/domain/personName';
import type { RootScreenProps } from '@/shared/navigation/routes';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { useAsyncAction } from '@/shared/ui/useAsyncAction';
import { useAppSelector } from '@/store/hooks';

import { SavedPersonRow } from '../components/SavedPersonRow';
import { SearchableList } from '../components/SearchableList';
import { usePersonMerge } from '../hooks/usePersonMerge';
import { useRoutePerson } from '../hooks/useRoutePerson';
import { selectPersonEntriesByName } from '../model/peopleSelectors';

export function MergePersonScreen({
  navigation,
  route,
}: RootScreenProps<'MergePerson'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const runAction = useAsyncAction();
  const source = useRoutePerson(route.params.personId);
  const entries = useAppSelector(selectPersonEntriesByName);
  const requestMerge = usePersonMerge(source);

  return (
    <Screen>
      <Header title={t('people.merge.action')} onBack={() => navigation.goBack()} />
      <SearchableList
        searchLabel={t('people.search')}
        entries={entries.filter((entry) => entry.id !== source.id)}
        renderEntry={({ person }) => (
          <SavedPersonRow person={person} onPress={() => runAction(() => requestMerge(person))} />
        )}
        header={
          <Text variant="control" color="textMuted" style={styles.instruction}>
            {t('people.merge.instruction', { name: formatPersonName(source) })}
          </Text>
        }
      />
    </Screen>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  instruction: { paddingHorizontal: spacing.sm, paddingBottom: spacing.md },
}));

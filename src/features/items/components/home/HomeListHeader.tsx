import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { useAppSelector } from '@/store/hooks';

import { selectHasReminders, selectIsSearchOpen } from '../../model/homeSelectors';
import { NotificationPermissionBanner } from '../NotificationPermissionBanner';

import { FilterBar } from './FilterBar';
import { SummaryCard } from './SummaryCard';

export function HomeListHeader(): ReactNode {
  const styles = useStyles(createStyles);
  const isSearchOpen = useAppSelector(selectIsSearchOpen);
  const hasReminders = useAppSelector(selectHasReminders);

  // During a search, the keyboard leaves room for the filters and the matches only.
  return (
    <View style={styles.header}>
      {!isSearchOpen && hasReminders && <NotificationPermissionBanner />}
      {!isSearchOpen && <SummaryCard />}
      <FilterBar />
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
}));

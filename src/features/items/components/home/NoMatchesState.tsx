import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/ui/EmptyState';
import { homeFilterChanged } from '@/store/homeFilterSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import {
  selectAreAllItemsReturned,
  selectSearchMatches,
  selectSearchText,
} from '../../model/homeSelectors';

export function NoMatchesState(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasSearchText = useAppSelector((state) => selectSearchText(state).trim() !== '');
  const count = useAppSelector((state) => selectSearchMatches(state).length);
  const areAllItemsReturned = useAppSelector(selectAreAllItemsReturned);
  const title = t('home.noMatches.title');

  function clearFilters(): void {
    dispatch(homeFilterChanged({ direction: 'all', status: 'all' }));
  }

  if (!hasSearchText) {
    return (
      <EmptyState
        icon="file-tray-outline"
        title={title}
        message={t(
          `home.noMatches.${areAllItemsReturned ? 'allReturnedMessage' : 'filterMessage'}`,
        )}
        action={{ label: t('home.noMatches.showAll'), variant: 'outline', onPress: clearFilters }}
      />
    );
  }
  if (count === 0) {
    return (
      <EmptyState icon="search-outline" title={title} message={t('home.noMatches.searchMessage')} />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title={title}
      message={t('home.noMatches.hiddenMatches', { count })}
      action={{ label: t('home.noMatches.showMatches', { count }), onPress: clearFilters }}
    />
  );
}

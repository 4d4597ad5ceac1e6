import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/ui/Badge';
import { Header } from '@/shared/ui/Header';
import { IconButton } from '@/shared/ui/IconButton';
import { homeFilterChanged } from '@/store/homeFilterSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectTotals } from '@/store/selectors';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const overdueCount = useAppSelector((state) => selectTotals(state).overdueCount);

  return (
    <Header title={t('common.appName')}>
      {overdueCount > 0 && (
        <Badge
          tone="danger"
          icon="alert-circle-outline"
          label={t('common.overdueCount', { count: overdueCount })}
        />
      )}
      <IconButton
        icon="search-outline"
        label={t('home.search')}
        onPress={() => dispatch(homeFilterChanged({ searchText: '' }))}
      />
    </Header>
  );
}

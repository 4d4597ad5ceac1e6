import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useRootNavigation } from '@/shared/navigation/routes';
import { AddButton } from '@/shared/ui/AddButton';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { homeFilterChanged, selectHomeFilter } from '@/store/homeFilterSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectItems } from '@/store/selectors';
import type { RootState } from '@/store/storeTypes';

import { HomeHeader } from '../components/home/HomeHeader';
import { HomeList } from '../components/home/HomeList';
import { SearchHeader } from '../components/home/SearchHeader';
import { selectIsSearchOpen } from '../model/homeSelectors';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const hasItems = useAppSelector((state) => selectItems(state).length > 0);
  const isSearchOpen = useAppSelector(selectIsSearchOpen);
  const store = useStore<RootState>();

  function openForm(): void {
    // Read on press, so that a filter tap renders only the list.
    const { direction } = selectHomeFilter(store.getState());
    navigation.navigate('ItemForm', direction === 'all' ? {} : { direction });
  }

  function addFirstItem(): void {
    // The empty state shows no filters, so those from before the last deletion must not apply.
    dispatch(homeFilterChanged({ direction: 'all', status: 'outstanding', searchText: null }));
    navigation.navigate('ItemForm', {});
  }

  if (!hasItems) {
    return (
      <Screen>
        <Header title={t('common.appName')} />
        <EmptyState
          title={t('home.empty.title')}
          message={t('home.empty.message')}
          action={{ label: t('common.add'), icon: 'add-outline', onPress: addFirstItem }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {isSearchOpen ? <SearchHeader /> : <HomeHeader />}
      <HomeList />
      <AddButton label={t('home.addItem')} onPress={openForm} />
    </Screen>
  );
}

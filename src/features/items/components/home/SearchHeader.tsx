import { useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Header } from '@/shared/ui/Header';
import { SearchField } from '@/shared/ui/SearchField';
import { useAndroidBackHandler } from '@/shared/ui/useAndroidBackHandler';
import { homeFilterChanged } from '@/store/homeFilterSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { selectSearchText } from '../../model/homeSelectors';

export function SearchHeader(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const searchText = useAppSelector(selectSearchText);
  const isFocused = useIsFocused();
  const closeSearch = useCallback(
    () => dispatch(homeFilterChanged({ searchText: null })),
    [dispatch],
  );

  useAndroidBackHandler(isFocused ? closeSearch : null);

  return (
    <Header onClose={closeSearch}>
      <SearchField
        autoFocus
        label={t('home.searchItems')}
        value={searchText}
        onChangeText={(text) => dispatch(homeFilterChanged({ searchText: text }))}
        style={styles.field}
      />
    </Header>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});

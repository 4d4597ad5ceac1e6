import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';

import type { Item } from '@/domain/item';
import { List } from '@/shared/ui/List';
import { selectHomeFilter } from '@/store/homeFilterSlice';
import { useAppSelector } from '@/store/hooks';

import { selectVisibleItems } from '../../model/homeSelectors';
import { ItemRow } from '../ItemRow';

import { HomeListHeader } from './HomeListHeader';
import { NoMatchesState } from './NoMatchesState';

export function HomeList(): ReactNode {
  const items = useAppSelector(selectVisibleItems);
  const filter = useAppSelector(selectHomeFilter);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter]);

  return (
    <List
      ref={listRef}
      hasAddButton
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <ItemRow item={item} isFirst={index === 0} isLast={index === items.length - 1} />
      )}
      ListHeaderComponent={HomeListHeader}
      ListEmptyComponent={NoMatchesState}
    />
  );
}

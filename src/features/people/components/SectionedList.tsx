import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { List } from '@/shared/ui/List';
import { SectionHeader } from '@/shared/ui/SectionHeader';

import {
  buildSectionRows,
  type CellPosition,
  type Section,
  type SectionRow,
} from '../model/sectionRows';

interface SectionedListProps<Entry> extends Pick<
  FlashListProps<Entry>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent'
> {
  sections: Section<Entry>[];
  /** Returns a `CardCell` for `position`. */
  renderEntry: (entry: Entry, position: CellPosition) => ReactElement;
  /** The list scrolls to the top whenever this changes. */
  query?: string;
}

/** A virtualised list that draws each section as one card. */
export function SectionedList<Entry extends { id: string }>({
  sections,
  renderEntry,
  query,
  ...listProps
}: SectionedListProps<Entry>): ReactNode {
  const styles = useStyles(createStyles);
  const listRef = useRef<FlashListRef<SectionRow<Entry>>>(null);
  const rows = useMemo(() => buildSectionRows(sections), [sections]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderRow({ item: row }: { item: SectionRow<Entry> }): ReactElement {
    if (row.kind === 'header') {
      return (
        <View style={styles.header}>
          <SectionHeader title={row.title} />
        </View>
      );
    }
    return renderEntry(row.entry, { isFirst: row.isFirst, isLast: row.isLast });
  }

  return (
    <List
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      {...listProps}
    />
  );
}

function getRowKey(row: SectionRow<{ id: string }>): string {
  return row.kind === 'header' ? row.sectionKey : `${row.sectionKey}:${row.entry.id}`;
}

function getRowType(row: SectionRow<unknown>): string {
  return row.kind === 'header' ? row.kind : row.sectionKey;
}

const createStyles = defineStyles(({ spacing }) => ({
  header: { paddingTop: spacing.sm },
}));

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

import { SIZES } from '@/shared/theme/metrics';

import { ADD_BUTTON_OFFSET } from './AddButton';
import { useScrollPadding } from './useScrollPadding';

// FlashList's default anchors the first visible row, which scrolls the list when rows reorder.
const NO_SCROLL_ANCHORING = { disabled: true };
// FlashList mounts twice this distance off screen, and a filter change renders all of it again.
// Its default on a phone adds seven rows, as many as Home shows.
const DRAW_DISTANCE = 2 * SIZES.row;

interface ListProps<Row> extends Omit<FlashListProps<Row>, 'contentContainerStyle'> {
  ref?: Ref<FlashListRef<Row>>;
  /** Adds bottom padding, so that the last row scrolls clear of the `AddButton`. */
  hasAddButton?: boolean;
}

export function List<Row>({ hasAddButton = false, ...listProps }: ListProps<Row>): ReactNode {
  const padding = useScrollPadding(hasAddButton ? ADD_BUTTON_OFFSET : 0);

  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={padding}
      {...listProps}
    />
  );
}

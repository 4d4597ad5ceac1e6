import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type PressableProps } from 'react-native';

import { isMoneyItem, type Item } from '@/domain/item';
import { useBreakpoints } from '@/shared/theme/useBreakpoints';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { Badge } from '@/shared/ui/Badge';
import { DIRECTION_STYLES } from '@/shared/ui/directionStyles';
import { Icon } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import { useAppSelector, useFormatters } from '@/store/hooks';
import { selectPersonName, selectToday } from '@/store/selectors';

import { formatTitleSuffix, getStatusBadge } from '../model/itemText';

import { ItemThumbnail } from './ItemThumbnail';

// Only the note beside an amount is truncated. Item detail shows all of it.
const MAX_MONEY_TITLE_LINE_COUNT = 2;

interface ItemRowContentProps extends Pick<
  PressableProps,
  'onPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  item: Item;
  isPersonHidden: boolean;
}

export function ItemRowContent({
  item,
  isPersonHidden,
  ...pressableProps
}: ItemRowContentProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isCompactScreen } = useBreakpoints();
  const { formatDate, formatItemTitle } = useFormatters();
  const today = useAppSelector(selectToday);
  const personName = useAppSelector((state) =>
    isPersonHidden ? '' : selectPersonName(state, item.personId),
  );

  const { icon, color } = DIRECTION_STYLES[item.direction];
  const title = formatItemTitle(item);
  const titleSuffix = formatTitleSuffix(item);
  const directionText = t(
    `common.direction.${item.direction}.${isPersonHidden ? 'name' : 'person'}`,
  );
  const badge = getStatusBadge(item, today);
  const dueDateText = item.dueOn === null ? t('common.noDueDate') : formatDate(item.dueOn);
  // Below the "Returned" badge, a date without a prefix would read as the return date.
  const hasDatePrefix = item.status === 'returned' && item.dueOn !== null;
  const dateText = hasDatePrefix ? t('item.dueDate', { date: dueDateText }) : dueDateText;
  const accessibleName = [
    `${title} ${titleSuffix}`,
    `${directionText} ${personName}`,
    badge?.label,
    dateText,
  ]
    .filter((part) => part !== undefined)
    .map((part) => part.trim())
    .join(', ');
  const lineStartStyle = isCompactScreen ? styles.compactLineStart : styles.lineStart;
  // A prefixed date is long, so it moves to its own line rather than break the name.
  const directionWidthStyle = hasDatePrefix ? styles.compactLineStart : lineStartStyle;

  return (
    <ListRow
      testID="item-row"
      aria-label={accessibleName}
      leading={<ItemThumbnail item={item} />}
      {...pressableProps}
    >
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text
            variant="rowTitle"
            numberOfLines={isMoneyItem(item) ? MAX_MONEY_TITLE_LINE_COUNT : undefined}
            style={lineStartStyle}
          >
            {title}
            {titleSuffix !== '' && (
              <Text variant="control" color="textMuted">{` ${titleSuffix}`}</Text>
            )}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        <View style={styles.line}>
          <View style={[directionWidthStyle, styles.direction]}>
            <Icon name={icon} size="xs" color={color} />
            <Text variant="caption" color="textMuted" style={styles.person}>
              <Text variant="labelStrong" color={color}>
                {directionText}
              </Text>{' '}
              {personName}
            </Text>
          </View>
          <Text variant="caption" color="textMuted">
            {dateText}
          </Text>
        </View>
      </View>
    </ListRow>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  lines: { flex: 1, gap: spacing.xs },
  // The badge or date moves to its own line when it needs more than half the width.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  lineStart: { flexGrow: 1, flexBasis: '50%' },
  // Half of a compact line is too narrow for a large amount, so the text keeps its own width.
  compactLineStart: { flexGrow: 1, flexShrink: 1 },
  direction: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  person: { flexShrink: 1 },
}));

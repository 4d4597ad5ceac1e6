import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isMoneyItem, isOverdue, type Item } from '@/domain/item';
import { useBreakpoints } from '@/shared/theme/useBreakpoints';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { CategoryIcon } from '@/shared/ui/CategoryIcon';
import { DIRECTION_STYLES } from '@/shared/ui/directionStyles';
import { Text } from '@/shared/ui/Text';
import { useAppSelector, useFormatters } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import { getStatusBadge } from '../../model/itemText';

import { ReturnProgress } from './ReturnProgress';

interface ItemSummaryCardProps {
  item: Item;
}

export function ItemSummaryCard({ item }: ItemSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isCompactScreen, isLargeText } = useBreakpoints();
  const { formatItemTitle } = useFormatters();
  const today = useAppSelector(selectToday);
  const { category, direction, status } = item;
  const overdueBadge = isOverdue(item, today) ? getStatusBadge(item, today) : null;
  // An amount cannot wrap, so it needs the full width sooner than a title does.
  const isIconHidden = isMoneyItem(item) ? isCompactScreen : isLargeText;

  return (
    <Card>
      <View style={styles.header}>
        {!isIconHidden && <CategoryIcon category={category} size="large" />}
        <View style={styles.text}>
          <Text role="heading" variant="headline" selectable>
            {formatItemTitle(item)}
          </Text>
          <View style={styles.badges}>
            <Badge
              tone={direction}
              icon={DIRECTION_STYLES[direction].icon}
              label={t(`common.direction.${direction}.name`)}
            />
            <Badge label={t(`common.category.${category}`)} />
            {overdueBadge ? (
              <Badge {...overdueBadge} />
            ) : (
              <Badge label={t(`common.status.${status}`)} />
            )}
          </View>
        </View>
      </View>
      {status === 'outstanding' && <ReturnProgress item={item} />}
    </Card>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));

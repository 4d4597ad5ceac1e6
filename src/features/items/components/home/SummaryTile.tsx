import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Direction } from '@/domain/item';
import type { DirectionTotals } from '@/domain/totals';
import { SIZES } from '@/shared/theme/metrics';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { DIRECTION_STYLES } from '@/shared/ui/directionStyles';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { useFormatters } from '@/store/hooks';

interface SummaryTileProps {
  direction: Direction;
  totals: DirectionTotals;
  onPress: () => void;
}

export function SummaryTile({ direction, totals, onPress }: SummaryTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const { formatAmount } = useFormatters();

  const label = t(`home.summary.${direction}`);
  const amounts = totals.amounts.map(({ amountMinor, currency }) =>
    formatAmount(amountMinor, currency),
  );
  const hasOnlyMoney = totals.nonMoneyItemCount === 0 && amounts.length > 0;
  const values = hasOnlyMoney
    ? amounts
    : [t('common.itemCount', { count: totals.nonMoneyItemCount }), ...amounts];
  const [mainValue, ...additionalAmounts] = values;

  return (
    <Touchable
      aria-label={`${label} ${values.join(' + ')}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis: SIZES.summaryTile * fontScale }]}
    >
      <View style={styles.label}>
        <Icon name={DIRECTION_STYLES[direction].icon} size="xs" color="onSummary" />
        <Text variant="labelStrong" color="onSummary">
          {label}
        </Text>
      </View>
      <View style={styles.values}>
        <Text variant="heading" color="onSummary" style={styles.value}>
          {mainValue}
        </Text>
        {additionalAmounts.map((amount) => (
          <Text key={amount} variant="labelStrong" color="onSummary" style={styles.value}>
            {t('home.summary.additionalAmount', { amount })}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.summaryTile,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  value: { flexShrink: 1 },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Direction } from '@/domain/item';
import type { DirectionTotals } from '@/domain/totals';
import { SIZES, SPACING } from '@/shared/theme/metrics';
import { type TextVariant, TYPOGRAPHY } from '@/shared/theme/typography';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { DIRECTION_STYLES } from '@/shared/ui/directionStyles';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { useFormatters } from '@/store/hooks';

/** The average width of a character in a formatted amount, relative to the font size. */
const CHARACTER_WIDTH_EM = 0.58;

interface SummaryTileProps {
  direction: Direction;
  totals: DirectionTotals;
  /** Puts the additional amounts below the main value instead of beside it. */
  areAmountsBelow: boolean;
  onPress: () => void;
}

export function SummaryTile({
  direction,
  totals,
  areAmountsBelow,
  onPress,
}: SummaryTileProps): ReactNode {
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
  const [mainValue = '', ...additionalAmounts] = values;
  const additionalValues = additionalAmounts.map((amount) =>
    t('home.summary.additionalAmount', { amount }),
  );
  // The tiles share a row equally, and stack before an amount has to break.
  const minWidth = Math.max(
    SIZES.summaryTile,
    estimateTileWidth(mainValue, 'heading'),
    ...additionalValues.map((value) => estimateTileWidth(value, 'labelStrong')),
  );

  return (
    <Touchable
      aria-label={`${label} ${values.join(' + ')}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis: minWidth * fontScale }]}
    >
      <View style={styles.label}>
        <Icon name={DIRECTION_STYLES[direction].icon} size="xs" color="onSummary" />
        <Text variant="labelStrong" color="onSummary">
          {label}
        </Text>
      </View>
      <View style={styles.values}>
        <Text
          variant="heading"
          color="onSummary"
          style={areAmountsBelow ? styles.fullWidthValue : styles.value}
        >
          {mainValue}
        </Text>
        {additionalValues.map((value) => (
          <Text key={value} variant="labelStrong" color="onSummary" style={styles.value}>
            {value}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

function estimateTileWidth(text: string, variant: TextVariant): number {
  return text.length * TYPOGRAPHY[variant].fontSize * CHARACTER_WIDTH_EM + 2 * SPACING.md;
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
  fullWidthValue: { width: '100%' },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Direction } from '@/domain/item';
import type { DirectionTotals } from '@/domain/totals';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { useTheme } from '@/shared/theme/useTheme';
import { DIRECTION_STYLES } from '@/shared/ui/directionStyles';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { useFormatters } from '@/store/hooks';

interface DirectionTileProps {
  direction: Direction;
  totals: DirectionTotals;
}

/** Leads with the money totals, or with the item count when no money is outstanding. */
export function DirectionTile({ direction, totals }: DirectionTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { formatAmount } = useFormatters();
  const { icon, color, containerColor } = DIRECTION_STYLES[direction];

  const count = totals.nonMoneyItemCount;
  const hasMoney = totals.amounts.length > 0;
  const label = t(`people.detail.${direction}`);
  const values = hasMoney
    ? totals.amounts.map(({ amountMinor, currency }) => formatAmount(amountMinor, currency))
    : [t('people.detail.itemCount', { count })];
  const caption = hasMoney
    ? t('people.detail.additionalItemCount', { count })
    : t('people.detail.noMoney');

  return (
    <View
      accessible
      role="group"
      aria-label={[label, ...values, caption].join(', ')}
      style={[styles.tile, { backgroundColor: colors[containerColor] }]}
    >
      <View style={styles.label}>
        <Icon name={icon} size="xs" color={color} />
        <Text variant="labelStrong" color={color}>
          {label}
        </Text>
      </View>
      {values.map((value, index) => (
        <Text key={index} variant="heading" color={color} isTabular={hasMoney}>
          {value}
        </Text>
      ))}
      <Text variant="caption" color={color}>
        {caption}
      </Text>
    </View>
  );
}

const createStyles = defineStyles(({ radii, spacing }) => ({
  // Two tiles share a line equally, and each takes its own once either needs more than half.
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Direction } from '@/domain/item';
import type { DirectionTotals } from '@/domain/totals';
import { useBreakpoints } from '@/shared/theme/useBreakpoints';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { useTheme } from '@/shared/theme/useTheme';
import { DIRECTION_STYLES } from '@/shared/ui/directionStyles';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { useFormatters } from '@/store/hooks';

import { formatDirectionTotals } from '../model/personText';

interface DirectionTileProps {
  direction: Direction;
  totals: DirectionTotals;
}

export function DirectionTile({ direction, totals }: DirectionTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { isCompactScreen } = useBreakpoints();
  const formatters = useFormatters();
  const { icon, color, containerColor } = DIRECTION_STYLES[direction];
  const label = t(`people.detail.${direction}`);
  const { values, caption } = formatDirectionTotals(totals, formatters);

  return (
    <View
      accessible
      role="group"
      aria-label={[label, ...values, caption].join(', ')}
      style={[
        styles.tile,
        !isCompactScreen && styles.equalWidth,
        { backgroundColor: colors[containerColor] },
      ]}
    >
      <View style={styles.label}>
        <Icon name={icon} size="xs" color={color} />
        <Text variant="labelStrong" color={color}>
          {label}
        </Text>
      </View>
      {values.map((value, index) => (
        <Text key={index} variant="heading" color={color} isTabular>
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
  // The width follows the content, so the tiles stack before an amount has to break.
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  equalWidth: { minWidth: '48%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));

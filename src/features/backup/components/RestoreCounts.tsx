import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { TONES } from '@/shared/theme/tones';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { useTheme } from '@/shared/theme/useTheme';
import { Text } from '@/shared/ui/Text';

import type { RestoreSummary } from '../model/planRestore';

const COUNT_KEYS = ['newCount', 'updatedCount', 'unchangedCount'] as const;
/** Three tiles share a row at the default text size, and wrap as the text grows. */
const TILE_WIDTH_PERCENTAGE = 30;

export function RestoreCounts({ summary }: { summary: RestoreSummary }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const flexBasis = `${TILE_WIDTH_PERCENTAGE * fontScale}%` as const;

  return (
    <View style={styles.row}>
      {COUNT_KEYS.map((key) => {
        const value = summary[key];
        const label = t(`backup.restore.countLabel.${key}`);
        const isChange = key !== 'unchangedCount' && value > 0;
        const { foreground, background } = isChange ? TONES.accent : TONES.neutral;
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={t('backup.restore.countName', { label, value })}
            style={[styles.tile, { flexBasis, backgroundColor: colors[background] }]}
          >
            <Text variant="headline" color={foreground} isTabular>
              {t('backup.restore.count', { value })}
            </Text>
            <Text variant="label" color={foreground}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const createStyles = defineStyles(({ radii, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBreakpoints } from '@/shared/theme/useBreakpoints';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

import type { ExportFormat } from '../model/exportThunks';

export const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  zip: 'archive-outline',
  csv: 'grid-outline',
};

interface FileSummaryProps {
  icon: IconName;
  title: string;
  caption: string;
}

export function FileSummary({ icon, title, caption }: FileSummaryProps): ReactNode {
  const styles = useStyles(createStyles);
  const { isLargeText } = useBreakpoints();

  return (
    <View style={styles.row}>
      {!isLargeText && (
        <View style={styles.iconTile}>
          <Icon name={icon} size="lg" color="accent" />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.accentContainer,
  },
  text: { flex: 1, gap: spacing.xxs },
}));

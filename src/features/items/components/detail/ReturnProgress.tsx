import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getOriginalQuantity, getPartiallyReturnedQuantity, type Item } from '@/domain/item';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';
import { useFormatters } from '@/store/hooks';

import { formatQuantity, formatRemainder } from '../../model/itemText';

interface ReturnProgressProps {
  item: Item;
}

/** Renders nothing before the first partial return. */
export function ReturnProgress({ item }: ReturnProgressProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const formatters = useFormatters();
  const latestReturn = item.partialReturns.at(-1);

  if (latestReturn === undefined) {
    return null;
  }
  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <Text variant="labelStrong" style={styles.label}>
          {formatRemainder(item, formatters)}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.label}>
          {t('itemDetail.progress.latestReturn', {
            quantity: formatQuantity(item, latestReturn.quantity, formatters),
            date: formatters.formatDate(latestReturn.returnedOn),
          })}
        </Text>
      </View>
      <ProgressBar
        label={t('itemDetail.progress.label')}
        color={item.direction}
        progress={getPartiallyReturnedQuantity(item) / getOriginalQuantity(item)}
      />
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  progress: { gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
}));

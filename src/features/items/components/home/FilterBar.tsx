import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemFilter } from '@/domain/itemFilter';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { Chip } from '@/shared/ui/Chip';
import { useOptionSheet } from '@/shared/ui/overlay/useOptionSheet';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { homeFilterChanged, selectHomeFilter } from '@/store/homeFilterSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const STATUS_OPTIONS = ['outstanding', 'returned', 'all'] as const;

export function FilterBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const pickOption = useOptionSheet();
  const selectedDirection = useAppSelector((state) => selectHomeFilter(state).direction);
  const selectedStatus = useAppSelector((state) => selectHomeFilter(state).status);

  function getStatusLabel(status: ItemFilter['status']): string {
    return status === 'all' ? t('home.all') : t(`common.status.${status}`);
  }

  async function pickStatus(): Promise<void> {
    const status = await pickOption({
      title: t('home.statusSheetTitle'),
      options: STATUS_OPTIONS.map((value) => ({ value, label: getStatusLabel(value) })),
      selectedValue: selectedStatus,
    });
    if (status !== null) {
      dispatch(homeFilterChanged({ status }));
    }
  }

  return (
    <View style={styles.bar}>
      <SegmentedControl
        label={t('home.directionFilter')}
        segments={[
          { value: 'all', label: t('home.all') },
          { value: 'lent', label: t('common.direction.lent.name') },
          { value: 'borrowed', label: t('common.direction.borrowed.name') },
        ]}
        selectedValue={selectedDirection}
        onSelect={(direction) => dispatch(homeFilterChanged({ direction }))}
        style={styles.direction}
      />
      <Chip
        accessibleName={t('home.statusFilter')}
        label={getStatusLabel(selectedStatus)}
        trailingIcon="chevron-down-outline"
        onPress={() => void pickStatus()}
      />
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  direction: { flexGrow: 1 },
}));

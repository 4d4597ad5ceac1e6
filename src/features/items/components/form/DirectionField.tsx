import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DIRECTIONS, type Direction } from '@/domain/item';
import { DIRECTION_STYLES } from '@/shared/ui/directionStyles';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';

import type { UpdateDraft } from '../../hooks/useItemForm';

interface DirectionFieldProps {
  selectedDirection: Direction;
  updateDraft: UpdateDraft;
}

export const DirectionField = memo(function DirectionField({
  selectedDirection,
  updateDraft,
}: DirectionFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <SegmentedControl
      label={t('itemForm.direction')}
      segments={DIRECTIONS.map((value) => ({
        value,
        label: t(`common.direction.${value}.action`),
        icon: DIRECTION_STYLES[value].icon,
        fill: DIRECTION_STYLES[value].fill,
      }))}
      selectedValue={selectedDirection}
      onSelect={(direction) => updateDraft((draft) => ({ ...draft, direction }))}
      style={styles.control}
    />
  );
});

const styles = StyleSheet.create({
  control: { flex: 1 },
});

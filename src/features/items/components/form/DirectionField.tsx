import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DIRECTIONS } from '@/domain/item';
import { DIRECTION_STYLES } from '@/shared/ui/directionStyles';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';

import type { ItemForm } from '../../hooks/useItemForm';

export function DirectionField({ form }: { form: ItemForm }): ReactNode {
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
      selectedValue={form.draft.direction}
      onSelect={(direction) => form.updateDraft((draft) => ({ ...draft, direction }))}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  control: { flex: 1 },
});

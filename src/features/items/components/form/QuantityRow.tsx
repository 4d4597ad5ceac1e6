import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_QUANTITY } from '@/domain/item';
import { GroupedRow } from '@/shared/ui/GroupedRow';

import type { UpdateDraft } from '../../hooks/useItemForm';
import { QuantityStepper } from '../QuantityStepper';

interface QuantityRowProps {
  value: string;
  updateDraft: UpdateDraft;
}

export const QuantityRow = memo(function QuantityRow({
  value,
  updateDraft,
}: QuantityRowProps): ReactNode {
  const { t } = useTranslation();

  return (
    <GroupedRow
      icon="layers-outline"
      label={t('itemForm.quantity')}
      valueElement={
        <QuantityStepper
          value={value}
          maximum={MAX_QUANTITY}
          onChangeText={(quantityText) => updateDraft((draft) => ({ ...draft, quantityText }))}
        />
      }
    />
  );
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getOutstandingQuantity, isMoneyItem, type Item } from '@/domain/item';
import { Button } from '@/shared/ui/Button';
import { FieldError } from '@/shared/ui/FieldError';
import { GroupedRow } from '@/shared/ui/GroupedRow';
import { Sheet } from '@/shared/ui/overlay/Sheet';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { useFormatters } from '@/store/hooks';

import { usePartialReturnForm } from '../../hooks/usePartialReturnForm';
import { formatRemainder } from '../../model/itemText';
import { QuantityStepper } from '../QuantityStepper';

interface PartialReturnSheetProps {
  item: Item;
  onClose: () => void;
}

export function PartialReturnSheet({ item, onClose }: PartialReturnSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const form = usePartialReturnForm(item, onClose);
  const isMoney = isMoneyItem(item);
  const isAmountError = isMoney && form.error?.field === 'quantityText';

  return (
    <Sheet
      title={t('itemDetail.partialReturn.action')}
      onDismiss={onClose}
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      <Text color="textMuted">{formatRemainder(item, formatters)}</Text>
      {isMoney && (
        <TextField
          autoFocus
          label={t('itemDetail.partialReturn.amount')}
          variant="title"
          inputMode="decimal"
          value={form.quantityText}
          error={isAmountError ? form.error?.message : undefined}
          onChangeText={form.changeQuantityText}
          onSubmitEditing={form.submitForm}
        />
      )}
      <RowGroup>
        {!isMoney && (
          <GroupedRow
            icon="layers-outline"
            label={t('itemDetail.quantity')}
            valueElement={
              <QuantityStepper
                value={form.quantityText}
                maximum={getOutstandingQuantity(item)}
                onChangeText={form.changeQuantityText}
              />
            }
          />
        )}
        <GroupedRow
          icon="calendar-outline"
          label={t('itemDetail.returnedOn')}
          value={formatters.formatDateWithWeekday(form.returnedOn)}
          onPress={() => void form.pickReturnDate()}
        />
      </RowGroup>
      {!isAmountError && <FieldError message={form.error?.message} />}
    </Sheet>
  );
}

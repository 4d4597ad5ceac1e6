import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getOutstandingQuantity, isMoneyItem, type Item } from '@/domain/item';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { Button } from '@/shared/ui/Button';
import { GroupedRow } from '@/shared/ui/GroupedRow';
import { Sheet } from '@/shared/ui/overlay/Sheet';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { useFormatters } from '@/store/hooks';

import { usePartialReturnForm } from '../../hooks/usePartialReturnForm';
import { formatQuantity } from '../../model/itemText';
import { QuantityStepper } from '../QuantityStepper';
import { RowError } from '../RowError';

interface PartialReturnSheetProps {
  item: Item;
  onClose: () => void;
}

export function PartialReturnSheet({ item, onClose }: PartialReturnSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const formatters = useFormatters();
  const form = usePartialReturnForm(item, onClose);
  const isMoney = isMoneyItem(item);
  const outstandingQuantity = getOutstandingQuantity(item);
  const quantityError = form.error?.field === 'quantityText' ? form.error.message : undefined;
  const dateError = form.error?.field === 'returnedOn' ? form.error.message : undefined;

  return (
    <Sheet
      title={t('itemDetail.partialReturn.action')}
      onDismiss={onClose}
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      <Text color="textMuted">
        {t(`itemDetail.partialReturn.prompt.${isMoney ? 'amount' : 'units'}.${item.direction}`, {
          outstanding: formatQuantity(item, outstandingQuantity, formatters),
        })}
      </Text>
      {isMoney && (
        <TextField
          autoFocus
          label={t('itemDetail.partialReturn.amount')}
          variant="headline"
          inputMode="decimal"
          value={form.quantityText}
          error={quantityError}
          onChangeText={form.changeQuantityText}
          onSubmitEditing={form.submitForm}
          trailing={
            <Text variant="labelStrong" color="textMuted" style={styles.currency}>
              {item.currency}
            </Text>
          }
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
                maximum={outstandingQuantity}
                onChangeText={form.changeQuantityText}
              />
            }
          />
        )}
        {!isMoney && <RowError message={quantityError} />}
        <GroupedRow
          icon="calendar-outline"
          label={t('itemDetail.returnedOn')}
          value={formatters.formatDateWithWeekday(form.returnedOn)}
          onPress={() => void form.pickReturnDate()}
        />
        <RowError message={dateError} />
      </RowGroup>
    </Sheet>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  currency: { paddingHorizontal: spacing.md },
}));

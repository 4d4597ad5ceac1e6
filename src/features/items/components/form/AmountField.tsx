import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { Touchable } from '@/shared/ui/Touchable';

import { useCurrencyPicker } from '../../hooks/useCurrencyPicker';
import type { ItemForm } from '../../hooks/useItemForm';

export function AmountField({ form }: { form: ItemForm }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const pickCurrency = useCurrencyPicker();
  const { amountText, currency } = form.draft;

  async function changeCurrency(): Promise<void> {
    const choice = await pickCurrency({ selectedCurrency: currency });
    form.updateDraft((draft) => ({ ...draft, currency: choice?.currency ?? draft.currency }));
  }

  return (
    <TextField
      label={t('itemForm.amount')}
      isLabelHidden
      placeholder={`0${form.context.separators.decimalSeparator}00`}
      variant="headline"
      value={amountText}
      error={form.errors.amountText}
      onChangeText={(text) => form.updateDraft((draft) => ({ ...draft, amountText: text }))}
      autoFocus={amountText === ''}
      inputMode="decimal"
      trailing={
        <Touchable
          aria-label={t('currency.title')}
          accessibilityValue={{ text: currency }}
          onPress={() => void changeCurrency()}
          style={styles.currencyButton}
        >
          <Text variant="labelStrong" color="textMuted">
            {currency}
          </Text>
          <Icon name="chevron-down-outline" size="xs" color="textMuted" />
        </Touchable>
      }
    />
  );
}

const createStyles = defineStyles(({ sizes, spacing }) => ({
  currencyButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
}));

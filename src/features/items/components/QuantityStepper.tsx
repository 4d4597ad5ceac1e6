import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { parseWholeNumber } from '@/domain/digits';
import { SIZES } from '@/shared/theme/metrics';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { IconButton } from '@/shared/ui/IconButton';
import { TextInput } from '@/shared/ui/TextInput';

interface QuantityStepperProps {
  /** The text as typed. The caller validates it with `parseWholeNumber`. */
  value: string;
  /** The buttons step between 1 and `maximum`. */
  maximum: number;
  onChangeText: (value: string) => void;
}

export function QuantityStepper({ value, maximum, onChangeText }: QuantityStepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const quantity = parseWholeNumber(value) ?? 0;

  function stepQuantity(step: number): void {
    onChangeText(String(Math.min(quantity + step, maximum)));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove-outline"
        label={t('itemForm.decreaseQuantity')}
        variant="plain"
        isDisabled={quantity <= 1}
        onPress={() => stepQuantity(-1)}
      />
      <View style={[styles.inputContainer, { width: SIZES.touchTarget * Math.max(1, fontScale) }]}>
        <TextInput
          aria-label={t('itemForm.quantity')}
          variant="bodyStrong"
          value={value}
          onChangeText={onChangeText}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.input}
        />
      </View>
      <IconButton
        icon="add-outline"
        label={t('itemForm.increaseQuantity')}
        variant="plain"
        isDisabled={quantity >= maximum}
        onPress={() => stepQuantity(1)}
      />
    </View>
  );
}

const createStyles = defineStyles(({ borderWidths, colors, radii, spacing }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: radii.input,
    borderWidth: borderWidths.thin,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  inputContainer: { flexDirection: 'row' },
  input: { paddingHorizontal: spacing.xxs, textAlign: 'center' },
}));

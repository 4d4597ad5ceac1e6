import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countCodePoints } from '@/domain/text';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** Omits the line above the input. `label` remains the accessible name. */
  isLabelHidden?: boolean;
  error?: string;
  /** Shows a counter of code points beside the label. It does not truncate `value`. */
  characterLimit?: number;
  /** A control inside the border, after the text. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  characterLimit,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(inputProps.value);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Text variant="label" color="textMuted" style={styles.label}>
            {label}
          </Text>
          {characterLimit !== undefined && (
            <Text
              variant="label"
              color={length > characterLimit ? 'danger' : 'textMuted'}
              isTabular
            >
              {t('ui.characterCount', { length, limit: characterLimit })}
            </Text>
          )}
        </View>
      )}
      <View
        style={[styles.border, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const createStyles = defineStyles(({ borderWidths, colors, radii, sizes, spacing }) => ({
  field: { gap: spacing.xs },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  border: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    borderRadius: radii.input,
    borderWidth: borderWidths.thin,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // An outline thickens the border without moving the text.
  focused: {
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: borderWidths.focus,
    outlineOffset: -borderWidths.focus,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));

import { type ReactNode, type Ref, useState } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { MAX_FONT_SIZE_MULTIPLIERS, type TextVariant } from '@/shared/theme/typography';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { useTheme } from '@/shared/theme/useTheme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  variant?: TextVariant;
}

/** A borderless input whose text, cursor and keyboard follow the theme. */
export function TextInput({
  variant = 'body',
  value,
  onChangeText,
  style,
  ...inputProps
}: TextInputProps): ReactNode {
  const { colors, colorScheme, typography } = useTheme();
  const styles = useStyles(createStyles);
  // lineHeight is omitted, because it shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = typography[variant];

  // Inside an `Overlay`, `value` arrives one commit after the keystroke. React Native would revert
  // the native text in between, which moves the cursor and ends an IME composition.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function handleChangeText(newText: string): void {
    setText(newText);
    onChangeText?.(newText);
  }

  return (
    <NativeTextInput
      // iOS takes the cursor's colour from selectionColor. Android would draw an opaque highlight.
      selectionColor={Platform.select({ ios: colors.accent })}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textMuted}
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIERS[variant]}
      {...inputProps}
      value={text}
      onChangeText={handleChangeText}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        { fontFamily, fontSize },
        style,
      ]}
    />
  );
}

const createStyles = defineStyles(({ colors, sizes, spacing }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
  },
  multiline: {
    minHeight: sizes.multilineInput,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getIconFieldStyle } from '@/shared/theme/surface';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { useTheme } from '@/shared/theme/useTheme';
import { Button } from '@/shared/ui/Button';
import { FieldError } from '@/shared/ui/FieldError';
import { Icon } from '@/shared/ui/Icon';
import { TextInput } from '@/shared/ui/TextInput';

import { useNameValidation } from '../hooks/useNameValidation';

interface ManualNameFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  onFocus: () => void;
  onSubmit: (displayName: string) => void;
}

export function ManualNameField({
  value,
  onChangeText,
  onFocus,
  onSubmit,
}: ManualNameFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const { error, submitName, resetError } = useNameValidation(value, onSubmit);

  function handleFocus(): void {
    setIsFocused(true);
    onFocus();
  }

  function handleBlur(): void {
    setIsFocused(false);
    resetError();
  }

  return (
    <View style={styles.container}>
      <View
        style={[styles.field, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <Icon name="person-add-outline" color="accent" />
        <TextInput
          aria-label={t('personPicker.typeName')}
          accessibilityHint={error}
          placeholder={t('personPicker.typeName')}
          placeholderTextColor={isFocused ? colors.textMuted : colors.accent}
          variant="bodyStrong"
          value={value}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={onChangeText}
          onFocus={handleFocus}
          onBlur={handleBlur}
          onSubmitEditing={submitName}
        />
        {value !== '' && (
          <Button label={t('common.add')} variant="text" size="small" onPress={submitName} />
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const createStyles = defineStyles((theme) => ({
  container: { gap: theme.spacing.xs },
  field: getIconFieldStyle(theme),
  focused: { borderColor: theme.colors.accent },
  invalid: { borderColor: theme.colors.danger },
}));

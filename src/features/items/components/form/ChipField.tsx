import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow } from '@/shared/ui/ChipRow';
import { FieldError } from '@/shared/ui/FieldError';
import { Text } from '@/shared/ui/Text';

interface ChipFieldProps {
  label: string;
  /** Shown after `label`, so that the choice is visible when its chip is scrolled out of view. */
  value: string | undefined;
  error: string | undefined;
  children: ReactNode;
}

export function ChipField({ label, value, error, children }: ChipFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View>
      <Text variant="label" color="textMuted">
        {value === undefined ? label : t('itemForm.labelWithValue', { label, value })}
      </Text>
      <ChipRow>{children}</ChipRow>
      <FieldError message={error} />
    </View>
  );
}

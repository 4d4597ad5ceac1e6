import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerRequest, InlineDatePickerProps } from '@/services/datePicker';
import { useTheme } from '@/shared/theme/useTheme';

import { Button } from '../Button';

import { Sheet } from './Sheet';

interface DatePickerSheetProps {
  title: string;
  request: DatePickerRequest;
  InlinePicker: ComponentType<InlineDatePickerProps>;
  onClose: (value: Date | null) => void;
}

/** Done commits the shown value, because iOS sends no event for a tap on the selected day. */
export function DatePickerSheet({
  title,
  request,
  InlinePicker,
  onClose,
}: DatePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [value, setValue] = useState(request.value);

  return (
    <Sheet
      title={title}
      onDismiss={() => onClose(null)}
      footer={<Button label={t('ui.done')} onPress={() => onClose(value)} />}
    >
      <InlinePicker
        {...request}
        value={value}
        colorScheme={colorScheme}
        accentColor={colors.accent}
        onValueChange={setValue}
      />
    </Sheet>
  );
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePicker, DatePickerRequest, InlineDatePickerProps } from '@/services/datePicker';

export const deviceDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog }
    : { presentation: 'inline', InlinePicker };

async function openDialog(request: DatePickerRequest): Promise<Date | null> {
  if (request.mode !== 'datetime') {
    return openAndroidDialog(request.mode, request);
  }
  // Android has no combined dialog. The time dialog keeps the calendar date of its `value`.
  const pickedDate = await openAndroidDialog('date', request);
  return pickedDate === null ? null : openAndroidDialog('time', { value: pickedDate });
}

function openAndroidDialog(
  mode: 'date' | 'time',
  { value, minimumDate, maximumDate }: Omit<DatePickerRequest, 'mode'>,
): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, pickedValue) => resolve(pickedValue),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function InlinePicker({
  colorScheme,
  onValueChange,
  ...pickerProps
}: InlineDatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...pickerProps}
      // In `time` mode, the `inline` display is a small button that opens a popover.
      display={pickerProps.mode === 'time' ? 'spinner' : 'inline'}
      themeVariant={colorScheme}
      onValueChange={(_event, pickedValue) => onValueChange(pickedValue)}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

import type { ComponentType } from 'react';

export interface DatePickerRequest {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  /** Must not be after `maximumDate`: the native picker throws. */
  minimumDate?: Date;
  maximumDate?: Date;
}

export interface InlineDatePickerProps extends DatePickerRequest {
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onValueChange: (value: Date) => void;
}

/** iOS embeds its picker in the app's sheet. Android presents a system dialog. */
export type DatePicker =
  | { presentation: 'inline'; InlinePicker: ComponentType<InlineDatePickerProps> }
  | {
      presentation: 'dialog';
      /** Resolves to null when the user cancels. The limits constrain the date, not the time. */
      openDialog(request: DatePickerRequest): Promise<Date | null>;
    };

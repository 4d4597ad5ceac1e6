import type { DatePickerRequest } from '@/services/datePicker';

/**
 * Clamps `value` to the limits. When `minimumDate` is after `maximumDate` the native picker
 * throws, so both are dropped and the caller's validation explains why no value is accepted.
 */
export function constrainDatePickerRequest(request: DatePickerRequest): DatePickerRequest {
  const { mode, value, minimumDate, maximumDate } = request;
  if (minimumDate && maximumDate && minimumDate > maximumDate) {
    return { mode, value };
  }
  if (minimumDate && value < minimumDate) {
    return { ...request, value: minimumDate };
  }
  if (maximumDate && value > maximumDate) {
    return { ...request, value: maximumDate };
  }
  return request;
}

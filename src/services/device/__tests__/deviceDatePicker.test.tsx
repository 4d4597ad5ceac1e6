import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import type { DatePickerRequest, InlineDatePickerProps } from '@/services/datePicker';

import { deviceDatePicker } from '../deviceDatePicker';

import { describeOnPlatform } from './platform';

const INITIAL_VALUE = new Date(2027, 4, 10, 12, 0);
const PICKED_DATE = new Date(2027, 4, 14, 12, 0);
const PICKED_TIME = new Date(2027, 4, 14, 18, 30);
const LIMITS = { minimumDate: new Date(2027, 4, 1), maximumDate: new Date(2027, 4, 31) };

describeOnPlatform('android', () => {
  const openSpy = jest.spyOn(DateTimePickerAndroid, 'open');

  /** Each dialog takes the next of `results`: a date is picked, null dismisses, an error fails. */
  function openDialog(
    mode: DatePickerRequest['mode'],
    results: readonly (Date | Error | null)[],
  ): Promise<Date | null> {
    if (deviceDatePicker.presentation !== 'dialog') {
      throw new Error('Expected the dialog presentation');
    }
    openSpy.mockReset().mockImplementation(({ onValueChange, onDismiss, onError }) => {
      const result = results[openSpy.mock.calls.length - 1];
      if (result instanceof Date) {
        onValueChange?.({ nativeEvent: { timestamp: result.getTime(), utcOffset: 120 } }, result);
      } else if (result instanceof Error) {
        onError?.(result);
      } else {
        onDismiss?.();
      }
    });
    return deviceDatePicker.openDialog({ mode, value: INITIAL_VALUE, ...LIMITS });
  }

  test.each([
    ['date', [PICKED_DATE], PICKED_DATE],
    ['time', [PICKED_TIME], PICKED_TIME],
    ['datetime', [PICKED_DATE, PICKED_TIME], PICKED_TIME],
    ['date', [null], null],
    ['datetime', [null, PICKED_TIME], null],
    ['datetime', [PICKED_DATE, null], null],
  ] as const)('mode %s with the results %j resolves to %j', async (mode, results, expected) => {
    await expect(openDialog(mode, results)).resolves.toEqual(expected);
  });

  test('the date dialog receives the value and the limits', async () => {
    await openDialog('date', [PICKED_DATE]);

    expect(openSpy.mock.calls).toMatchObject([[{ mode: 'date', value: INITIAL_VALUE, ...LIMITS }]]);
  });

  test('mode datetime opens the time dialog on the picked date', async () => {
    await openDialog('datetime', [PICKED_DATE, PICKED_TIME]);

    expect(openSpy.mock.calls).toMatchObject([
      [{ mode: 'date' }],
      [{ mode: 'time', value: PICKED_DATE }],
    ]);
  });

  test('a dialog that cannot be presented rejects', async () => {
    await expect(openDialog('date', [new Error('No activity')])).rejects.toThrow('No activity');
  });
});

describeOnPlatform('ios', () => {
  function renderPicker(props: Partial<InlineDatePickerProps>): void {
    if (deviceDatePicker.presentation !== 'inline') {
      throw new Error('Expected the inline presentation');
    }
    render(
      <deviceDatePicker.InlinePicker
        mode="date"
        value={INITIAL_VALUE}
        colorScheme="light"
        accentColor="#15803D"
        onValueChange={jest.fn()}
        {...props}
      />,
    );
  }

  test.each([
    ['date', 'inline'],
    ['datetime', 'inline'],
    ['time', 'spinner'],
  ] as const)('mode %s uses the %s display', (mode, displayIOS) => {
    renderPicker({ mode });

    expect(screen.root.props).toMatchObject({ mode, displayIOS });
  });

  test('the picker follows the theme', () => {
    renderPicker({ colorScheme: 'dark', accentColor: '#4ADE80' });

    expect(screen.root.props).toMatchObject({ themeVariant: 'dark', accentColor: '#4ADE80' });
  });

  test('the picker receives the limits', () => {
    renderPicker(LIMITS);

    expect(screen.root.props).toMatchObject({
      minimumDate: Date.parse('2027-05-01T00:00+02:00'),
      maximumDate: Date.parse('2027-05-31T00:00+02:00'),
    });
  });

  test('a native change calls onValueChange with the date', () => {
    const onValueChange = jest.fn();
    renderPicker({ onValueChange });

    fireEvent(screen.root, 'change', { nativeEvent: { timestamp: PICKED_DATE.getTime() } });

    expect(onValueChange.mock.calls).toEqual([[PICKED_DATE]]);
  });
});

import { screen } from '@testing-library/react-native';

import type { DatePickerRequest } from '@/services/datePicker';
import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';
import { pressButton, submitDatePicker } from '@test/interactions';
import { openOverlay } from '@test/renderUi';

import { useDatePicker } from '../useDatePicker';

function openCalendar(
  limits: { minimum?: string; maximum?: string } = {},
  services?: FakeServices,
) {
  return openOverlay(
    useDatePicker,
    ({ pickCalendarDate }) => pickCalendarDate({ title: 'Due', value: '2027-05-10', ...limits }),
    services,
  );
}

describe('with an inline picker', () => {
  test.each([
    ['Done', '2027-05-10'],
    ['Close', null],
  ])('%s without a change resolves to %p', async (buttonName, expectedDate) => {
    const { user, result } = await openCalendar();

    await pressButton(user, buttonName);

    await expect(result).resolves.toBe(expectedDate);
  });

  test.each(['Pacific/Kiritimati', 'Europe/Berlin', 'Pacific/Pago_Pago'])(
    'the picked date is unchanged in %s',
    async (timeZone) => {
      setTimeZone(timeZone);
      const { user, result } = await openCalendar();

      await submitDatePicker(user, '2027-03-28');

      await expect(result).resolves.toBe('2027-03-28');
    },
  );

  test.each([
    [{ minimum: '2027-05-12' }, '2027-05-12'],
    [{ maximum: '2027-05-08' }, '2027-05-08'],
  ])('the initial value is clamped to %j', async (limits, expectedDate) => {
    const { user, result } = await openCalendar(limits);

    await pressButton(user, 'Done');

    await expect(result).resolves.toBe(expectedDate);
  });

  test('the limits are dropped when minimum is after maximum', async () => {
    const { user, result } = await openCalendar({ minimum: '2027-05-12', maximum: '2027-05-08' });

    await submitDatePicker(user, '2027-06-01');

    await expect(result).resolves.toBe('2027-06-01');
  });

  test('pickDateTime resolves to the picked instant', async () => {
    const { user, result } = await openOverlay(useDatePicker, ({ pickDateTime }) =>
      pickDateTime({ title: 'Reminder', value: new Date(2027, 4, 10, 9, 0) }),
    );

    await submitDatePicker(user, '2027-05-11 18:30');

    await expect(result).resolves.toEqual(new Date(2027, 4, 11, 18, 30));
  });

  test('pickTimeOfDay accepts a time that daylight saving time skips today', async () => {
    const services = createFakeServices({ now: new Date(2027, 2, 28, 12, 0) });
    const { user, result } = await openOverlay(
      useDatePicker,
      ({ pickTimeOfDay }) => pickTimeOfDay({ title: 'Time', value: { hour: 9, minute: 0 } }),
      services,
    );

    await submitDatePicker(user, '02:30');

    await expect(result).resolves.toEqual({ hour: 2, minute: 30 });
  });
});

describe('with a system dialog', () => {
  function openSystemDialog(openDialog: (request: DatePickerRequest) => Promise<Date | null>) {
    const services = createFakeServices();
    services.datePicker = { presentation: 'dialog', openDialog };
    return openCalendar({}, services);
  }

  test('the dialog receives local noon', async () => {
    const openDialog = jest.fn().mockResolvedValue(null);

    await openSystemDialog(openDialog);

    expect(openDialog).toHaveBeenCalledWith({ mode: 'date', value: new Date(2027, 4, 10, 12, 0) });
  });

  test('the result is the local date of the picked instant', async () => {
    const { result } = await openSystemDialog(() => Promise.resolve(new Date(2027, 4, 11, 0, 30)));

    await expect(result).resolves.toBe('2027-05-11');
  });

  test('a failure to open is shown', async () => {
    await openSystemDialog(() => Promise.reject(new Error('no current activity')));

    expect(screen.getByText("Couldn't open the picker. Try again.")).toBeOnTheScreen();
  });
});

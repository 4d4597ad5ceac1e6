import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@dev/fakes/createFakeServices';
import type { User } from '@test/asyncUpdates';
import { buildDataset, buildSettings } from '@test/builders';
import { pressButton, pressRadio, submitDatePicker } from '@test/interactions';
import { advanceClockTo, enterForeground } from '@test/renderApp';
import { suspendNextCall } from '@test/suspendNextCall';

import { pickDate, renderAddForm, renderValidForm, saveForm } from './formFlows';

function listFireTimes(services: FakeServices): Date[] {
  return services.scheduler.getScheduled().map((entry) => entry.fireAt);
}

async function pressReminderOption(user: User, name: string): Promise<void> {
  await pressButton(user, 'Reminder');
  await pressRadio(user, name);
}

test('acceptance check 3: 1 day before a date in 3 days is 09:00 in 2 days', async () => {
  const settings = buildSettings({ defaultReminderKind: 'none' });
  const { services, user } = await renderValidForm({ dataset: buildDataset({ settings }) });
  await pickDate(user, 'Pick due date', '2027-01-10');
  await pressReminderOption(user, '1 day before');

  await pressButton(user, 'Save');

  expect(listFireTimes(services)).toEqual([new Date(2027, 0, 9, 9, 0)]);
});

test('the reminder selector is disabled without a due date', async () => {
  await renderAddForm();

  expect(screen.getByRole('button', { name: 'Reminder' })).toBeDisabled();
});

test.each([
  ['1 week', 'Reminder Jan 13, 9:00 AM'],
  ['Tomorrow', 'Reminder Jan 8, 9:00 AM'],
  ['Today', 'Reminder time has passed'],
])('with the due date "%s" the footer says "%s"', async (presetName, expected) => {
  const { user } = await renderAddForm();

  await pressRadio(user, presetName);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a passed preset does not block Save', async () => {
  const app = await renderValidForm();

  await pressRadio(app.user, 'Today');

  expect(await saveForm(app)).toMatchObject([{ dueOn: '2027-01-07', notificationId: null }]);
});

test('clearing the due date removes the reminder', async () => {
  const app = await renderValidForm();
  await pressRadio(app.user, '1 week');

  await pressRadio(app.user, 'No due date');

  expect(await saveForm(app)).toMatchObject([{ dueOn: null, reminderAt: null }]);
});

describe('a custom reminder', () => {
  test('one tap sets it for later on the due date', async () => {
    const { services, user } = await renderValidForm();
    await pressRadio(user, 'Today');

    await pressButton(user, /^Remind me at 6:00/);
    await pressButton(user, 'Save');

    expect(listFireTimes(services)).toEqual([new Date(2027, 0, 7, 18, 0)]);
  });

  test('as the default, it is picked as soon as a due date is set', async () => {
    const settings = buildSettings({ defaultReminderKind: 'custom' });
    const { services, user } = await renderValidForm({ dataset: buildDataset({ settings }) });

    await pressRadio(user, '1 week');
    await submitDatePicker(user, '2027-01-12 18:30');
    await pressButton(user, 'Save');

    expect(listFireTimes(services)).toEqual([new Date(2027, 0, 12, 18, 30)]);
  });

  test('it is checked again when the due date moves', async () => {
    const { user } = await renderValidForm();
    await pressRadio(user, '1 week');
    await pressReminderOption(user, 'Custom');
    await submitDatePicker(user, '2027-01-12 18:30');

    await pressRadio(user, 'Tomorrow');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'A custom reminder must be on or before the due date.',
    );
  });

  test('it is refused when its time passes before Save', async () => {
    const { services, user } = await renderValidForm();
    await pressRadio(user, 'Today');
    await pressButton(user, /^Remind me at 6:00/);
    await advanceClockTo(services, new Date(2027, 0, 7, 18, 1));

    await pressButton(user, 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent('A custom reminder must be in the future.');
  });
});

describe('notification permission', () => {
  test.each([
    ['1 week', 1],
    ['No due date', 0],
  ])('saving with "%s" requests it %i times', async (presetName, expected) => {
    const { services, user } = await renderValidForm();
    await pressRadio(user, presetName);

    await pressButton(user, 'Save');

    expect(services.scheduler.getPermissionRequestCount()).toBe(expected);
  });

  test('the form closes while the prompt is unanswered', async () => {
    const { services, user } = await renderValidForm();
    suspendNextCall(services.scheduler, 'requestPermission');
    await pressRadio(user, '1 week');

    await pressButton(user, 'Save');

    expect(screen.getByTestId('item-row')).toBeOnTheScreen();
  });

  test('a refusal keeps reminderKind', async () => {
    const app = await renderValidForm({ permissionAnswers: { notifications: 'denied' } });

    await pressRadio(app.user, '1 week');

    expect(await saveForm(app)).toMatchObject([{ reminderKind: 'day1', notificationId: null }]);
  });

  test('the footer says when notifications are blocked', async () => {
    const settings = buildSettings({ notificationPermissionRequested: true });
    const { services, user } = await renderAddForm({ dataset: buildDataset({ settings }) });
    services.scheduler.setPermissionStatus('denied');
    await enterForeground(services);

    await pressRadio(user, '1 week');

    expect(screen.getByText('Notifications are off, so no reminder will arrive')).toBeOnTheScreen();
  });
});

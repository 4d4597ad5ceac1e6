import { screen } from '@testing-library/react-native';

import { buildItem, buildItemWithReminder, buildPerson } from '@test/builders';
import { pressButton, pressRadio } from '@test/interactions';
import { enterForeground, type RenderedApp } from '@test/renderApp';

import { listFireTimes, renderItemDetail } from './detailFlows';
import { pickDate } from './formFlows';

const upcomingItem = buildItemWithReminder('2027-01-10T09:00');

describe('Extend on 3 May, for an item that was due on 1 May', () => {
  async function renderExtendSheet(): Promise<RenderedApp> {
    const item = buildItem({
      dueOn: '2027-05-01',
      reminderKind: 'day1',
      reminderAt: new Date(2027, 3, 30, 9, 0).toISOString(),
    });
    const app = await renderItemDetail(item, { now: new Date(2027, 4, 3, 12, 0) });
    await pressButton(app.user, 'Extend');
    return app;
  }

  test.each([
    ['1 day', 'Tue, May 4 · tomorrow'],
    ['1 week', 'Mon, May 10 · in 7 days'],
    ['Close', 'Sat, May 1 · 2 days ago'],
  ])('after "%s" the due date reads "%s"', async (buttonName, expected) => {
    const { user } = await renderExtendSheet();

    await pressButton(user, buttonName);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a picked date becomes the due date', async () => {
    const { user } = await renderExtendSheet();

    await pickDate(user, 'Pick a date', '2027-05-20');

    expect(screen.getByText('Thu, May 20 · in 17 days')).toBeOnTheScreen();
  });

  test('"1 week" removes the overdue badge', async () => {
    const { user } = await renderExtendSheet();

    await pressButton(user, '1 week');

    expect(screen.queryByText(/overdue/)).not.toBeOnTheScreen();
  });

  test('"1 week" schedules the reminder for 9 May', async () => {
    const { services, user } = await renderExtendSheet();

    await pressButton(user, '1 week');

    expect(listFireTimes(services)).toEqual([new Date(2027, 4, 9, 9, 0)]);
  });

  test('Undo restores the due date', async () => {
    const { user } = await renderExtendSheet();
    await pressButton(user, '1 week');

    await pressButton(user, 'Undo');

    expect(screen.getByText('Sat, May 1 · 2 days ago')).toBeOnTheScreen();
  });
});

test('Extend replaces a fired custom reminder with one on the new due date', async () => {
  const item = buildItemWithReminder('2027-01-07T10:30', { reminderKind: 'custom' });
  const { services, user } = await renderItemDetail(item);
  await pressButton(user, 'Extend');

  await pressButton(user, '1 week');

  expect(listFireTimes(services)).toEqual([new Date(2027, 0, 14, 9, 0)]);
});

test('changing the person rewords the scheduled reminder', async () => {
  const people = [buildPerson(), buildPerson({ id: 'person-2', displayName: 'James Carter' })];
  const { services, user } = await renderItemDetail(upcomingItem, { people });
  await pressButton(user, 'Edit');
  await pressRadio(user, 'James');

  await pressButton(user, 'Save');

  expect(services.scheduler.getScheduled()).toMatchObject([
    { body: 'Drill is due back from James Carter today.' },
  ]);
});

describe('while notifications are blocked', () => {
  const BANNER_TEXT = "Notifications are off, so reminders won't arrive.";
  const options = { notificationPermission: 'denied' } as const;

  test('an item with a reminder shows the banner', async () => {
    await renderItemDetail(upcomingItem, options);

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  test('an item without a reminder shows no banner', async () => {
    await renderItemDetail(buildItem(), options);

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  test('Open Settings opens the notification settings', async () => {
    const { services, user } = await renderItemDetail(upcomingItem, options);

    await pressButton(user, 'Open Settings');

    expect(services.scheduler.callLog).toContainEqual({ operation: 'openNotificationSettings' });
  });

  test('granting the permission in the system settings removes the banner', async () => {
    const { services } = await renderItemDetail(upcomingItem, options);

    services.scheduler.setPermissionStatus('granted');
    await enterForeground(services);

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });
});

test('Allow schedules the reminder when the permission was never requested', async () => {
  const { services, user } = await renderItemDetail(upcomingItem, {
    notificationPermission: 'undetermined',
  });

  await pressButton(user, 'Allow');

  expect(listFireTimes(services)).toEqual([new Date(2027, 0, 10, 9, 0)]);
});

describe('when the scheduler fails during an extension', () => {
  const BANNER_TEXT = "Your phone couldn't update this reminder.";

  async function renderFailedExtension(): Promise<RenderedApp> {
    const app = await renderItemDetail(upcomingItem);
    app.services.scheduler.failNext('schedule');
    await pressButton(app.user, 'Extend');
    await pressButton(app.user, '1 day');
    return app;
  }

  test('a banner reports the failure', async () => {
    await renderFailedExtension();

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  test('Try again schedules the reminder', async () => {
    const { services, user } = await renderFailedExtension();

    await pressButton(user, 'Try again');

    expect(listFireTimes(services)).toEqual([new Date(2027, 0, 11, 9, 0)]);
  });

  test('Try again removes the banner', async () => {
    const { user } = await renderFailedExtension();

    await pressButton(user, 'Try again');

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });
});

describe('the offer of overdue follow-ups', () => {
  const overdueItem = buildItemWithReminder('2027-01-05T09:00');

  test('is absent before the due date', async () => {
    await renderItemDetail(upcomingItem);

    expect(screen.queryByRole('button', { name: 'Turn on' })).not.toBeOnTheScreen();
  });

  test('schedules four weekly follow-ups when it is accepted', async () => {
    const { services, user } = await renderItemDetail(overdueItem);

    await pressButton(user, 'Turn on');

    expect(listFireTimes(services)).toEqual([
      new Date(2027, 0, 13, 9, 0),
      new Date(2027, 0, 20, 9, 0),
      new Date(2027, 0, 27, 9, 0),
      new Date(2027, 1, 3, 9, 0),
    ]);
  });

  test('changes the reminder summary to the next follow-up when it is accepted', async () => {
    const { user } = await renderItemDetail(overdueItem);

    await pressButton(user, 'Turn on');

    expect(screen.getByText('Jan 13, 9:00 AM')).toBeOnTheScreen();
  });

  test('is removed when it is accepted', async () => {
    const { user } = await renderItemDetail(overdueItem);

    await pressButton(user, 'Turn on');

    expect(screen.queryByRole('button', { name: 'Turn on' })).not.toBeOnTheScreen();
  });
});

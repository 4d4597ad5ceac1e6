import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/createFakeServices';
import { pressButton } from '@test/interactions';
import { enterForeground, type RenderedApp } from '@test/renderApp';

import { renderSettings } from './settingsFlows';

describe('the permission row', () => {
  test.each([
    ['Not asked yet', 'requestPermission', 'undetermined'],
    ['Allowed', 'openNotificationSettings', 'granted'],
    ['Blocked', 'openNotificationSettings', 'denied'],
  ] as const)('"%s" calls %s', async (statusLabel, expectedOperation, permissionStatus) => {
    const { services, user } = await renderSettings({ permissionStatus });

    await pressButton(user, `Notifications, ${statusLabel}`);

    expect(services.scheduler.callLog).toContainEqual({ operation: expectedOperation });
  });

  test.each([
    ['denied', 'granted', 'Notifications, Allowed'],
    ['granted', 'denied', 'Notifications, Blocked'],
  ] as const)(
    'a change from %s to %s shows on the return to the foreground',
    async (permissionStatus, nextStatus, expectedName) => {
      const { services } = await renderSettings({ permissionStatus });
      services.scheduler.setPermissionStatus(nextStatus);

      await enterForeground(services);

      expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
    },
  );
});

test('the banner for a denied permission opens the system settings', async () => {
  const { services, user } = await renderSettings({ permissionStatus: 'denied' });

  await pressButton(user, 'Open Settings');

  expect(services.scheduler.callLog).toContainEqual({ operation: 'openNotificationSettings' });
});

describe('the exact-alarm row', () => {
  const name = 'Reminders can arrive late';

  function renderWithExactAlarmsDenied(): Promise<RenderedApp> {
    const services = createFakeServices();
    services.scheduler.setExactAlarmStatus('denied');
    return renderSettings({ services });
  }

  test('it opens the exact-alarm setting', async () => {
    const { services, user } = await renderWithExactAlarmsDenied();

    await pressButton(user, name);

    expect(services.scheduler.callLog).toContainEqual({ operation: 'openExactAlarmSettings' });
  });

  test('it disappears once exact alarms are allowed', async () => {
    const { services } = await renderWithExactAlarmsDenied();
    services.scheduler.setExactAlarmStatus('granted');

    await enterForeground(services);

    expect(screen.queryByRole('button', { name })).toBeNull();
  });
});

describe('Send a test reminder', () => {
  test.each(['granted', 'undetermined'] as const)(
    'it displays a notification when the permission is %s',
    async (permissionStatus) => {
      const { services, user } = await renderSettings({ permissionStatus });

      await pressButton(user, 'Send a test reminder');

      expect(services.scheduler.testNotifications).toEqual([
        { title: 'Test reminder', body: 'Reminders from Backby will look like this.' },
      ]);
    },
  );

  test.each([
    ['granted', 'Test reminder sent.'],
    ['denied', 'Turn on notifications first, then try again.'],
  ] as const)('with the permission %s, it says "%s"', async (permissionStatus, expectedMessage) => {
    const { user } = await renderSettings({ permissionStatus });

    await pressButton(user, 'Send a test reminder');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a scheduler failure is reported', async () => {
    const { services, user } = await renderSettings();
    services.scheduler.failNext('displayTestNotification');

    await pressButton(user, 'Send a test reminder');

    expect(screen.getByText("Couldn't send the test reminder.")).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/createFakeServices';
import { buildItemWithReminder } from '@test/builders';
import { enterText, pressButton, pressRadio, submitDatePicker } from '@test/interactions';
import { enterForeground, readStoredDataset } from '@test/renderApp';

import { renderSettings } from './settingsFlows';

test.each([
  ['Default reminder', '1 day before'],
  ['Time of day', '9:00 AM'],
  ['Appearance', 'System'],
  ['Currency', 'USD'],
])('"%s" starts as %s', async (name, expectedValue) => {
  await renderSettings();

  expect(screen.getByRole('button', { name })).toHaveAccessibilityValue({ text: expectedValue });
});

describe('Default reminder', () => {
  test('the picked option is stored', async () => {
    const { services, user } = await renderSettings();
    await pressButton(user, 'Default reminder');

    await pressRadio(user, '3 days before');

    expect((await readStoredDataset(services)).settings.defaultReminderKind).toBe('day3');
  });

  test('closing the sheet keeps the option', async () => {
    const { services, user } = await renderSettings();
    await pressButton(user, 'Default reminder');

    await pressButton(user, 'Close');

    expect((await readStoredDataset(services)).settings.defaultReminderKind).toBe('day1');
  });
});

test.each([
  ['moves a preset reminder', 'day0', new Date(2027, 0, 10, 18, 30)],
  ['leaves a custom reminder', 'custom', new Date(2027, 0, 10, 9, 0)],
] as const)('a new time of day %s', async (_description, reminderKind, expectedFireAt) => {
  const items = [buildItemWithReminder('2027-01-10T09:00', { reminderKind })];
  const { services, user } = await renderSettings({ items });
  await pressButton(user, 'Time of day');

  await submitDatePicker(user, '18:30');

  expect(services.scheduler.getScheduled()).toMatchObject([{ fireAt: expectedFireAt }]);
});

describe('Remind again when overdue', () => {
  const name = 'Remind again when overdue';

  test('it starts off', async () => {
    await renderSettings();

    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  });

  test('turning it on adds four follow-ups to the reminder', async () => {
    const items = [buildItemWithReminder('2027-01-10T09:00')];
    const { services, user } = await renderSettings({ items });

    await user.press(screen.getByRole('switch', { name }));

    const titles = services.scheduler.getScheduled().map(({ title }) => title);
    expect(titles).toEqual(['Due today', 'Overdue', 'Overdue', 'Overdue', 'Overdue']);
  });
});

test('the Dark appearance is applied immediately', async () => {
  const { services, user } = await renderSettings();
  await pressButton(user, 'Appearance');

  await pressRadio(user, 'Dark');

  expect(services.systemUi.state).toMatchObject({
    appearance: 'dark',
    rootBackgroundColor: '#0B1120',
  });
});

test.each([
  ['Euro', 'eur', 'EUR'],
  ['Same as this phone', '', 'GBP'],
])(
  'the currency option "%s" applies after a region change',
  async (name, searchText, expectedCode) => {
    const { services, user } = await renderSettings();
    await pressButton(user, 'Currency');
    await enterText('Search currencies', searchText);
    await pressRadio(user, name);
    services.localeSource.setLocale({ languageTag: 'en-GB', currencyCode: 'GBP' });

    await enterForeground(services);

    expect(screen.getByRole('button', { name: 'Currency' })).toHaveAccessibilityValue({
      text: expectedCode,
    });
  },
);

describe('About', () => {
  test('it shows the app version', async () => {
    await renderSettings({ services: { ...createFakeServices(), appVersion: '2.3.4' } });

    expect(screen.getByText('2.3.4')).toBeVisible();
  });

  test.each([
    [true, /sends a technical report to Sentry, with no titles, notes or names\.$/],
    [false, /Backby itself sends nothing\.$/],
  ])(
    'the privacy statement follows crashReporter.isEnabled = %s',
    async (isEnabled, expectedText) => {
      const services = createFakeServices();
      services.crashReporter = { ...services.crashReporter, isEnabled };

      await renderSettings({ services });

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );
});

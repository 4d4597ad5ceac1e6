import { DEFAULT_SETTINGS, settingsSchema } from '../settings';

test('the default is one reminder, 1 day before at 09:00', () => {
  expect(DEFAULT_SETTINGS).toMatchObject({
    defaultReminderKind: 'day1',
    reminderHour: 9,
    reminderMinute: 0,
    overdueFollowUpsEnabled: false,
  });
});

test('settingsSchema accepts the default settings', () => {
  expect(settingsSchema.parse(DEFAULT_SETTINGS)).toEqual(DEFAULT_SETTINGS);
});

test.each([
  { reminderHour: 24 },
  { reminderMinute: -1 },
  { appearance: 'sepia' },
  { defaultCurrency: '€' },
])('settingsSchema rejects %p', (overrides) => {
  expect(settingsSchema.safeParse({ ...DEFAULT_SETTINGS, ...overrides }).success).toBe(false);
});

import { buildDataset, buildItem, buildMoneyItem, buildSettings } from '@test/builders';
import { createTestStore } from '@test/createTestStore';
import { TIME_ZONES } from '@test/timeZones';

import {
  selectDefaultCurrency,
  selectFormatters,
  selectItems,
  selectToday,
  selectTotals,
} from '../selectors';

const dataset = buildDataset({ items: [buildItem({ dueOn: '2027-05-10' })] });

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  test.each([
    ['2027-05-10T23:59', 0],
    ['2027-05-11T00:01', 1],
  ])(
    'with an item due on 10 May, the open app at %s counts %i overdue',
    async (time, expectedCount) => {
      setTimeZone(timeZone);
      const { store, services } = await createTestStore({
        dataset,
        now: new Date('2027-05-08T12:00'),
      });

      services.clock.setNow(new Date(time));

      expect(selectTotals(store.getState()).overdueCount).toBe(expectedCount);
    },
  );

  test('a due date that was saved in Tokyo loads as the same day', async () => {
    setTimeZone('Asia/Tokyo');
    const { restartApp } = await createTestStore({ dataset });

    setTimeZone(timeZone);
    const { store } = await restartApp();

    expect(selectItems(store.getState())).toMatchObject([{ dueOn: '2027-05-10' }]);
  });
});

test('a return to the foreground reads the date again', async () => {
  const { store, services } = await createTestStore({ now: new Date('2027-05-10T20:00') });

  setTimeZone('Asia/Tokyo');
  services.appLifecycle.emitForeground();

  expect(selectToday(store.getState())).toBe('2027-05-11');
});

test('a return to the foreground keeps the formatters of an unchanged locale', async () => {
  const { store, services } = await createTestStore();
  const formatters = selectFormatters(store.getState());

  services.appLifecycle.emitForeground();

  expect(selectFormatters(store.getState())).toBe(formatters);
});

test.each([
  [null, 'GBP'],
  ['EUR', 'EUR'],
])(
  'with defaultCurrency %s, a change of region to GBP selects %s',
  async (defaultCurrency, expected) => {
    const settings = buildSettings({ defaultCurrency });
    const { store, services } = await createTestStore({ dataset: buildDataset({ settings }) });

    services.localeSource.setLocale({ languageTag: 'en-GB', currencyCode: 'GBP' });
    services.appLifecycle.emitForeground();

    expect(selectDefaultCurrency(store.getState())).toBe(expected);
  },
);

test('a change of region changes no total', async () => {
  const items = [
    buildMoneyItem({ id: 'euros', currency: 'EUR', amountMinor: 2000 }),
    buildMoneyItem({ id: 'yen', currency: 'JPY', amountMinor: 50_000 }),
  ];
  const { store, services } = await createTestStore({ dataset: buildDataset({ items }) });

  services.localeSource.setLocale({ languageTag: 'en-GB', currencyCode: 'GBP' });
  services.appLifecycle.emitForeground();

  expect(selectTotals(store.getState()).lent.amounts).toEqual([
    { currency: 'EUR', amountMinor: 2000 },
    { currency: 'JPY', amountMinor: 50_000 },
  ]);
});

test('a launch deletes the temporary files of the previous process', async () => {
  const { services, restartApp } = await createTestStore();
  await services.documentStore.createTemporaryFile('backup.zip');

  await restartApp();

  expect(services.documentStore.getTemporaryFileNames()).toEqual([]);
});

test('a stopped store ignores midnight', async () => {
  const { store, services, restartApp } = await createTestStore({
    now: new Date('2027-05-10T12:00'),
  });
  await restartApp();

  services.clock.setNow(new Date('2027-05-11T12:00'));

  expect(selectToday(store.getState())).toBe('2027-05-10');
});

test('a stopped store ignores a return to the foreground', async () => {
  const { store, services, restartApp } = await createTestStore({
    now: new Date('2027-05-10T20:00'),
  });
  await restartApp();

  setTimeZone('Asia/Tokyo');
  services.appLifecycle.emitForeground();

  expect(selectToday(store.getState())).toBe('2027-05-10');
});

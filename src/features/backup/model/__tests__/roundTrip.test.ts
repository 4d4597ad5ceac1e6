import fc from 'fast-check';

import { toCalendarDate } from '@/domain/calendarDate';
import { CATEGORIES, DIRECTIONS, REMINDER_KINDS } from '@/domain/item';
import { APPEARANCES } from '@/domain/settings';
import { buildSettings } from '@test/builders';
import type { TestStore } from '@test/createTestStore';

import { exportBackup } from '../exportThunks';

import { ignoreProgress } from './archives';
import { createInstall, getItemPhotos, loadStoredDataset, restoreArchive } from './installs';

const PERSON_IDS = ['person-1', 'person-2', 'person-3'];
const ZIP_SIGNATURES = ['PK\x01\x02', 'PK\x03\x04', 'PK\x05\x06', 'PK\x06\x07', 'PK\x07\x08'];

const instant = fc.date({
  min: new Date(2026, 0, 1),
  max: new Date(2028, 0, 1),
  noInvalidDate: true,
});
const timestamp = instant.map((value) => value.toISOString());
const calendarDate = instant.map(toCalendarDate);
const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' }));
const currency = fc.constantFrom('USD', 'EUR', 'JPY');
const quantity = fc.integer({ min: 1, max: 999 });

const photoBytes = fc
  .array(
    fc.oneof(
      fc.uint8Array(),
      fc.constantFrom(...ZIP_SIGNATURES).map((signature) => Buffer.from(signature)),
    ),
  )
  .map((chunks) => Uint8Array.from(Buffer.concat(chunks)));

const itemWithPhoto = fc.record({
  id: fc.uuid(),
  direction: fc.constantFrom(...DIRECTIONS),
  category: fc.constantFrom(...CATEGORIES),
  title: text,
  quantity,
  amountMinor: fc.option(fc.integer({ min: 1, max: 100_000_000 })),
  currency,
  note: text,
  photo: fc.option(photoBytes),
  personId: fc.constantFrom(...PERSON_IDS),
  borrowedOn: calendarDate,
  dueOn: fc.option(calendarDate),
  reminderKind: fc.constantFrom(...REMINDER_KINDS),
  reminderAt: fc.option(timestamp),
  notificationId: fc.constant(null),
  status: fc.constantFrom('outstanding', 'returned'),
  returnedOn: fc.option(calendarDate),
  partialReturns: fc.array(fc.record({ id: fc.uuid(), quantity, returnedOn: calendarDate })),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const installContent = fc.record({
  itemsWithPhotos: fc.uniqueArray(itemWithPhoto, { selector: (item) => item.id }),
  people: fc.tuple(
    ...PERSON_IDS.map((id) =>
      fc.record({
        id: fc.constant(id),
        displayName: text,
        contactId: fc.option(text),
        phoneSuffix: fc.option(text),
        createdAt: timestamp,
      }),
    ),
  ),
  settings: fc
    .record({
      defaultReminderKind: fc.constantFrom(...REMINDER_KINDS),
      reminderHour: fc.nat(23),
      reminderMinute: fc.nat(59),
      overdueFollowUpsEnabled: fc.boolean(),
      appearance: fc.constantFrom(...APPEARANCES),
      defaultCurrency: fc.option(currency),
    })
    .map(buildSettings),
});

/** Leaves out what belongs to one device: file names, notification ids and the permission flag. */
async function loadPortableContent(install: TestStore): Promise<unknown> {
  const { items, people, settings } = await loadStoredDataset(install);
  return {
    items: items.map((item) => ({ ...item, photoUri: undefined, notificationId: undefined })),
    photos: getItemPhotos(install),
    people,
    settings: { ...settings, notificationPermissionRequested: undefined },
  };
}

test('a backup restored on an empty install gives equal records and photo bytes', async () => {
  await fc.assert(
    fc.asyncProperty(installContent, async ({ itemsWithPhotos, people, settings }) => {
      const items = itemsWithPhotos.map(({ photo, ...item }) => ({
        ...item,
        photoUri: photo === null ? null : `photos/${item.id}.jpg`,
      }));
      const photos = itemsWithPhotos.flatMap(({ id, photo }) =>
        photo === null ? [] : [[`photos/${id}.jpg`, photo] as const],
      );
      const source = await createInstall({ items, people, settings }, Object.fromEntries(photos));
      const target = await createInstall();

      await source.store.dispatch(
        exportBackup({
          destination: 'directory',
          hasSharedFile: false,
          reportProgress: ignoreProgress,
        }),
      );
      await restoreArchive(
        target,
        source.services.documentStore.savedFiles[0]?.bytes ?? new Uint8Array(),
      );

      expect(await loadPortableContent(target)).toEqual(await loadPortableContent(source));
    }),
    { seed: 1, numRuns: 100 },
  );
});

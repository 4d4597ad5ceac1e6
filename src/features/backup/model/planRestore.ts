import type { Dataset } from '@/domain/dataset';
import { type Item, MAX_ITEM_COUNT } from '@/domain/item';
import type { Person } from '@/domain/person';
import type { Settings } from '@/domain/settings';
import { i18n } from '@/shared/i18n/i18n';

import type { Backup } from './readBackup';
import { RestoreError } from './restoreError';
import type { ZipEntry } from './zip/listZipEntries';

export interface PlannedItem {
  /** Its `photoUri` is null or a local file: a name from the backup is never used as a path. */
  item: Item;
  /** The photo that replaces `item.photoUri`, or the reason that the backup cannot supply it. */
  photo: ZipEntry | 'none' | 'missing' | 'damaged';
}

export interface RestoreSummary {
  backupCreatedAt: string;
  newCount: number;
  updatedCount: number;
  unchangedCount: number;
  missingPhotoCount: number;
  damagedPhotoCount: number;
}

/** The records to add or replace. A restore removes nothing. */
export interface RestorePlan {
  items: PlannedItem[];
  people: Person[];
  settings: Settings | null;
  summary: RestoreSummary;
}

/** `storedPhotoUris` lists the photo files that exist on this device. */
export function planRestore(
  backup: Backup,
  local: Dataset,
  storedPhotoUris: ReadonlySet<string>,
): RestorePlan {
  const localItemsById = new Map(local.items.map((item) => [item.id, item]));
  const recoverablePersonIds = findRecoverablePersonIds(backup.people, local.people);
  const items = backup.items.flatMap((backupItem) => {
    const localItem = localItemsById.get(backupItem.id);
    return (
      planItem(backupItem, localItem, findPhoto(backup, backupItem), storedPhotoUris) ??
      planPersonRecovery(localItem, recoverablePersonIds) ??
      []
    );
  });

  const newCount = items.filter(({ item }) => !localItemsById.has(item.id)).length;
  if (local.items.length + newCount > MAX_ITEM_COUNT) {
    throw new RestoreError(
      'tooManyItemsAfterMerge',
      `${local.items.length} local and ${newCount} new items exceed ${MAX_ITEM_COUNT}`,
    );
  }

  const isEmptyInstall = local.items.length === 0;
  const localPersonIds = new Set(local.people.map((person) => person.id));
  const referencedPersonIds = new Set(items.map(({ item }) => item.personId));
  return {
    items,
    people: backup.people.filter(
      ({ id }) =>
        recoverablePersonIds.has(id) ||
        (!localPersonIds.has(id) && (isEmptyInstall || referencedPersonIds.has(id))),
    ),
    settings: isEmptyInstall ? mergeSettings(backup, local.settings) : null,
    summary: {
      backupCreatedAt: backup.createdAt,
      newCount,
      updatedCount: items.length - newCount,
      unchangedCount: backup.items.length - items.length,
      missingPhotoCount: countLostPhotos(items, 'missing'),
      damagedPhotoCount: countLostPhotos(items, 'damaged'),
    },
  };
}

function findPhoto(backup: Backup, { photoUri }: Item): PlannedItem['photo'] {
  if (photoUri === null) {
    return 'none';
  }
  if (backup.damagedPhotoUris.has(photoUri)) {
    return 'damaged';
  }
  return backup.photoEntries.get(photoUri) ?? 'missing';
}

/** Returns null when `localItem` stays as it is. */
function planItem(
  backupItem: Item,
  localItem: Item | undefined,
  photo: PlannedItem['photo'],
  storedPhotoUris: ReadonlySet<string>,
): PlannedItem | null {
  const localPhotoUri = localItem?.photoUri ?? null;
  const hasLocalPhoto = localPhotoUri !== null && storedPhotoUris.has(localPhotoUri);
  const backupTime = Date.parse(backupItem.updatedAt);

  if (localItem === undefined || backupTime > Date.parse(localItem.updatedAt)) {
    // An incomplete backup must not remove the local photo.
    const photoUri = photo !== 'none' && hasLocalPhoto ? localPhotoUri : null;
    return { item: { ...backupItem, photoUri, notificationId: null }, photo };
  }

  // Android's cloud backup brings records to a new device without their photo files.
  const isSamePhoto =
    backupItem.photoUri === localPhotoUri || backupTime === Date.parse(localItem.updatedAt);
  if (!hasLocalPhoto && isSamePhoto && typeof photo === 'object') {
    return { item: localItem, photo };
  }
  return null;
}

/** Returns the ids that are a placeholder in `localPeople` and a named person in `backupPeople`. */
function findRecoverablePersonIds(backupPeople: Person[], localPeople: Person[]): Set<string> {
  const placeholderName = i18n.t('common.unknownPerson');
  const placeholders = localPeople.filter(({ displayName }) => displayName === placeholderName);
  const placeholderIds = new Set(placeholders.map(({ id }) => id));
  const namedPeople = backupPeople.filter(({ displayName }) => displayName !== placeholderName);
  return new Set(namedPeople.map(({ id }) => id).filter((id) => placeholderIds.has(id)));
}

/** An item that regains its person keeps every field, but counts as updated. */
function planPersonRecovery(
  localItem: Item | undefined,
  recoverablePersonIds: ReadonlySet<string>,
): PlannedItem | null {
  return localItem !== undefined && recoverablePersonIds.has(localItem.personId)
    ? { item: localItem, photo: 'none' }
    : null;
}

function mergeSettings(backup: Backup, localSettings: Settings): Settings {
  return {
    ...backup.settings,
    lastBackupAt: backup.createdAt,
    notificationPermissionRequested: localSettings.notificationPermissionRequested,
  };
}

function countLostPhotos(items: PlannedItem[], reason: 'missing' | 'damaged'): number {
  return items.filter(({ item, photo }) => photo === reason && item.photoUri === null).length;
}

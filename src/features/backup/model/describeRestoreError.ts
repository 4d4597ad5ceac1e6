import { MAX_ITEM_COUNT } from '@/domain/item';
import { i18n } from '@/shared/i18n/i18n';

import { BYTES_PER_MEGABYTE, MAX_JSON_BYTE_LENGTH, MAX_PHOTO_BYTE_LENGTH } from './backupFormat';
import { RestoreError } from './restoreError';

const LIMITS = {
  maxItemCount: MAX_ITEM_COUNT,
  maxJsonMegabytes: MAX_JSON_BYTE_LENGTH / BYTES_PER_MEGABYTE,
  maxPhotoMegabytes: MAX_PHOTO_BYTE_LENGTH / BYTES_PER_MEGABYTE,
};

export function describeRestoreError(error: unknown): { title: string; message: string } {
  const code = error instanceof RestoreError ? error.code : 'fileSystem';
  const cause = i18n.t(`backup.restoreError.${code}.message`, LIMITS);
  return {
    title: i18n.t(`backup.restoreError.${code}.title`),
    message: i18n.t('backup.restore.unchanged', { cause }),
  };
}

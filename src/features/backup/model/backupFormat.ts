/** Distinguishes a Backby backup from another app's file that is also named `backup.json`. */
export const BACKUP_APP_ID = 'backby';
export const JSON_ENTRY_NAME = 'backup.json';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_JSON_BYTE_LENGTH = 100 * BYTES_PER_MEGABYTE;
export const MAX_PHOTO_BYTE_LENGTH = 10 * BYTES_PER_MEGABYTE;

import { z } from 'zod';

import { type Dataset, FORMAT_VERSION } from '@/domain/dataset';
import { itemSchema, MAX_ITEM_COUNT } from '@/domain/item';
import { personSchema } from '@/domain/person';
import { settingsSchema } from '@/domain/settings';

import { BACKUP_APP_ID } from './backupFormat';
import { forEachBatch, type ReportProgress, scaleProgress } from './progress';
import { RestoreError, type RestoreErrorCode } from './restoreError';

/** The fields that every format version has. */
const headerSchema = z.object({ app: z.literal(BACKUP_APP_ID), formatVersion: z.int().positive() });

/** Accepts the elements unchecked, so that they can be validated in batches. */
const uncheckedArraySchema = z.custom<unknown[]>((value) => Array.isArray(value));

const bodySchema = z.object({
  createdAt: z.iso.datetime(),
  settings: settingsSchema,
  people: uncheckedArraySchema,
  items: uncheckedArraySchema,
});

export interface BackupRecords extends Dataset {
  createdAt: string;
}

export async function parseBackupJson(
  text: string,
  reportProgress: ReportProgress,
): Promise<BackupRecords> {
  const json = parseJson(text);
  const { formatVersion } = parseValue(headerSchema, json, 'notBackup');
  if (formatVersion > FORMAT_VERSION) {
    throw new RestoreError(
      'newerVersion',
      `formatVersion ${formatVersion} exceeds ${FORMAT_VERSION}`,
    );
  }

  const { createdAt, settings, people, items } = parseValue(bodySchema, json, 'invalidRecord');
  if (items.length > MAX_ITEM_COUNT) {
    throw new RestoreError('tooManyItems', `item count ${items.length} exceeds ${MAX_ITEM_COUNT}`);
  }
  return {
    createdAt,
    settings,
    people: await parseRecords(personSchema, people, scaleProgress(reportProgress, 0, 0.1)),
    items: await parseRecords(itemSchema, items, scaleProgress(reportProgress, 0.1, 1)),
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new RestoreError('damaged', 'backup.json is not valid JSON', { cause: error });
  }
}

function parseValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  code: RestoreErrorCode,
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new RestoreError(code, z.prettifyError(result.error));
  }
  return result.data;
}

async function parseRecords<Value extends { id: string }>(
  schema: z.ZodType<Value>,
  values: unknown[],
  reportProgress: ReportProgress,
): Promise<Value[]> {
  const recordsById = new Map<string, Value>();
  await forEachBatch(values, reportProgress, (batch) => {
    for (const value of batch) {
      const record = parseValue(schema, value, 'invalidRecord');
      if (recordsById.has(record.id)) {
        throw new RestoreError('duplicateId', `id "${record.id}" occurs more than once`);
      }
      recordsById.set(record.id, record);
    }
  });
  return [...recordsById.values()];
}

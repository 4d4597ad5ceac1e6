import type { ReadableFile } from '@/services/documentStore';

import { RestoreError } from '../restoreError';

import { LOCAL_HEADER_SIGNATURE, readRange, readUint } from './binary';

const SIGNATURE_LENGTH = 4;
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_END_RECORD_LENGTH = 56;

interface EndRecord {
  recordOffset: number;
  entryCount: number;
  directoryLength: number;
  directoryOffset: number;
}

/** Searches backwards for the end record, which a comment of any content can follow. */
export async function locateCentralDirectory(file: ReadableFile): Promise<EndRecord> {
  const tailLength = Math.min(file.byteLength, END_RECORD_LENGTH + MAX_COMMENT_LENGTH);
  const tailOffset = file.byteLength - tailLength;
  const tail = await readRange(file, tailOffset, tailLength);
  const tailView = new DataView(tail.buffer, tail.byteOffset, tail.byteLength);

  for (let index = tail.length - END_RECORD_LENGTH; index >= 0; index -= 1) {
    if (tailView.getUint32(index, true) === END_RECORD_SIGNATURE) {
      const record = await readEndRecord(file, tailOffset + index);
      // A photo can contain the signature. Only the real record directly follows its directory.
      if (record.directoryOffset + record.directoryLength === record.recordOffset) {
        return record;
      }
    }
  }

  const code = (await startsLikeZip(file)) ? 'damaged' : 'notBackup';
  throw new RestoreError(code, `no ZIP end record in a file of ${file.byteLength} bytes`);
}

async function readEndRecord(file: ReadableFile, recordOffset: number): Promise<EndRecord> {
  const zip64Record = await readZip64EndRecord(file, recordOffset - ZIP64_LOCATOR_LENGTH);
  if (zip64Record !== null) {
    return zip64Record;
  }
  const record = await readRange(file, recordOffset, END_RECORD_LENGTH);
  return {
    recordOffset,
    entryCount: readUint(record, 10, 2),
    directoryLength: readUint(record, 12, 4),
    directoryOffset: readUint(record, 16, 4),
  };
}

/** An archive over 4 GiB, which takes about 14,000 photos, has 64-bit offsets. */
async function readZip64EndRecord(
  file: ReadableFile,
  locatorOffset: number,
): Promise<EndRecord | null> {
  if (locatorOffset < 0) {
    return null;
  }
  const locator = await readRange(file, locatorOffset, ZIP64_LOCATOR_LENGTH);
  if (readUint(locator, 0, 4) !== ZIP64_LOCATOR_SIGNATURE) {
    return null;
  }
  const recordOffset = readUint(locator, 8, 8);
  const record = await readRange(file, recordOffset, ZIP64_END_RECORD_LENGTH);
  return {
    recordOffset,
    entryCount: readUint(record, 32, 8),
    directoryLength: readUint(record, 40, 8),
    directoryOffset: readUint(record, 48, 8),
  };
}

/** A file that is too short to hold a signature counts as a truncated archive. */
async function startsLikeZip(file: ReadableFile): Promise<boolean> {
  if (file.byteLength < SIGNATURE_LENGTH) {
    return true;
  }
  return readUint(await readRange(file, 0, SIGNATURE_LENGTH), 0, 4) === LOCAL_HEADER_SIGNATURE;
}

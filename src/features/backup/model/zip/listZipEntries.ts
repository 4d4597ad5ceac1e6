import type { ReadableFile } from '@/services/documentStore';

import type { ReportProgress } from '../progress';
import { RestoreError } from '../restoreError';

import { decodeEntryName, readRange, readUint } from './binary';
import { locateCentralDirectory } from './locateCentralDirectory';

const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const CENTRAL_HEADER_LENGTH = 46;
const EXTRA_FIELD_HEADER_LENGTH = 4;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_FIELD_ORDER = ['byteLength', 'compressedLength', 'localHeaderOffset'] as const;

/** Twice the directory of 20,000 photos that each have a `__MACOSX` entry. */
const MAX_DIRECTORY_LENGTH = 16_000_000;

/** The values that the central directory declares. `readZipEntry` verifies them. */
export interface ZipEntry {
  name: string;
  flags: number;
  method: number;
  checksum: number;
  compressedLength: number;
  byteLength: number;
  localHeaderOffset: number;
}

/**
 * Reads the central directory. fflate has no random access: `unzipSync` needs the whole archive in
 * memory, and `Unzip` finds the end of an entry by scanning for a signature that a JPEG can contain.
 */
export async function listZipEntries(
  file: ReadableFile,
  reportProgress: ReportProgress,
): Promise<ZipEntry[]> {
  const { directoryOffset, directoryLength, entryCount } = await locateCentralDirectory(file);
  if (directoryLength > MAX_DIRECTORY_LENGTH) {
    throw new RestoreError(
      'notBackup',
      `directoryLength ${directoryLength} exceeds ${MAX_DIRECTORY_LENGTH}`,
    );
  }

  const entries: ZipEntry[] = [];
  let remainingBytes = await readRange(file, directoryOffset, directoryLength);
  while (remainingBytes.length > 0) {
    const { entry, headerLength } = parseCentralHeader(remainingBytes);
    entries.push(entry);
    remainingBytes = remainingBytes.subarray(headerLength);
    await reportProgress(1 - remainingBytes.length / directoryLength);
  }
  if (entries.length !== entryCount) {
    throw new RestoreError('damaged', `found ${entries.length} entries, expected ${entryCount}`);
  }
  return entries;
}

function parseCentralHeader(bytes: Uint8Array): { entry: ZipEntry; headerLength: number } {
  if (readUint(bytes, 0, 4) !== CENTRAL_HEADER_SIGNATURE) {
    throw new RestoreError('damaged', 'central directory header has an invalid signature');
  }
  const nameEnd = CENTRAL_HEADER_LENGTH + readUint(bytes, 28, 2);
  const extraFieldsEnd = nameEnd + readUint(bytes, 30, 2);
  const commentEnd = extraFieldsEnd + readUint(bytes, 32, 2);
  const entry: ZipEntry = {
    name: decodeEntryName(bytes.subarray(CENTRAL_HEADER_LENGTH, nameEnd)),
    flags: readUint(bytes, 8, 2),
    method: readUint(bytes, 10, 2),
    checksum: readUint(bytes, 16, 4),
    compressedLength: readUint(bytes, 20, 4),
    byteLength: readUint(bytes, 24, 4),
    localHeaderOffset: readUint(bytes, 42, 4),
  };

  // The ZIP64 extra field holds one 8-byte value for each field that is set to the placeholder.
  const zip64Keys = ZIP64_FIELD_ORDER.filter((key) => entry[key] === ZIP64_PLACEHOLDER);
  for (const [index, key] of zip64Keys.entries()) {
    entry[key] = readUint(findZip64Values(bytes.subarray(nameEnd, extraFieldsEnd)), index * 8, 8);
  }
  return { entry, headerLength: commentEnd };
}

function findZip64Values(extraFields: Uint8Array): Uint8Array {
  let offset = 0;
  while (readUint(extraFields, offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += EXTRA_FIELD_HEADER_LENGTH + readUint(extraFields, offset + 2, 2);
  }
  return extraFields.subarray(offset + EXTRA_FIELD_HEADER_LENGTH);
}

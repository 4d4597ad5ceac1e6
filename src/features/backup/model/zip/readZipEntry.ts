import { buf as updateChecksum } from 'crc-32';
import { Inflate } from 'fflate';

import type { ReadableFile } from '@/services/documentStore';

import type { ReportProgress } from '../progress';
import { RestoreError } from '../restoreError';

import { decodeEntryName, LOCAL_HEADER_SIGNATURE, readRange, readUint } from './binary';
import type { ZipEntry } from './listZipEntries';

const LOCAL_HEADER_LENGTH = 30;
const ENCRYPTED_FLAG = 1;
const METHOD_STORE = 0;
const METHOD_DEFLATE = 8;

const STORE_CHUNK_LENGTH = 128 * 1024;
/** Deflate expands up to 1,032 times, so one chunk inflates to at most 8.5 MB. */
const DEFLATE_CHUNK_LENGTH = 8 * 1024;

/**
 * Passes the content of `entry` to `onChunk`, never more than `entry.byteLength` bytes in total.
 * The content is valid only if the promise resolves: the checksum is compared last.
 */
export async function readZipEntry(
  file: ReadableFile,
  entry: ZipEntry,
  reportProgress: ReportProgress,
  onChunk?: (chunk: Uint8Array, offset: number) => void,
): Promise<void> {
  const dataOffset = await verifyLocalHeader(file, entry);
  const isDeflated = entry.method === METHOD_DEFLATE;
  if ((entry.flags & ENCRYPTED_FLAG) !== 0 || (!isDeflated && entry.method !== METHOD_STORE)) {
    throw new RestoreError(
      'unsupportedZip',
      `entry has method ${entry.method} and flags ${entry.flags}`,
    );
  }

  let outputLength = 0;
  let checksum = 0;
  function acceptOutput(chunk: Uint8Array): void {
    if (outputLength + chunk.length > entry.byteLength) {
      throw new RestoreError('damaged', `entry exceeds its byteLength of ${entry.byteLength}`);
    }
    onChunk?.(chunk, outputLength);
    outputLength += chunk.length;
    checksum = updateChecksum(chunk, checksum);
  }

  const acceptInput = isDeflated ? createInflater(acceptOutput) : acceptOutput;
  const chunkLength = isDeflated ? DEFLATE_CHUNK_LENGTH : STORE_CHUNK_LENGTH;
  for (let start = 0; start < entry.compressedLength; start += chunkLength) {
    const end = Math.min(start + chunkLength, entry.compressedLength);
    acceptInput(await readRange(file, dataOffset + start, end - start));
    await reportProgress(end / entry.compressedLength);
  }

  // crc-32 returns a signed integer.
  if (outputLength !== entry.byteLength || checksum >>> 0 !== entry.checksum) {
    throw new RestoreError(
      'damaged',
      `entry at offset ${entry.localHeaderOffset} does not match its byteLength and checksum`,
    );
  }
}

/** Rejects when the local header contradicts `entry`. Resolves to the offset of the entry's data. */
export async function verifyLocalHeader(file: ReadableFile, entry: ZipEntry): Promise<number> {
  const header = await readRange(file, entry.localHeaderOffset, LOCAL_HEADER_LENGTH);
  const nameOffset = entry.localHeaderOffset + LOCAL_HEADER_LENGTH;
  const nameLength = readUint(header, 26, 2);
  const extraFieldsLength = readUint(header, 28, 2);
  const isConsistent =
    readUint(header, 0, 4) === LOCAL_HEADER_SIGNATURE &&
    (readUint(header, 6, 2) & ENCRYPTED_FLAG) === (entry.flags & ENCRYPTED_FLAG) &&
    readUint(header, 8, 2) === entry.method &&
    decodeEntryName(await readRange(file, nameOffset, nameLength)) === entry.name;
  if (!isConsistent) {
    throw new RestoreError(
      'damaged',
      `local header at offset ${entry.localHeaderOffset} contradicts the central directory`,
    );
  }
  return nameOffset + nameLength + extraFieldsLength;
}

function createInflater(onOutput: (chunk: Uint8Array) => void): (chunk: Uint8Array) => void {
  const inflate = new Inflate(onOutput);
  return (chunk) => {
    try {
      inflate.push(chunk);
    } catch (error) {
      throw new RestoreError('damaged', 'inflating the entry failed', { cause: error });
    }
  };
}

import { strFromU8 } from 'fflate';

import type { ReadableFile } from '@/services/documentStore';

import { RestoreError } from '../restoreError';

export const LOCAL_HEADER_SIGNATURE = 0x04034b50;

/** Rejects when the range, which comes from the archive's own headers, is outside `file`. */
export async function readRange(
  file: ReadableFile,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset + length > file.byteLength) {
    throw new RestoreError(
      'damaged',
      `offset ${offset} plus length ${length} exceeds byteLength ${file.byteLength}`,
    );
  }
  return file.readBytes(offset, length);
}

/** Reads an unsigned little-endian integer. An 8-byte value is exact up to 2^53. */
export function readUint(bytes: Uint8Array, offset: number, byteCount: 2 | 4 | 8): number {
  if (offset + byteCount > bytes.length) {
    throw new RestoreError('damaged', `field at offset ${offset} exceeds length ${bytes.length}`);
  }
  return bytes
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

/** Some Windows archivers write a backslash as the path separator. */
export function decodeEntryName(bytes: Uint8Array): string {
  return strFromU8(bytes).replaceAll('\\', '/');
}

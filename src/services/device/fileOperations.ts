import { randomUUID } from 'expo-crypto';
import { File, type Directory } from 'expo-file-system';

/** `delete` throws when `entry` is missing. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Calls `writeFile` with an unused path in `directory`, and deletes the partial file if it fails. */
export async function writeUniqueFile(
  directory: Directory,
  extension: string,
  writeFile: (destination: File) => void | Promise<void>,
): Promise<File> {
  directory.create({ intermediates: true, idempotent: true });
  const destination = new File(directory, `${randomUUID()}${extension}`);
  try {
    await writeFile(destination);
    return destination;
  } catch (error) {
    deleteIfExists(destination);
    throw error;
  }
}

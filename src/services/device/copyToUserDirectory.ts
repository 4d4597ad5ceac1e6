import { File, Paths, type Directory } from 'expo-file-system';
import { Platform } from 'react-native';

import { hasErrorCode } from './nativeError';

/**
 * Copies the temporary file `source` into `directory`, as `name (1).zip` and so on when its name
 * is taken. A content URI cannot name a file that does not exist yet, and a copy into a directory
 * keeps the name of its source, so `source` is renamed for the duration of the copy.
 */
export async function copyToUserDirectory(source: File, directory: Directory): Promise<void> {
  const { name: originalName, extension } = source;
  const baseName = Paths.basename(originalName, extension);
  try {
    let isCopied = await copyUnlessNameIsTaken(source, directory);
    for (let copyNumber = 1; !isCopied; copyNumber += 1) {
      renameFile(source, `${baseName} (${copyNumber})${extension}`);
      isCopied = await copyUnlessNameIsTaken(source, directory);
    }
  } finally {
    renameFile(source, originalName);
  }
}

async function copyUnlessNameIsTaken(source: File, directory: Directory): Promise<boolean> {
  if (findEntry(directory, source.name)) {
    return false;
  }
  try {
    await source.copy(directory);
    return true;
  } catch (error) {
    // `findEntry` cannot read a name from an opaque content URI, but the native copy can.
    if (hasErrorCode(error, ['ERR_DESTINATION_ALREADY_EXISTS'])) {
      return false;
    }
    // Only Android has that code, so only there is an entry certain to be the partial copy.
    if (Platform.OS === 'android') {
      findEntry(directory, source.name)?.delete();
    }
    throw error;
  }
}

/** Shared storage and iCloud Drive are case-insensitive. */
function findEntry(directory: Directory, name: string): File | Directory | undefined {
  return directory.list().find((entry) => entry.name.toLowerCase() === name.toLowerCase());
}

function renameFile(file: File, name: string): void {
  if (file.name !== name) {
    file.moveSync(new File(file.parentDirectory, name), { overwrite: true });
  }
}

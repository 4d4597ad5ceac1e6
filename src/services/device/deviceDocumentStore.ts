import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentStore, ReadableFile } from '@/services/documentStore';

import { copyToUserDirectory } from './copyToUserDirectory';
import { deleteIfExists, writeUniqueFile } from './fileOperations';
import { hasErrorCode } from './nativeError';

const TEMPORARY_DIRECTORY_NAME = 'documents';
/** The Android code and the iOS code. */
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
const TRAILING_FILE_NAME_PATTERN = /[^:]+\.[a-z]{3,4}$/i;

export const deviceDocumentStore: DocumentStore = {
  async createTemporaryFile(fileName) {
    const file = new File(getTemporaryDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      uri: file.uri,
      name: fileName,
      appendBytes: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  // Both platforms derive the MIME type of the copy from its file extension.
  async saveToDirectory(file) {
    const directory = await pickDirectory();
    if (directory === null) {
      return 'cancelled';
    }
    await copyToUserDirectory(new File(file.uri), directory);
    return 'saved';
  },

  async pickFile() {
    // Providers disagree on the MIME type of a ZIP file, so a filter could hide a valid backup.
    const { result: pickedFile } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (pickedFile === null) {
      return null;
    }
    const name = getPickedFileName(pickedFile);
    return openTemporaryCopy(await createTemporaryCopy(pickedFile), name);
  },

  deleteTemporaryFiles: async () => deleteIfExists(getTemporaryDirectory()),
};

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, PICKER_CANCELLED_CODES)) {
      return null;
    }
    throw error;
  }
}

/**
 * For a content URI, `File.name` is the end of the provider's document id. That is either a path,
 * such as `primary:backup.zip`, or opaque, such as `msf:1042`.
 */
function getPickedFileName({ uri, name }: File): string {
  if (!uri.startsWith('content:')) {
    return name;
  }
  return TRAILING_FILE_NAME_PATTERN.exec(name)?.[0] ?? '';
}

/**
 * The iOS picker returns a copy that the app owns. The Android picker returns the content URI of
 * the user's own file, whose provider does not have to support random access.
 */
function createTemporaryCopy(pickedFile: File): Promise<File> {
  return writeUniqueFile(getTemporaryDirectory(), '.tmp', (destination) =>
    Platform.OS === 'ios' ? pickedFile.move(destination) : pickedFile.copy(destination),
  );
}

function openTemporaryCopy(copy: File, name: string): ReadableFile {
  const handle = copy.open(FileMode.ReadOnly);
  return {
    name,
    byteLength: copy.size,
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    async close() {
      handle.close();
      deleteIfExists(copy);
    },
  };
}

import { Directory, File, Paths } from 'expo-file-system';

// jest-expo backs expo-file-system with the in-memory native mock that the library ships.
export const DOCUMENT_URI = 'file:///mock/document';
export const CACHE_URI = 'file:///mock/cache';
export const USER_DIRECTORY_URI = 'file:///mock/user';

export function resetFileSystem(): void {
  for (const directory of [Paths.document, Paths.cache, new Directory(USER_DIRECTORY_URI)]) {
    if (directory.exists) {
      directory.delete();
    }
    directory.create({ intermediates: true });
  }
}

export function createTextFile(uri: string, text = 'content'): File {
  const file = new File(uri);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

export function listFileNames(directoryUri: string): string[] {
  const directory = new Directory(directoryUri);
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

/** Makes the next `File.copy` write part of its destination and then reject. */
export function failNextCopy(): void {
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async function (this: File, target) {
    const destination = target instanceof Directory ? new File(target, this.name) : target;
    destination.write('partial');
    throw new Error('No space left');
  });
}

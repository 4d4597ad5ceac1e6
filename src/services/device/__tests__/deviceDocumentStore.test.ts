import { Directory, File } from 'expo-file-system';

import type { ReadableFile, WritableFile } from '@/services/documentStore';

import { deviceDocumentStore } from '../deviceDocumentStore';

import {
  CACHE_URI,
  createTextFile,
  failNextCopy,
  listFileNames,
  resetFileSystem,
  USER_DIRECTORY_URI,
} from './fileSystemHarness';
import { createCodedError, describeOnPlatform } from './platform';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const TEMPORARY_DIRECTORY_URI = `${CACHE_URI}/documents`;
const USER_FILE_URI = `${USER_DIRECTORY_URI}/backup.zip`;

async function writeBackup(...chunks: string[]): Promise<WritableFile> {
  const file = await deviceDocumentStore.createTemporaryFile('backup.zip');
  for (const chunk of chunks) {
    await file.appendBytes(new TextEncoder().encode(chunk));
  }
  await file.close();
  return file;
}

async function saveBackup(): Promise<'saved' | 'cancelled'> {
  return deviceDocumentStore.saveToDirectory(await writeBackup('new'), 'application/zip');
}

function pickUserFile(): Promise<ReadableFile | null> {
  const result = createTextFile(USER_FILE_URI, '0123456789');
  File.pickFileAsync = jest.fn().mockResolvedValue({ canceled: false, result });
  return deviceDocumentStore.pickFile();
}

beforeEach(() => {
  jest.restoreAllMocks();
  resetFileSystem();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(new Directory(USER_DIRECTORY_URI));
});

describe('a temporary file', () => {
  test('contains the appended chunks in order', async () => {
    const file = await writeBackup('ab', 'cd');

    expect(new File(file.uri).textSync()).toBe('abcd');
  });

  test('replaces an earlier one with the same name', async () => {
    await writeBackup('a longer text');

    const file = await writeBackup('short');

    expect(new File(file.uri).textSync()).toBe('short');
  });

  test('is deleted by deleteTemporaryFiles', async () => {
    const file = await writeBackup('ab');

    await deviceDocumentStore.deleteTemporaryFiles();

    expect(new File(file.uri).exists).toBe(false);
  });
});

test('deleteTemporaryFiles resolves when there are none', async () => {
  await expect(deviceDocumentStore.deleteTemporaryFiles()).resolves.toBeUndefined();
});

describe('saveToDirectory', () => {
  test('resolves to saved', async () => {
    await expect(saveBackup()).resolves.toBe('saved');
  });

  test.each([
    ['backup.zip', []],
    ['backup (1).zip', ['backup.zip']],
    ['backup (1).zip', ['BACKUP.ZIP']],
    ['backup (2).zip', ['backup.zip', 'backup (1).zip']],
  ])('writes "%s" beside %j', async (expectedName, existingNames) => {
    existingNames.forEach((name) => createTextFile(`${USER_DIRECTORY_URI}/${name}`));

    await saveBackup();

    expect(new File(USER_DIRECTORY_URI, expectedName).textSync()).toBe('new');
  });

  test('does not overwrite a file with the same name', async () => {
    const userFile = createTextFile(USER_FILE_URI, 'old');

    await saveBackup();

    expect(userFile.textSync()).toBe('old');
  });

  test('keeps a file with the same name after a failed copy', async () => {
    const userFile = createTextFile(USER_FILE_URI, 'old');
    failNextCopy();

    await expect(saveBackup()).rejects.toThrow('No space left');

    expect(userFile.textSync()).toBe('old');
  });

  test('restores the name of the temporary file after a numbered copy', async () => {
    createTextFile(USER_FILE_URI);

    await saveBackup();

    expect(listFileNames(TEMPORARY_DIRECTORY_URI)).toEqual(['backup.zip']);
  });

  test('uses the next name when only the native copy detects the conflict', async () => {
    const conflictError = createCodedError('ERR_DESTINATION_ALREADY_EXISTS');
    jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(conflictError);

    await saveBackup();

    expect(listFileNames(USER_DIRECTORY_URI)).toEqual(['backup (1).zip']);
  });

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'resolves to cancelled for %s',
    async (code) => {
      jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(createCodedError(code));

      await expect(saveBackup()).resolves.toBe('cancelled');
    },
  );

  test('rejects when the picker fails', async () => {
    const pickerError = createCodedError('ERR_MISSING_VIEW_CONTROLLER');
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(pickerError);

    await expect(saveBackup()).rejects.toBe(pickerError);
  });
});

describe('pickFile', () => {
  test('resolves to null when the user cancels', async () => {
    File.pickFileAsync = jest.fn().mockResolvedValue({ canceled: true, result: null });

    await expect(deviceDocumentStore.pickFile()).resolves.toBeNull();
  });

  test('reports the name and the byte length', async () => {
    await expect(pickUserFile()).resolves.toMatchObject({ name: 'backup.zip', byteLength: 10 });
  });

  test.each([
    [0, 3, '012'],
    [4, 2, '45'],
    [8, 5, '89'],
    [10, 5, ''],
  ])('readBytes(%i, %i) returns "%s" after another read', async (offset, length, expected) => {
    const file = await pickUserFile();
    await file?.readBytes(5, 2);

    const bytes = await file?.readBytes(offset, length);

    expect(new TextDecoder().decode(bytes)).toBe(expected);
  });

  test('close deletes the temporary copy', async () => {
    const file = await pickUserFile();

    await file?.close();

    expect(listFileNames(TEMPORARY_DIRECTORY_URI)).toEqual([]);
  });
});

describeOnPlatform('android', () => {
  test("pickFile keeps the user's own file", async () => {
    await (await pickUserFile())?.close();

    expect(listFileNames(USER_DIRECTORY_URI)).toEqual(['backup.zip']);
  });

  test.each([
    ['primary:Documents/backup (1).zip', 'backup (1).zip'],
    ['primary:backup.zip', 'backup.zip'],
    ['msf:1042', ''],
    ['acc=1;doc=encoded=Zm9v/YmFy', ''],
  ])('pickFile maps the document id "%s" to the name "%s"', async (documentId, expectedName) => {
    const result = new File(`content://provider/document/${encodeURIComponent(documentId)}`);
    jest.spyOn(result, 'copy').mockImplementation(async ({ uri }) => {
      createTextFile(uri);
    });
    File.pickFileAsync = jest.fn().mockResolvedValue({ canceled: false, result });

    await expect(deviceDocumentStore.pickFile()).resolves.toMatchObject({ name: expectedName });
  });

  test('saveToDirectory deletes the partial file after a failed copy', async () => {
    failNextCopy();

    await expect(saveBackup()).rejects.toThrow('No space left');

    expect(listFileNames(USER_DIRECTORY_URI)).toEqual([]);
  });

  test('saveToDirectory reads an existing name from a content URI', async () => {
    const existingFile = new File(
      'content://com.android.externalstorage.documents/tree/primary%3ADocs/document/primary%3ADocs%2Fbackup.zip',
    );
    jest.spyOn(Directory.prototype, 'list').mockReturnValueOnce([existingFile]);

    await saveBackup();

    expect(listFileNames(USER_DIRECTORY_URI)).toEqual(['backup (1).zip']);
  });
});

describeOnPlatform('ios', () => {
  test('pickFile removes the copy that the picker made', async () => {
    await (await pickUserFile())?.close();

    expect(listFileNames(USER_DIRECTORY_URI)).toEqual([]);
  });
});

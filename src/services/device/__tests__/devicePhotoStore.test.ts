import { File } from 'expo-file-system';
import { Image } from 'expo-image';

import { createManipulatorContext } from '../../__tests__/imageManipulatorMock';
import { devicePhotoStore } from '../devicePhotoStore';

import {
  CACHE_URI,
  createTextFile,
  DOCUMENT_URI,
  failNextCopy,
  listFileNames,
  resetFileSystem,
} from './fileSystemHarness';

const mockManipulate = jest.fn();
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: (uri: string) => mockManipulate(uri) },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PHOTO_DIRECTORY_URI = `${DOCUMENT_URI}/photos`;
const PHOTO_FILE_URI = `${PHOTO_DIRECTORY_URI}/a.jpg`;
const CAMERA_FILE_URI = `${CACHE_URI}/Camera/a.jpg`;

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  resetFileSystem();
});

test('compressToCache keeps only the first encode within 300 KB', async () => {
  const source = { width: 1600, height: 1200, bytesPerPixel: 0.25 };
  const { context } = createManipulatorContext(source, ({ compress, byteLength }) => {
    return createTextFile(`${CACHE_URI}/quality-${compress}.jpg`, 'x'.repeat(byteLength)).uri;
  });
  mockManipulate.mockReturnValue(context);

  await devicePhotoStore.compressToCache(CAMERA_FILE_URI);

  expect(listFileNames(CACHE_URI)).toEqual(['quality-0.6.jpg']);
});

describe('saveFromCache', () => {
  beforeEach(() => {
    createTextFile(CAMERA_FILE_URI, 'pixels');
  });

  test('resolves to a URI relative to the document directory', async () => {
    const photoUri = await devicePhotoStore.saveFromCache(CAMERA_FILE_URI);

    expect(photoUri).toMatch(/^photos\/[\da-f-]{36}\.jpg$/);
  });

  test('copies the content', async () => {
    const photoUri = await devicePhotoStore.saveFromCache(CAMERA_FILE_URI);

    expect(new File(DOCUMENT_URI, photoUri).textSync()).toBe('pixels');
  });

  test('creates a new file on each call', async () => {
    await devicePhotoStore.saveFromCache(CAMERA_FILE_URI);
    await devicePhotoStore.saveFromCache(CAMERA_FILE_URI);

    expect(listFileNames(PHOTO_DIRECTORY_URI)).toHaveLength(2);
  });

  test('leaves no partial file after a failed copy', async () => {
    failNextCopy();

    await expect(devicePhotoStore.saveFromCache(CAMERA_FILE_URI)).rejects.toThrow('No space left');

    expect(listFileNames(PHOTO_DIRECTORY_URI)).toEqual([]);
  });
});

test('copyToCache copies a stored photo into the cache directory', async () => {
  createTextFile(PHOTO_FILE_URI, 'pixels');

  const copy = new File((await devicePhotoStore.copyToCache('photos/a.jpg')) ?? '');

  expect([copy.parentDirectory.uri, copy.textSync()]).toEqual([`${CACHE_URI}/photos`, 'pixels']);
});

test('readBytes returns what writeBytes stored', async () => {
  const photoUri = await devicePhotoStore.writeBytes(Uint8Array.of(1, 2, 3));

  await expect(devicePhotoStore.readBytes(photoUri)).resolves.toEqual(Uint8Array.of(1, 2, 3));
});

test('writeBytes leaves no partial file after a short write', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    this.write(Uint8Array.of(1));
  });

  await expect(devicePhotoStore.writeBytes(Uint8Array.of(1, 2, 3))).rejects.toThrow('1 of 3 bytes');

  expect(listFileNames(PHOTO_DIRECTORY_URI)).toEqual([]);
});

test.each([
  ['copyToCache', null, 'photos/a.jpg'],
  ['readBytes', null, 'photos/a.jpg'],
  ['deletePhoto', undefined, 'photos/a.jpg'],
  ['deleteFromCache', undefined, CAMERA_FILE_URI],
] as const)('%s resolves to %s for a missing file', async (methodName, expected, uri) => {
  await expect(devicePhotoStore[methodName](uri)).resolves.toBe(expected);
});

test.each([
  ['deletePhoto', 'photos/a.jpg', PHOTO_FILE_URI],
  ['deleteFromCache', CAMERA_FILE_URI, CAMERA_FILE_URI],
] as const)('%s deletes %s', async (methodName, uri, fileUri) => {
  const file = createTextFile(fileUri);

  await devicePhotoStore[methodName](uri);

  expect(file.exists).toBe(false);
});

test.each([
  PHOTO_FILE_URI,
  `${CACHE_URI}/../document/photos/a.jpg`,
  `${CACHE_URI}/%2E%2E/document/photos/a.jpg`,
])('deleteFromCache ignores %s', async (uri) => {
  const file = createTextFile(PHOTO_FILE_URI);

  await devicePhotoStore.deleteFromCache(uri);

  expect(file.exists).toBe(true);
});

test('listPhotos is empty before the first photo is stored', async () => {
  await expect(devicePhotoStore.listPhotos()).resolves.toEqual([]);
});

test('listPhotos returns the photoUri of each photo', async () => {
  createTextFile(PHOTO_FILE_URI);
  createTextFile(`${PHOTO_DIRECTORY_URI}/b.jpg`);

  await expect(devicePhotoStore.listPhotos()).resolves.toEqual(['photos/a.jpg', 'photos/b.jpg']);
});

test('resolveUri joins a photoUri to the document directory', () => {
  expect(devicePhotoStore.resolveUri('photos/a.jpg')).toBe('file:///mock/document/photos/a.jpg');
});

describe.each([
  'other.jpg',
  'photos/../other.jpg',
  'photos/..%2Fother.jpg',
  `${DOCUMENT_URI}/other.jpg`,
  '',
])('the malformed photoUri "%s"', (photoUri) => {
  test('resolves to a missing file in photos/', () => {
    expect(devicePhotoStore.resolveUri(photoUri)).toBe(`${PHOTO_DIRECTORY_URI}/missing.jpg`);
  });

  test('reads no file outside photos/', async () => {
    createTextFile(`${DOCUMENT_URI}/other.jpg`);

    await expect(devicePhotoStore.readBytes(photoUri)).resolves.toBeNull();
  });

  test('deletes no file outside photos/', async () => {
    const file = createTextFile(`${DOCUMENT_URI}/other.jpg`);

    await devicePhotoStore.deletePhoto(photoUri);

    expect(file.exists).toBe(true);
  });
});

describe('deleteAllPhotos', () => {
  test.each([
    PHOTO_FILE_URI,
    CAMERA_FILE_URI,
    `${CACHE_URI}/photos/a.jpg`,
    `${CACHE_URI}/ImagePicker/a.heic`,
    `${CACHE_URI}/ImageManipulator/a.jpg`,
  ])('deletes %s', async (uri) => {
    const file = createTextFile(uri);

    await devicePhotoStore.deleteAllPhotos();

    expect(file.exists).toBe(false);
  });

  test('keeps a cached file that is not a photo', async () => {
    createTextFile(`${CACHE_URI}/font.ttf`);

    await devicePhotoStore.deleteAllPhotos();

    expect(listFileNames(CACHE_URI)).toEqual(['font.ttf']);
  });

  test.each(['clearDiskCache', 'clearMemoryCache'] as const)('calls Image.%s', async (name) => {
    await devicePhotoStore.deleteAllPhotos();

    expect(Image[name]).toHaveBeenCalledTimes(1);
  });
});

import { compressPhoto } from '../photoCompression';

import {
  createManipulatorContext,
  type EncodedImage,
  type SourceImage,
} from './imageManipulatorMock';

const mockManipulate = jest.fn();
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: (uri: string) => mockManipulate(uri) },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///source.heic';
const NOISY_IMAGE = { width: 4000, height: 3000, bytesPerPixel: 1.5 };

const imagesByUri = new Map<string, EncodedImage>();
const files = {
  getByteLength: jest.fn((uri: string) => imagesByUri.get(uri)?.byteLength ?? 0),
  deleteFile: (uri: string) => void imagesByUri.delete(uri),
};
const saveImage = jest.fn((image: EncodedImage) => {
  const uri = `file:///${image.width}-${image.compress}.jpg`;
  imagesByUri.set(uri, image);
  return uri;
});

function mockSourceImage(source: SourceImage): { getUnreleasedCount(): number } {
  const manipulator = createManipulatorContext(source, saveImage);
  mockManipulate.mockReturnValue(manipulator.context);
  return manipulator;
}

async function compressImage(source: SourceImage): Promise<EncodedImage | undefined> {
  mockSourceImage(source);
  return imagesByUri.get(await compressPhoto(SOURCE_URI, files));
}

beforeEach(() => {
  imagesByUri.clear();
  saveImage.mockClear();
});

test.each([
  [4000, 3000, 1600, 1200],
  [3000, 4000, 1200, 1600],
  [1600, 900, 1600, 900],
  [320, 240, 320, 240],
  [8000, 2, 1600, 1],
])('a %i×%i image becomes %i×%i', async (width, height, expectedWidth, expectedHeight) => {
  const image = await compressImage({ width, height, bytesPerPixel: 0.1 });

  expect(image).toMatchObject({ width: expectedWidth, height: expectedHeight });
});

test('an image within the limits is re-encoded as JPEG', async () => {
  const image = await compressImage({ width: 320, height: 240, bytesPerPixel: 0.1 });

  expect(image).toMatchObject({ format: 'jpeg', compress: 0.8 });
});

test.each([
  [0.25, 0.6],
  [0.33, 0.45],
])('at %f bytes per pixel, quality %f keeps the dimensions', async (bytesPerPixel, compress) => {
  const image = await compressImage({ width: 4000, height: 3000, bytesPerPixel });

  expect(image).toMatchObject({ width: 1600, compress });
});

test('an image that exceeds 300 KB at the lowest quality is downscaled to fit', async () => {
  const image = await compressImage(NOISY_IMAGE);

  expect(image).toMatchObject({ width: 693, height: 520, byteLength: 243_243 });
});

test('a noisy image takes four encodes', async () => {
  await compressImage(NOISY_IMAGE);

  expect(saveImage).toHaveBeenCalledTimes(4);
});

test('only the final file remains', async () => {
  await compressImage(NOISY_IMAGE);

  expect([...imagesByUri.keys()]).toEqual(['file:///693-0.45.jpg']);
});

test('a file whose size cannot be read is deleted', async () => {
  files.getByteLength.mockImplementationOnce(() => {
    throw new Error('stat failed');
  });

  await expect(compressImage(NOISY_IMAGE)).rejects.toThrow('stat failed');

  expect(imagesByUri.size).toBe(0);
});

test('every native object is released after success', async () => {
  const manipulator = mockSourceImage(NOISY_IMAGE);

  await compressPhoto(SOURCE_URI, files);

  expect(manipulator.getUnreleasedCount()).toBe(0);
});

test('every native object is released after a failed write', async () => {
  const manipulator = mockSourceImage(NOISY_IMAGE);
  saveImage.mockImplementationOnce(() => {
    throw new Error('write failed');
  });

  await expect(compressPhoto(SOURCE_URI, files)).rejects.toThrow('write failed');

  expect(manipulator.getUnreleasedCount()).toBe(0);
});

test('an image that cannot be decoded rejects', async () => {
  mockManipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error('decode failed')),
    release: jest.fn(),
  });

  await expect(compressPhoto(SOURCE_URI, files)).rejects.toThrow('decode failed');
});

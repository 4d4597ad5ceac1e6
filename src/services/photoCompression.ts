import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

const MAX_LONG_SIDE = 1600;
const MAX_BYTE_LENGTH = 300_000;
const MAX_ENCODE_COUNT = 6;
/** Below this quality, JPEG artifacts lose more detail than smaller dimensions do. */
const MIN_QUALITY = 0.45;
const PREFERRED_QUALITIES = [0.8, 0.6];
/** A downscaled image needs more bytes per pixel, so the scale aims below `MAX_BYTE_LENGTH`. */
const SCALE_MARGIN = 0.9;

interface FileOperations {
  getByteLength(uri: string): number | Promise<number>;
  deleteFile(uri: string): void | Promise<void>;
}

interface ImageSize {
  width: number;
  height: number;
}

/**
 * Resolves to the URI of a temporary JPEG within `MAX_LONG_SIDE` and `MAX_BYTE_LENGTH`. An image
 * that is already within both is re-encoded too, because that removes its GPS metadata.
 */
export async function compressPhoto(sourceUri: string, files: FileOperations): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    return await encodeWithinLimits(context, files);
  } finally {
    context.release();
  }
}

async function encodeWithinLimits(
  context: ImageManipulatorContext,
  files: FileOperations,
): Promise<string> {
  let size = await measureImage(context);
  let scale = MAX_LONG_SIDE / Math.max(size.width, size.height);

  for (let encodeIndex = 0; encodeIndex < MAX_ENCODE_COUNT; encodeIndex += 1) {
    if (scale < 1) {
      size = scaleSize(size, scale);
      context.resize(size);
    }
    const quality = PREFERRED_QUALITIES[encodeIndex] ?? MIN_QUALITY;
    const uri = await encodeJpeg(context, quality);
    const byteLength = await getByteLengthOrDelete(uri, files);
    if (byteLength <= MAX_BYTE_LENGTH) {
      return uri;
    }
    await files.deleteFile(uri);
    // The byte length is roughly proportional to the pixel count, which is quadratic in `scale`.
    scale = quality === MIN_QUALITY ? SCALE_MARGIN * Math.sqrt(MAX_BYTE_LENGTH / byteLength) : 1;
  }
  throw new Error(`JPEG exceeds ${MAX_BYTE_LENGTH} bytes after ${MAX_ENCODE_COUNT} encodes`);
}

/** Returns both sides, because Android truncates a side that it derives, possibly to zero. */
function scaleSize({ width, height }: ImageSize, scale: number): ImageSize {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

async function measureImage(context: ImageManipulatorContext): Promise<ImageSize> {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

async function encodeJpeg(context: ImageManipulatorContext, quality: number): Promise<string> {
  const image = await context.renderAsync();
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return uri;
  } finally {
    image.release();
  }
}

async function getByteLengthOrDelete(uri: string, files: FileOperations): Promise<number> {
  try {
    return await files.getByteLength(uri);
  } catch (error) {
    await files.deleteFile(uri);
    throw error;
  }
}

interface ImageSize {
  width: number;
  height: number;
}

interface SaveOptions {
  format: string;
  compress: number;
}

export interface EncodedImage extends ImageSize, SaveOptions {
  byteLength: number;
}

export interface SourceImage extends ImageSize {
  /** The encoded size at quality 1. It falls linearly with the quality. */
  bytesPerPixel: number;
}

/** Models the native context of expo-image-manipulator. `saveImage` returns the new file's URI. */
export function createManipulatorContext(
  source: SourceImage,
  saveImage: (image: EncodedImage) => string,
): { context: object; getUnreleasedCount(): number } {
  let size: ImageSize = { width: source.width, height: source.height };
  let unreleasedCount = 1;

  function releaseObject(): void {
    unreleasedCount -= 1;
  }

  function createImage({ width, height }: ImageSize): object {
    unreleasedCount += 1;
    return {
      width,
      height,
      release: releaseObject,
      async saveAsync(options: SaveOptions) {
        const byteLength = Math.ceil(width * height * source.bytesPerPixel * options.compress);
        return { uri: saveImage({ width, height, byteLength, ...options }) };
      },
    };
  }

  return {
    context: {
      resize(nextSize: ImageSize) {
        size = nextSize;
      },
      renderAsync: async () => createImage(size),
      release: releaseObject,
    },
    getUnreleasedCount: () => unreleasedCount,
  };
}

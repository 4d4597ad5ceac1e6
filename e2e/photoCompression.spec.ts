import { expect, type Page } from '@playwright/test';

import { openPreview } from './support/preview';
import { test } from './support/test';

interface SourceImage {
  width: number;
  height: number;
  /** Fills every pixel with pseudorandom noise, the worst case for JPEG. */
  isNoisy?: boolean;
}

interface CompressedImage {
  width: number;
  height: number;
  byteLength: number;
  mimeType: string;
}

/** Resolves to the `cacheUri` of a PNG. */
function createSourceImage(page: Page, sourceImage: SourceImage): Promise<string> {
  return page.evaluate(async ({ width, height, isNoisy }) => {
    const imageData = new ImageData(width, height);
    const pixels = new Uint32Array(imageData.data.buffer).fill(0xff3d8015);
    let randomState = 1;
    for (let index = 0; isNoisy && index < pixels.length; index += 1) {
      randomState = (randomState * 48_271) % 0x7fffffff;
      pixels[index] = 0xff000000 | randomState;
    }
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.putImageData(imageData, 0, 0);
    return fakeServices.photoStore.addCacheFile(await canvas.convertToBlob());
  }, sourceImage);
}

async function compressImage(page: Page, sourceImage: SourceImage): Promise<CompressedImage> {
  await openPreview(page, { data: 'empty' });
  return page.evaluate(
    async (sourceUri) => {
      const response = await fetch(await fakeServices.photoStore.compressToCache(sourceUri));
      const blob = await response.blob();
      const { width, height } = await createImageBitmap(blob);
      return { width, height, byteLength: blob.size, mimeType: blob.type };
    },
    await createSourceImage(page, sourceImage),
  );
}

test('a noisy 4000×3000 image is reduced to the limits', async ({ page }) => {
  const image = await compressImage(page, { width: 4000, height: 3000, isNoisy: true });

  expect(image.byteLength).toBeLessThanOrEqual(300_000);
  expect(image.width).toBeLessThanOrEqual(1600);
  expect(image.width / image.height).toBeCloseTo(4 / 3);
});

test('a portrait image is scaled to a height of 1600', async ({ page }) => {
  const image = await compressImage(page, { width: 1800, height: 2400 });

  expect(image).toMatchObject({ width: 1200, height: 1600 });
});

test('a small image is not enlarged', async ({ page }) => {
  const image = await compressImage(page, { width: 320, height: 240, isNoisy: true });

  expect(image).toMatchObject({ width: 320, height: 240 });
});

test('a small PNG is re-encoded as JPEG', async ({ page }) => {
  const image = await compressImage(page, { width: 320, height: 240 });

  expect(image.mimeType).toBe('image/jpeg');
});

const JPEG_QUALITY = 0.85;

/** The SVG files in `dev/public/pictures`. */
export type PictureName = 'bicycle' | 'controllers' | 'drill' | 'tent';

export function getPictureUrl(name: PictureName): string {
  return `/pictures/${name}.svg`;
}

/** Rasterizes a picture as a JPEG. */
export async function renderPicture(name: PictureName): Promise<Blob> {
  const image = new Image();
  image.src = getPictureUrl(name);
  await image.decode();
  const canvas = new OffscreenCanvas(image.naturalWidth, image.naturalHeight);
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(image, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

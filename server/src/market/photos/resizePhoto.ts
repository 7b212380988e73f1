import sharp from 'sharp';

/** SVG is left out: rendering one can take unbounded time and memory. */
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const MAX_INPUT_PIXELS = 50_000_000;
const TIMEOUT_SECONDS = 4;
const JPEG_QUALITY = 85;

/** Returns `original` as an upright JPEG at most `width` pixels wide, without its metadata. */
export async function resizePhoto(original: Buffer, width: number): Promise<Buffer> {
  const image = sharp(original, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true });
  const { format } = await image.metadata();
  if (!PHOTO_FORMATS.includes(format)) {
    throw new Error(`photo format "${format}" is not one of ${PHOTO_FORMATS.join(', ')}`);
  }
  return image
    .resize({ width, height: width * 2, fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .timeout({ seconds: TIMEOUT_SECONDS })
    .toBuffer();
}

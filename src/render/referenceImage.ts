import type { Size } from '@/notes/geometry';
import type { ClipboardImage } from '@/platform/clipboard/port';
import type { PicturesPort } from '@/platform/pictures/port';

const MOST_MEGABYTES = 100;
const MOST_MEGAPIXELS = 100;
/** In pixels. A larger image is scaled down, as it travels in every notes file. */
const LONGEST_SIDE = 2048;

export interface ReferenceImage {
  bytes: Uint8Array;
  format: 'png' | 'jpeg';
  size: Size;
}

/** A small PNG can unpack to gigabytes, so its header is read first. 0 for other formats. */
function pngPixels(bytes: Uint8Array): number {
  const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return bytes.length >= 24 && header.getUint32(0) === 0x89504e47 ? header.getUint32(16) * header.getUint32(20) : 0;
}

/** Encodes a pasted image afresh from its pixels, which drops its metadata, such as where a photo was taken. */
export async function referenceImage(source: ClipboardImage, pictures: PicturesPort): Promise<ReferenceImage> {
  const tooLarge = (limit: string): Error => new Error(`The image is over ${limit}. Copy a smaller one.`);
  if (source.size > MOST_MEGABYTES * 1e6) throw tooLarge(`${MOST_MEGABYTES} MB`);
  const original = await source.read();
  if (pngPixels(original) > MOST_MEGAPIXELS * 1e6) throw tooLarge(`${MOST_MEGAPIXELS} megapixels`);
  const picture = await pictures.decode(original).catch(() => {
    throw new Error('The image on the clipboard cannot be read. Copy a PNG, JPEG or WebP.');
  });
  try {
    const scale = Math.min(1, LONGEST_SIDE / Math.max(picture.width, picture.height));
    const side = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
    const size = { width: side(picture.width), height: side(picture.height) };
    const isJpeg = original[0] === 0xff && original[1] === 0xd8;
    const encoding = isJpeg ? ({ format: 'jpeg', quality: 0.92 } as const) : ({ format: 'png' } as const);
    return { bytes: await pictures.encode(picture, size, encoding), format: encoding.format, size };
  } finally {
    picture.release();
  }
}

import { fromBase64, toBase64 } from './base64';
import type { Size } from './geometry';

export interface EmbeddedImage {
  format: 'png' | 'jpeg';
  bytes: Uint8Array;
}

/** A small file can declare a picture that no device could hold in memory. */
const MEGAPIXEL_LIMIT = 100;

function formatOf(bytes: Uint8Array): EmbeddedImage['format'] {
  return bytes[0] === 0xff ? 'jpeg' : 'png';
}

export function toDataUri(bytes: Uint8Array): string {
  return `data:image/${formatOf(bytes)};base64,${toBase64(bytes)}`;
}

/** From the header of a PNG or a JPEG. Throws for other bytes. */
function declaredSize(bytes: Uint8Array): Size {
  const view = new DataView(bytes.buffer);
  if (view.getUint32(0) === 0x89504e47) return { width: view.getUint32(16), height: view.getUint32(20) };
  if (view.getUint16(0) !== 0xffd8) throw new Error('Neither a PNG nor a JPEG.');
  let segment = 2;
  // C0 to C2 start a baseline, an extended or a progressive frame.
  while (![0xffc0, 0xffc1, 0xffc2].includes(view.getUint16(segment))) segment += 2 + view.getUint16(segment + 2);
  return { width: view.getUint16(segment + 7), height: view.getUint16(segment + 5) };
}

/** The image, or the end of a sentence that says what is wrong with it. */
export function fromDataUri(uri: string): EmbeddedImage | string {
  try {
    const bytes = fromBase64(uri.slice(uri.indexOf(',') + 1));
    const { width, height } = declaredSize(bytes);
    if (width * height > MEGAPIXEL_LIMIT * 1e6) return `must be at most ${MEGAPIXEL_LIMIT} megapixels`;
    return { format: formatOf(bytes), bytes };
  } catch {
    return 'must be a PNG or a JPEG in base64';
  }
}

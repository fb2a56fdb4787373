import type { LocalFile } from '../files/port';

export const UNREADABLE = 'It is damaged, or not a PNG, JPEG, WebP or TIFF picture.';

/** By its first bytes, since files get renamed. Every platform's decoder reads the `common` ones. */
export async function stillFormat(file: Pick<LocalFile, 'read'>): Promise<'tiff' | 'heic' | 'common'> {
  const start = String.fromCharCode(...(await file.read(0, 12)));
  if (start === '') throw new Error('It is empty.');
  if (start.startsWith('II*\0') || start.startsWith('MM\0*')) return 'tiff';
  return /^ftyp(he|mif1|msf1)/.test(start.slice(4)) ? 'heic' : 'common';
}

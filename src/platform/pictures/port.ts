import type { SkImage } from '@shopify/react-native-skia';
import type { Size } from '@/notes/geometry';
import type { LocalFile } from '../files/port';

/**
 * Decoded, upright sRGB pixels. Their shape need not be the frame's (a preview is smaller, and an anamorphic picture is
 * still squeezed), so draw them stretched over the frame's rectangle.
 *
 * Whoever is handed a picture by a promise holds one reference, and must release it.
 */
export interface Picture extends Size {
  /** For the web's adapters only: the cheapest way onto a 2D canvas. */
  readonly bitmap?: ImageBitmap;
  /** Drawable on any Skia surface for as long as the picture is held. The picture disposes it. */
  image(): SkImage;
  retain(): Picture;
  release(): void;
}

/** `quality` is 0–1. */
export type Encoding = { format: 'png' } | { format: 'jpeg'; quality: number };

export const PREVIEW_ENCODING: Encoding = { format: 'jpeg', quality: 0.8 };

/** In bytes; `end` is exclusive. */
export interface FilePart {
  file: LocalFile;
  start: number;
  end: number;
}

export interface PicturesPort {
  /** Decodes JPEG, PNG or WebP bytes. Rejects when they hold no picture. */
  decode(bytes: Uint8Array): Promise<Picture>;
  /** The same for bytes that lie in a file. */
  decodePart(part: FilePart): Promise<Picture>;
  /** Stretches a picture or a CPU image to `size`, and encodes it with no metadata. A JPEG shows alpha over black. */
  encode(source: Picture | SkImage, size: Size, encoding: Encoding): Promise<Uint8Array>;
}

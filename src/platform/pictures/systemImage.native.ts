import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, type SaveOptions } from 'expo-image-manipulator';
import type { Size } from '@/notes/geometry';

type Source = Parameters<typeof ImageManipulator.manipulate>[0];

/** Lends the upright image, which the system decodes and resizes off the JavaScript thread. */
export async function withSystemImage<T>(
  source: Source,
  borrow: (image: ImageRef) => Promise<T>,
  size?: Size,
): Promise<T> {
  const context = ImageManipulator.manipulate(source);
  let image: ImageRef | undefined;
  try {
    if (size) context.resize(size);
    image = await context.renderAsync();
    return await borrow(image);
  } finally {
    image?.release();
    context.release();
  }
}

/** Skia cannot take a native image, so each goes through a temporary file. */
export async function savedBytes(image: ImageRef, options: SaveOptions): Promise<Uint8Array> {
  const file = new File((await image.saveAsync(options)).uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

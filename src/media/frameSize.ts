import type { Size } from '@/notes/geometry';

/** In pixels: the longest side of the Library's picture. */
export const THUMBNAIL_SIDE = 768;
/** In pixels. */
export const SIDE_LIMIT = 16_384;

/** The size that most share, and the earliest among equals. Pictures of other shapes are fitted inside it. */
export function usualSize(sizes: readonly Size[]): Size {
  const countOf = ({ width, height }: Size): number =>
    sizes.filter((other) => other.width === width && other.height === height).length;
  return sizes.reduce((usual, size) => (countOf(size) > countOf(usual) ? size : usual));
}

import type { Picture } from './port';

/** Gives pixels a reference count that starts at one; `free` runs with the last release. */
export function countedPicture(pixels: Omit<Picture, 'retain' | 'release'>, free: () => void): Picture {
  let references = 1;
  const picture: Picture = {
    ...pixels,
    retain: () => {
      references++;
      return picture;
    },
    release: () => {
      if (--references === 0) free();
    },
  };
  return picture;
}

/** A picture's place in its clip's frame table, from 0. Records and code address frames by it. */
export type FrameIndex = number & { readonly unit?: 'index' };

/** What people call a frame: the clip's start frame plus the index. Only screens and files use it. */
export type FrameNumber = number & { readonly unit?: 'number' };

/** Both ends are inclusive. */
export interface FrameRange {
  first: FrameIndex;
  last: FrameIndex;
}

export const START_FRAME_LIMIT = 99_999_999;

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(Math.max(value, lowest), highest);
}

/** The position of the last of `count` ascending values that is at most `limit`, or -1. */
export function lastAtMost(count: number, valueAt: (position: number) => number, limit: number): number {
  let [low, high] = [0, count];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (valueAt(middle) <= limit) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

import type { FrameIndex } from '@/time/frames';

export interface Neighbour {
  /** 1 for the nearest after the frame, −1 for the nearest before it, and so on. */
  place: number;
  index: FrameIndex;
}

/** The frames that onion skin shows around one, the farthest first. */
export function onionNeighbours(index: FrameIndex, reach: number, frameCount: number): Neighbour[] {
  return Array.from({ length: reach }, (_, i) => reach - i)
    .flatMap((distance) => [-distance, distance])
    .map((place) => ({ place, index: index + place }))
    .filter((neighbour) => neighbour.index >= 0 && neighbour.index < frameCount);
}

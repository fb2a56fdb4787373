import { COLUMNS, RECORD_BYTES, type Fingerprints } from '@/media/fingerprints/fingerprints';
import { lastAtMost, type FrameIndex } from '@/time/frames';
import { MIDDLE_CELLS, middleOf } from '../middle';
import { eachOf, type Work } from '../slices';

/** For each half of the picture, left and right, a key to its pattern and a key to its motion. */
const KEYS_A_FRAME = 4;
const NO_KEY = 0;
const HALF_COLUMNS = COLUMNS / 2;
/** A half is 4 × 4 blocks of 2 × 2 cells. */
const BLOCK_CORNERS = Array.from({ length: 16 }, (_, block) => 2 * (block >> 2) * COLUMNS + 2 * (block & 3));
/** In levels, summed over a block. Equal blocks are common in drawn pictures, and must not flip with noise. */
const TIE = 6;
/** In frames. Motion over this long shows on twos and threes as well. */
const LAG = 3;
const LEAST_MOVE = 2;
/** A key that more frames than this share says little, and only the nearest of them are tried. */
const MOST_SHARERS = 12;

const blocks = new Int32Array(BLOCK_CORNERS.length);

/** Which of two far-apart blocks is the brighter outlasts any grade. */
function patternKey(bytes: Uint8Array, half: number): number {
  for (let block = 0; block < 16; block++) {
    const at = half + BLOCK_CORNERS[block];
    blocks[block] = bytes[at] + bytes[at + 1] + bytes[at + COLUMNS] + bytes[at + COLUMNS + 1];
  }
  let key = 1;
  for (let block = 0; block < 16; block++) key = key * 2 + (blocks[block] > blocks[(block + 7) & 15] + TIE ? 1 : 0);
  for (let block = 0; block < 8; block++) key = key * 2 + (blocks[block] > blocks[block ^ 10] + TIE ? 1 : 0);
  return key;
}

/** The cells that brighten and darken most, which tell frames apart under a locked camera. */
function movement(bytes: Uint8Array, half: number): number {
  let [rise, fall, risen, fallen] = [0, 0, 0, 0];
  for (let row = half; row < half + MIDDLE_CELLS; row += COLUMNS) {
    for (let at = row; at < row + HALF_COLUMNS; at++) {
      const move = bytes[at + LAG * RECORD_BYTES] - bytes[at];
      if (move > rise) {
        rise = move;
        risen = at - half;
      } else if (move < fall) {
        fall = move;
        fallen = at - half;
      }
    }
  }
  return rise - fall < 2 * LEAST_MOVE ? NO_KEY : risen * MIDDLE_CELLS + fallen;
}

/** Short keys that a frame tends to keep in another version, so that its match is looked up and not searched for. */
export class Keys {
  private readonly keys: Int32Array;
  /** For each kind of key, the frames on which each value begins, in order. */
  private readonly holders = Array.from({ length: KEYS_A_FRAME }, () => new Map<number, FrameIndex[]>());

  private constructor(frameCount: number) {
    this.keys = new Int32Array(frameCount * KEYS_A_FRAME);
  }

  static *of(prints: Fingerprints): Work<Keys> {
    const made = new Keys(prints.frameCount);
    const movements = new Int32Array(prints.frameCount * 2);
    yield* eachOf(prints.frameCount, (index) => {
      if (!prints.hasPicture(index)) return;
      for (let side = 0; side < 2; side++) {
        const half = middleOf(index) + side * HALF_COLUMNS;
        made.add(index, side, patternKey(prints.bytes, half));
        if (!prints.hasPicture(index + LAG)) continue;
        const coming = (movements[index * 2 + side] = movement(prints.bytes, half));
        const past = index < LAG ? NO_KEY : movements[(index - LAG) * 2 + side];
        if (coming !== NO_KEY && past !== NO_KEY) made.add(index, 2 + side, past * MIDDLE_CELLS ** 2 + coming);
      }
    });
    return made;
  }

  /** Visits the other clip's frames that share a key with this one's. Rare keys weigh more. */
  matches(index: FrameIndex, other: Keys, near: FrameIndex, visit: (match: FrameIndex, weight: number) => void): void {
    for (let kind = 0; kind < KEYS_A_FRAME; kind++) {
      const holders = other.holders[kind].get(this.keys[index * KEYS_A_FRAME + kind]);
      if (!holders) continue;
      const weight = (this.begins(index, kind) ? 1 : 0.1) / Math.sqrt(holders.length);
      const first = Math.max(0, lastAtMost(holders.length, (at) => holders[at], near) - MOST_SHARERS / 2);
      const from = Math.max(0, Math.min(first, holders.length - MOST_SHARERS));
      for (const match of holders.slice(from, from + MOST_SHARERS)) visit(match, weight);
    }
  }

  private begins(index: FrameIndex, kind: number): boolean {
    return index === 0 || this.keys[index * KEYS_A_FRAME + kind] !== this.keys[(index - 1) * KEYS_A_FRAME + kind];
  }

  private add(index: FrameIndex, kind: number, key: number): void {
    this.keys[index * KEYS_A_FRAME + kind] = key;
    if (!this.begins(index, kind)) return;
    const holders = this.holders[kind].get(key);
    if (holders) holders.push(index);
    else this.holders[kind].set(key, [index]);
  }
}

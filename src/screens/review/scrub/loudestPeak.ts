import type { Waveform } from '@/media/audio/clipSound';

/** Peaks to a block. A long film's bar then reads thousands of blocks in place of a million peaks. */
const BLOCK = 128;

const summaries = new WeakMap<Uint8Array, number[]>();

function highest(values: ArrayLike<number>, start: number, end: number): number {
  let found = 0;
  for (let i = start; i < end; i++) if (values[i] > found) found = values[i];
  return found;
}

/** The highest peak of each block that is filled. */
function blocksOf({ peaks, filled }: Waveform): number[] {
  const blocks = summaries.get(peaks) ?? [];
  summaries.set(peaks, blocks);
  for (let at = blocks.length * BLOCK; at + BLOCK <= filled; at += BLOCK) blocks.push(highest(peaks, at, at + BLOCK));
  return blocks;
}

/** The highest level, 0–255, among the known peaks from `start` up to but not including `end`. */
export function loudestPeak(waveform: Waveform, start: number, end: number): number {
  const { peaks, filled } = waveform;
  const known = Math.min(end, filled);
  const [firstBlock, endBlock] = [Math.ceil(start / BLOCK), Math.floor(known / BLOCK)];
  if (firstBlock >= endBlock) return highest(peaks, start, known);
  return Math.max(
    highest(peaks, start, firstBlock * BLOCK),
    highest(blocksOf(waveform), firstBlock, endBlock),
    highest(peaks, endBlock * BLOCK, known),
  );
}

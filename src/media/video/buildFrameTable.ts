import { lastAtMost } from '@/time/frames';
import type { FrameTable } from '@/time/frameTable';
import { fpsOf, snapRate, type Rate } from '@/time/rate';
import type { Segment } from '../container/edits';

export interface PacketTimes {
  /** Ascending, in seconds. */
  times: Float64Array;
  lastDuration: number;
}

/** Seconds; far below any container's tick. */
const FLOAT_SLACK = 1e-7;
/** Seconds. An edit's length is usually rounded up to a whole millisecond, or to 1/600 s. */
const EDIT_END_SLACK = 0.0017;

/** A picture is presented when it starts inside an edit, as ffmpeg has it. */
export function buildFrameTable(
  { times, lastDuration }: PacketTimes,
  segments: readonly Segment[],
  limit: number,
): FrameTable {
  const countBefore = (seconds: number): number => lastAtMost(times.length, (i) => times[i], seconds) + 1;
  const starts: number[] = [];
  const packetTimes: number[] = [];
  let end = 0;
  for (const { movieStart, packetStart, duration } of segments) {
    const last = countBefore(packetStart + duration - EDIT_END_SLACK);
    for (let i = countBefore(packetStart - FLOAT_SLACK); i < last; i++) {
      if (starts.length >= limit) throw new Error(`It has more than ${limit} frames.`);
      const start = movieStart + times[i] - packetStart;
      starts.push(start);
      packetTimes.push(times[i]);
      const previousLength = i > 0 ? times[i] - times[i - 1] : 1 / 24;
      end = start + (i + 1 < times.length ? times[i + 1] - times[i] : lastDuration || previousLength);
    }
  }
  starts.push(end);
  return { starts: Float64Array.from(starts), packetTimes: Float64Array.from(packetTimes) };
}

/** In frames: how far a picture may start from its place on a constant rate. */
const CONSTANT_RATE_SLACK = 0.45;
/** Phones' and short clips' timestamps measure up to this share off the rate that they were made at. */
const NOMINAL_TOLERANCE = 0.01;

/** Each picture's start, then the clip's end, in frames of a rate since the first picture. */
export function positionsOf({ starts }: FrameTable, rate: Rate): Float64Array {
  return starts.map((start) => (start - starts[0]) * fpsOf(rate));
}

export function detectRate(table: FrameTable): { rate: Rate; variable: boolean } {
  const { starts, packetTimes } = table;
  const last = starts.length - 2;
  // Measured between packets, since an edit's rounded length shifts the starts after it.
  const gaps = packetTimes
    .slice(1)
    .map((time, i) => time - packetTimes[i])
    .filter((gap) => gap > 0);
  const lengths = gaps.length > 0 ? gaps.sort() : Float64Array.of(starts[1] - starts[0]);
  const median = lengths[lengths.length >> 1];
  // The mean of the usual lengths undoes the rounding of millisecond timestamps, and ignores holds.
  const usual = lengths.filter((length) => Math.abs(length / median - 1) < 0.25);
  const fps = usual.length / usual.reduce((sum, length) => sum + length, 0);
  const fits = (rate: Rate): boolean =>
    positionsOf(table, rate).every((position, i) => i > last || Math.abs(position - i) <= CONSTANT_RATE_SLACK);
  const nominal = snapRate(fps, NOMINAL_TOLERANCE);
  const constant = [nominal, snapRate(fps)].find(fits);
  return { rate: constant ?? nominal, variable: !constant };
}

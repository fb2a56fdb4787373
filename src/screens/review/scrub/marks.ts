import type { Waveform } from '@/media/audio/clipSound';
import { LABELS, type Note } from '@/notes/records';
import { clamp, type FrameRange } from '@/time/frames';
import type { Timeline } from '@/time/timeline';
import { loudestPeak } from './loudestPeak';
import { framesOn, middleOf, positionAt, xOf, type Ruler } from './ruler';

/** From one x to another, in points along the bar. */
export type Stretch = [from: number, to: number];

/** In points. */
export const WAVE_PITCH = 3;

/** One level, 0–1, every `WAVE_PITCH` points, as far as the sound is known. `soundTimeline` runs at the file's rate. */
export function waveLevels(ruler: Ruler, waveform: Waveform, soundTimeline: Timeline): number[] {
  function peakAt(x: number): number {
    const position = positionAt(ruler, x);
    const index = soundTimeline.clamp(Math.floor(position));
    const [from, to] = [soundTimeline.secondsOf(index), soundTimeline.secondsOf(index + 1)];
    return Math.floor((from + (position - index) * (to - from)) * waveform.peaksPerSecond);
  }
  const levels: number[] = [];
  for (let x = 0; x + WAVE_PITCH <= ruler.width; x += WAVE_PITCH) {
    const start = peakAt(x);
    if (start >= waveform.filled) break;
    levels.push(loudestPeak(waveform, start, Math.max(peakAt(x + WAVE_PITCH), start + 1)) / 255);
  }
  return levels;
}

/** Joins stretches, given in order of their starts, that lie within a point of each other. */
function joined(stretches: Stretch[]): Stretch[] {
  const result: Stretch[] = [];
  for (const [from, to] of stretches) {
    const last = result.at(-1);
    if (last && from <= last[1] + 1) last[1] = Math.max(last[1], to);
    else result.push([from, to]);
  }
  return result;
}

function onBar(ruler: Ruler, from: number, to: number): Stretch {
  return [clamp(from, 0, ruler.width), clamp(to, 0, ruler.width)];
}

/** Each label's ticks. However many notes there are, a label has at most one tick a point. */
export function noteTicks(ruler: Ruler, notesByFrame: readonly Note[]): Stretch[][] {
  const ticks = LABELS.map((): Stretch[] => []);
  for (const { index, lastIndex, label } of notesByFrame) {
    const [from, to] = [middleOf(ruler, index), middleOf(ruler, lastIndex)];
    if (to >= 0 && from <= ruler.width) ticks[label].push(onBar(ruler, from, to));
  }
  return ticks.map(joined);
}

/** Where ranges, given in order, lie on the bar. */
export function rangeStretches(ruler: Ruler, ranges: readonly FrameRange[]): Stretch[] {
  const visible = framesOn(ruler);
  return joined(
    ranges
      .filter(({ first, last }) => last >= visible.first && first <= visible.last)
      .map(({ first, last }) => onBar(ruler, xOf(ruler, first), xOf(ruler, last + 1))),
  );
}

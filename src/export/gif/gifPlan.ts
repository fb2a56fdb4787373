import type { Asset } from '@/library/records';
import type { FrameIndex, FrameRange } from '@/time/frames';
import type { Timeline } from '@/time/timeline';
import { numberOf, unitOf } from '../report/wording';

export const GIF_LIMITS = { frames: 300, width: 640 } as const;
/** In hundredths of a second. Browsers show a frame with a shorter delay for a whole tenth. */
const SHORTEST_DELAY = 2;

export interface GifFrame {
  index: FrameIndex;
  /** In hundredths of a second. */
  delay: number;
}

/** In to Out, where an unset one is the clip's end. Throws, naming the range, when no GIF can be made of it. */
export function gifRange(asset: Asset): FrameRange {
  const [first, last] = [asset.inIndex ?? 0, asset.outIndex ?? asset.facts.frameCount - 1];
  const range = `The range from In ${numberOf(asset, first)} to Out ${numberOf(asset, last)}`;
  const count = last - first + 1;
  if (count < 1) throw new Error(`${range} runs backwards. Set Out at or after In.`);
  if (count > GIF_LIMITS.frames) {
    const units = `${unitOf(asset).toLowerCase()}s`;
    throw new Error(`${range} has ${count} ${units}, and a GIF takes at most ${GIF_LIMITS.frames}. Move In or Out.`);
  }
  return { first, last };
}

type Clock = Pick<Timeline, 'secondsOf'>;

/** Pages have no rate, so each shows for a second. */
export function gifClock({ facts }: Asset, timeline: Timeline): Clock {
  return facts.type === 'pdf' ? { secondsOf: (index) => index } : timeline;
}

/**
 * Each frame starts at its true time rounded, so errors never add up and the whole lasts as long as the range. Above
 * 50 frames a second, which is the most that a GIF plays, some frames are left out.
 */
export function gifFrames({ first, last }: FrameRange, clock: Clock): GifFrame[] {
  const timeOf = (index: FrameIndex): number => Math.round(100 * (clock.secondsOf(index) - clock.secondsOf(first)));
  const end = Math.max(SHORTEST_DELAY, timeOf(last + 1));
  const starts = [{ index: first, at: 0 }];
  for (let index = first + 1; index <= last; index++) {
    const at = Math.max(timeOf(index), starts[starts.length - 1].at + SHORTEST_DELAY);
    if (at < timeOf(index + 1) && at + SHORTEST_DELAY <= end) starts.push({ index, at });
  }
  return starts.map(({ index, at }, position) => ({ index, delay: (starts[position + 1]?.at ?? end) - at }));
}

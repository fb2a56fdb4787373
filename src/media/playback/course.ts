import { clamp, type FrameIndex, type FrameRange } from '@/time/frames';
import type { Timeline } from '@/time/timeline';
import type { LoopMode } from './playerState';

export interface Place {
  index: FrameIndex;
  /** Playing time in the clip. */
  seconds: number;
  direction: 1 | -1;
  /** Whether a course that does not loop has run out. */
  ended: boolean;
}

/** Seconds; keeps a place on a frame's edge inside the frame that is being entered. */
const INSIDE = 1e-6;

/** The path of the playhead through a range, as a function of the playing time travelled. */
export class Course {
  private readonly low: number;
  private readonly high: number;
  private readonly origin: number;

  /** From outside the range, or from its far end with no loop, it begins at the range's near end. */
  constructor(
    private readonly timeline: Timeline,
    private readonly range: FrameRange,
    private readonly loop: LoopMode,
    from: FrameIndex,
    private readonly direction: 1 | -1,
  ) {
    const { first, last } = range;
    const [near, far] = direction > 0 ? [first, last] : [last, first];
    const start = from < first || from > last || (from === far && loop === 'off') ? near : from;
    // Ping-pong turns in the middle of the end frames, so that they last no longer than the others.
    const middleOf = (index: FrameIndex): number => (timeline.secondsOf(index) + timeline.secondsOf(index + 1)) / 2;
    const turns = loop === 'pingPong' && first < last;
    this.low = turns ? middleOf(first) : timeline.secondsOf(first);
    this.high = turns ? middleOf(last) : timeline.secondsOf(last + 1);
    const entry = timeline.secondsOf(direction > 0 ? start : start + 1);
    this.origin = (direction > 0 ? entry - this.low : this.high - entry) + INSIDE;
  }

  placeAt(travelled: number): Place {
    const length = this.high - this.low;
    const distance = this.origin + travelled;
    const laps = this.loop === 'off' ? 0 : Math.max(0, Math.floor(distance / length));
    const direction = this.loop === 'pingPong' && laps % 2 === 1 ? (-this.direction as 1 | -1) : this.direction;
    const along = Math.min(distance - laps * length, length);
    const seconds = direction > 0 ? this.low + along : this.high - along;
    const index = clamp(this.timeline.indexAt(seconds), this.range.first, this.range.last);
    return { index, seconds, direction, ended: this.loop === 'off' && distance >= length };
  }

  /** The different frames met at `count` evenly spaced moments from `travelled` on. */
  framesFrom(travelled: number, spacing: number, count: number): FrameIndex[] {
    return [...new Set(Array.from({ length: count }, (_, i) => this.placeAt(travelled + i * spacing).index))];
  }
}

import { clamp, lastAtMost, type FrameIndex, type FrameNumber } from './frames';
import { formatTimecode, framesPerDay, parseTimecode, type TimecodeMode } from './timecode';

/** How a clip's frames are counted and paced. The user can change all of it, and no index moves. */
export interface Timing extends TimecodeMode {
  startFrame: number;
  /** Index 0's timecode, in frames since 00:00:00:00. */
  startTimecode: number;
}

export type FrameLookup = { index: FrameIndex } | { error: string };

/** In frames; absorbs the float error of a clock that stands exactly on a frame's start. */
const CLOCK_SLACK = 1e-6;

/** Plain, or with its thousands set off: "1,010". */
const FRAME_NUMBER = /^-?(?:\d+|[1-9]\d{0,2}(?:[,.]\d{3})+)$/;

/** Converts a clip's indices to and from frame numbers, timecode and playing time. */
export class Timeline {
  constructor(
    readonly timing: Timing,
    readonly frameCount: number,
    /** For a variable-rate clip: each frame's start, then the clip's end, in nominal frames since the first picture. */
    private readonly positions?: ArrayLike<number>,
  ) {}

  get lastIndex(): FrameIndex {
    return this.frameCount - 1;
  }

  clamp(index: number): FrameIndex {
    return clamp(index, 0, this.lastIndex);
  }

  numberOf(index: FrameIndex): FrameNumber {
    return this.timing.startFrame + index;
  }

  /** Whole frames from the first picture on an editor's timeline at this rate: the index, unless the rate varies. */
  offsetOf(index: FrameIndex): number {
    return Math.round(this.positionOf(index));
  }

  timecodeOf(index: FrameIndex): string {
    return formatTimecode(this.timing.startTimecode + this.offsetOf(index), this.timing);
  }

  /** Playing time at which a frame starts; `frameCount` gives the clip's duration. */
  secondsOf(index: FrameIndex): number {
    return (this.positionOf(index) * this.timing.rate.den) / this.timing.rate.num;
  }

  /** The frame that is showing at a playing time. */
  indexAt(seconds: number): FrameIndex {
    return this.indexAtPosition((seconds * this.timing.rate.num) / this.timing.rate.den + CLOCK_SLACK);
  }

  /** Finds a typed frame number or timecode. */
  find(text: string): FrameLookup {
    const typed = text.trim();
    if (FRAME_NUMBER.test(typed)) {
      const index = Number(typed.replace(/[,.]/g, '')) - this.timing.startFrame;
      if (index === this.clamp(index)) return { index };
      return { error: `Frames run from ${this.numberOf(0)} to ${this.numberOf(this.lastIndex)}.` };
    }
    const count = parseTimecode(typed, this.timing);
    if (count === null)
      return { error: `Type a frame number, or a timecode such as ${this.timecodeOf(this.lastIndex)}.` };
    const day = framesPerDay(this.timing);
    const offset = (((count - this.timing.startTimecode) % day) + day) % day;
    if (offset <= this.offsetOf(this.lastIndex)) return { index: this.indexAtPosition(offset + 0.5 - CLOCK_SLACK) };
    return { error: `Timecode runs from ${this.timecodeOf(0)} to ${this.timecodeOf(this.lastIndex)}.` };
  }

  /** Finds a typed page number. Pages have no timecode. */
  findPage(text: string): FrameLookup {
    const found = FRAME_NUMBER.test(text.trim()) ? this.find(text) : null;
    if (found && 'index' in found) return found;
    return { error: `Pages run from ${this.numberOf(0)} to ${this.numberOf(this.lastIndex)}.` };
  }

  private positionOf(index: FrameIndex): number {
    return this.positions ? this.positions[index] : index;
  }

  private indexAtPosition(position: number): FrameIndex {
    const { positions } = this;
    return this.clamp(positions ? lastAtMost(this.frameCount, (i) => positions[i], position) : Math.floor(position));
  }
}

import type { FrameIndex } from '@/time/frames';
import type { Clip, Frame } from '../clip';
import { delay } from '../waiting';

/** How long the playhead must rest on a preview before the decoder is asked for the full picture. */
const REST_MS = 150;
const FULL_AHEAD = 6;
const PREVIEWS_AHEAD = 4;
const BEHIND = 2;

/** Brings the frame that the user asks for to the stage while paused. The newest request wins. */
export class Seeker {
  private control = new AbortController();
  private loadingPreview = false;
  private waiting: (() => void) | null = null;

  constructor(
    private readonly clip: Clip,
    /** Gets the frame, lent, or the index of one that cannot be decoded. */
    private readonly show: (frame: Frame | FrameIndex) => void,
  ) {}

  go(index: FrameIndex, direction: 1 | -1): void {
    // A preview arrives within a display frame or two. Dropping it for each new request would starve a fast scrub.
    if (this.loadingPreview && !this.clip.peek(index)) {
      this.waiting = () => this.go(index, direction);
      return;
    }
    this.cancel();
    const { signal } = this.control;
    this.fetch(index, direction, signal).catch(() => {
      // A preview that is already showing stays: it is the right frame.
      if (!signal.aborted) this.show(this.clip.peek(index) ?? index);
    });
  }

  cancel(): void {
    this.control.abort();
    this.control = new AbortController();
    this.loadingPreview = false;
    this.waiting = null;
  }

  private async fetch(index: FrameIndex, direction: 1 | -1, signal: AbortSignal): Promise<void> {
    const { clip } = this;
    const held = clip.peek(index);
    if (held) this.show(held);
    else clip.prefetch({ full: [], preview: [] });
    const quality = held?.quality ?? (await this.showSoonest(index, signal));
    if (signal.aborted) return;
    if (this.waiting) return this.waiting();

    const around = (ahead: number): FrameIndex[] => this.neighbours(index, direction, ahead);
    if (quality === 'preview') {
      clip.prefetch({ full: [], preview: around(PREVIEWS_AHEAD) });
      await delay(REST_MS);
      this.present({ index, picture: await clip.fullPicture(index, signal), quality: 'full' }, signal);
      if (signal.aborted) return;
    }
    clip.prefetch({ full: around(FULL_AHEAD), preview: around(PREVIEWS_AHEAD) });
  }

  private async showSoonest(index: FrameIndex, signal: AbortSignal): Promise<Frame['quality']> {
    this.loadingPreview = this.clip.hasPreview(index);
    try {
      const frame = await this.clip.frame(index, signal);
      this.present(frame, signal);
      return frame.quality;
    } catch (error) {
      if (!signal.aborted && this.waiting) return 'preview';
      throw error;
    } finally {
      if (!signal.aborted) this.loadingPreview = false;
    }
  }

  private present(frame: Frame, signal: AbortSignal): void {
    if (!signal.aborted) this.show(frame);
    frame.picture.release();
  }

  private neighbours(index: FrameIndex, direction: number, ahead: number): FrameIndex[] {
    const steps = (count: number, sign: number): number[] =>
      Array.from({ length: count }, (_, i) => index + sign * (i + 1));
    return [...steps(ahead, direction), ...steps(BEHIND, -direction)].filter(
      (other) => other >= 0 && other < this.clip.facts.frameCount,
    );
  }
}

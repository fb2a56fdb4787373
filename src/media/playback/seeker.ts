import type { FrameIndex } from '@/time/frames';
import { delay } from '../waiting';
import { isFull, partsOf, release, type Ensemble } from './ensemble';
import type { Shown } from './playerState';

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
    private readonly ensemble: Ensemble,
    /** Its pictures are lent. */
    private readonly show: (shown: Shown) => void,
  ) {}

  go(index: FrameIndex, direction: 1 | -1): void {
    // A preview arrives within a display frame or two. Dropping it for each new request would starve a fast scrub.
    if (this.loadingPreview && !this.ensemble.peek(index)) {
      this.waiting = () => this.go(index, direction);
      return;
    }
    this.cancel();
    const { signal } = this.control;
    this.fetch(index, direction, signal).catch((error: unknown) => {
      if (!signal.aborted) throw error;
    });
  }

  cancel(): void {
    this.control.abort();
    this.control = new AbortController();
    this.loadingPreview = false;
    this.waiting = null;
  }

  private async fetch(index: FrameIndex, direction: 1 | -1, signal: AbortSignal): Promise<void> {
    const { ensemble } = this;
    const held = ensemble.peek(index);
    if (held) this.show(held);
    else for (const clip of ensemble.framesFor([index]).keys()) clip.prefetch({ full: [], preview: [] });
    const shown = held ?? (await this.showSoonest(index, signal));
    if (signal.aborted) return;
    if (this.waiting) return this.waiting();

    const around = (ahead: number): FrameIndex[] => this.neighbours(index, direction, ahead);
    if (!isFull(shown)) {
      this.prefetch([], around(PREVIEWS_AHEAD));
      await delay(REST_MS);
      this.present(await ensemble.load(index, 'full', signal), signal);
      if (signal.aborted) return;
    }
    this.prefetch(around(FULL_AHEAD), around(PREVIEWS_AHEAD));
  }

  private async showSoonest(index: FrameIndex, signal: AbortSignal): Promise<Shown> {
    this.loadingPreview = this.ensemble.isQuick(index);
    const shown = await this.ensemble.load(index, 'soonest', signal);
    if (!signal.aborted) this.loadingPreview = false;
    this.present(shown, signal);
    return shown;
  }

  private present(shown: Shown, signal: AbortSignal): void {
    if (!signal.aborted) this.show(shown);
    release(partsOf(shown));
  }

  private prefetch(full: FrameIndex[], previews: FrameIndex[]): void {
    const fullFrames = this.ensemble.framesFor(full);
    for (const [clip, preview] of this.ensemble.framesFor(previews)) {
      clip.prefetch({ full: fullFrames.get(clip) ?? [], preview });
    }
  }

  private neighbours(index: FrameIndex, direction: number, ahead: number): FrameIndex[] {
    const steps = (count: number, sign: number): number[] =>
      Array.from({ length: count }, (_, i) => index + sign * (i + 1));
    return [...steps(ahead, direction), ...steps(BEHIND, -direction)].filter(
      (other) => other >= 0 && other < this.ensemble.clip.facts.frameCount,
    );
  }
}

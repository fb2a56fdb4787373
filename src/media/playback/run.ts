import type { FrameIndex, FrameRange } from '@/time/frames';
import type { Clip } from '../clip';
import type { Ensemble } from './ensemble';
import type { PlayerOptions, Shown } from './playerState';

/** One stretch of playback, with fixed options. */
export interface RunSetup extends PlayerOptions {
  clip: Clip;
  ensemble: Ensemble;
  range: FrameRange;
  from: FrameIndex;
  speed: number;
  /** The file's seconds in one second of playing time: other than 1 when the user has overridden the rate. */
  soundScale: number;
  /** The pictures are lent. `speed` turns negative on ping-pong's way back. */
  show(shown: Shown, speed: number): void;
  onEnd(): void;
}

/** Calls back on each display frame until the returned function is called. */
export function onEachDisplayFrame(tick: (now: number) => void): () => void {
  let request = requestAnimationFrame(function next(now) {
    request = requestAnimationFrame(next);
    tick(now);
  });
  return () => cancelAnimationFrame(request);
}

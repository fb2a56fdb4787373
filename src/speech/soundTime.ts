import type { Asset } from '@/library/records';
import { fpsOf } from '@/time/rate';
import type { Burst } from './bursts';

export function moved<T extends Burst>(spans: readonly T[], bySec: number): T[] {
  return spans.map((span) => ({ ...span, startSec: span.startSec + bySec, endSec: span.endSec + bySec }));
}

/** Where the sound's own time begins, in seconds after the first picture. */
export function soundStartOf({ audio, timing }: Pick<Asset, 'audio' | 'timing'>): number {
  return audio ? audio.offsetFrames / fpsOf(timing.rate) : 0;
}

/** From the sound's time to the clip's. What then lies outside the clip is left out. */
export function laidOnClip<T extends Burst>(spans: readonly T[], soundStartSec: number, clipSec: number): T[] {
  return moved(spans, soundStartSec)
    .filter(({ startSec, endSec }) => endSec > 0 && startSec < clipSec)
    .map((span) => ({ ...span, startSec: Math.max(span.startSec, 0), endSec: Math.min(span.endSec, clipSec) }));
}

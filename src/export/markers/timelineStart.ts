import type { MediaFacts } from '@/media/facts';
import { parseTimecode, type TimecodeMode } from '@/time/timecode';
import type { Timing } from '@/time/timeline';
import type { MarkerTarget } from './targets';

export function oneHour(mode: TimecodeMode): number {
  return parseTimecode('01:00:00:00', mode)!;
}

/** The media's own timecode where it has one, else what the tool's new timelines start at. */
export function suggestStart(
  target: MarkerTarget,
  timing: Timing,
  facts: Pick<MediaFacts, 'embeddedTimecode'>,
): number {
  const hasOwn = timing.startTimecode !== 0 || facts.embeddedTimecode !== null;
  return target.start === 'hour' && !hasOwn ? oneHour(timing) : timing.startTimecode;
}

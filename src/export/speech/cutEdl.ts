import type { FrameRange } from '@/time/frames';
import type { Timeline } from '@/time/timeline';
import { EVENT_LIMIT, cmx3600, type EdlEvent } from '../markers/cmx3600';

/**
 * The ranges, butted together on a timeline that starts at the clip's own timecode. CMX3600 numbers 999 events, so a
 * longer cut takes several lists, each going on where the one before ends.
 */
export function cutEdls(title: string, fileName: string, kept: readonly FrameRange[], timeline: Timeline): string[] {
  const { timing } = timeline;
  let recordIn = timing.startTimecode;
  const events = kept.map(({ first, last }): EdlEvent => {
    const length = Math.max(1, timeline.offsetOf(last + 1) - timeline.offsetOf(first));
    const sourceIn = timing.startTimecode + timeline.offsetOf(first);
    recordIn += length;
    return {
      reel: 'AX',
      track: 'AA/V',
      sourceIn,
      recordIn: recordIn - length,
      length,
      comments: [`* FROM CLIP NAME: ${fileName}`],
    };
  });
  return Array.from({ length: Math.ceil(events.length / EVENT_LIMIT) }, (_, list) =>
    cmx3600(title, events.slice(list * EVENT_LIMIT, (list + 1) * EVENT_LIMIT), timing),
  );
}

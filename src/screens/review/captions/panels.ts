import type { Panel } from '@/export/pdf/storyboardPdf';
import { placeOf } from '@/export/report/wording';
import { inFrameOrder } from '@/notes/noteRules';
import type { Segment } from '@/platform/whisper/port';
import type { FrameIndex } from '@/time/frames';
import { assetOf, markupOf, timelineOf, type Review } from '../review';
import { spokenOf } from './spoken';

function panel(review: Review, index: FrameIndex, text: string): Panel {
  const asset = assetOf(review);
  const timecode = asset.facts.type === 'pdf' ? [] : [timelineOf(review).timecodeOf(index)];
  return { index, heading: [...timecode, placeOf(asset, index)].join(' · '), text };
}

/** Each on the frame where it begins. */
export function segmentPanels(review: Review, segments: readonly Segment[]): Panel[] {
  const { clock } = spokenOf(review);
  return segments.map(({ startSec, text }) => panel(review, clock.indexAt(startSec), text));
}

export function spokenNotePanels(review: Review): Panel[] {
  const spoken = markupOf(review).notes.filter(({ source }) => source === 'voice');
  return inFrameOrder(spoken).map(({ index, text }) => panel(review, index, text));
}

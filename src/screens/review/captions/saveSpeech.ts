import { zipSync } from 'fflate';
import { cutEdls } from '@/export/speech/cutEdl';
import { srt, webVtt } from '@/export/speech/subtitles';
import { keptRanges } from '@/speech/silences';
import { deliver, wholeContent } from '../../export/deliver';
import { assetOf, timelineOf, type Review } from '../review';
import { spokenOf } from './spoken';

const utf8 = (text: string): Uint8Array => new TextEncoder().encode(text);

export function saveSubtitles(review: Review, format: 'srt' | 'vtt'): Promise<void> {
  const [write, mimeType] = format === 'srt' ? [srt, 'application/x-subrip'] : [webVtt, 'text/vtt'];
  return deliver(review, {
    ending: `captions.${format}`,
    mimeType,
    ...wholeContent(utf8(write(spokenOf(review).captions))),
  });
}

export function saveCutEdl(review: Review): Promise<void> {
  const timeline = timelineOf(review);
  const title = `${review.project.state.getState().project.name} without silences`;
  const kept = keptRanges(spokenOf(review).cuts, timeline.frameCount);
  const lists = cutEdls(title, assetOf(review).fileName, kept, timeline).map(utf8);
  if (lists.length === 1)
    return deliver(review, { ending: 'cut.edl', mimeType: 'text/plain', ...wholeContent(lists[0]) });
  const zip = zipSync(Object.fromEntries(lists.map((list, position) => [`cut ${position + 1}.edl`, list])), {
    level: 0,
  });
  return deliver(review, { ending: 'cut.zip', mimeType: 'application/zip', ...wholeContent(zip) });
}

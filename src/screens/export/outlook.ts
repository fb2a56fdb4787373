import { GIF_LIMITS, gifClock, gifRange } from '@/export/gif/gifPlan';
import { whyNoNotes, whyNoNotesJson } from '@/export/notesJson';
import { reportedFrames } from '@/export/report/sections';
import { placeOf, unitOf } from '@/export/report/wording';
import { counted } from '@/notes/counted';
import { isInScope } from '@/notes/pins';
import { formatRate } from '@/time/rate';
import { parseTimecode } from '@/time/timecode';
import { messageOf } from '@/ui/toast';
import { assetOf, markupOf, timelineOf, type Review } from '../review/review';
import { coveredPlaylist, startText, type ExportRequest } from './request';
import { cardsOf, countNotes } from './shots';

/** What an export would hold, or why it cannot be made; for the user. */
export interface Outlook {
  text: string;
  possible: boolean;
}

const holds = (text: string): Outlook => ({ text, possible: true });
const refuses = (text: string): Outlook => ({ text, possible: false });

function pngOutlook(review: Review): Outlook {
  const { width, height } = review.clip.facts;
  const index = review.player.state.getState().shown?.index ?? 0;
  return holds(`${placeOf(assetOf(review), index)}, ${width} × ${height} pixels.`);
}

function gifOutlook(review: Review, request: ExportRequest): Outlook {
  const timeline = timelineOf(review);
  for (const [name, typed] of [
    ['In', request.in],
    ['Out', request.out],
  ]) {
    const found = typed?.trim() ? timeline.find(typed) : {};
    if ('error' in found) return refuses(`${name} is not in this clip. ${found.error}`);
  }
  try {
    const { first, last } = gifRange(assetOf(review));
    const clock = gifClock(assetOf(review), timeline);
    const seconds = Number((clock.secondsOf(last + 1) - clock.secondsOf(first)).toFixed(2));
    const width = Math.min(review.clip.facts.width, GIF_LIMITS.width);
    return holds(`${placeOf(assetOf(review), first, last)}, ${seconds} s, ${width} pixels wide.`);
  } catch (error) {
    return refuses(messageOf(error));
  }
}

function playlistOutlook(review: Review, request: ExportRequest): Outlook {
  const all = cardsOf(review, request);
  const isCsv = request.format === 'markers';
  const cards = isCsv ? all.filter(({ asset }) => asset.facts.type !== 'pdf') : all;
  const notes = countNotes(cards, request.scope);
  // A report may still have drawings to show.
  if (isCsv && notes === 0) return refuses('There are no notes to export in this playlist.');
  const leftOut = cards.length < all.length ? ' PDFs have no timecode, and are left out.' : '';
  return holds(`${counted(notes, 'note')} in ${counted(cards.length, 'shot')}.${leftOut}`);
}

function whyNoMarkers(review: Review, request: ExportRequest): string | null {
  const asset = assetOf(review);
  if (parseTimecode(startText(request, asset), asset.timing) === null)
    return `Type a timeline start that exists at ${formatRate(asset.timing.rate)} fps, such as 01:00:00:00.`;
  return whyNoNotes(markupOf(review).notes, request.scope);
}

export function outlookOf(review: Review, request: ExportRequest): Outlook {
  const { format, scope } = request;
  if (format === 'png') return pngOutlook(review);
  if (format === 'gif') return gifOutlook(review, request);
  if (format === 'markers' && review.clip.facts.type === 'pdf')
    return refuses('A PDF has pages and no timecode, so it has no markers. Choose Notes PDF or HTML report.');
  if (coveredPlaylist(request)) return playlistOutlook(review, request);

  const markup = markupOf(review);
  const notes = counted(markup.notes.filter((note) => isInScope(note, scope)).length, 'note');
  if (format === 'json' || format === 'markers') {
    const problem = format === 'json' ? whyNoNotesJson(markup, scope) : whyNoMarkers(review, request);
    return problem ? refuses(problem) : holds(`${notes}.`);
  }
  const frames = reportedFrames(markup, scope).length;
  return frames
    ? holds(`${notes} on ${counted(frames, unitOf(assetOf(review)).toLowerCase())}.`)
    : refuses(whyNoNotes(markup.notes, scope)!);
}

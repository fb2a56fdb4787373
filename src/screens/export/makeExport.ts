import { gifRange } from '@/export/gif/gifPlan';
import type { Task } from '@/platform/files/port';
import { assetOf, timelineOf, type Review } from '../review/review';
import { pngExport } from './capture';
import { wholeContent, type Export } from './deliver';
import { markerExport } from './markerExport';
import { notesJsonExport } from './notesJsonExport';
import { outlookOf } from './outlook';
import { writeHtmlReport, writeLoopGif, writeNotesPdf } from './reports/saveReports';
import { coveredPlaylist, type ExportRequest } from './request';
import { cardsOf, countNotes, shotsOf } from './shots';

/** Generous guesses for the space check, in bytes. */
const BYTES = { reportNote: 300e3, gifFrame: 150e3 };

function reportExport(review: Review, request: ExportRequest, task: Task): Export {
  const { format, scope } = request;
  const title = coveredPlaylist(request)?.name ?? review.project.state.getState().project.name;
  const write = format === 'pdf' ? writeNotesPdf : writeHtmlReport;
  // Notes on one frame share its picture.
  const pictures = cardsOf(review, request).reduce(
    (sum, card) => sum + Math.min(countNotes([card], scope), card.asset.facts.frameCount),
    0,
  );
  return {
    ending: format === 'pdf' ? 'notes.pdf' : 'report.html',
    mimeType: format === 'pdf' ? 'application/pdf' : 'text/html',
    estimatedBytes: pictures * BYTES.reportNote,
    write: (writer) => write(shotsOf(review, request), { title, scope }, review.library, writer, task),
  };
}

function gifExport(review: Review, { scope }: ExportRequest, task: Task): Export {
  const timeline = timelineOf(review);
  const { first, last } = gifRange(assetOf(review));
  return {
    ending: `${timeline.numberOf(first)}-${timeline.numberOf(last)}.gif`,
    mimeType: 'image/gif',
    estimatedBytes: (last - first + 1) * BYTES.gifFrame,
    write: (writer) => writeLoopGif(review, scope, writer, task),
  };
}

async function notesExport(review: Review, request: ExportRequest, task: Task): Promise<Export> {
  if (request.format === 'json') return notesJsonExport(review, timelineOf(review), request.scope, task);
  if (request.format !== 'markers') return reportExport(review, request, task);
  const { bytes, ...file } = await markerExport(review, request, task);
  return { ...file, ...wholeContent(bytes) };
}

/** Rejects, with the reason for the user, when there is nothing to export or a choice is invalid. */
export async function makeExport(review: Review, request: ExportRequest, task: Task): Promise<Export> {
  const { text, possible } = outlookOf(review, request);
  if (!possible) throw new Error(text);
  if (request.format === 'png') return pngExport(review, request, task.signal);
  if (request.format === 'gif') return gifExport(review, request, task);
  const made = await notesExport(review, request, task);
  const playlist = coveredPlaylist(request);
  return {
    ...made,
    names: playlist ? [playlist.name] : undefined,
    ending: request.scope === 'open' ? `open_${made.ending}` : made.ending,
  };
}

import { writeNotesJson } from '@/export/notesJson';
import type { Scope } from '@/notes/records';
import type { Task } from '@/platform/files/port';
import type { Timeline } from '@/time/timeline';
import { assetOf, markupOf, type Review } from '../review/review';
import type { Export } from './deliver';

/** Generous guesses for the space check, in bytes. */
const BYTES = { record: 3e3, image: 2e6 };

export function notesJsonExport(
  review: Pick<Review, 'library' | 'project' | 'assetId'>,
  timeline: Timeline,
  scope: Scope,
  task: Task,
): Export {
  const markup = markupOf(review);
  const images = markup.drawings.filter(({ imageName }) => imageName !== null).length;
  const source = {
    asset: assetOf(review),
    timeline,
    markup,
    labelNames: review.library.settings.getState().labelNames,
    readImage: (name: string) => review.project.readImage(name),
  };
  return {
    ending: 'notes.json',
    mimeType: 'application/json',
    estimatedBytes: (markup.notes.length + markup.drawings.length) * BYTES.record + images * BYTES.image,
    write: (writer) => writeNotesJson(source, scope, writer, task),
  };
}

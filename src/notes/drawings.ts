import type { FrameIndex } from '@/time/frames';
import type { Size } from './geometry';
import { coversFrame } from './noteRules';
import type { Author, Drawing, Edit, InkPoint, Markup, MarkupRecord, Note } from './records';

/** In code points. */
export const LABEL_TEXT_LIMIT = 200;
/** Of the picture's side: the most that a pasted image covers at first. */
const PASTED_SHARE = 0.5;

export interface DrawingDraft extends Pick<Drawing, 'type' | 'color' | 'width'> {
  index: FrameIndex;
  /** The note being written. It takes the drawing if it covers that frame. */
  note: Note | undefined;
}

/** With no points yet. */
export function newDrawing({ projectId, assetId }: Markup, author: Author, { note, ...draft }: DrawingDraft): Drawing {
  return {
    kind: 'drawing',
    id: author.newId(),
    projectId,
    assetId,
    createdAt: author.now(),
    origin: null,
    noteId: note && coversFrame(note, draft.index) ? note.id : null,
    ...draft,
    points: [],
    text: null,
    imageName: null,
    opacity: 1,
  };
}

/** A label without words is removed. */
export function rewriteLabel(label: Drawing, text: string): Edit {
  if (text.trim() === '') return { put: [], remove: [label.id] };
  return { put: [{ ...label, text: Array.from(text).slice(0, LABEL_TEXT_LIMIT).join('') }], remove: [] };
}

/** The corners of a newly pasted image: in the middle of the picture, and in its own proportions. */
export function pastedCorners(image: Size, picture: Size): InkPoint[] {
  const [across, down] = [image.width / picture.width, image.height / picture.height];
  const half = PASTED_SHARE / 2 / Math.max(across, down);
  return [-half, half].map((side) => ({ x: 0.5 + side * across, y: 0.5 + side * down, p: 0.5 }));
}

/** The records of one kind as an edit would leave them. Only records that are new come last. */
export function edited<R extends MarkupRecord>(
  records: readonly R[],
  kind: R['kind'],
  edit: Edit | null,
): readonly R[] {
  if (!edit) return records;
  const byId = new Map(records.map((record) => [record.id, record]));
  for (const record of edit.put) if (record.kind === kind) byId.set(record.id, record as R);
  for (const id of edit.remove) byId.delete(id);
  return [...byId.values()];
}

import { clamp, type FrameNumber } from '@/time/frames';
import { formatRate } from '@/time/rate';
import { isDropFrame } from '@/time/timecode';
import type { Timeline } from '@/time/timeline';
import { toDataUri } from './embeddedImage';
import { inFrameOrder, noteById } from './noteRules';
import { isInScope, isPinned, type PinnedNote } from './pins';
import {
  LABEL_COLORS,
  type Arc,
  type Drawing,
  type Markup,
  type MarkupRecord,
  type Note,
  type Reply,
  type Scope,
} from './records';

/** The most that the reader takes, and so the most that is written. */
export const NOTES_FILE_MEGABYTES = 256;

export interface NotesSource {
  asset: { fileName: string; facts: { type: string; fingerprint: string } };
  timeline: Timeline;
  markup: Markup;
  labelNames: readonly string[];
  /** Null when the image is gone. */
  readImage(name: string): Promise<Uint8Array | null>;
}

/** A list of the file. An entry is made only when it is written, so that one image at a time is in memory. */
export type Entries = (() => object | Promise<object>)[];

/** docs/notes-file.md describes each field. */
export interface NotesFileParts {
  header: object;
  lists: Record<'notes' | 'annotations' | 'replies' | 'arcs', Entries>;
}

/** What of the markup an export with this scope holds. */
export function markupInScope(markup: Markup, scope: Scope): Markup {
  const goesAlong = ({ noteId }: Reply | Drawing): boolean => {
    const note = noteById(markup, noteId);
    return !note || isInScope(note, scope);
  };
  return {
    ...markup,
    notes: markup.notes.filter((note) => isInScope(note, scope)),
    replies: markup.replies.filter((reply) => noteById(markup, reply.noteId) && goesAlong(reply)),
    drawings: markup.drawings.filter(goesAlong),
  };
}

function identity({ id, origin, createdAt }: MarkupRecord): object {
  return { id, originId: origin?.id, createdAt };
}

function fileNote(note: Note, { timeline, asset }: NotesSource): object {
  return {
    ...identity(note),
    projectId: note.projectId,
    assetId: note.assetId,
    frame: timeline.numberOf(note.index),
    lastFrame: note.lastIndex > note.index ? timeline.numberOf(note.lastIndex) : undefined,
    timecode: asset.facts.type === 'pdf' ? undefined : timeline.timecodeOf(note.index),
    pinNumber: note.pinNumber,
    order: note.order,
    label: note.label,
    text: note.text,
    status: note.status,
    reviewer: note.reviewer,
    resolvedAt: note.resolvedAt,
    source: note.source,
  };
}

function filePin(note: PinnedNote, frame: FrameNumber): object {
  return {
    id: `${note.id}-pin`,
    noteId: note.id,
    assetId: note.assetId,
    frame,
    type: 'pin',
    color: LABEL_COLORS[note.label],
    points: [{ x: note.pinAt.x, y: note.pinAt.y, p: 1 }],
    text: null,
    imageUri: null,
  };
}

async function fileDrawing(drawing: Drawing, source: NotesSource): Promise<object> {
  const note = noteById(source.markup, drawing.noteId);
  const image = drawing.imageName && (await source.readImage(drawing.imageName));
  return {
    ...identity(drawing),
    noteId: note?.id ?? null,
    assetId: drawing.assetId,
    frame: source.timeline.numberOf(note ? clamp(drawing.index, note.index, note.lastIndex) : drawing.index),
    type: drawing.type,
    color: drawing.color,
    width: drawing.width,
    opacity: drawing.opacity,
    points: drawing.points.map(({ x, y, p }) => ({ x, y, p })),
    text: drawing.text,
    imageUri: image ? toDataUri(image) : null,
  };
}

function fileReply(reply: Reply): object {
  return { ...identity(reply), noteId: reply.noteId, text: reply.text, reviewer: reply.reviewer };
}

function fileArc(arc: Arc, timeline: Timeline): object {
  const points = arc.points.map(({ index, x, y }) => ({ frame: timeline.numberOf(index), x, y }));
  return { ...identity(arc), assetId: arc.assetId, color: arc.color, points };
}

export function notesFile(source: NotesSource, scope: Scope): NotesFileParts {
  const { asset, timeline, labelNames } = source;
  const { rate, startFrame } = timeline.timing;
  const markup = markupInScope(source.markup, scope);
  const notes = inFrameOrder(markup.notes);
  return {
    header: {
      schema: 1,
      assetName: asset.fileName,
      fps: Number(formatRate(rate)),
      startFrame,
      rate: { num: rate.num, den: rate.den },
      dropFrame: isDropFrame(timeline.timing),
      startTimecode: asset.facts.type === 'pdf' ? undefined : timeline.timecodeOf(0),
      frameCount: timeline.frameCount,
      mediaKind: asset.facts.type,
      mediaFingerprint: asset.facts.fingerprint,
      labelNames,
    },
    lists: {
      notes: notes.map((note) => () => fileNote(note, source)),
      annotations: [
        ...notes.filter(isPinned).map((note) => () => filePin(note, timeline.numberOf(note.index))),
        ...markup.drawings.map((drawing) => () => fileDrawing(drawing, source)),
      ],
      replies: markup.replies.map((reply) => () => fileReply(reply)),
      arcs: markup.arcs.map((arc) => () => fileArc(arc, timeline)),
    },
  };
}

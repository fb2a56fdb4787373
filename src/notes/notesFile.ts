import type { FrameNumber } from '@/time/frames';
import { canDropFrame, formatRate, type Rate } from '@/time/rate';
import type { Timeline } from '@/time/timeline';
import { inFrameOrder } from './noteRules';
import { isInScope, isPinned, type PinnedNote } from './pins';
import { LABEL_COLORS, type InkPoint, type Note, type Scope } from './records';

type StoredFields = 'id' | 'projectId' | 'assetId' | 'pinNumber' | 'order' | 'label' | 'text' | 'status';

interface FileNote extends Pick<Note, StoredFields | 'reviewer' | 'createdAt' | 'resolvedAt' | 'source'> {
  frame: FrameNumber;
  timecode: string;
}

interface FileAnnotation {
  id: string;
  noteId: string;
  assetId: string;
  frame: FrameNumber;
  type: 'pin';
  color: string;
  points: InkPoint[];
  text: null;
  imageUri: null;
}

/** docs/notes-file.md describes each field. */
export interface NotesFile {
  schema: 1;
  assetName: string;
  fps: number;
  startFrame: FrameNumber;
  rate: Rate;
  dropFrame: boolean;
  startTimecode: string;
  frameCount: number;
  mediaFingerprint: string;
  notes: FileNote[];
  annotations: FileAnnotation[];
}

export interface NotesSource {
  assetName: string;
  mediaFingerprint: string;
  timeline: Timeline;
  notes: readonly Note[];
}

function fileNote(note: Note, timeline: Timeline): FileNote {
  return {
    id: note.id,
    projectId: note.projectId,
    assetId: note.assetId,
    frame: timeline.numberOf(note.index),
    timecode: timeline.timecodeOf(note.index),
    pinNumber: note.pinNumber,
    order: note.order,
    label: note.label,
    text: note.text,
    status: note.status,
    reviewer: note.reviewer,
    createdAt: note.createdAt,
    resolvedAt: note.resolvedAt,
    source: note.source,
  };
}

function pinAnnotation(note: PinnedNote, timeline: Timeline): FileAnnotation {
  return {
    id: `${note.id}-pin`,
    noteId: note.id,
    assetId: note.assetId,
    frame: timeline.numberOf(note.index),
    type: 'pin',
    color: LABEL_COLORS[note.label],
    points: [{ x: note.pinAt.x, y: note.pinAt.y, p: 1 }],
    text: null,
    imageUri: null,
  };
}

export function notesFile({ assetName, mediaFingerprint, timeline, notes }: NotesSource, scope: Scope): NotesFile {
  const { rate, dropFrame, startFrame } = timeline.timing;
  const listed = inFrameOrder(notes.filter((note) => isInScope(note, scope)));
  return {
    schema: 1,
    assetName,
    fps: Number(formatRate(rate)),
    startFrame,
    rate: { num: rate.num, den: rate.den },
    dropFrame: dropFrame && canDropFrame(rate),
    startTimecode: timeline.timecodeOf(0),
    frameCount: timeline.frameCount,
    mediaFingerprint,
    notes: listed.map((note) => fileNote(note, timeline)),
    annotations: listed.filter(isPinned).map((note) => pinAnnotation(note, timeline)),
  };
}

import { RATE_LIMITS, fpsOf, snapRate, type Rate } from '@/time/rate';
import { fromDataUri, type EmbeddedImage } from '../embeddedImage';
import { coversFrame } from '../noteRules';
import type { Arc, Drawing, InkPoint, Label, MarkupRecord, Note, Reply } from '../records';
import type { IncomingNotes } from './incoming';
import {
  InvalidFileError,
  annotationSchema,
  arcPointSchema,
  arcSchema,
  headerSchema,
  inkPointSchema,
  noteSchema,
  replySchema,
  valid,
} from './schemas';
import { forEachStep, type Steps } from './steps';

type Header = typeof headerSchema.infer;
type Annotation = typeof annotationSchema.infer;
type Shared = Pick<MarkupRecord, 'id' | 'projectId' | 'assetId' | 'createdAt' | 'origin'>;

/** For a drawing that states none: 5 pixels on a picture 1,280 wide. */
const DEFAULT_WIDTH = 0.004;

/** The exact rate counts only while it agrees with `fps`, which is the one that people and other tools change. */
function rateOf({ fps, rate, mediaKind }: Header): Rate | null {
  if (mediaKind === 'pdf' || fps < RATE_LIMITS.lowest) return null;
  return rate && Math.abs(fpsOf(rate) - fps) < 0.001 ? { num: rate.num, den: rate.den } : snapRate(fps);
}

/** Other tools give a box by its four corners, and an arrow by its whole path. */
function shapePoints(type: Drawing['type'], points: InkPoint[], place: string): InkPoint[] {
  if (type === 'stroke' || type === 'text' || points.length === 2) return points;
  if (points.length < 2) throw new InvalidFileError(`${place}.points must hold two points for this type (${type}).`);
  if (type === 'arrow') return [points[0], points[points.length - 1]];
  return [Math.min, Math.max].map((pick) => points.reduce((a, b) => ({ x: pick(a.x, b.x), y: pick(a.y, b.y), p: 1 })));
}

class NotesReader {
  readonly notes = new Map<string, Note>();
  readonly drawings: Drawing[] = [];
  readonly replies: Reply[] = [];
  readonly arcs: Arc[] = [];
  readonly images = new Map<string, EmbeddedImage>();
  private readonly ids = new Set<string>();

  constructor(
    private readonly startFrame: number,
    private readonly now: string,
  ) {}

  readNote(entry: unknown, place: string): void {
    const note = valid(noteSchema(entry), place);
    const lastFrame = note.lastFrame ?? note.frame;
    if (lastFrame < note.frame) throw new InvalidFileError(`${place}.lastFrame must not be before its frame.`);
    this.notes.set(note.id, {
      kind: 'note',
      ...this.shared('note', note, place),
      index: note.frame - this.startFrame,
      lastIndex: lastFrame - this.startFrame,
      pinNumber: note.pinNumber ?? null,
      pinAt: null,
      order: note.order ?? 0,
      label: note.label as Label,
      text: note.text,
      status: note.status,
      reviewer: note.reviewer,
      resolvedAt: note.status === 'open' ? null : new Date(note.resolvedAt ?? this.now).toISOString(),
      source: 'merge',
    });
  }

  readAnnotation(entry: unknown, place: string): void {
    const annotation = valid(annotationSchema(entry), place);
    const points = annotation.points.map((point, position) => {
      const { x, y, p = 1 } = valid(inkPointSchema(point), `${place}.points[${position}]`);
      return { x, y, p: Math.min(p, 1) };
    });
    if (annotation.type === 'pin') return this.placePin(annotation, points[0], place);
    const index = annotation.frame - this.startFrame;
    const note = this.notes.get(annotation.noteId ?? '');
    if (annotation.type === 'image') this.readImage(annotation, place);
    this.drawings.push({
      kind: 'drawing',
      ...this.shared('drawing', annotation, place),
      // A note's drawings show on the note's frames, so one that lies elsewhere must stand alone to stay in place.
      noteId: note && coversFrame(note, index) ? note.id : null,
      index,
      type: annotation.type,
      color: annotation.color,
      width: annotation.width ?? DEFAULT_WIDTH,
      points: shapePoints(annotation.type, points, place),
      text: annotation.text ?? (annotation.type === 'text' ? '' : null),
      imageName: null,
      opacity: annotation.opacity ?? 1,
    });
  }

  readReply(entry: unknown, place: string): void {
    const reply = valid(replySchema(entry), place);
    const { noteId, text, reviewer } = reply;
    if (!this.notes.has(noteId)) throw new InvalidFileError(`${place}.noteId must be the id of a note in the file.`);
    this.replies.push({ kind: 'reply', ...this.shared('reply', reply, place), noteId, text, reviewer });
  }

  readArc(entry: unknown, place: string): void {
    const arc = valid(arcSchema(entry), place);
    const points = arc.points.map((point, position) => {
      const { frame, x, y } = valid(arcPointSchema(point), `${place}.points[${position}]`);
      return { index: frame - this.startFrame, x, y };
    });
    points.sort((a, b) => a.index - b.index);
    this.arcs.push({ kind: 'arc', ...this.shared('arc', arc, place), color: arc.color, points });
  }

  /** Here a pin is part of a note. One that never had a note gets one; one whose note is not in the file goes with it. */
  private placePin(pin: Annotation, { x, y }: InkPoint, place: string): void {
    const { id, frame, createdAt = null, text } = pin;
    let note = this.notes.get(pin.noteId ?? '');
    if (!note && pin.noteId && !text) return;
    if (!note || note.pinAt) {
      this.readNote({ id, frame, createdAt, text: text ?? '', label: 0, status: 'open', reviewer: '' }, place);
      note = this.notes.get(id)!;
    }
    note.pinAt = { x, y };
    note.pinNumber ??= Number.MAX_SAFE_INTEGER;
  }

  /** A path or a URL is never followed. */
  private readImage({ id, imageUri }: Annotation, place: string): void {
    if (!imageUri?.startsWith('data:')) return;
    const image = fromDataUri(imageUri);
    if (typeof image === 'string') throw new InvalidFileError(`${place}.imageUri ${image}.`);
    this.images.set(id, image);
  }

  private shared(
    kind: MarkupRecord['kind'],
    { id, originId, createdAt }: Pick<Annotation, 'id' | 'originId' | 'createdAt'>,
    place: string,
  ): Shared {
    if (this.ids.has(`${kind} ${id}`)) throw new InvalidFileError(`${place}.id is used twice.`);
    this.ids.add(`${kind} ${id}`);
    return {
      id,
      projectId: '',
      assetId: '',
      // Drawings stack by their time, so undated ones get times in the file's order.
      createdAt: new Date(createdAt ?? Date.parse(this.now) + this.ids.size).toISOString(),
      origin: originId ? { via: 'merge', id: originId, fingerprint: '' } : null,
    };
  }
}

function hint(entries: unknown[], field: 'projectId' | 'assetId'): string | undefined {
  const value = (entries[0] as Record<string, unknown> | undefined)?.[field];
  return typeof value === 'string' ? value : undefined;
}

export function* readNotes(json: unknown, now: string): Steps<IncomingNotes> {
  const header = valid(headerSchema(json));
  const { notes, annotations, replies = [], arcs = [] } = header;
  const reader = new NotesReader(header.startFrame, now);
  yield* forEachStep(notes, (entry, position) => reader.readNote(entry, `notes[${position}]`));
  yield* forEachStep(annotations, (entry, position) => reader.readAnnotation(entry, `annotations[${position}]`));
  yield* forEachStep(replies, (entry, position) => reader.readReply(entry, `replies[${position}]`));
  yield* forEachStep(arcs, (entry, position) => reader.readArc(entry, `arcs[${position}]`));
  return {
    kind: 'notes',
    mediaName: header.assetName,
    projectId: hint(notes, 'projectId'),
    assetId: hint(notes, 'assetId') ?? hint(annotations, 'assetId'),
    mediaFingerprint: header.mediaFingerprint,
    rate: rateOf(header),
    startFrame: header.startFrame,
    labelNames: header.labelNames,
    notes: [...reader.notes.values()],
    drawings: reader.drawings,
    replies: reader.replies,
    arcs: reader.arcs,
    images: reader.images,
  };
}

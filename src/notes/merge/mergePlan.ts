import { clamp, type FrameIndex } from '@/time/frames';
import type { EmbeddedImage } from '../embeddedImage';
import { groupBy } from '../groupBy';
import { deleteNotes, newReply, setStatus } from '../noteRules';
import type { Arc, Author, Drawing, Edit, Markup, MarkupRecord, Note, Reply } from '../records';
import { arcFingerprint, drawingFingerprint, noteContent, noteFingerprint, replyFingerprint } from './fingerprints';
import type { FrameMap } from './frameMap';
import type { IncomingNotes, IncomingResponse } from './incoming';
import { Lineage, rootId } from './lineage';
import { forEachStep, type Steps } from './steps';
import { emptyTally, type Tally } from './tally';

/** What a tick in a response becomes. */
export const TICK_REPLY = 'Marked as done.';

/** The only ways in which a merge changes an existing note. The user asks for each. */
export interface MergeChoices {
  /** Where notes differ in status alone, resolve the original and add no copy. */
  resolveOriginals: boolean;
  resolveTicked: boolean;
}

/** One notes file on its way in. */
interface Pass {
  incoming: IncomingNotes;
  frames: FrameMap;
  tally: Tally;
  /** Makes its records known, which waits for its end: two records of one file are never each other's duplicates. */
  enrolments: (() => void)[];
}

/** Works out what some files add to one version. It changes nothing: `edit` is the result. */
export class MergePlan {
  /** By the id of the drawing that will show it. */
  readonly images = new Map<string, EmbeddedImage>();
  private readonly added = new Map<string, MarkupRecord>();
  private readonly resolved = new Map<string, Note>();
  private readonly notes = new Lineage<Note>();
  private readonly drawings = new Lineage<Drawing>();
  private readonly replies = new Lineage<Reply>();
  private readonly arcs = new Lineage<Arc>();
  /** Each reply's note and fingerprint. An answer has no id of its own, and is known by these. */
  private readonly answers = new Set<string>();
  /** The highest in use on each frame. */
  private readonly pinNumbers = new Map<FrameIndex, number>();
  private readonly orders = new Map<FrameIndex, number>();

  private constructor(
    readonly markup: Markup,
    private readonly author: Author,
    private readonly choices: MergeChoices,
  ) {}

  static *start(markup: Markup, author: Author, choices: MergeChoices): Steps<MergePlan> {
    const plan = new MergePlan(markup, author, choices);
    const drawingsOf = groupBy(markup.drawings, ({ noteId }) => noteId);
    yield* forEachStep(markup.notes, (note) => {
      const { index, order, pinNumber } = note;
      plan.notes.add(note, noteFingerprint(note, noteContent(note, drawingsOf.get(note.id))));
      plan.orders.set(index, Math.max(plan.orders.get(index) ?? -1, order));
      plan.pinNumbers.set(index, Math.max(plan.pinNumbers.get(index) ?? 0, pinNumber ?? 0));
    });
    // A note's drawings too: they arrive loose from a file that has lost the note.
    yield* forEachStep(markup.drawings, (drawing) => plan.drawings.add(drawing, drawingFingerprint(drawing)));
    yield* forEachStep(markup.replies, (reply) => plan.enrolReply(reply));
    yield* forEachStep(markup.arcs, (arc) => plan.arcs.add(arc, arcFingerprint(arc)));
    return plan;
  }

  /** `imageNames` has the stored name of each of `images`. */
  edit(imageNames: ReadonlyMap<string, string>): Edit {
    const records = [...new Map<string, MarkupRecord>([...this.added, ...this.resolved]).values()];
    const put = records.map((record) =>
      record.kind === 'drawing' ? { ...record, imageName: imageNames.get(record.id) ?? null } : record,
    );
    return { put, remove: [] };
  }

  /** Takes the merge back from the markup as it is now, whatever has been edited since. */
  undo(current: Markup): Edit {
    const deletion = deleteNotes(current, this.added.keys());
    const renumbered = new Map(deletion.put.map((note) => [note.id, note as Note]));
    const toReopen = current.notes
      .filter(({ id }) => this.resolved.has(id) && !this.added.has(id))
      .map((note) => renumbered.get(note.id) ?? note);
    const reopening = setStatus(toReopen, 'open', this.author);
    return { put: [...deletion.put, ...reopening.put], remove: [...deletion.remove, ...this.added.keys()] };
  }

  *addNotes(incoming: IncomingNotes, frames: FrameMap): Steps<Tally> {
    const pass: Pass = { incoming, frames, tally: emptyTally(), enrolments: [] };
    const drawingsOf = groupBy(incoming.drawings, ({ noteId }) => noteId);
    const counterparts = new Map<string, Note>();
    const inOrder = [...incoming.notes].sort((a, b) => a.index - b.index || a.order - b.order);
    yield* forEachStep(inOrder, (note) => {
      counterparts.set(note.id, this.addNote(note, drawingsOf.get(note.id) ?? [], pass));
    });
    this.numberPins(inOrder, counterparts);
    yield* forEachStep(drawingsOf.get(null) ?? [], (drawing) => this.addLooseDrawing(drawing, pass));
    yield* forEachStep(incoming.arcs, (arc) => this.addArc(arc, pass));
    yield* forEachStep(incoming.replies, (reply) => this.addReply(reply, counterparts.get(reply.noteId)!, pass));
    yield* forEachStep(pass.enrolments, (enrol) => enrol());
    return pass.tally;
  }

  *addResponse({ items, responder, savedAt }: IncomingResponse): Steps<Tally> {
    const tally = emptyTally();
    yield* forEachStep(items, ({ noteId, ticked, reply }) => {
      const note = this.notes.withId(noteId);
      if (!note) return void tally.strayAnswers++;
      for (const [position, text] of [reply, ticked ? TICK_REPLY : ''].entries()) {
        const now = (): string => new Date(Date.parse(savedAt) + position).toISOString();
        const author = { reviewer: responder, newId: () => `answer to ${rootId(note).slice(0, 190)}`, now };
        if (text) this.addAnswer(newReply(note, author, text), tally);
      }
      if (!ticked || note.status !== 'open') return;
      tally.ticked++;
      if (this.choices.resolveTicked) this.resolve(note);
    });
    return tally;
  }

  /** Returns the note that stands for it in this version. */
  private addNote(note: Note, drawings: readonly Drawing[], pass: Pass): Note {
    const { tally, frames } = pass;
    const { first: index, last: lastIndex } = frames.range({ first: note.index, last: note.lastIndex });
    const content = noteContent(note, drawings);
    const arrival = noteFingerprint(note, content);
    const placed = (status: Note['status']): string => noteFingerprint({ index, lastIndex, status }, content);

    const duplicate = this.notes.arrivedAs(note, arrival) ?? this.notes.alike(note, placed(note.status));
    tally.notes[duplicate ? 'duplicate' : this.notes.isRelated(note) ? 'conflicting' : 'new']++;
    if (duplicate) return duplicate;

    const original = this.notes.alike(note, placed(note.status === 'open' ? 'resolved' : 'open'));
    if (original) tally.statusOnly++;
    if (original && this.choices.resolveOriginals) {
      this.resolve(original);
      return original;
    }

    const order = (this.orders.get(index) ?? -1) + 1;
    this.orders.set(index, order);
    const copy = this.adopt({ ...note, index, lastIndex, order, pinNumber: null }, arrival);
    if (frames.isOutside(note.index)) tally.clamped++;
    for (const drawing of drawings) {
      const within = clamp(frames.index(drawing.index), index, lastIndex);
      if (this.hasItsImage(drawing, pass)) this.adoptDrawing({ ...drawing, noteId: copy.id, index: within }, '', pass);
    }
    pass.enrolments.push(() => this.notes.add(copy, placed(copy.status)));
    return copy;
  }

  /** After the frame's highest, in the order that they had. That need not be the order of their notes. */
  private numberPins(notes: readonly Note[], counterparts: ReadonlyMap<string, Note>): void {
    const pinned = notes.filter(({ pinNumber }) => pinNumber !== null);
    for (const { id } of pinned.sort((a, b) => a.index - b.index || a.pinNumber! - b.pinNumber!)) {
      const copy = counterparts.get(id)!;
      if (!this.added.has(copy.id) || copy.pinNumber !== null) continue;
      copy.pinNumber = (this.pinNumbers.get(copy.index) ?? 0) + 1;
      this.pinNumbers.set(copy.index, copy.pinNumber);
    }
  }

  private addLooseDrawing(drawing: Drawing, pass: Pass): void {
    if (!this.hasItsImage(drawing, pass)) return;
    const placed = { ...drawing, index: pass.frames.index(drawing.index) };
    const [arrival, fingerprint] = [drawing, placed].map(drawingFingerprint);
    if (!this.isUnseen(this.drawings, drawing, { arrival, fingerprint }, pass.tally)) return;
    const copy = this.adoptDrawing(placed, arrival, pass);
    if (pass.frames.isOutside(drawing.index)) pass.tally.clamped++;
    pass.enrolments.push(() => this.drawings.add(copy, fingerprint));
  }

  private addArc(arc: Arc, { frames, tally, enrolments }: Pass): void {
    const placed = { ...arc, points: frames.arc(arc.points) };
    const [arrival, fingerprint] = [arc, placed].map(arcFingerprint);
    if (!this.isUnseen(this.arcs, arc, { arrival, fingerprint }, tally)) return;
    const copy = this.adopt(placed, arrival);
    if (arc.points.some(({ index }) => frames.isOutside(index))) tally.clamped++;
    enrolments.push(() => this.arcs.add(copy, fingerprint));
  }

  private addReply(reply: Reply, note: Note, { tally, enrolments }: Pass): void {
    const fingerprint = replyFingerprint(reply);
    if (this.replies.alike(reply, fingerprint)) return void tally.replies.duplicate++;
    tally.replies.new++;
    const copy = this.adopt({ ...reply, noteId: note.id }, fingerprint);
    enrolments.push(() => this.enrolReply(copy));
  }

  private addAnswer(answer: Reply, tally: Tally): void {
    const fingerprint = replyFingerprint(answer);
    if (this.answers.has(`${fingerprint}\n${answer.noteId}`)) return void tally.replies.duplicate++;
    tally.replies.new++;
    this.enrolReply(this.adopt(answer, fingerprint));
  }

  private enrolReply(reply: Reply): void {
    const fingerprint = replyFingerprint(reply);
    this.replies.add(reply, fingerprint);
    this.answers.add(`${fingerprint}\n${reply.noteId}`);
  }

  /** Counts a drawing or an arc, and says whether it is to be added. */
  private isUnseen<R extends Drawing | Arc>(
    known: Lineage<R>,
    record: R,
    { arrival, fingerprint }: { arrival: string; fingerprint: string },
    tally: Tally,
  ): boolean {
    const duplicate = known.arrivedAs(record, arrival) ?? known.alike(record, fingerprint);
    tally.drawings[duplicate ? 'duplicate' : known.isRelated(record) ? 'conflicting' : 'new']++;
    return !duplicate;
  }

  private hasItsImage({ id, type }: Drawing, { incoming, tally }: Pass): boolean {
    const whole = type !== 'image' || incoming.images.has(id);
    if (!whole) tally.linkedImages++;
    return whole;
  }

  private adoptDrawing(drawing: Drawing, arrival: string, { incoming }: Pass): Drawing {
    const copy = this.adopt(drawing, arrival);
    const image = incoming.images.get(drawing.id);
    if (image) this.images.set(copy.id, image);
    return copy;
  }

  /** Ids are unique across the library, so every copy gets a new one and remembers the old. */
  private adopt<R extends MarkupRecord>(record: R, arrival: string): R {
    const { projectId, assetId } = this.markup;
    const origin = { via: 'merge', id: rootId(record), fingerprint: arrival };
    const copy = { ...record, id: this.author.newId(), projectId, assetId, origin };
    this.added.set(copy.id, copy);
    return copy;
  }

  private resolve(note: Note): void {
    for (const resolved of setStatus([note], 'resolved', this.author).put) this.resolved.set(note.id, resolved as Note);
  }
}

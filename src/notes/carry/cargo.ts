import type { FrameIndex } from '@/time/frames';
import { groupBy } from '../groupBy';
import { arcFingerprint, drawingContent, noteContent, replyFingerprint } from '../merge/fingerprints';
import { rootId } from '../merge/lineage';
import { inFrameOrder, repliesTo } from '../noteRules';
import type { Arc, Drawing, Markup, MarkupRecord, Note } from '../records';

/** What is carried or left behind as one: a note with its replies and drawings, a frame's loose drawings, or an arc. */
export interface Cargo {
  id: string;
  /** Its first frame in the old version. */
  index: FrameIndex;
  /** Holds its records alone. */
  markup: Markup;
}

/** The record with which a chain of carries began. A merge starts a new chain, since its copy may differ. */
export function firstIdOf({ id, origin }: MarkupRecord): string {
  return origin?.from?.firstId ?? id;
}

/** Leaves out the frames, which differ between versions. */
export function contentOf(record: MarkupRecord): string {
  switch (record.kind) {
    case 'note':
      return noteContent(record);
    case 'reply':
      return replyFingerprint(record);
    case 'drawing':
      return drawingContent(record);
    case 'arc':
      return arcFingerprint({ ...record, points: record.points.map((point) => ({ ...point, index: 0 })) });
  }
}

/** Whether a version has the record: carried along any chain, or carried on another device and merged from there. */
function finderIn({ notes, drawings, arcs }: Markup): (record: MarkupRecord) => boolean {
  const records = [...notes, ...drawings, ...arcs];
  const chains = new Set(records.map(firstIdOf));
  const merged = groupBy(
    records.filter(({ origin }) => origin?.via === 'merge'),
    rootId,
  );
  return (record) =>
    chains.has(firstIdOf(record)) ||
    !!merged.get(rootId(record))?.some((copy) => contentOf(copy) === contentOf(record));
}

/** The old version's open notes, loose drawings and arcs that the new one lacks, in frame order. */
export function cargoOf(from: Markup, to: Markup): Cargo[] {
  const isThere = finderIn(to);
  const lacking = <R extends MarkupRecord>(records: readonly R[]): R[] => records.filter((record) => !isThere(record));
  const cargo = (id: string, index: FrameIndex, records: Partial<Markup>): Cargo => ({
    id,
    index,
    markup: { ...from, notes: [], replies: [], drawings: [], arcs: [], ...records },
  });
  const noteIds = new Set(from.notes.map(({ id }) => id));
  const drawingsOf = groupBy(from.drawings, ({ noteId }) => (noteId !== null && noteIds.has(noteId) ? noteId : null));

  const ofNote = (note: Note): Cargo =>
    cargo(note.id, note.index, {
      notes: [note],
      replies: repliesTo(from, note.id),
      drawings: drawingsOf.get(note.id) ?? [],
    });
  const ofDrawings = (drawings: Drawing[]): Cargo => cargo(drawings[0].id, drawings[0].index, { drawings });
  const ofArc = (arc: Arc): Cargo => cargo(arc.id, arc.points[0].index, { arcs: [arc] });
  return [
    ...inFrameOrder(lacking(from.notes.filter(({ status }) => status === 'open'))).map(ofNote),
    ...[...groupBy(lacking(drawingsOf.get(null) ?? []), ({ index }) => index).values()].map(ofDrawings),
    ...lacking(from.arcs.filter(({ points }) => points.length > 0)).map(ofArc),
  ]
    .map((item, position) => ({ item, position }))
    .sort((a, b) => a.item.index - b.item.index || a.position - b.position)
    .map(({ item }) => item);
}

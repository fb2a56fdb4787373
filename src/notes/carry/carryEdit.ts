import { type FrameIndex } from '@/time/frames';
import { withPoints } from '../arcs';
import { rootId } from '../merge/lineage';
import type { Steps } from '../merge/steps';
import type { Arc, Author, Edit, Markup, MarkupRecord, Note } from '../records';
import { contentOf, firstIdOf } from './cargo';
import { lastPlaceOf, placeOf, type Proposal } from './proposals';

export interface Destination {
  markup: Markup;
  frameCount: number;
}

function copiesOf(proposal: Proposal, { markup, frameCount }: Destination, author: Author): MarkupRecord[] {
  const { cargo, moves, nudge } = proposal;
  const { notes, replies, drawings, arcs } = cargo.markup;
  const first = placeOf(proposal);
  const last = lastPlaceOf(proposal, frameCount);
  const verdict = nudge === 0 ? proposal.verdict : 'unsure';

  const places = new Map(moves.map(({ from, to }) => [from, to + nudge]));

  function copy<R extends MarkupRecord>(record: R): R {
    const from = { firstId: firstIdOf(record), assetId: record.assetId, index: cargo.index, verdict };
    const origin = { via: 'carry', id: rootId(record), fingerprint: contentOf(record), from };
    return { ...record, id: author.newId(), assetId: markup.assetId, origin };
  }
  function copyArc(arc: Arc): Arc {
    const points = arc.points
      .map((point) => ({ ...point, index: places.get(point.index) ?? Infinity }))
      .filter(({ index }) => index <= last);
    return withPoints({ ...copy(arc), points: [] }, points);
  }

  const copied = notes.map((note) => ({ ...copy(note), index: first, lastIndex: last }));
  const noteId = copied[0]?.id ?? null;
  const inRange = (index: FrameIndex): FrameIndex => Math.min(places.get(index) ?? first, last);
  return [
    ...copied,
    ...replies.map((reply) => ({ ...copy(reply), noteId: noteId! })),
    ...drawings.map((drawing) => ({ ...copy(drawing), noteId, index: inRange(drawing.index) })),
    ...arcs.map(copyArc),
  ];
}

/** Gives new notes their order and pin numbers, after those that their frames have already. */
function numbered(notes: readonly Note[], existing: readonly Note[]): Note[] {
  const [orders, pins] = [new Map<FrameIndex, number>(), new Map<FrameIndex, number>()];
  for (const { index, order, pinNumber } of existing) {
    orders.set(index, Math.max(orders.get(index) ?? -1, order));
    pins.set(index, Math.max(pins.get(index) ?? 0, pinNumber ?? 0));
  }
  const next = (highest: Map<FrameIndex, number>, index: FrameIndex, lowest: number): number =>
    highest.set(index, (highest.get(index) ?? lowest - 1) + 1).get(index)!;
  return notes
    .map((note) => ({ ...note, order: next(orders, note.index, 0) }))
    .sort((a, b) => a.origin!.from!.index - b.origin!.from!.index || (a.pinNumber ?? 0) - (b.pinNumber ?? 0))
    .map((note) => ({ ...note, pinNumber: note.pinNumber && next(pins, note.index, 1) }));
}

/** Copies what is to be carried. It only adds records, and only to the new version. */
export function* carryEdit(proposals: readonly Proposal[], to: Destination, author: Author): Steps<Edit> {
  const chosen = proposals.filter(({ carried }) => carried);
  const copies: MarkupRecord[] = [];
  for (const [position, proposal] of chosen.entries()) {
    copies.push(...copiesOf(proposal, to, author));
    yield position / chosen.length;
  }
  const notes = copies.filter((record) => record.kind === 'note');
  return { put: [...numbered(notes, to.markup.notes), ...copies.filter(({ kind }) => kind !== 'note')], remove: [] };
}

import fc from 'fast-check';
import type { Steps } from '../merge/steps';
import type { Arc, Drawing, Markup, MarkupRecord, Note, Reply } from '../records';
import { aNote } from '../tools/testing/aNote';
import { cargoOf } from './cargo';
import { carryEdit } from './carryEdit';
import { looksAt } from './looks';
import { placedOn, proposeCarry, type Places, type Proposal } from './proposals';

let ids = 0;
const author = { reviewer: 'Carrier', newId: () => `new${ids++}`, now: () => '2027-02-02T00:00:00.000Z' };
const shared = { projectId: 'project', assetId: 'v1', createdAt: '2027-01-01T00:00:00.000Z', origin: null };
const note = (fields: Partial<Note>) => aNote({ assetId: 'v1', text: fields.id, ...fields });
const drawing = (id: string, index: number, noteId: string | null = null): Drawing => ({
  ...shared,
  ...{ kind: 'drawing', id, index, noteId, type: 'box', color: '#FFFFFF', width: 0.01, opacity: 1 },
  ...{ text: null, imageName: null, points: [0.7, 0.9].map((x) => ({ x, y: x, p: 0.5 })) },
});
const reply: Reply = { ...shared, kind: 'reply', id: 'reply', noteId: 'a', text: 'Done', reviewer: 'Artist' };
const arc = (...frames: number[]): Arc => ({
  ...{ ...shared, kind: 'arc', id: 'arc', color: '#FFFFFF' },
  points: frames.map((index) => ({ index, x: index / 100, y: 0.5 })),
});

function version(assetId: string, records: readonly MarkupRecord[] = []): Markup {
  const of = (kind: string) => records.filter((record) => record.kind === kind) as never[];
  return {
    projectId: 'project',
    assetId,
    notes: of('note'),
    replies: of('reply'),
    drawings: of('drawing'),
    arcs: of('arc'),
  };
}

function finish<T>(steps: Steps<T>): T {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** 0–9 are trimmed, 10–29 move to 50, 30–49 move to 0, 50–59 are a guess at 30, and the rest is gone. */
const recut: Places = {
  placeOf(index) {
    if (index < 10 || index >= 60) return { index: 40, status: 'removed' };
    if (index >= 50) return { index: index - 20, status: 'unsure' };
    return { index: index < 30 ? index + 40 : index - 30, status: 'sure' };
  },
};

const propose = (from: Markup, to = version('v2')) => finish(proposeCarry(cargoOf(from, to), recut));
const carry = (proposals: Proposal[], to = version('v2')) =>
  finish(carryEdit(proposals, { markup: to, frameCount: 70 }, author)).put;
const carried = (...records: MarkupRecord[]) => version('v2', carry(propose(version('v1', records))));

test('a change is looked for around the pin and the drawings, else on the whole frame, and where it is suspected', () => {
  const [pinned, bare] = propose(
    version('v1', [
      note({ id: 'pinned', index: 10, pinNumber: 1, pinAt: { x: 0.1, y: 0.1 } }),
      drawing('box', 10, 'pinned'),
      note({ id: 'bare', index: 11, lastIndex: 29 }),
    ]),
  );
  const [{ regions }] = looksAt(pinned, []);
  expect(regions.map((region) => [region!.x, region!.width].map((side) => Math.round(side * 100)))).toEqual([
    [4, 12],
    [66, 28],
  ]);
  expect(looksAt(bare, [{ first: 54, last: 54 }])).toEqual(
    [11, 14, 20, 29].map((from) => ({ from, to: from + 40, regions: [undefined] })),
  );
});

test('a note brings its replies and drawings, stays open and keeps its author; a resolved one stays behind', () => {
  const { notes, replies, drawings } = carried(
    note({ id: 'a', index: 12, lastIndex: 16, reviewer: 'Director' }),
    reply,
    drawing('own', 14, 'a'),
    drawing('loose', 31),
    note({ id: 'done', index: 13, status: 'resolved' }),
    drawing('hidden', 13, 'done'),
  );
  expect(notes).toMatchObject([{ index: 52, lastIndex: 56, status: 'open', reviewer: 'Director', assetId: 'v2' }]);
  expect(notes[0].origin).toMatchObject({ via: 'carry', id: 'a', from: { assetId: 'v1', index: 12 } });
  expect(replies).toMatchObject([{ noteId: notes[0].id, reviewer: 'Artist' }]);
  expect(drawings).toMatchObject([
    { noteId: notes[0].id, index: 54 },
    { noteId: null, index: 1 },
  ]);
});

test('a trimmed range or arc keeps what survives, and one that the cut splits is unsure', () => {
  const { notes, arcs } = carried(note({ id: 'a', index: 5, lastIndex: 12 }), arc(8, 10, 14));
  expect(notes).toMatchObject([{ index: 50, lastIndex: 52, origin: { from: { verdict: 'changed' } } }]);
  expect(arcs[0].points).toEqual([
    { index: 50, x: 0.1, y: 0.5 },
    { index: 54, x: 0.14, y: 0.5 },
  ]);
  const [split] = propose(version('v1', [note({ id: 'a', index: 28, lastIndex: 35 })]));
  expect(split).toMatchObject({ verdict: 'unsure', carried: false, framesLost: 2 });
  expect(split.moves.map(({ to }) => to)).toEqual([0, 1, 2, 3, 4, 5]);
});

test('a guess is carried only once the user has placed it, and never beyond the clip', () => {
  const proposals = propose(version('v1', [note({ id: 'a', index: 55 }), note({ id: 'b', index: 62, lastIndex: 66 })]));
  expect(proposals.map(({ verdict }) => verdict)).toEqual(['unsure', 'removed']);
  expect(carry(proposals)).toEqual([]);
  expect(carry([placedOn(proposals[0], -3, 70), placedOn(proposals[1], 68, 70)])).toMatchObject([
    { index: 0, lastIndex: 0 },
    { index: 68, lastIndex: 69 },
  ]);
});

test('pins follow those of the new frame, in their own order', () => {
  const pin = (id: string, pinNumber: number, order: number) =>
    note({ id, index: 10, order, pinNumber, pinAt: { x: 0, y: 0 } });
  const to = version('v2', [{ ...pin('there', 1, 0), index: 50 }]);
  const copies = carry(propose(version('v1', [pin('second', 2, 0), pin('first', 1, 1)]), to), to);
  expect(copies).toMatchObject([
    { text: 'first', pinNumber: 2, order: 2 },
    { text: 'second', pinNumber: 3, order: 1 },
  ]);
});

test('a note is known along any chain of versions, but a merged rival of it is another note', () => {
  const original = note({ id: 'a', index: 10 });
  const v2 = carried(original);
  const v3 = version('v3', carry(propose(version('v1', [original])), version('v3')));
  expect([cargoOf(v2, v3), cargoOf(v2, version('v1', [original]))]).toEqual([[], []]);
  const origin = { via: 'merge', id: 'a', fingerprint: '' } as const;
  const rival = note({ id: 'rival', index: 10, origin });
  expect(cargoOf(version('v1', [original, rival]), v2).map(({ id }) => id)).toEqual(['rival']);
  expect(cargoOf(version('v1', [original]), version('v2', [{ ...original, id: 'merged', origin }]))).toEqual([]);
});

test('carrying twice adds nothing, whatever was nudged or edited, and nothing old is touched', () => {
  const places = fc.array(fc.tuple(fc.nat(79), fc.nat(15), fc.integer({ min: -5, max: 75 })), { maxLength: 12 });
  const property = fc.property(places, (all) => {
    const from = version(
      'v1',
      all.flatMap(([index, length], i) => [
        note({ id: `n${i}`, index, lastIndex: index + length }),
        drawing(`own${i}`, index + length, `n${i}`),
        drawing(`loose${i}`, index),
        { ...arc(index, index + length + 1), id: `arc${i}` },
      ]),
    );
    const copies = carry(propose(from).map((proposal, i) => placedOn(proposal, all[i % all.length][2], 70)));
    expect(copies).toHaveLength(4 * all.length);
    expect(copies.every(({ id, assetId }) => id.startsWith('new') && assetId === 'v2')).toBe(true);
    const to = version('v2', copies);
    const frames = [...to.notes, ...to.drawings, ...to.arcs.flatMap(({ points }) => points)].map(({ index }) => index);
    expect([...frames, ...to.notes.map(({ lastIndex }) => lastIndex)].every((i) => i >= 0 && i < 70)).toBe(true);
    expect(to.arcs.every(({ points }) => points.length > 0)).toBe(true);
    const edited = to.notes.map((copy) => ({ ...copy, text: 'Edited', status: 'resolved' as const }));
    expect(cargoOf(from, { ...to, notes: edited })).toEqual([]);
  });
  fc.assert(property, { seed: 7 });
});

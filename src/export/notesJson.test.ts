import fc from 'fast-check';
import type { Note, Scope } from '@/notes/records';
import { aNote } from '@/notes/tools/testing/aNote';
import { Timeline } from '@/time/timeline';
import { writeNotesJson } from './notesJson';

const timing = { rate: { num: 30000, den: 1001 }, dropFrame: true, startFrame: 1001, startTimecode: 0 };

async function exported(notes: Note[], scope: Scope = 'all') {
  const source = {
    asset: { fileName: 'cut.mov', facts: { type: 'video', fingerprint: 'f00d' } },
    timeline: new Timeline(timing, 2000),
    markup: { projectId: 'project', assetId: 'asset', notes, replies: [], drawings: [], arcs: [] },
    labelNames: ['a', 'b', 'c', 'd', 'e'],
    readImage: async () => null,
  };
  const pieces: Uint8Array[] = [];
  await writeNotesJson(source, scope, { append: async (bytes) => void pieces.push(bytes as Uint8Array) });
  return JSON.parse(Buffer.concat(pieces).toString());
}

it('writes a pinned note with its frame number and its annotation', async () => {
  const shared = { assetId: 'asset', frame: 2801 };
  expect(
    await exported([aNote({ index: 1800, pinNumber: 1, pinAt: { x: 0.25, y: 0.5 }, label: 3, text: 'Hand' })]),
  ).toEqual({
    schema: 1,
    assetName: 'cut.mov',
    fps: 29.97,
    startFrame: 1001,
    rate: { num: 30000, den: 1001 },
    dropFrame: true,
    startTimecode: '00:00:00;00',
    frameCount: 2000,
    mediaKind: 'video',
    mediaFingerprint: 'f00d',
    labelNames: ['a', 'b', 'c', 'd', 'e'],
    replies: [],
    arcs: [],
    notes: [
      {
        ...shared,
        id: 'a',
        projectId: 'project',
        timecode: '00:01:00;02',
        pinNumber: 1,
        order: 0,
        label: 3,
        text: 'Hand',
        status: 'open',
        reviewer: '',
        createdAt: '2027-01-01T00:00:00.000Z',
        resolvedAt: null,
        source: 'manual',
      },
    ],
    annotations: [
      {
        ...shared,
        id: 'a-pin',
        noteId: 'a',
        type: 'pin',
        color: '#4C9AFF',
        points: [{ x: 0.25, y: 0.5, p: 1 }],
        text: null,
        imageUri: null,
      },
    ],
  });
});

it('lists notes in frame order, and leaves resolved ones and their pins out of the open scope', async () => {
  const resolved = aNote({ index: 10, status: 'resolved', pinNumber: 1, pinAt: { x: 0, y: 0 } });
  const notes = [aNote({ index: 50 }), resolved, aNote({ index: 30 })];
  expect((await exported(notes)).notes).toMatchObject([{ frame: 1011 }, { frame: 1031 }, { frame: 1051 }]);
  expect(await exported(notes, 'open')).toMatchObject({ notes: [{ frame: 1031 }, { frame: 1051 }], annotations: [] });
});

it('gives a message instead of an empty file', async () => {
  await expect(exported([])).rejects.toThrow('no notes to export');
  await expect(exported([aNote({ status: 'resolved' })], 'open')).rejects.toThrow('no open notes to export');
});

it('gives back any text unchanged, lone surrogates included', async () => {
  const anyText = fc.array(fc.nat(0xffff)).map((units) => String.fromCharCode(...units));
  const property = fc.asyncProperty(anyText, async (text) => {
    expect((await exported([aNote({ text, reviewer: text })])).notes[0]).toMatchObject({ text, reviewer: text });
  });
  await fc.assert(property, { seed: 1, examples: [['"&<|\n\u0007\ud83c']] });
});

import fc from 'fast-check';
import type { Note, Scope } from '@/notes/records';
import { aNote } from '@/notes/tools/testing/aNote';
import { Timeline } from '@/time/timeline';
import { notesJson } from './notesJson';

const timing = { rate: { num: 30000, den: 1001 }, dropFrame: true, startFrame: 1001, startTimecode: 0 };

function exported(notes: Note[], scope: Scope = 'all') {
  const source = { assetName: 'cut.mov', mediaFingerprint: 'f00d', timeline: new Timeline(timing, 2000), notes };
  return JSON.parse(new TextDecoder().decode(notesJson(source, scope)));
}

it('writes a pinned note with its frame number and its annotation', () => {
  const shared = { assetId: 'asset', frame: 2801 };
  expect(exported([aNote({ index: 1800, pinNumber: 1, pinAt: { x: 0.25, y: 0.5 }, label: 3, text: 'Hand' })])).toEqual({
    schema: 1,
    assetName: 'cut.mov',
    fps: 29.97,
    startFrame: 1001,
    rate: { num: 30000, den: 1001 },
    dropFrame: true,
    startTimecode: '00:00:00;00',
    frameCount: 2000,
    mediaFingerprint: 'f00d',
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

it('lists notes in frame order, and leaves resolved ones and their pins out of the open scope', () => {
  const resolved = aNote({ index: 10, status: 'resolved', pinNumber: 1, pinAt: { x: 0, y: 0 } });
  const notes = [aNote({ index: 50 }), resolved, aNote({ index: 30 })];
  expect(exported(notes).notes).toMatchObject([{ frame: 1011 }, { frame: 1031 }, { frame: 1051 }]);
  expect(exported(notes, 'open')).toMatchObject({ notes: [{ frame: 1031 }, { frame: 1051 }], annotations: [] });
});

it('gives a message instead of an empty file', () => {
  expect(() => exported([])).toThrow('no notes to export');
  expect(() => exported([aNote({ status: 'resolved' })], 'open')).toThrow('no open notes to export');
});

it('gives back any text unchanged, lone surrogates included', () => {
  const anyText = fc.array(fc.nat(0xffff)).map((units) => String.fromCharCode(...units));
  const property = fc.property(anyText, (text) => {
    expect(exported([aNote({ text, reviewer: text })]).notes[0]).toMatchObject({ text, reviewer: text });
  });
  fc.assert(property, { seed: 1, examples: [['"&<|\n\u0007\ud83c']] });
});

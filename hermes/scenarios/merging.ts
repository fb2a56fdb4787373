import { inSlices } from '@/analysis/slices';
import { writeNotesJson } from '@/export/notesJson';
import { foldText } from '@/notes/foldText';
import { FrameMap } from '@/notes/merge/frameMap';
import { MergePlan } from '@/notes/merge/mergePlan';
import { readMergeFile } from '@/notes/merge/readMergeFile';
import { RESPONSE_KIND } from '@/notes/responseFile';
import { bytesOf, expectSame, refusalOf, textOf } from '../checks';
import { NOW, reportOf, TIMING } from '../samples';
import { written } from '../standIns/device';

export const EMPTY = { projectId: 'mine', assetId: 'mine', notes: [], replies: [], drawings: [], arcs: [] };

export const notesFileOf = (count) =>
  written((writer) => writeNotesJson(reportOf(count, { width: 16, height: 9 }).source, 'all', writer));

const read = (bytes) => inSlices(readMergeFile(bytes, NOW));

export async function merged(bytes, markup, rate = TIMING.rate) {
  let ids = 0;
  const plan = await inSlices(
    MergePlan.start(markup, { reviewer: 'Lead', newId: () => `new${++ids}`, now: () => NOW }, {}),
  );
  const [incoming] = await read(bytes);
  const tally = await inSlices(
    incoming.kind === 'response'
      ? plan.addResponse(incoming)
      : plan.addNotes(incoming, new FrameMap(100_000, { from: incoming.rate, to: rate })),
  );
  return { tally, ...plan.edit(new Map([...plan.images.keys()].map((id) => [id, `${id}.png`]))) };
}

export const merging = {
  async 'a notes file arrives whole, and a second time adds nothing'() {
    const file = await notesFileOf(20);
    const first = await merged(bytesOf(`\ufeff${textOf(file)}`), EMPTY);
    const [notes, replies, drawings, arcs] = ['note', 'reply', 'drawing', 'arc'].map((kind) =>
      first.put.filter((record) => record.kind === kind),
    );
    expectSame([notes.length, replies.length, drawings.length, arcs.length], [20, 1, 20, 1]);
    const second = await merged(file, { ...EMPTY, notes, replies, drawings, arcs });
    expectSame(second.put, []);
    return [first, second, notes.map(({ text }) => foldText(text))];
  },

  'notes keep their time at another rate': async () => merged(await notesFileOf(8), EMPTY, { num: 24, den: 1 }),

  async 'a response adds its reply'() {
    const { markup } = reportOf(4, { width: 16, height: 9 }).shot;
    const items = [{ noteId: 'note1', ticked: true, reply: 'Fixed in v4' }];
    const shots = [{ projectId: 'project', assetId: 'asset', mediaFingerprint: 'f00d', name: 'Kite', items }];
    const response = {
      schema: 1,
      kind: RESPONSE_KIND,
      reportId: 'report',
      responder: 'Animator',
      savedAt: '2027-02-02T10:00:00+01:00',
      shots,
    };
    const result = await merged(bytesOf(JSON.stringify(response)), markup);
    expectSame(
      result.put.some(({ text }) => text.includes('Fixed in v4')),
      true,
    );
    return result;
  },

  async 'bad files are refused in the same words'() {
    const good = textOf(await notesFileOf(5));
    const texts = [
      '',
      '{"schema":2}',
      good.replace('"label":0', '"label":9'),
      good.replace('"status":"open"', '"status":3'),
      good.replace('base64,', 'base64,*'),
    ];
    return Promise.all(
      [Uint8Array.of(0xff, 0xfe, 123, 0), ...texts.map(bytesOf)].map((bytes) => refusalOf(() => read(bytes))),
    );
  },
};

import { writeNotesJson } from '@/export/notesJson';
import { Timeline } from '@/time/timeline';
import { applyChanges, changesOf } from '../../edit';
import { FrameMap } from '../frameMap';
import { MergePlan } from '../mergePlan';
import { readMergeFile } from '../readMergeFile';

export const NOW = '2027-02-01T00:00:00.000Z';

/** The header of a PNG, one pixel square, and some bytes that stand for its pixels. */
export const PNG = Uint8Array.from([
  137, 80, 78, 71, 13, 10, 26, 10, 0, 0, 0, 13, 73, 72, 68, 82, 0, 0, 0, 1, 0, 0, 0, 1, 255, 0, 7,
]);

export function finish(steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}

export const bytesOf = (file) => new TextEncoder().encode(typeof file === 'string' ? file : JSON.stringify(file));
export const read = (file) => finish(readMergeFile(bytesOf(file), NOW));

/** With the fields that schema 1 requires, and no others. */
export const fileNote = (fields = {}) => ({
  id: 'n',
  projectId: 'p',
  assetId: 'a',
  frame: 10,
  pinNumber: null,
  label: 0,
  text: 'Text',
  status: 'open',
  reviewer: '',
  createdAt: NOW,
  resolvedAt: null,
  source: 'manual',
  ...fields,
});
export const fileAnnotation = (fields = {}) => ({
  id: 'd',
  noteId: null,
  assetId: 'a',
  frame: 10,
  type: 'stroke',
  color: '#F2555A',
  points: [
    { x: 0.1, y: 0.2, p: 0.5 },
    { x: 0.3, y: 0.4, p: 1 },
  ],
  text: null,
  imageUri: null,
  ...fields,
});
export const plainFile = (fields = {}) => ({
  schema: 1,
  assetName: 'cut.mov',
  fps: 24,
  startFrame: 0,
  notes: [],
  annotations: [],
  ...fields,
});

/** One reviewer's copy of a version: 100 frames at 24 fps. */
export function newDesk(name, initial = []) {
  const records = new Map(initial.map((record) => [record.id, record]));
  const images = new Map();
  const rate = { num: 24, den: 1 };
  let ids = 0;
  const author = { reviewer: name, newId: () => `${name}${++ids}`, now: () => NOW };
  const ofKind = (kind) => [...records.values()].filter((record) => record.kind === kind);

  const desk = {
    author,
    images,
    get markup() {
      const [notes, replies, drawings, arcs] = ['note', 'reply', 'drawing', 'arc'].map(ofKind);
      return { projectId: 'project', assetId: 'asset', notes, replies, drawings, arcs };
    },
    apply: (edit) => void applyChanges(records, changesOf(edit)),

    async export(scope = 'all') {
      const pieces = [];
      const source = {
        asset: { fileName: 'cut.mov', facts: { type: 'video', fingerprint: 'f00d' } },
        timeline: new Timeline({ rate, dropFrame: false, startFrame: 1001, startTimecode: 0 }, 100),
        markup: desk.markup,
        labelNames: ['a', 'b', 'c', 'd', 'e'],
        readImage: async (imageName) => images.get(imageName) ?? null,
      };
      await writeNotesJson(source, scope, { append: async (bytes) => void pieces.push(bytes) });
      return JSON.parse(Buffer.concat(pieces).toString());
    },

    merge(files, { keepFrames = false, ...choices } = {}) {
      const plan = finish(MergePlan.start(desk.markup, author, choices));
      const tallies = [files]
        .flat()
        .flatMap(read)
        .map((incoming) => {
          if (incoming.kind === 'response') return finish(plan.addResponse(incoming));
          const rates = incoming.rate && !keepFrames ? { from: incoming.rate, to: rate } : null;
          return finish(plan.addNotes(incoming, new FrameMap(100, rates)));
        });
      for (const [id, { bytes }] of plan.images) images.set(`${id}.png`, bytes);
      const edit = plan.edit(new Map([...plan.images.keys()].map((id) => [id, `${id}.png`])));
      desk.apply(edit);
      return { ...tallies.at(-1), edit, undo: () => desk.apply(plan.undo(desk.markup)) };
    },
  };
  return desk;
}

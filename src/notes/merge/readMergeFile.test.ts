import fc from 'fast-check';
import { toDataUri } from '../embeddedImage';
import { readMergeFile } from './readMergeFile';
import { InvalidFileError } from './schemas';
import { NOW, PNG, bytesOf, fileAnnotation, fileNote, finish, newDesk, plainFile, read } from './testing/desks';

const withNote = (fields) => plainFile({ notes: [fileNote(), fileNote({ id: 'second', ...fields })] });
const withAnnotation = (fields) => plainFile({ annotations: [fileAnnotation(fields)] });
const hugePng = PNG.map((byte, at) => (at === 17 || at === 21 ? 1 : byte));

it.each([
  ['', 'It is empty.'],
  ['{"schema": 1,', 'It is not valid JSON'],
  ['null', 'It is not a notes file'],
  ['[]', 'It is not a notes file'],
  [{ schema: 2 }, 'newer Frame Review (schema 2)'],
  [plainFile({ notes: undefined }), 'notes must be an array (was missing)'],
  [withNote({ label: 5 }), 'notes[1].label must be at most 4 (was 5)'],
  [withNote({ status: 'OPEN' }), 'notes[1].status must be "open" or "resolved" (was "OPEN").'],
  [plainFile({ fps: '24' }), 'fps must be a number (was "24").'],
  [withNote({ text: 7 }), 'notes[1].text must be a string (was 7).'],
  [withNote({ frame: 1.5 }), 'notes[1].frame must be an integer'],
  [withNote({ lastFrame: 3 }), 'notes[1].lastFrame must not be before its frame'],
  [withNote({ text: 'x'.repeat(2001) }), 'notes[1].text must be at most 2000 characters'],
  [withNote({ createdAt: '01/02/2027' }), 'notes[1].createdAt must be a date'],
  [withNote({ id: 'n' }), 'notes[1].id is used twice'],
  [withAnnotation({ points: [{ x: 960, y: 0 }] }), 'annotations[0].points[0].x must be a fraction of the picture'],
  [withAnnotation({ color: 'url(x)' }), 'annotations[0].color must be a colour'],
  [withAnnotation({ type: 'image', imageUri: 'data:image/svg+xml,<svg/>' }), 'imageUri must be a PNG or a JPEG'],
  [withAnnotation({ type: 'image', imageUri: toDataUri(hugePng) }), 'imageUri must be at most 100 megapixels'],
  [plainFile({ replies: [{ id: 'r', noteId: 'x', text: '', reviewer: '' }] }), 'replies[0].noteId must be the id'],
])('names the cause of a refusal (%#)', (file, cause) => {
  expect(() => read(file)).toThrow(cause);
});

it('refuses other encodings rather than garble them', () => {
  const latin1 = Buffer.from(JSON.stringify(withNote({ text: 'Café' })), 'latin1');
  expect(() => finish(readMergeFile(latin1, NOW))).toThrow('not UTF-8');
});

it('takes a BOM, unknown fields, 2,000 emoji, short colours and a box by its corners', () => {
  const corners = [
    [0.5, 0.1],
    [0.5, 0.6],
    [0.2, 0.6],
    [0.2, 0.1],
  ].map(([x, y]) => ({ x, y }));
  const file = {
    ...withNote({ text: '🎬'.repeat(2000), mood: 'calm' }),
    annotations: [fileAnnotation({ type: 'box', color: '#f0a', points: corners })],
    studio: {},
  };
  const [{ notes, drawings }] = read(`\ufeff${JSON.stringify(file, null, '\t').replaceAll('\n', '\r\n')}`);
  expect(notes[1].text).toHaveLength(4000);
  expect(drawings).toMatchObject([
    {
      color: '#FF00AA',
      points: [
        { x: 0.2, y: 0.1 },
        { x: 0.5, y: 0.6 },
      ],
    },
  ]);
});

const SAMPLES = [
  plainFile({
    rate: { num: 24, den: 1 },
    labelNames: ['a', 'b', 'c', 'd', 'e'],
    notes: [
      fileNote({ pinNumber: 1, lastFrame: 12, order: 0, originId: 'o' }),
      fileNote({ id: 'm', status: 'resolved' }),
    ],
    annotations: [
      fileAnnotation({ id: 'pin', type: 'pin', noteId: 'n' }),
      fileAnnotation({ type: 'image', noteId: 'n', imageUri: toDataUri(PNG), width: 0.01, opacity: 0.5 }),
    ],
    replies: [{ id: 'r', noteId: 'n', text: 'Yes', reviewer: '', createdAt: NOW }],
    arcs: [{ id: 'arc', color: '#fff', points: [{ frame: 1, x: 0, y: 1 }] }],
  }),
  {
    kind: 'frame-review-response',
    schema: 1,
    responder: '',
    savedAt: NOW,
    shots: [
      {
        projectId: 'p',
        assetId: 'a',
        mediaFingerprint: '',
        name: '',
        items: [{ noteId: 'n', ticked: true, reply: '' }],
      },
    ],
  },
];

const pathsIn = (value) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [[key], ...pathsIn(value[key]).map((rest) => [key, ...rest])])
    : [];
const ODD = [undefined, null, -1, 0, 0.01, 1e308, -1e9, '', 'n', '__proto__', 'data:', '9999-99-99', [], [null], {}];

const changedFields = fc.constantFrom(...SAMPLES).chain((sample) => {
  const change = fc.tuple(fc.constantFrom(...pathsIn(sample)), fc.oneof(fc.constantFrom(...ODD), fc.jsonValue()));
  return fc.array(change, { minLength: 1, maxLength: 2 }).map((changes) => {
    const file = structuredClone(sample);
    for (const [path, value] of changes) {
      const parent = path.slice(0, -1).reduce((within, key) => within?.[key], file);
      if (parent && typeof parent === 'object') parent[path.at(-1)] = structuredClone(value);
    }
    return JSON.stringify(file);
  });
});
const changedBytes = fc.tuple(fc.constantFrom(...SAMPLES), fc.nat(), fc.nat(255)).map(([sample, at, byte]) => {
  const bytes = bytesOf(sample);
  bytes[at % bytes.length] = byte;
  return new TextDecoder().decode(bytes);
});

it('refuses a damaged file in a few words, or merges it into sound records that merge only once', () => {
  let merged = 0;
  const property = fc.property(fc.oneof(changedFields, changedBytes), (text) => {
    const desk = newDesk('own');
    try {
      desk.merge([SAMPLES[0], text]);
    } catch (error) {
      if (!(error instanceof InvalidFileError)) throw error;
      return void expect(error.message.length).toBeLessThan(250);
    }
    merged++;
    const { notes, drawings, replies, arcs } = desk.markup;
    const points = arcs.flatMap((arc) => arc.points);
    const indices = [...notes, ...drawings, ...points].flatMap(({ index, lastIndex = index }) => [index, lastIndex]);
    expect(indices.filter((index) => !(Number.isInteger(index) && index >= 0 && index < 100))).toEqual([]);
    const ids = [null, ...notes.map(({ id }) => id)];
    expect([...drawings, ...replies].filter(({ noteId }) => !ids.includes(noteId))).toEqual([]);
    expect(desk.merge(text).edit.put).toEqual([]);
  });
  fc.assert(property, { seed: 7, numRuns: 1500 });
  expect(merged).toBeGreaterThan(100);
});

import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { readArchive } from './readArchive';
import { restoreArchive } from './restoreArchive';
import { planZip } from './writeArchive';
import { inMemory } from './zipWriter';

const createdAt = '2027-01-01T00:00:00.000Z';
const rate = { num: 24, den: 1 };
const base = { projectId: 'p', createdAt };
const facts = {
  type: 'video',
  width: 16,
  height: 9,
  frameCount: 9,
  codec: 'H.264',
  hasAudio: false,
  detectedRate: rate,
  variableRate: false,
  embeddedTimecode: null,
  fingerprint: 'f',
};
const RECORDS = [
  {
    ...base,
    kind: 'project',
    id: 'p',
    name: 'Shot',
    updatedAt: createdAt,
    currentAssetId: 'a',
    openNotes: 0,
    resolvedNotes: 0,
    compare: null,
  },
  {
    ...base,
    kind: 'asset',
    id: 'a',
    name: 'v1',
    fileName: 'a.mp4',
    facts,
    timing: { rate, dropFrame: false, startFrame: 0, startTimecode: 0 },
    audio: null,
    inIndex: null,
    outIndex: null,
    playhead: 0,
  },
  { ...base, kind: 'arc', id: 'c', assetId: 'a', origin: null, color: '#FFFFFF', points: [] },
];
const MEDIA = new Uint8Array(randomBytes(300));

const contents = (records = RECORDS, version = 1) => ({
  'frame-review.json': strToU8(
    JSON.stringify({ format: 'frame-review-archive', version, projects: [{ id: 'p', fileCount: 1 }], playlists: [] }),
  ),
  'records/p.json': strToU8(JSON.stringify(records)),
  'projects/p/a/media.mp4': MEDIA,
});

async function ours(entries = contents()) {
  const pieces = [];
  const zip = planZip(Object.entries(entries).map(([path, bytes]) => [path, inMemory(bytes)]));
  await zip.write({ append: async (piece) => void pieces.push(piece) }, {});
  return new Uint8Array(Buffer.concat(pieces));
}

/** What the library holds afterwards, and the error if there was one. */
async function restore(bytes, { clash = false } = {}) {
  const result = { disk: {}, records: [], error: null };
  let ids = 0;
  const files = {
    async createWriter(path) {
      const pieces = [];
      return {
        append: async (piece) => void pieces.push(piece),
        finish: async () => void (result.disk[path] = new Uint8Array(Buffer.concat(pieces))),
        abort: async () => {},
      };
    },
    remove: async (folder) =>
      Object.keys(result.disk).forEach((path) => path.startsWith(folder) && delete result.disk[path]),
  };
  const adopt = async (projects) => void (result.records = projects.flatMap(({ records }) => records));
  const services = {
    files,
    adopt,
    holdsAny: async () => clash,
    ensureSpace: async () => {},
    newId: () => `new${++ids}`,
  };
  try {
    await restoreArchive(await readArchive({ name: 'a.zip', ...inMemory(bytes) }), {}, services);
  } catch (error) {
    result.error = error.message;
  }
  return result;
}

const WHOLE = { disk: { 'projects/p/a/media.mp4': MEDIA }, records: RECORDS, error: null };
const refused = (cause) => ({ disk: {}, records: [], error: expect.stringMatching(cause) });

test('another reader finds the same files, and a restore brings all of it back', async () => {
  expect(unzipSync(await ours())).toEqual(contents());
  expect(await restore(await ours())).toEqual(WHOLE);
});

test('an archive that was unpacked and zipped again, with strays, restores the same', async () => {
  const strays = {
    'projects/p/.DS_Store': MEDIA,
    'projects/p/a/._media.mp4': MEDIA,
    'projects/p/../../x': MEDIA,
    'projects/other/a/b': MEDIA,
  };
  const rezipped = zipSync({ __MACOSX: { 'Shot/._frame-review.json': MEDIA }, Shot: { ...contents(), ...strays } });
  expect(await restore(rezipped)).toEqual(WHOLE);
});

test('a project that is already there becomes a copy under new ids', async () => {
  const { disk, records } = await restore(await ours(), { clash: true });
  expect(Object.keys(disk)).toEqual(['projects/new1/new2/media.mp4']);
  expect(records).toMatchObject([
    { id: 'new1', projectId: 'new1', currentAssetId: 'new2', name: 'Shot (restored)' },
    { id: 'new2', projectId: 'new1' },
    { id: 'new3', projectId: 'new1', assetId: 'new2' },
  ]);
});

test('records that would leave their folder or their project, and newer archives, are refused', async () => {
  const changed = (position, fields) => ours(contents(RECORDS.with(position, { ...RECORDS[position], ...fields })));
  expect(await restore(await changed(1, { id: '../a' }))).toEqual(refused(/id must be/));
  expect(await restore(await changed(2, { projectId: 'other' }))).toEqual(refused(/do not belong together/));
  expect(await restore(await ours(contents(RECORDS, 2)))).toEqual(refused(/newer version/));
  expect(await restore(zipSync({ 'frame.0001.png': MEDIA }))).toEqual(refused(/not a project archive/));
});

test('whatever byte is changed or cut, the restore is whole or changes nothing', async () => {
  for (const good of [await ours(), zipSync(contents())]) {
    const damage = fc.tuple(fc.nat(good.length - 1), fc.integer({ min: 0, max: 255 }));
    await fc.assert(
      fc.asyncProperty(damage, async ([at, flip]) => {
        const result = await restore(flip < 20 ? good.slice(0, at) : good.with(at, good[at] ^ flip));
        expect(result).toEqual(result.error ? refused(/^Cannot restore “a.zip”\. /) : WHOLE);
      }),
      { seed: 1, numRuns: 1500 },
    );
  }
});

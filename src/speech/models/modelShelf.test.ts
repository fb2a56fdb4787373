import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { download } from '@/platform/download/download';
import { tinyModel } from '../testing/tinyModel';
import { OFFERED } from './catalogue';
import { checkModel } from './checkModel';
import { ModelShelf, modelInUse } from './modelShelf';

const MODEL = tinyModel(3000);
const sha = (bytes) => createHash('sha256').update(bytes).digest('hex');
Object.assign(OFFERED.small, { bytes: MODEL.length, sha256: sha(MODEL) });

const fileOf = (bytes) => ({ size: bytes.length, read: async (start, end) => bytes.subarray(start, end) });

function memoryFiles() {
  const disk = new Map();
  const under = (folder) => [...disk.keys()].filter((path) => `${path}/`.startsWith(`${folder}/`));
  return {
    disk,
    open: async (path) => (disk.has(path) ? fileOf(disk.get(path)) : null),
    write: async (path, bytes) => void disk.set(path, bytes),
    copyIn: async (file, path) => void disk.set(path, await file.read(0, file.size)),
    list: async (folder) => under(folder).map((path) => path.slice(folder.length + 1)),
    remove: async (folder) => under(folder).forEach((path) => disk.delete(path)),
  };
}

let server, host, files;

beforeEach(async () => {
  files = memoryFiles();
  host = { body: MODEL, status: 200, resumes: true, stopAt: undefined, ranges: [] };
  server = createServer(({ headers: { range } }, response) => {
    host.ranges.push(range);
    const from = host.resumes && range ? parseInt(range.slice('bytes='.length)) : 0;
    response.writeHead(from > 0 ? 206 : host.status, { 'Content-Length': host.body.length - from });
    if (host.stopAt) response.write(host.body.subarray(from, host.stopAt));
    else response.end(host.body.subarray(from));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

/** As at a start of the app. */
async function openShelf(ensureSpace = async () => {}) {
  const network = { open: (_url, ...rest) => download.open(`http://127.0.0.1:${server.address().port}`, ...rest) };
  const shelf = new ModelShelf({ files, network, ensureSpace, sha256: async (bytes) => sha(bytes) });
  await shelf.ready;
  return shelf;
}

const small = (shelf) => shelf.state.getState().small;
const installed = () => MODEL.equals(files.disk.get('speech/small.bin') ?? Buffer.of());

async function stopHalfway(stop) {
  const shelf = await openShelf();
  host.stopAt = 3e6;
  shelf.state.subscribe(({ small }) => small.working && small.fraction > 0.5 && stop(shelf));
  expect(await shelf.download('small')).toBe(false);
  host.stopAt = undefined;
  return shelf;
}

test('a cancelled download is no model, and resumes after a restart', async () => {
  expect(small(await stopHalfway((shelf) => shelf.cancel('small')))).toMatchObject({ bytes: null, problem: null });
  const shelf = await openShelf();
  expect(modelInUse(shelf.state.getState(), 'small')).toBeUndefined();
  expect(small(shelf).fraction).toBeGreaterThan(0.5);
  expect(await shelf.download('small')).toBe(true);
  expect(parseInt(host.ranges[1].slice('bytes='.length))).toBeGreaterThan(MODEL.length / 2);
  expect([installed(), files.disk.size]).toEqual([true, 1]);
  expect(modelInUse(shelf.state.getState(), 'better')).toBe('small');

  await shelf.remove('small');
  expect([small(shelf).bytes, files.disk.size]).toEqual([null, 0]);
});

test('a dropped connection says so, and a server that cannot resume is read from the start', async () => {
  const shelf = await stopHalfway(() => server.closeAllConnections());
  expect(small(shelf).problem).toContain('The download stopped');
  host.resumes = false;
  expect(await (await openShelf()).download('small')).toBe(true);
  expect(installed()).toBe(true);
});

test('parts of a file that has since changed are not joined to the new one', async () => {
  await stopHalfway((shelf) => shelf.cancel('small'));
  host.body = tinyModel(3001);
  const shelf = await openShelf();
  expect(await shelf.download('small')).toBe(false);
  expect([small(shelf).problem, files.disk.size]).toEqual([expect.stringContaining('has changed'), 0]);
});

test.each([
  ['a sign-in page', { body: Buffer.from('<html>Sign in to this network</html>') }, 'not a whole model'],
  ['half a model', { body: MODEL.subarray(0, 1e6) }, 'not a whole model'],
  ['a model with one bit changed', { body: MODEL.with(2e6, MODEL[2e6] ^ 1) }, 'not a whole model'],
  ['an answer that goes on and on', { body: Buffer.alloc(2e7), stopAt: 1e7 }, 'not a whole model'],
  ['a refusal', { status: 403 }, 'status 403'],
])('%s is not installed', async (_, answer, problem) => {
  Object.assign(host, answer);
  const shelf = await openShelf();
  expect(await shelf.download('small')).toBe(false);
  expect([small(shelf).problem, files.disk.size]).toEqual([expect.stringContaining(problem), 0]);
});

test('nothing is fetched when there is no room', async () => {
  const shelf = await openShelf(() => Promise.reject(new Error('Not enough storage')));
  await shelf.download('small');
  expect([small(shelf).problem, host.ranges]).toEqual(['Not enough storage', []]);
});

test('a chosen file is installed only if it is whole', async () => {
  const shelf = await openShelf();
  expect(await shelf.adopt(fileOf(MODEL.subarray(0, -1)))).toBe(false);
  expect(shelf.state.getState().own).toMatchObject({ bytes: null, problem: expect.stringContaining('incomplete') });
  expect(await shelf.adopt(fileOf(MODEL))).toBe(true);
  expect(shelf.state.getState().own).toMatchObject({ bytes: MODEL.length, problem: null });
});

test('a model cut at any byte, or with a byte too many, is refused', async () => {
  const model = tinyModel();
  await checkModel(fileOf(model));
  const broken = [...Array.from(model, (_, end) => model.subarray(0, end)), Buffer.concat([model, Buffer.of(0)])];
  const outcomes = await Promise.all(
    broken.map((bytes) =>
      checkModel(fileOf(bytes)).catch((error) => /incomplete|not a Whisper model/.test(error.message)),
    ),
  );
  expect(new Set(outcomes)).toEqual(new Set([true]));
});

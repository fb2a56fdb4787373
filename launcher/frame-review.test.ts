import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get, type IncomingMessage } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { readOptions } from './options.mjs';

const scratch = mkdtempSync(join(tmpdir(), 'launcher-'));
const build = join(scratch, 'dist');
const children: ChildProcess[] = [];

/** Runs the command until it is ready or has ended. */
function launch(args: string[], folder = build) {
  const child = spawn(process.execPath, [join(__dirname, 'frame-review.mjs'), '--no-open', ...args], {
    env: { ...process.env, APP_DIST: folder },
  });
  children.push(child);
  return new Promise<{ output: string; code?: number | null }>((resolve) => {
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        if (/ready at .*\n/.test(output)) resolve({ output });
      });
    }
    child.on('close', (code) => resolve({ output, code }));
  });
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

let port: number;
let greeting: string;

async function request(path: string, name = 'localhost') {
  const headers = { Host: `${name}:${port}` };
  const [response] = (await once(get({ host: '127.0.0.1', port, path, headers }), 'response')) as [IncomingMessage];
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}

beforeAll(async () => {
  mkdirSync(build);
  writeFileSync(join(build, 'index.html'), 'the app');
  writeFileSync(join(build, 'canvaskit.wasm'), 'wasm');
  writeFileSync(join(scratch, 'dist-notes.txt'), 'private');
  port = await freePort();
  greeting = (await launch(['--port', String(port)])).output;
});

afterAll(() => {
  for (const child of children) child.kill();
  rmSync(scratch, { recursive: true });
});

test('the default port never changes, because the library belongs to it', () => {
  expect(readOptions([])).toEqual({ port: 4724, opensBrowser: true, help: false });
});

test('prints its address, and that another port is another library', () => {
  expect(greeting).toContain(`http://localhost:${port}\n`);
  expect(greeting).toContain('separate library');
});

test('serves the build, isolated from other origins', async () => {
  expect(await request('/')).toMatchObject({
    status: 200,
    body: 'the app',
    headers: { 'cross-origin-opener-policy': 'same-origin', 'cross-origin-embedder-policy': 'require-corp' },
  });
  expect((await request('/canvaskit.wasm')).headers['content-type']).toBe('application/wasm');
});

test('answers a route with the app, and a missing file with 404', async () => {
  expect((await request('/review/abc')).body).toBe('the app');
  expect((await request('/missing.js')).status).toBe(404);
});

test('serves a file that was rebuilt while it ran', async () => {
  writeFileSync(join(build, 'later.js'), 'new code');
  expect(await request('/later.js')).toMatchObject({ body: 'new code', headers: { 'cache-control': 'no-cache' } });
});

test('sends 127.0.0.1 to localhost', async () => {
  expect(await request('/review?at=3', '127.0.0.1')).toMatchObject({
    status: 307,
    headers: { location: `http://localhost:${port}/review?at=3` },
  });
});

test('refuses any other host name', async () => {
  expect((await request('/', 'other.invalid')).status).toBe(403);
});

test.each(['/../dist-notes.txt', '/%2e%2e/dist-notes.txt'])('%s, outside the build, is not found', async (path) => {
  expect((await request(path)).status).toBe(404);
});

test.each(['/%00', '/%'])('the malformed path %s does not stop the server', async (path) => {
  expect((await request(path)).body).toBe('the app');
});

test('a busy port is an error', async () => {
  expect(await launch(['--port', String(port)])).toEqual({
    code: 1,
    output: expect.stringContaining(`Port ${port} is busy`),
  });
});

test('a missing build is an error', async () => {
  expect(await launch(['--port', String(port)], scratch)).toEqual({
    code: 1,
    output: expect.stringContaining('no web build'),
  });
});

test.each(['0', '65536', '80a', '1.5', ''])('refuses the port "%s"', (value) => {
  expect(() => readOptions(['--port', value])).toThrow('--port takes a number');
});

test('names an unknown flag', async () => {
  expect(await launch(['--prot'])).toEqual({ code: 1, output: expect.stringContaining('--prot') });
});

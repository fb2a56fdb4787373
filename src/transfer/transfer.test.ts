import '@/platform/host/testing/phoneOs';
import fc from 'fast-check';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { WebSocket } from 'ws';
import { files } from '@/platform/files/files.native';
import { sandbox } from '@/platform/files/testing/expoFileSystem';
import { listenError } from '@/platform/sockets/listenError';
import { sockets as phoneSockets } from '@/platform/sockets/sockets.native';
import { sockets as webSockets } from '@/platform/sockets/sockets.web';
import { serveApp } from '../../launcher/server.mjs';
import { Offers } from './offers';
import { Transfer } from './transfer';

jest.mock('expo-file-system', () => jest.requireActual('@/platform/files/testing/expoFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-network', () => ({
  NetworkStateType: { WIFI: 'WIFI', ETHERNET: 'ETHERNET' },
  getNetworkStateAsync: async () => ({ type: mockAddress ? 'WIFI' : 'CELLULAR' }),
  getIpAddressAsync: async () => mockAddress,
}));
jest.mock('react-native', () => {
  const { TcpSockets, NativeEventEmitter } = jest.requireActual('@/platform/sockets/testing/tcpSockets');
  return { NativeModules: { TcpSockets }, NativeEventEmitter };
});

let mockAddress, launcher;
const sha = (bytes) => createHash('sha256').update(bytes).digest('hex');
const until = async (check) => {
  while (!(await check())) await new Promise((resolve) => setTimeout(resolve, 5));
};
const nodeFetch = fetch;

beforeAll(async () => {
  launcher = await serveApp(__dirname, 0, () => mockAddress);
  const home = launcher.address;
  globalThis.location = new URL(home);
  globalThis.fetch = (path, init) => nodeFetch(new URL(path, home), init);
  globalThis.WebSocket = class extends WebSocket {
    constructor(url) {
      super(url, { origin: home });
    }
  };
});
afterAll(async () => {
  await launcher.close();
  sandbox.delete();
});

test('the relay refuses pages of other sites', async () => {
  for (const origin of ['http://example.invalid', undefined]) {
    const [error] = await once(new WebSocket(`ws://${location.host}/transfer-relay?port=0`, { origin }), 'error');
    expect(error.message).toContain('403');
  }
});

describe.each([
  ['the launcher’s relay', webSockets],
  ['a phone’s sockets', phoneSockets],
])('over %s', (_, sockets) => {
  let transfer, offers, received, free, url, pin;

  const make = (port) =>
    new Transfer({
      sockets: port,
      files,
      offers,
      page: '<p>{{session}}</p>',
      randomBytes,
      newId: randomUUID,
      ensureSpace: async (bytes) => (bytes > free ? Promise.reject(new Error('Not enough storage.')) : undefined),
      onReceived: (arrived) => received.push(arrived),
    });
  async function start() {
    await transfer.start();
    ({ url, pin } = transfer.session.getState());
  }
  const call = (method, path, { headers, body } = {}) =>
    fetch(url + path, { method, body, headers: { 'X-Pin': pin, ...headers } });
  const announce = (...list) => call('POST', '/api/uploads', { body: JSON.stringify({ files: list }) });
  const put = (id, offset, body) => call('PUT', `/api/uploads/${id}`, { body, headers: { 'Upload-Offset': offset } });
  const head = (line, ...more) => [`${line} HTTP/1.1`, `Host: ${new URL(url).host}`, ...more, '', ''].join('\r\n');
  const dial = () => connect(new URL(url).port, '127.0.0.1').on('error', () => {});
  async function statusOf(raw) {
    const socket = dial();
    socket.write(raw);
    const [answer] = await once(socket, 'data');
    socket.destroy();
    return Number(answer.toString().split(' ')[1]);
  }
  async function offer(name, bytes) {
    await files.write('offered', bytes);
    offers.add({ ...(await files.open('offered')), name });
    const [{ id }] = (await (await call('GET', '/api/files')).json()).files;
    return async () => url + (await (await call('POST', `/api/links/${id}`)).json()).url;
  }

  beforeEach(async () => {
    [mockAddress, received, free, offers] = ['127.0.0.1', [], 1e10, new Offers(randomUUID)];
    await files.remove('partial');
    transfer = make(sockets);
    await start();
  });
  afterEach(() => transfer.stop());

  test('five wrong PINs at once lock the session, and the next has another PIN', async () => {
    const link = await (await offer('secret.mov', randomBytes(9)))();
    for (const path of ['/', '/', '/favicon.ico', '/api/files', '/api/files', '/api/links/x'])
      expect(await (await fetch(url + path)).text()).not.toContain('secret');
    const guesses = Array.from({ length: 20 }, () => call('GET', '/api/files', { headers: { 'X-Pin': 'abcd' } }));
    const statuses = (await Promise.all(guesses)).map(({ status }) => status).sort();
    expect(statuses).toEqual([...Array(5).fill(401), ...Array(15).fill(423)]);
    expect([(await call('GET', '/api/files')).status, (await fetch(link)).status]).toEqual([423, 423]);

    const last = pin;
    await start();
    expect(pin).not.toBe(last);
    expect((await call('GET', '/api/files', { headers: { 'X-Pin': last, 'X-Session': 'old' } })).status).toBe(410);
    expect(transfer.session.getState().wrongPins).toBe(0);
    expect((await call('GET', '/api/files')).status).toBe(200);
  });

  test('other sites are refused, and their guesses do not count', async () => {
    expect(await statusOf(`GET / HTTP/1.1\r\nHost: example.invalid\r\n\r\n`)).toBe(403);
    expect(await statusOf(head('GET /api/files', 'Origin: http://example.invalid', `X-Pin: ${pin}`))).toBe(403);
    expect(await statusOf(head('GET /api/files', 'Origin: null', 'X-Pin: abcd'))).toBe(403);
    expect(transfer.session.getState().wrongPins).toBe(0);
  });

  test('an upload resumes after a cut connection, and is handed over only with its whole drop', async () => {
    const bytes = randomBytes(5_000_001);
    const list = [
      { name: '../../a"\r\n.mov', size: bytes.length, modified: 1 },
      { name: 'empty', size: 0, modified: 1 },
    ];
    const [big, empty] = (await (await announce(...list)).json()).uploads;
    const socket = dial();
    socket.write(head(`PUT /api/uploads/${big.id}`, `X-Pin: ${pin}`, `Content-Length: ${bytes.length}`));
    socket.write(bytes.subarray(0, 3_000_000));
    await until(() => transfer.jobs.state.getState()[0].fraction > 0.5);

    // The server has not been told that the first connection is dead.
    const { offset } = await (await call('GET', `/api/uploads/${big.id}`)).json();
    expect(offset).toBeGreaterThan(2_500_000);
    expect((await (await announce(...list)).json()).uploads[0]).toEqual({ id: big.id, offset, done: false });
    expect((await put(big.id, 0, bytes.subarray(0, 9))).status).toBe(409);
    expect((await put(big.id, offset, Buffer.concat([bytes.subarray(offset), Buffer.of(1)]))).status).toBe(413);
    expect((await (await put(big.id, offset, bytes.subarray(offset))).json()).done).toBe(true);
    expect(received).toEqual([]);
    await put(empty.id, 0);
    await put(empty.id, 0);
    socket.destroy();

    expect(received).toMatchObject([
      [
        { name: 'Untitled', files: [{ name: 'a".mov' }] },
        { name: '', files: [{ name: 'empty' }] },
      ],
    ]);
    const [stored] = received[0][0].files;
    expect(stored.location).toMatch(/inbox\/[\w-]+\.mov$/);
    expect(sha(await stored.read(0, Infinity))).toBe(sha(bytes));
  });

  test('what cannot be stored is refused before it is sent, and stopping leaves nothing', async () => {
    const expecting = (size) =>
      head('PUT /api/files/a.mov', `X-Pin: ${pin}`, 'Expect: 100-continue', `Content-Length: ${size}`);
    expect(await statusOf(expecting(2 ** 32 + 1))).toBe(413);
    expect(await statusOf(expecting(2 ** 32))).toBe(100);
    await until(() => transfer.jobs.state.getState()[0].status === 'failed');
    free = 100;
    expect(await statusOf(expecting(101))).toBe(507);
    const [{ id }] = (await (await announce({ name: 'a', size: 60 })).json()).uploads;
    expect((await announce({ name: 'b', size: 60 })).status).toBe(507);
    await put(id, 0, 'half');
    await transfer.stop();
    expect([received, await files.list('partial')]).toEqual([[], []]);
    await until(() =>
      fetch(url).then(
        () => false,
        () => true,
      ),
    );
  });

  test('a link works once, resumes by range, and ends with its offer or its time', async () => {
    const bytes = randomBytes(3_000_000);
    const newLink = await offer('ショット "1".mov', bytes);
    const link = await newLink();
    const whole = await fetch(link);
    expect(whole.headers.get('content-disposition')).toContain(encodeURIComponent('ショット "1".mov'));
    expect(sha(await whole.bytes())).toBe(sha(bytes));
    expect((await fetch(link)).status).toBe(404);
    const rest = await fetch(await newLink(), { headers: { Range: 'bytes=1234567-' } });
    expect([rest.status, sha(await rest.bytes())]).toEqual([206, sha(bytes.subarray(1234567))]);

    const [late, withdrawn] = [await newLink(), await newLink()];
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31_000);
    expect((await fetch(late)).status).toBe(404);
    clock.mockRestore();
    offers.withdrawAll();
    expect((await fetch(withdrawn)).status).toBe(404);
  });

  test('a file that has gone since it was offered gets no link', async () => {
    await offer('cut.mov', randomBytes(9));
    await files.remove('offered');
    const answer = await call('POST', `/api/links/${offers.state.getState()[0].id}`);
    expect([answer.status, (await answer.json()).error]).toEqual([404, expect.stringContaining('has been deleted')]);
  });

  test('headers and connections are bounded, and no mangled request gets in', async () => {
    expect(await statusOf(`GET / HTTP/1.1\r\nA: ${'a'.repeat(17_000)}`)).toBe(431);
    expect(await statusOf(head('PUT /api/files/a', `X-Pin: ${pin}`, 'Transfer-Encoding: chunked'))).toBe(411);
    expect(await statusOf(head('PUT /api/files/%E3', `X-Pin: ${pin}`))).toBe(400);
    const request = head('POST /api/uploads', 'Content-Length: 2').trimEnd();
    const mangled = fc.tuple(fc.nat(request.length), fc.nat(6), fc.string({ unit: 'binary' }));
    await fc.assert(
      fc.asyncProperty(mangled, async ([at, cut, text]) => {
        const status = await statusOf(`${request.slice(0, at)}${text}${request.slice(at + cut)}\r\n\r\n{}`);
        expect([400, 401, 403]).toContain(status);
      }),
      { seed: 1 },
    );
    const idle = Array.from({ length: 40 }, () => dial().resume());
    await until(() => idle.filter((socket) => socket.destroyed).length >= 8);
    idle.forEach((socket) => socket.destroy());
    await until(() =>
      call('GET', '/api/files').then(
        ({ ok }) => ok,
        () => false,
      ),
    );
  });

  test('the session follows the network and its permission', async () => {
    mockAddress = null;
    await transfer.checkNetwork();
    expect(transfer.session.getState()).toEqual({ phase: 'offline' });
    await until(() =>
      fetch(url).then(
        () => false,
        () => true,
      ),
    );
    mockAddress = '127.0.0.1';
    await transfer.checkNetwork();
    expect(transfer.session.getState()).toEqual({ phase: 'idle' });
    transfer = make({
      ...sockets,
      listen: () => Promise.reject(listenError('socket failed: EPERM (Operation not permitted)')),
    });
    await transfer.start();
    expect(transfer.session.getState()).toEqual({ phase: 'denied' });
  });
});

import { delay } from '@/media/waiting';
import { Offers } from '@/transfer/offers';
import { Transfer } from '@/transfer/transfer';
import { bytesOf, digest, expectSame } from '../checks';
import { collector, fileOf, memoryFiles } from '../standIns/device';

const binaryOf = (bytes) => Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
const CONTENT = Uint8Array.from({ length: 40_000 }, (_, at) => (at * 7) ^ (at >> 8));

/** A server whose connections are in memory. They deliver strings of bytes in pieces, as a phone's sockets do. */
async function withServer(use) {
  let [ids, accept] = [0, null];
  const newId = () => `id${++ids}`;
  const [received, offers] = [[], new Offers(newId)];
  const transfer = new Transfer({
    sockets: {
      localAddress: async () => '127.0.0.1',
      listen: async ({ port, onConnection }) => ((accept = onConnection), { port, close() {} }),
    },
    files: memoryFiles(),
    offers,
    page: '<p>Übertragung {{session}}</p>',
    randomBytes: (count) => Uint8Array.from({ length: count }, (_, at) => 17 * at + 3),
    newId,
    ensureSpace: async () => {},
    onReceived: (folders) => received.push(...folders.flatMap(({ files }) => files)),
  });
  await transfer.start();
  const { pin, url } = transfer.session.getState();

  const call = (line, body = new Uint8Array(), headers = {}) =>
    new Promise((resolve) => {
      const fields = Object.entries({ Host: url.slice(7), 'X-Pin': pin, 'Content-Length': body.length, ...headers });
      const head = [`${line} HTTP/1.1`, ...fields.map((field) => field.join(': ')), '', ''].join('\r\n');
      const [pieces, answer] = [(head + binaryOf(body)).match(/[^]{1,3000}/g), collector()];
      accept({
        peer: '127.0.0.1',
        read: async () => pieces.shift() ?? null,
        write: answer.append,
        close() {
          const [, head, status, body] = /^(HTTP\/1.1 (\d+)[^]*?)\r\n\r\n([^]*)$/.exec(binaryOf(answer.bytes()));
          resolve({ status: Number(status), head, body });
        },
      });
    });
  try {
    return await use({ call, received, offers });
  } finally {
    await transfer.stop();
  }
}

export const transfer = {
  'the page is served, and strangers are refused': () =>
    withServer(async ({ call }) => {
      const answers = [
        await call('GET /'),
        await call('GET /api/files', undefined, { 'X-Pin': 'wrong' }),
        await call('GET /', undefined, { Host: 'example.invalid' }),
        await call('POST /api/uploads', bytesOf('{"files":7}')),
      ];
      expectSame(
        answers.map(({ status }) => status),
        [200, 401, 403, 400],
      );
      return answers;
    }),

  'a file arrives in two slices': () =>
    withServer(async ({ call, received }) => {
      const list = JSON.stringify({ files: [{ name: 'Été 凧.mov', size: CONTENT.length }] });
      const [{ id }] = JSON.parse((await call('POST /api/uploads', bytesOf(list))).body).uploads;
      await call(`PUT /api/uploads/${id}`, CONTENT.subarray(0, 10_001), { 'Upload-Offset': 0 });
      const last = await call(`PUT /api/uploads/${id}`, CONTENT.subarray(10_001), { 'Upload-Offset': 10_001 });
      await delay(0);
      const [file] = received;
      expectSame([file.name, digest(await file.read(0, file.size))], ['Été 凧.mov', digest(CONTENT)]);
      return last;
    }),

  'an offered file is fetched by range': () =>
    withServer(async ({ call, offers }) => {
      offers.add(fileOf('Notes “凧”.pdf', CONTENT));
      const [{ id }] = JSON.parse((await call('GET /api/files')).body).files;
      const { url } = JSON.parse((await call(`POST /api/links/${id}`)).body);
      const { head, body } = await call(`GET ${url}`, undefined, { Range: 'bytes=100-' });
      expectSame(body, binaryOf(CONTENT.subarray(100)));
      return head;
    }),
};

// Listens on the local network for the app, which as a page cannot, for as long as its WebSocket is open.
//
// A binary message from the app is a connection's 32-bit id and then bytes to write. Text messages are JSON:
//   from the app   { type: 'read' | 'close', id }; each read is answered by 'arrived' or 'ended'
//   to the app     { type: 'listening', port }, { type: 'failed', reason }, { type: 'opened', id, peer },
//                  { type: 'arrived', id, path }, { type: 'written' | 'ended' | 'closed', id }
// The app fetches what has arrived from its secret path, once. A browser with its developer tools attached copies every
// WebSocket message to them, which makes an upload many times slower.
import { randomUUID } from 'node:crypto';
import { createServer } from 'node:net';

export const RELAY_PATH = '/transfer-relay';

/** The bytes that wait to be fetched, by path. @type {Map<string, Buffer>} */
const arrivals = new Map();

/** @param {string} path */
export function takeArrival(path) {
  const bytes = arrivals.get(path);
  arrivals.delete(path);
  return bytes;
}

const ID_BYTES = 4;
/** Of unread bytes on one connection, beyond which the sender waits. */
const UNREAD_LIMIT = 8 * 2 ** 20;
/** The app has a lower limit of its own. This one holds while its page is too busy to apply that. */
const CONNECTION_LIMIT = 128;

/**
 * @param {import('ws').WebSocket} app
 * @param {string | null} address
 * @param {number} port
 */
export function relay(app, address, port) {
  /** @type {Map<number, { socket: import('node:net').Socket, chunks: AsyncIterator<Buffer> }>} */
  const connections = new Map();
  const server = createServer({ highWaterMark: UNREAD_LIMIT, noDelay: true, allowHalfOpen: true });
  const pathPrefix = `${RELAY_PATH}/${randomUUID()}/`;
  let lastId = 0;
  /** @param {object} event */
  const tell = (event) => app.send(JSON.stringify(event));

  /** @param {Error} error */
  function fail({ message }) {
    tell({ type: 'failed', reason: message });
    app.close();
  }

  /** @param {number} id */
  async function sendNext(id) {
    const chunk = await connections
      .get(id)
      ?.chunks.next()
      .catch(() => null);
    if (!chunk || chunk.done) return tell({ type: 'ended', id });
    if (app.readyState !== app.OPEN) return;
    const path = `${pathPrefix}${randomUUID()}`;
    arrivals.set(path, chunk.value);
    tell({ type: 'arrived', id, path });
  }

  /** @param {Buffer} message @param {boolean} isBinary */
  function obey(message, isBinary) {
    if (isBinary) {
      const id = message.readUInt32BE();
      connections.get(id)?.socket.write(message.subarray(ID_BYTES), (error) => error || tell({ type: 'written', id }));
      return;
    }
    const { type, id } = JSON.parse(message.toString());
    if (type === 'read') void sendNext(id);
    else connections.get(id)?.socket.destroy();
  }

  server.maxConnections = CONNECTION_LIMIT;
  server.on('error', fail);
  server.on('listening', () => {
    if (app.readyState !== app.OPEN) server.close();
    else tell({ type: 'listening', port: /** @type {import('node:net').AddressInfo} */ (server.address()).port });
  });
  server.on('connection', (socket) => {
    const id = ++lastId;
    connections.set(id, { socket, chunks: socket.iterator({ destroyOnReturn: false }) });
    // 'close' follows every error.
    socket.on('error', () => {});
    socket.on('close', () => {
      connections.delete(id);
      tell({ type: 'closed', id });
    });
    tell({ type: 'opened', id, peer: socket.remoteAddress ?? '' });
  });

  app.on('message', (message, isBinary) => {
    try {
      obey(/** @type {Buffer} */ (message), isBinary);
    } catch (error) {
      fail(/** @type {Error} */ (error));
    }
  });
  app.on('error', () => app.terminate());
  app.on('close', () => {
    server.close();
    for (const { socket } of connections.values()) socket.destroy();
    for (const path of arrivals.keys()) if (path.startsWith(pathPrefix)) arrivals.delete(path);
  });

  if (address === null) fail(new Error('this computer is not on a local network.'));
  else server.listen(port, address);
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { WebSocketServer } from 'ws';
import { RELAY_PATH, relay, takeArrival } from './relay.mjs';

const LOOPBACK = '127.0.0.1';

const HEADERS = {
  // Together these allow shared memory, which WebAssembly threads need.
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Embedder-Policy': 'require-corp',
  'X-Content-Type-Options': 'nosniff',
};

/**
 * Serves a web build on loopback. Rejects with the code EADDRINUSE when the port is busy.
 * @param {string} folder
 * @param {number} port 0 takes any free port.
 * @param {() => string | null} transferAddress Where Wi-Fi transfer listens.
 * @returns {Promise<{ address: string, close: () => Promise<void> }>}
 */
export async function serveApp(folder, port, transferAddress = () => null) {
  // `dev` looks each file up when it is asked for and has the browser revalidate, so a rebuild is never served stale.
  const serveFile = sirv(folder, { single: true, etag: true, dev: true });
  const server = createServer().listen(port, LOOPBACK);
  await once(server, 'listening');
  const bound = /** @type {import('node:net').AddressInfo} */ (server.address()).port;
  const home = new URL(`http://localhost:${bound}`);

  server.on('request', (request, response) => {
    for (const [name, value] of Object.entries(HEADERS)) response.setHeader(name, value);
    const host = request.headers.host?.toLowerCase();
    if (host === home.host && request.url === RELAY_PATH) {
      response.writeHead(200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' });
      response.end(JSON.stringify({ address: transferAddress() }));
    } else if (host === home.host && request.url?.startsWith(RELAY_PATH)) {
      const bytes = takeArrival(request.url);
      const headers = {
        'Content-Type': 'application/octet-stream',
        'Content-Length': bytes?.length ?? 0,
        'Cache-Control': 'no-store',
      };
      response.writeHead(bytes ? 200 : 404, headers).end(bytes);
    } else if (host === home.host) {
      serveFile(request, response);
    } else if (host === home.host.replace('localhost', LOOPBACK) && request.url?.startsWith('/')) {
      // A browser keeps one library for each address, so there must be one address.
      response.writeHead(307, { Location: home.origin + request.url }).end();
    } else {
      // Any other name is a site that has pointed its DNS at this computer.
      response.writeHead(403, { 'Content-Type': 'text/plain' }).end(`Open Frame Review at ${home.origin}\n`);
    }
  });

  const relays = new WebSocketServer({ noServer: true });
  server.on('upgrade', (request, socket, head) => {
    const [path, query] = (request.url ?? '').split('?');
    const wanted = Number(new URLSearchParams(query).get('port'));
    // Any site's page may open a WebSocket to localhost, but cannot forge its origin.
    const ownPage = request.headers.host?.toLowerCase() === home.host && request.headers.origin === home.origin;
    if (ownPage && path === RELAY_PATH && Number.isInteger(wanted) && wanted >= 0 && wanted <= 65535) {
      relays.handleUpgrade(request, socket, head, (app) => relay(app, transferAddress(), wanted));
    } else {
      socket.on('error', () => {}).end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
    }
  });

  return {
    address: home.origin,
    async close() {
      for (const app of relays.clients) app.terminate();
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

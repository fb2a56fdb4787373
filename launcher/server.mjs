import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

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
 * @returns {Promise<{ address: string, close: () => Promise<void> }>}
 */
export async function serveApp(folder, port) {
  // `dev` looks each file up when it is asked for and has the browser revalidate, so a rebuild is never served stale.
  const serveFile = sirv(folder, { single: true, etag: true, dev: true });
  const server = createServer().listen(port, LOOPBACK);
  await once(server, 'listening');
  const bound = /** @type {import('node:net').AddressInfo} */ (server.address()).port;
  const home = new URL(`http://localhost:${bound}`);

  server.on('request', (request, response) => {
    for (const [name, value] of Object.entries(HEADERS)) response.setHeader(name, value);
    const host = request.headers.host?.toLowerCase();
    if (host === home.host) {
      serveFile(request, response);
    } else if (host === home.host.replace('localhost', LOOPBACK) && request.url?.startsWith('/')) {
      // A browser keeps one library for each address, so there must be one address.
      response.writeHead(307, { Location: home.origin + request.url }).end();
    } else {
      // Any other name is a site that has pointed its DNS at this computer.
      response.writeHead(403, { 'Content-Type': 'text/plain' }).end(`Open Frame Review at ${home.origin}\n`);
    }
  });

  return {
    address: home.origin,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

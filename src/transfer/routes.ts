import { jsonResponse, readJson, textResponse, type Request, type Response } from './http/exchange';
import { Refusal } from './http/refusal';
import type { Inbox } from './inbox';
import { LIST_LIMIT_BYTES } from './limits';
import type { Outbox } from './outbox';
import type { PinGate } from './pin';
import type { Upload } from './upload';

export interface Site {
  /** As a browser writes it in Host: "192.168.1.20:4725". */
  host: string;
  /** Tells this session from earlier ones at the same address. It is no secret. */
  sessionId: string;
  /** The computer's page, with `SESSION_MARK` where that id goes. */
  page: string;
  gate: PinGate;
  inbox: Inbox;
  outbox: Outbox;
}

const SESSION_MARK = '{{session}}';

const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy':
    "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:; connect-src 'self'; " +
    "form-action 'none'; base-uri 'none'; frame-ancestors 'none'",
};

const progressOf = ({ id, offset, file }: Upload): object => ({ id, offset, done: file !== null });

function decodeName(encoded: string): string {
  try {
    return decodeURIComponent(encoded);
  } catch {
    throw new Refusal(400, 'The file’s name is not valid UTF-8.');
  }
}

/** A whole file in one request, as `curl -T` sends it. Nobody knows its id, so it cannot resume. */
async function receiveWhole(inbox: Inbox, request: Request, name: string): Promise<object> {
  const [{ id }] = await inbox.announce({ files: [{ name, size: request.length }] });
  try {
    return progressOf(await inbox.receive(id, request, 0));
  } catch (error) {
    if (error instanceof Refusal) await inbox.cancel(id);
    throw error;
  }
}

/** `key` is the path's third segment. */
const API: Record<string, (site: Site, request: Request, key: string) => Promise<object>> = {
  'GET /api/files': async ({ outbox }) => ({ files: outbox.list() }),
  'POST /api/links/*': async ({ outbox }, _, id) => ({ url: `/download/${await outbox.newToken(id)}` }),
  'PUT /api/files/*': ({ inbox }, request, name) => receiveWhole(inbox, request, decodeName(name)),
  'POST /api/uploads': async ({ inbox }, request) => ({
    uploads: (await inbox.announce(await readJson(request, LIST_LIMIT_BYTES))).map(progressOf),
  }),
  'GET /api/uploads/*': async ({ inbox }, _, id) => progressOf(await inbox.offsetOf(id)),
  'PUT /api/uploads/*': async ({ inbox }, request, id) =>
    progressOf(await inbox.receive(id, request, Number(request.headers.get('upload-offset') ?? 0))),
  'DELETE /api/uploads/*': ({ inbox }, _, id) => inbox.cancel(id).then(() => ({})),
};

/** Another Host is a site that has pointed its DNS here; another Origin is its page, run by someone's browser. */
function refuseOtherSites({ headers }: Request, host: string): void {
  const origin = headers.get('origin');
  if (headers.get('host') !== host || (origin !== undefined && origin !== `http://${host}`))
    throw new Refusal(403, 'Open the address that Frame Review shows.');
}

export async function route(site: Site, request: Request): Promise<Response> {
  const { method, path, headers } = request;
  refuseOtherSites(request, site.host);
  if (method === 'GET' && path === '/')
    return textResponse(200, PAGE_HEADERS, site.page.replace(SESSION_MARK, site.sessionId));

  const token = /^\/download\/([^/]+)$/.exec(path)?.[1];
  if (method === 'GET' && token) {
    site.gate.refuseIfLocked();
    return site.outbox.download(token, headers.get('range'));
  }

  const [, collection, key] = /^(\/api\/[^/]+)(?:\/([^/]+))?$/.exec(path) ?? [];
  // A page left open from the last session must not use up this one's tries with its old PIN.
  if ((headers.get('x-session') ?? site.sessionId) !== site.sessionId)
    throw new Refusal(410, 'That session has ended.');
  site.gate.check(headers.get('x-pin'));
  const answer = API[`${method} ${collection}${key ? '/*' : ''}`];
  if (!answer) throw new Refusal(404, 'There is nothing at this address.');
  return jsonResponse(await answer(site, request, key));
}

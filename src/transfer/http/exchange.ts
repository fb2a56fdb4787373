import { Buffer } from 'buffer';
import type { Chunk, Connection } from '@/platform/sockets/port';
import { HEAD_TIMEOUT_MS, IDLE_TIMEOUT_MS } from '../limits';
import { Refusal } from './refusal';
import { readHead, toBuffer, type RequestHead } from './requestHead';

/** Closing with bytes unread resets the connection, which can wipe the answer. So the other end gets time to close. */
const LINGER_MS = 2000;

export interface Request extends RequestHead {
  /** The next piece of the body, or null at its end. Rejects when the connection ends before the body does. */
  read(): Promise<Chunk | null>;
  /** Drops the connection. */
  cut(): void;
}

export interface Response {
  status: number;
  headers: Record<string, string>;
  /** In bytes. */
  length: number;
  send(write: (bytes: Uint8Array) => Promise<void>): Promise<void>;
}

export type Handler = (request: Request) => Promise<Response>;

const COMMON_HEADERS = {
  Connection: 'close',
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
  'Cross-Origin-Resource-Policy': 'same-origin',
  'Referrer-Policy': 'same-origin',
};

const encode = (text: string): Uint8Array => new TextEncoder().encode(text);

export function textResponse(status: number, headers: Response['headers'], text: string): Response {
  const bytes = encode(text);
  return { status, headers, length: bytes.length, send: (write) => write(bytes) };
}

export function jsonResponse(value: object, status = 200): Response {
  return textResponse(status, { 'Content-Type': 'application/json' }, JSON.stringify(value));
}

export async function readJson(request: Request, limitBytes: number): Promise<unknown> {
  if (request.length > limitBytes) throw new Refusal(413, 'The request is too long.');
  const pieces: Buffer[] = [];
  for (let chunk; (chunk = await request.read()) !== null;) pieces.push(toBuffer(chunk));
  try {
    return JSON.parse(Buffer.concat(pieces).toString());
  } catch {
    throw new Refusal(400, 'The request is not JSON.');
  }
}

function responseTo(error: unknown): Response {
  if (error instanceof Refusal) return jsonResponse({ error: error.message, ...error.details }, error.status);
  return jsonResponse({ error: `The app failed: ${(error as Error).message}` }, 500);
}

/** Answers one request, then closes the connection. It never rejects. */
export async function exchange(connection: Connection, handle: Handler): Promise<void> {
  async function within<T>(ms: number, work: Promise<T>): Promise<T> {
    const timer = setTimeout(() => connection.close(), ms);
    return work.finally(() => clearTimeout(timer));
  }
  const write = (bytes: Uint8Array): Promise<void> => within(IDLE_TIMEOUT_MS, connection.write(bytes));

  function requestOf(head: RequestHead, rest: Chunk): Request {
    let left = head.length;
    let unread = rest.length > 0 ? rest : null;
    let waitsToBeAsked = head.headers.get('expect')?.toLowerCase() === '100-continue';
    async function read(): Promise<Chunk | null> {
      if (left === 0) return null;
      if (waitsToBeAsked) await write(encode('HTTP/1.1 100 Continue\r\n\r\n'));
      waitsToBeAsked = false;
      const chunk = unread ?? (await within(IDLE_TIMEOUT_MS, connection.read()));
      unread = null;
      if (chunk === null) throw new Refusal(400, 'The request was cut short.');
      const piece = chunk.length > left ? chunk.slice(0, left) : chunk;
      left -= piece.length;
      return piece;
    }
    return { ...head, read, cut: () => connection.close() };
  }

  async function answer(): Promise<Response | null> {
    const start = await within(
      HEAD_TIMEOUT_MS,
      readHead(() => connection.read()),
    );
    return start && handle(requestOf(start.head, start.rest));
  }

  async function drain(): Promise<void> {
    while ((await connection.read()) !== null);
  }

  try {
    const response = await answer().catch(responseTo);
    if (!response) return;
    const headers = Object.entries({ ...COMMON_HEADERS, ...response.headers, 'Content-Length': response.length });
    const lines = [`HTTP/1.1 ${response.status} `, ...headers.map(([name, value]) => `${name}: ${value}`)];
    await write(encode(`${lines.join('\r\n')}\r\n\r\n`));
    await response.send(write);
    await within(LINGER_MS, drain());
  } catch {
    // The other end has gone, and there is nobody to tell.
  } finally {
    connection.close();
  }
}

import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';
import type { Chunk } from '@/platform/sockets/port';
import { HEAD_LIMIT_BYTES } from '../limits';
import { Refusal } from './refusal';

export interface RequestHead {
  method: string;
  /** Still percent-encoded. */
  path: string;
  /** By name in lower case. A repeated header's values are joined, so that it matches nothing. */
  headers: ReadonlyMap<string, string>;
  /** Of the body, in bytes. */
  length: number;
}

const END_OF_HEAD = '\r\n\r\n';

export function toBuffer(chunk: Chunk): Buffer {
  return typeof chunk === 'string' ? Buffer.from(chunk, 'latin1') : Buffer.from(chunk);
}

function parseHead(bytes: Buffer): RequestHead {
  const found: RequestHead[] = [];
  const parser = new HTTPParser(HTTPParser.REQUEST);
  parser[HTTPParser.kOnHeadersComplete] = ({ method, url, headers: list }) => {
    const headers = new Map<string, string>();
    for (let i = 0; i < list.length; i += 2) {
      const name = list[i].toLowerCase();
      headers.set(name, headers.has(name) ? `${headers.get(name)}, ${list[i + 1]}` : list[i + 1]);
    }
    const length = Number(headers.get('content-length') ?? 0);
    found.push({ method: HTTPParser.methods[method], path: url.split('?')[0], headers, length });
  };
  const parsed = typeof parser.execute(bytes as never) === 'number' && found.length === 1;
  if (!parsed || Number.isNaN(found[0].length)) throw new Refusal(400, 'This is not an HTTP request.');
  if (found[0].headers.has('transfer-encoding')) throw new Refusal(411, 'Send a Content-Length.');
  return found[0];
}

/** Reads up to the body, and returns what it has already read of that. Null when the sender gives up first. */
export async function readHead(read: () => Promise<Chunk | null>): Promise<{ head: RequestHead; rest: Chunk } | null> {
  let bytes = Buffer.alloc(0);
  for (let chunk; (chunk = await read()) !== null;) {
    const before = bytes.length;
    bytes = Buffer.concat([bytes, toBuffer(chunk.slice(0, HEAD_LIMIT_BYTES - before))]);
    const position = bytes.indexOf(END_OF_HEAD, Math.max(0, before - END_OF_HEAD.length));
    if (position >= 0) {
      const end = position + END_OF_HEAD.length;
      return { head: parseHead(bytes.slice(0, end)), rest: chunk.slice(end - before) };
    }
    if (bytes.length === HEAD_LIMIT_BYTES) throw new Refusal(431, 'The request’s headers are too long.');
  }
  return null;
}

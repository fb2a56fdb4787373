import { asAttachment, shownName } from './fileNames';
import type { Response } from './http/exchange';
import { Refusal } from './http/refusal';
import type { Jobs } from './jobs';
import { LINK_LIFETIME_MS } from './limits';
import type { Offer } from './offers';

export interface OutboxServices {
  offers(): readonly Offer[];
  jobs: Jobs;
  /** From a secure random source. */
  newId(): string;
}

const PIECE_BYTES = 2 ** 20;

/** `end` is exclusive. Null for no range, or one in a form that we do not serve, which means the whole file. */
function rangeOf(header: string | undefined, size: number): { start: number; end: number } | null {
  const [, first, last] = /^bytes=(\d+)-(\d*)$/.exec(header ?? '') ?? [];
  if (first === undefined) return null;
  const range = { start: Number(first), end: last ? Math.min(Number(last) + 1, size) : size };
  if (range.start >= range.end) throw new Refusal(416, 'That range is not in the file.');
  return range;
}

export class Outbox {
  private readonly links = new Map<string, { offerId: string; expiresAt: number }>();

  constructor(private readonly services: OutboxServices) {}

  list(): { id: string; name: string; size: number }[] {
    return this.services.offers().map(({ id, file }) => ({ id, name: file.name, size: file.size }));
  }

  /** A browser's download cannot carry a header, so it gets a secret that works once, and not for long. */
  async newToken(offerId: string): Promise<string> {
    const { file } = this.find(offerId);
    // Once a download has begun, a browser shows only that it failed.
    await file.read(0, 1).catch(() => {
      throw new Refusal(404, `“${shownName(file.name)}” has been deleted or changed since it was offered.`);
    });
    for (const [token, { expiresAt }] of this.links) if (expiresAt < Date.now()) this.links.delete(token);
    const token = this.services.newId();
    this.links.set(token, { offerId, expiresAt: Date.now() + LINK_LIFETIME_MS });
    return token;
  }

  download(token: string, rangeHeader: string | undefined): Response {
    const link = this.links.get(token);
    this.links.delete(token);
    if (!link || link.expiresAt < Date.now()) throw new Refusal(404, 'This link has been used, or has expired.');
    const offer = this.find(link.offerId);
    const { name, size } = offer.file;
    const range = rangeOf(rangeHeader, size);
    const { start, end } = range ?? { start: 0, end: size };
    return {
      status: range ? 206 : 200,
      headers: {
        'Content-Type': 'application/octet-stream',
        'Content-Disposition': asAttachment(name),
        ...(range && { 'Content-Range': `bytes ${start}-${end - 1}/${size}` }),
      },
      length: end - start,
      send: (write) => this.send(offer, start, end, write),
    };
  }

  private find(offerId: string): Offer {
    const offer = this.services.offers().find(({ id }) => id === offerId);
    if (!offer) throw new Refusal(404, 'This file is not on offer.');
    return offer;
  }

  private async send(
    { id, file }: Offer,
    start: number,
    end: number,
    write: (bytes: Uint8Array) => Promise<void>,
  ): Promise<void> {
    const { jobs } = this.services;
    jobs.add({ id, direction: 'out', name: file.name, size: file.size });
    try {
      for (let from = start; from < end; from += PIECE_BYTES) {
        const to = Math.min(from + PIECE_BYTES, end);
        this.find(id);
        const bytes = await file.read(from, to);
        if (bytes.length !== to - from) throw new Error('The file has changed.');
        await write(bytes);
        jobs.advance(id, to);
      }
      jobs.change(id, end === file.size ? { status: 'done', fraction: 1 } : { status: 'interrupted' });
    } catch (error) {
      jobs.change(id, { status: 'failed', problem: (error as Error).message });
      throw error;
    }
  }
}

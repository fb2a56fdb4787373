import type { Size } from '@/notes/geometry';
import type { FrameIndex } from '@/time/frames';
import type { FrameTable } from '@/time/frameTable';
import { fromBase64 } from '@/notes/base64';
import type { LocalFile } from '../files/port';
import type { VideoCalls } from '../hiddenPage/page/video.page';
import type { PageLink } from '../hiddenPage/pageLink';
import type { LentFile } from '../hiddenPage/port';
import type { PreviewRequest } from './port';

/** One failure may be a process that the system ended. After this many in a row, the page is not asked again. */
const FAILURES_TO_GIVE_UP = 2;
/** A decoder that neither answers nor reads for this long has hung. */
const SILENCE_MS = 20_000;
/** A device has few decoders, so the page gives its own back: soon after a pass, and later while someone may step on. */
const IDLE_MS = { previews: 10_000, picture: 60_000 };
const CLOSED = 'The clip was closed.';

/**
 * One of the web's decoders, in a hidden page. It takes one request at a time, and answers null when it cannot and
 * another decoder has to.
 */
export class PageDecoder {
  private readonly size: Size;
  private lent: LentFile | null = null;
  private closed = false;
  private failuresInARow = 0;
  private lastFailure: string | null = null;
  private hasAnswered = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** Fails the request under way. */
  private interrupt: ((error: Error) => void) | null = null;

  constructor(
    private readonly page: PageLink<VideoCalls>,
    private readonly file: Pick<LocalFile, 'size' | 'read'>,
    private readonly table: FrameTable,
    { width, height }: Size,
    /** Runs a request, and may run it again after a failure that says nothing about the clip. */
    private readonly attempt: <T>(job: () => Promise<T>) => Promise<T>,
  ) {
    this.size = { width, height };
  }

  /** A PNG in base64, upright and in the decoder's own pixels. */
  picture(index: FrameIndex): Promise<string | null> {
    const order = { size: this.size, time: this.table.packetTimes[index] };
    return this.tryPage((file) => this.page.call('picture', file, order), IDLE_MS.picture);
  }

  /** JPEGs, in order. */
  async previews(
    indices: readonly FrameIndex[],
    { longestSide, sampling }: Pick<PreviewRequest, 'longestSide' | 'sampling'>,
  ): Promise<Uint8Array[] | null> {
    const times = indices.map((index) => this.table.packetTimes[index]);
    const order = { size: this.size, times, longestSide, sampleSize: sampling?.size };
    const previews = await this.tryPage((file) => this.page.call('previews', file, order), IDLE_MS.previews);
    if (!previews) return null;
    return previews.map(({ jpeg, sample }, position) => {
      if (sample) sampling?.take(indices[position], fromBase64(sample));
      return fromBase64(jpeg);
    });
  }

  readonly describe = (): string => {
    if (this.lastFailure === null) return 'WebCodecs';
    return `${this.hasAnswered ? 'WebCodecs and ' : ''}the system. WebCodecs failed: ${this.lastFailure}`;
  };

  close(): void {
    this.closed = true;
    this.interrupt?.(new Error(CLOSED));
    this.stopDecoder();
  }

  private async tryPage<T>(call: (file: LentFile) => Promise<T>, idleMs: number): Promise<T | null> {
    if (this.failuresInARow >= FAILURES_TO_GIVE_UP) return null;
    try {
      const answer = await this.attempt(() => this.ask(call));
      this.failuresInARow = 0;
      this.hasAnswered = true;
      this.after(idleMs, () => this.stopDecoder());
      return answer;
    } catch (error) {
      this.failuresInARow++;
      this.lastFailure = (error as Error).message;
      return null;
    }
  }

  private async ask<T>(call: (file: LentFile) => Promise<T>): Promise<T> {
    if (this.closed) throw new Error(CLOSED);
    this.lent ??= this.page.lend({
      size: this.file.size,
      read: (start, end) => {
        if (this.interrupt) this.expectSignOfLife();
        return this.file.read(start, end);
      },
    });
    const answer = call(this.lent);
    this.expectSignOfLife();
    try {
      return await new Promise((resolve, reject) => {
        this.interrupt = reject;
        answer.then(resolve, reject);
      });
    } catch (error) {
      this.stopDecoder();
      throw error;
    } finally {
      this.interrupt = null;
    }
  }

  private expectSignOfLife(): void {
    this.after(SILENCE_MS, () => this.interrupt?.(new Error('The decoder stopped answering.')));
  }

  private after(ms: number, act: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(act, ms);
  }

  private stopDecoder(): void {
    clearTimeout(this.timer);
    if (!this.lent) return;
    // A page that fails this has ended, and its decoder with it.
    this.page.call('closeVideo', this.lent).catch(() => undefined);
    this.page.takeBack(this.lent);
    this.lent = null;
  }
}

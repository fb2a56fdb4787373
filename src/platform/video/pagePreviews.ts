import type { Size } from '@/notes/geometry';
import type { FrameIndex } from '@/time/frames';
import type { FrameTable } from '@/time/frameTable';
import { fromBase64 } from '@/notes/base64';
import type { LocalFile } from '../files/port';
import type { PreviewsOrder, TextPreview, VideoCalls } from '../hiddenPage/page/video.page';
import type { PageLink } from '../hiddenPage/pageLink';
import type { LentFile } from '../hiddenPage/port';
import type { PreviewRequest } from './port';

/** One failure may be a process that the system ended. After this many in a row, the page is not asked again. */
const FAILURES_TO_GIVE_UP = 2;
/** A decoder that neither answers nor reads for this long has hung. */
const SILENCE_MS = 20_000;
/** A device has few decoders, so the page gives its own back once the pass has ended. */
const IDLE_MS = 10_000;
const CLOSED = 'The clip was closed.';

/** A clip's previews from the web's decoder, in a hidden page. One batch at a time. */
export class PagePreviews {
  private lent: LentFile | null = null;
  private closed = false;
  private failuresInARow = 0;
  private lastFailure: string | null = null;
  private made = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** Fails the batch under way. */
  private interrupt: ((error: Error) => void) | null = null;

  constructor(
    private readonly page: PageLink<VideoCalls>,
    private readonly file: Pick<LocalFile, 'size' | 'read'>,
    private readonly table: FrameTable,
    private readonly size: Size,
    /** Runs a batch, and may run it again after a failure that says nothing about the clip. */
    private readonly attempt: <T>(job: () => Promise<T>) => Promise<T>,
  ) {}

  /** JPEGs, in order; null when the page cannot make them and another decoder has to. */
  async make(
    indices: readonly FrameIndex[],
    { longestSide, sampling }: Pick<PreviewRequest, 'longestSide' | 'sampling'>,
  ): Promise<Uint8Array[] | null> {
    if (this.failuresInARow >= FAILURES_TO_GIVE_UP) return null;
    const { width, height } = this.size;
    const times = indices.map((index) => this.table.packetTimes[index]);
    const order = { size: { width, height }, times, longestSide, sampleSize: sampling?.size };
    let previews: TextPreview[];
    try {
      previews = await this.attempt(() => this.ask(order));
    } catch (error) {
      this.failuresInARow++;
      this.lastFailure = (error as Error).message;
      return null;
    }
    this.failuresInARow = 0;
    this.made += indices.length;
    this.after(IDLE_MS, () => this.stopDecoder());
    return previews.map(({ jpeg, sample }, position) => {
      if (sample) sampling?.take(indices[position], fromBase64(sample));
      return fromBase64(jpeg);
    });
  }

  readonly describe = (): string => {
    if (this.lastFailure === null) return 'WebCodecs';
    return `${this.made > 0 ? 'WebCodecs and ' : ''}the system. WebCodecs failed: ${this.lastFailure}`;
  };

  close(): void {
    this.closed = true;
    this.interrupt?.(new Error(CLOSED));
    this.stopDecoder();
  }

  private async ask(order: PreviewsOrder): Promise<TextPreview[]> {
    if (this.closed) throw new Error(CLOSED);
    this.lent ??= this.page.lend({
      size: this.file.size,
      read: (start, end) => {
        if (this.interrupt) this.expectSignOfLife();
        return this.file.read(start, end);
      },
    });
    const answer = this.page.call('previews', this.lent, order);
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

import type { Picture } from '@/platform/pictures/port';
import type { FrameIndex } from '@/time/frames';
import { abortError } from '../waiting';

interface Request {
  index: FrameIndex;
  resolve(picture: Picture): void;
  reject(error: unknown): void;
}

export interface LaneTier {
  load(index: FrameIndex, signal: AbortSignal): Promise<Picture>;
  /** Whether fetching a frame ahead would still be of use. */
  lacks(index: FrameIndex): boolean;
  /** The picture is lent. */
  onLoaded(index: FrameIndex, picture: Picture): void;
  /** Must make `lacks` false for the frame. */
  onFailed(index: FrameIndex, error: unknown): void;
}

/** Loads one picture at a time from a tier: requests first, the newest of them first, then the frames wanted ahead. */
export class FetchLane {
  private requests: Request[] = [];
  private ahead: readonly FrameIndex[] = [];
  private loading: { index: FrameIndex; control: AbortController } | null = null;
  private closed = false;

  constructor(private readonly tier: LaneTier) {}

  get busy(): boolean {
    return this.loading !== null;
  }

  request(index: FrameIndex, signal?: AbortSignal): Promise<Picture> {
    return new Promise((resolve, reject) => {
      if (this.closed || signal?.aborted) throw abortError();
      const request = { index, resolve, reject };
      signal?.addEventListener('abort', () => {
        this.requests = this.requests.filter((other) => other !== request);
        reject(abortError());
        this.steer();
      });
      this.requests.push(request);
      this.steer();
    });
  }

  fetchAhead(indices: readonly FrameIndex[]): void {
    this.ahead = indices;
    this.steer();
  }

  close(): void {
    this.closed = true;
    this.ahead = [];
    for (const request of this.requests.splice(0)) request.reject(abortError());
    this.steer();
  }

  private steer(): void {
    const { loading, requests, ahead } = this;
    if (loading) {
      const wanted = requests.length > 0 ? requests.map(({ index }) => index) : ahead;
      if (!wanted.includes(loading.index)) loading.control.abort();
      return;
    }
    const next = requests.at(-1)?.index ?? ahead.find((index) => this.tier.lacks(index));
    if (next !== undefined && !this.closed) void this.load(next);
  }

  private async load(index: FrameIndex): Promise<void> {
    const control = new AbortController();
    this.loading = { index, control };
    try {
      const picture = await this.tier.load(index, control.signal);
      if (!this.closed) this.tier.onLoaded(index, picture);
      for (const request of this.take(index)) request.resolve(picture.retain());
      picture.release();
      // Each frame is fetched ahead once, even if memory is too tight to keep it.
      this.ahead = this.ahead.filter((other) => other !== index);
    } catch (error) {
      if (!control.signal.aborted) {
        this.tier.onFailed(index, error);
        for (const request of this.take(index)) request.reject(error);
      }
    }
    this.loading = null;
    this.steer();
  }

  private take(index: FrameIndex): Request[] {
    const taken = this.requests.filter((request) => request.index === index);
    this.requests = this.requests.filter((request) => request.index !== index);
    return taken;
  }
}

import type { Answer, FrameOrder, OpenOrder, Order, Preview } from './worker/messages';

interface Pending {
  id: number;
  resolve(result: ImageBitmap | Preview): void;
  reject(error: unknown): void;
  turn?(): Promise<void>;
}

/** The page's end of a decoder worker, which starts with the first order. One order at a time. */
export class DecoderClient {
  private worker: Worker | null = null;
  private pending: Pending | null = null;
  private lastId = 0;

  constructor(private readonly opening: Omit<OpenOrder, 'type'>) {}

  async order(
    frame: Omit<FrameOrder, 'type' | 'id'>,
    signal: AbortSignal,
    turn?: Pending['turn'],
  ): Promise<ImageBitmap | Preview> {
    signal.throwIfAborted();
    const id = ++this.lastId;
    const cancel = (): void => {
      this.send({ type: 'cancel', id });
      this.pending?.reject(signal.reason);
    };
    signal.addEventListener('abort', cancel);
    try {
      return await new Promise((resolve, reject) => {
        this.pending = { id, resolve, reject, turn };
        this.worker ??= this.start();
        this.send({ type: 'frame', id, ...frame });
      });
    } finally {
      signal.removeEventListener('abort', cancel);
      this.pending = null;
    }
  }

  /** A later order starts a new worker. */
  stop(): void {
    this.worker?.terminate();
    this.worker = null;
    this.pending?.reject(new Error('The decoder stopped.'));
  }

  private start(): Worker {
    const worker = new Worker(new URL('./worker/decoder.worker', window.location.href));
    worker.addEventListener('message', ({ data }: MessageEvent<Answer>) => this.receive(data));
    worker.addEventListener('error', () => this.stop());
    worker.postMessage({ type: 'open', ...this.opening } satisfies Order);
    return worker;
  }

  private send(order: Order): void {
    this.worker?.postMessage(order);
  }

  private receive(answer: Answer): void {
    const { pending } = this;
    if (pending?.id !== answer.id) {
      if (answer.type === 'done' && answer.result instanceof ImageBitmap) answer.result.close();
    } else if (answer.type === 'done') pending.resolve(answer.result);
    else if (answer.type === 'failed') pending.reject(new Error(answer.reason));
    else pending.turn?.().then(() => this.send({ type: 'go', id: answer.id }), pending.reject);
  }
}

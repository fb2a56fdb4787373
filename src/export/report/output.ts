import { throwIfAborted } from '@/media/waiting';
import type { FileWriter } from '@/platform/files/port';
import { nextTurn } from '@/platform/turn/turn';

const BATCH_BYTES = 256 * 1024;
/** The longest stretch of work between two chances for the screen to respond. */
const SLICE_MS = 16;

/** Gathers an export's small pieces into few writes, and sets its pace. */
export class Output {
  /** How many bytes have been added. */
  position = 0;
  private written = 0;
  private pieces: Uint8Array[] = [];
  private restedAt = Date.now();
  private readonly encoder = new TextEncoder();

  constructor(
    private readonly writer: FileWriter,
    private readonly signal?: AbortSignal,
  ) {}

  /** Text goes out as UTF-8. */
  add(piece: string | Uint8Array): void {
    const bytes = typeof piece === 'string' ? this.encoder.encode(piece) : piece;
    this.pieces.push(bytes);
    this.position += bytes.length;
  }

  /** Await it between steps: it writes a full batch, gives the screen a turn if that is due, and rejects once cancelled. */
  async breathe(): Promise<void> {
    if (this.position - this.written >= BATCH_BYTES) await this.flush();
    if (Date.now() - this.restedAt >= SLICE_MS) {
      await nextTurn();
      this.restedAt = Date.now();
    }
    throwIfAborted(this.signal);
  }

  async flush(): Promise<void> {
    const batch = new Uint8Array(this.position - this.written);
    let offset = 0;
    for (const piece of this.pieces.splice(0)) {
      batch.set(piece, offset);
      offset += piece.length;
    }
    this.written = this.position;
    await this.writer.append(batch);
  }
}

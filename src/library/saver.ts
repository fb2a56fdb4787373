import type { Changes } from '@/notes/edit';
import type { ProjectState } from './openProject';
import { takeTurns } from './storage/inTurn';

const RETRY_MS = 3000;

/** Holds changes until they are on disk. Those that arrive during a write share the next one. */
export class Saver<R> {
  private waiting = new Map<string, R | null>();
  private failed = false;
  private writing = false;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private readonly inTurn = takeTurns();

  constructor(
    private readonly write: (changes: Changes<R>) => Promise<void>,
    private readonly onSettled: () => void,
  ) {}

  get status(): ProjectState['saving'] {
    if (this.failed) return 'failed';
    return this.writing || this.waiting.size > 0 ? 'saving' : 'saved';
  }

  add(changes: Changes<R>): void {
    for (const [id, record] of changes) this.waiting.set(id, record);
    this.flushUnattended();
  }

  flush(): Promise<void> {
    return this.inTurn(async () => {
      clearTimeout(this.retry);
      if (this.waiting.size === 0) return;
      const batch = this.waiting;
      this.waiting = new Map();
      this.writing = true;
      try {
        await this.write(batch);
        this.failed &&= this.waiting.size > 0;
      } catch (error) {
        this.waiting = new Map([...batch, ...this.waiting]);
        this.failed = true;
        this.retry = setTimeout(() => this.flushUnattended(), RETRY_MS);
        throw error;
      } finally {
        this.writing = false;
        this.onSettled();
      }
    });
  }

  /** Runs `erase` between writes. If it succeeds, what was waiting is dropped. */
  abandon(erase: () => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      await erase();
      clearTimeout(this.retry);
      this.waiting.clear();
      this.failed = false;
    });
  }

  private flushUnattended(): void {
    // A failure shows in `status`.
    this.flush().catch(() => {});
  }
}

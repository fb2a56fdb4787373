import type { FrameIndex } from '@/time/frames';
import type { Frame } from '../clip';

const bytesOf = ({ picture }: Frame): number => picture.width * picture.height * 4;

const filled = new Set<MemoryTier>();

/** For when the system wants memory back. Pictures on screen have references of their own, and stay. */
export function emptyMemoryTiers(): void {
  for (const tier of [...filled]) tier.clear();
}

/** Pictures within a byte budget. The least recently used go first. */
export class MemoryTier {
  private readonly frames = new Map<FrameIndex, Frame>();
  private bytes = 0;

  constructor(private readonly budget: number) {}

  /** Lends the frame, and marks it as used. */
  get(index: FrameIndex): Frame | null {
    const frame = this.frames.get(index);
    if (!frame) return null;
    this.frames.delete(index);
    this.frames.set(index, frame);
    return frame;
  }

  /** Takes a reference of its own. A preview never replaces a full picture. */
  put(frame: Frame): void {
    if (this.get(frame.index)?.quality === 'full') return;
    this.drop(frame.index);
    filled.add(this);
    frame.picture.retain();
    this.frames.set(frame.index, frame);
    this.bytes += bytesOf(frame);
    for (const index of this.frames.keys()) {
      if (this.bytes <= this.budget || index === frame.index) break;
      this.drop(index);
    }
  }

  clear(): void {
    filled.delete(this);
    for (const index of this.frames.keys()) this.drop(index);
  }

  private drop(index: FrameIndex): void {
    const frame = this.frames.get(index);
    if (!frame) return;
    this.frames.delete(index);
    this.bytes -= bytesOf(frame);
    frame.picture.release();
  }
}

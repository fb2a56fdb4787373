import type { FilesPort } from '@/platform/files/port';
import type { FilePart } from '@/platform/pictures/port';
import type { FrameIndex } from '@/time/frames';
import { chunkOf, openChunk, type ChunkReader } from './chunkFile';

/** The size is in the name, so that listing a folder is enough to count its bytes. */
const CHUNK_NAME = /^(\d+)-(\d+)\.v1$/;

export interface PreviewBudget {
  /** For the whole library. */
  bytes(): Promise<number>;
  /** Evicts the previews of other versions, as far as needed, and says whether the bytes now fit. */
  makeRoom(bytes: number, keep: PreviewShelf): Promise<boolean>;
}

/** One version's stored previews. */
export class PreviewShelf {
  /** Each stored chunk's size in bytes. */
  readonly chunks = new Map<number, number>();
  /** Runs when a chunk is added or lost. */
  onChange: (() => void) | null = null;
  /** Each holds a few hundred bytes and no file handle, and the budget allows some thousands of chunks. */
  private readonly readers = new Map<number, ChunkReader>();
  /** Frames that were found to have no picture in their chunk. */
  private readonly blanks = new Set<FrameIndex>();
  private removed = false;

  constructor(
    private readonly files: FilesPort,
    private readonly folder: string,
    readonly budget: PreviewBudget,
  ) {}

  get bytes(): number {
    return [...this.chunks.values()].reduce((sum, size) => sum + size, 0);
  }

  async takeStock(): Promise<void> {
    for (const name of await this.files.list(this.folder)) {
      const match = CHUNK_NAME.exec(name);
      if (match) this.chunks.set(Number(match[1]), Number(match[2]));
      else await this.files.remove(`${this.folder}/${name}`);
    }
  }

  has(index: FrameIndex): boolean {
    return this.chunks.has(chunkOf(index)) && !this.blanks.has(index);
  }

  async find(index: FrameIndex): Promise<FilePart> {
    const chunk = chunkOf(index);
    const reader = this.readers.get(chunk) ?? (await this.open(chunk));
    const jpeg = reader(index);
    if (jpeg.end !== jpeg.start) return jpeg;
    this.blanks.add(index);
    throw new Error('The frame has no preview.');
  }

  /** Finding a chunk's file takes as long as decoding a preview, so that is done before a jump waits for it. */
  async openAhead(signal: AbortSignal): Promise<void> {
    for (const chunk of this.chunks.keys()) {
      if (signal.aborted) return;
      // Reading one of its previews finds the fault again, and has the chunk remade.
      if (!this.readers.has(chunk)) await this.open(chunk).catch(() => undefined);
    }
  }

  async add(chunk: number, bytes: Uint8Array): Promise<void> {
    if (this.removed) throw new Error('The version was deleted.');
    await this.files.write(this.pathOf(chunk, bytes.length), bytes);
    this.chunks.set(chunk, bytes.length);
    await this.open(chunk);
    this.onChange?.();
  }

  /** Returns the bytes freed. */
  async evict(chunk: number): Promise<number> {
    const size = this.chunks.get(chunk);
    if (size === undefined) return 0;
    this.chunks.delete(chunk);
    this.readers.delete(chunk);
    this.onChange?.();
    await this.files.remove(this.pathOf(chunk, size));
    return size;
  }

  /** Forgets the chunk of a preview that could not be read, so that it is made again. */
  discard(index: FrameIndex): void {
    if (this.blanks.has(index)) return;
    // If the file stays, the new chunk overwrites it.
    this.evict(chunkOf(index)).catch(() => undefined);
  }

  async removeAll(): Promise<void> {
    this.removed = true;
    this.chunks.clear();
    this.readers.clear();
    await this.files.remove(this.folder);
  }

  private async open(chunk: number): Promise<ChunkReader> {
    const file = await this.files.open(this.pathOf(chunk));
    if (!file) throw new Error('The preview is gone.');
    const reader = await openChunk(file);
    // It may have been evicted meanwhile.
    if (this.chunks.has(chunk)) this.readers.set(chunk, reader);
    return reader;
  }

  private pathOf(chunk: number, size = this.chunks.get(chunk)): string {
    return `${this.folder}/${chunk}-${size}.v1`;
  }
}

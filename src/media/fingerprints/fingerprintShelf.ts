import type { FilesPort } from '@/platform/files/port';
import type { FrameIndex } from '@/time/frames';
import { CHUNK_FRAMES } from '../previews/chunkFile';
import { Fingerprints, RECORD_BYTES } from './fingerprints';

/** A file holds the records of this many frames in a row, and is written again as each of its chunks is taken. */
const PAGE_FRAMES = 16 * CHUNK_FRAMES;
const PAGE_BYTES = PAGE_FRAMES * RECORD_BYTES;
const PAGE_NAME = /^(\d+)\.v1$/;

/** One version's stored fingerprints. They lie in its own folder, so nothing evicts them. */
export class FingerprintShelf {
  private readonly folder: string;

  constructor(
    private readonly files: FilesPort,
    versionFolder: string,
  ) {
    this.folder = `${versionFolder}/fingerprints`;
  }

  /** The frames of a file that is cut short, unreadable or of another version stay untaken. */
  async load(frameCount: number): Promise<Fingerprints> {
    const prints = new Fingerprints(frameCount);
    for (const name of await this.files.list(this.folder).catch(() => [])) {
      const match = PAGE_NAME.exec(name);
      if (!match) continue;
      const page = pageOf(prints, Number(match[1]));
      const stored = await this.read(name, page.length).catch(() => null);
      if (stored) page.set(stored);
    }
    return prints;
  }

  /** Stores the file that holds this frame. */
  save(prints: Fingerprints, index: FrameIndex): Promise<void> {
    const page = Math.floor(index / PAGE_FRAMES);
    return this.files.write(`${this.folder}/${page}.v1`, pageOf(prints, page).slice());
  }

  private async read(name: string, size: number): Promise<Uint8Array | null> {
    const file = await this.files.open(`${this.folder}/${name}`);
    return file?.size === size ? file.read(0, size) : null;
  }
}

function pageOf({ bytes }: Fingerprints, page: number): Uint8Array {
  return bytes.subarray(page * PAGE_BYTES, (page + 1) * PAGE_BYTES);
}

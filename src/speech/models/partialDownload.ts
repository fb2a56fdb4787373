import { concatBytes } from '@noble/hashes/utils.js';
import type { DownloadPort } from '@/platform/download/port';
import type { FilesPort, LocalFile, Task } from '@/platform/files/port';
import type { OfferedModel } from './catalogue';

/** At most this much is fetched again after a crash. */
const PART_BYTES = 2 ** 21;

/** A download that outlives the app: a folder of parts, each named "START-SIZE" by its place in the server's file. */
export class PartialDownload {
  constructor(
    private readonly files: FilesPort,
    private readonly folder: string,
  ) {}

  /** The parts so far, as one file; `wholeSize` is 0 when the server has not told it. */
  async open(): Promise<{ size: number; wholeSize: number; read(): Promise<Uint8Array<ArrayBuffer>> }> {
    const names = await this.files.list(this.folder);
    const parts: { start: number; file: LocalFile }[] = [];
    let size = 0;
    for (let name; (name = names.find((listed) => listed.startsWith(`${size}-`)));) {
      const file = (await this.files.open(`${this.folder}/${name}`))!;
      parts.push({ start: size, file });
      size += file.size;
    }
    return {
      size,
      wholeSize: Number(names[0]?.split('-')[1] ?? 0),
      async read() {
        const bytes = new Uint8Array(size);
        for (const { start, file } of parts) bytes.set(await file.read(0, file.size), start);
        return bytes;
      },
    };
  }

  /** Fetches what is missing. Whatever stops it, what has arrived is kept. */
  async complete(
    network: DownloadPort,
    { url, bytes: expected }: OfferedModel,
    task: Task & { signal: AbortSignal },
  ): Promise<void> {
    const held = await this.open();
    if (held.size > 0 && held.size >= (held.wholeSize || expected)) return;
    const download = await network.open(url, held.size, task.signal);
    const size = download.size ?? 0;
    if (download.start === 0) await this.remove();
    else if (size !== held.wholeSize) {
      await this.remove();
      throw new Error('The file on the server has changed, so the download must start again.');
    }

    let [stored, received] = [download.start, download.start];
    let pieces: Uint8Array[] = [];
    const store = async (): Promise<void> => {
      if (received === stored) return;
      await this.files.write(`${this.folder}/${stored}-${size}`, concatBytes(...pieces));
      [stored, pieces] = [received, []];
    };
    try {
      // More than the model's size is not the model, which its checksum will show.
      for (let piece; received <= expected && (piece = await download.next());) {
        pieces.push(piece);
        received += piece.length;
        task.onProgress?.(Math.min(1, received / (size || expected)));
        if (received - stored >= PART_BYTES) await store();
      }
    } finally {
      await store();
    }
    if (received < Math.min(size, expected)) throw new Error('The connection ended early.');
  }

  remove(): Promise<void> {
    return this.files.remove(this.folder);
  }
}

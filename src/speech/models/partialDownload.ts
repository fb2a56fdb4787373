import type { DownloadPort } from '@/platform/download/port';
import type { FilesPort, LocalFile, Task } from '@/platform/files/port';

/** At most this much is fetched again after a crash. */
const PART_BYTES = 2 ** 21;

/** A download that outlives the app: a folder of parts, each named "START-SIZE" by its place in the server's file. */
export class PartialDownload {
  constructor(
    private readonly files: FilesPort,
    private readonly folder: string,
  ) {}

  /** The parts so far, read as one file; `wholeSize` is 0 when the server has not told it. */
  async open(): Promise<Pick<LocalFile, 'size' | 'read'> & { wholeSize: number }> {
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
      async read(from, to) {
        const bytes = new Uint8Array(Math.min(to, size) - from);
        for (const { start, file } of parts) {
          const [first, end] = [Math.max(from, start), Math.min(to, start + file.size)];
          if (first < end) bytes.set(await file.read(first - start, end - start), first - from);
        }
        return bytes;
      },
    };
  }

  /** Fetches what is missing. Whatever stops it, what has arrived is kept. */
  async complete(
    network: DownloadPort,
    url: string,
    task: Task & { signal: AbortSignal; aboutBytes: number },
  ): Promise<void> {
    const held = await this.open();
    if (held.size > 0 && held.size === held.wholeSize) return;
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
      const part = new Uint8Array(received - stored);
      let at = 0;
      for (const piece of pieces) {
        part.set(piece, at);
        at += piece.length;
      }
      await this.files.write(`${this.folder}/${stored}-${size}`, part);
      [stored, pieces] = [received, []];
    };
    try {
      for (let piece; (piece = await download.next());) {
        pieces.push(piece);
        received += piece.length;
        task.onProgress?.(Math.min(1, received / (size || task.aboutBytes)));
        if (received - stored >= PART_BYTES) await store();
      }
    } finally {
      await store();
    }
    if (received < size) throw new Error('The connection ended early.');
  }

  remove(): Promise<void> {
    return this.files.remove(this.folder);
  }
}

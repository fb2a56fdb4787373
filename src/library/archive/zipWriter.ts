import { buf as crc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';
import type { FileWriter, LocalFile } from '@/platform/files/port';
import { eachPiece, type Pace } from './pieces';

export type ZipContent = Pick<LocalFile, 'size' | 'read'>;

/** `linkable` is the same content as a stored file, if that will not change. */
export type ZipEntry = [path: string, content: ZipContent, linkable?: LocalFile];

export type ZipSink = Pick<FileWriter, 'append' | 'link'>;

export function inMemory(bytes: Uint8Array): ZipContent {
  return { size: bytes.length, read: async (start, end) => bytes.subarray(start, end) };
}

/** Streams a zip. Nothing is compressed, since media already is. */
export async function writeZip(entries: readonly ZipEntry[], writer: ZipSink, pace: Pace): Promise<void> {
  const waiting: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    waiting.push(bytes);
  });
  async function flush(): Promise<void> {
    for (const bytes of waiting.splice(0)) if (bytes.length > 0) await writer.append(bytes);
  }
  for (const [filename, content, linkable] of entries) {
    const entry: ZipInputFile = { filename, size: content.size, crc: 0, compression: 0 };
    zip.add(entry);
    // The header comes out with the first piece, even an empty one.
    entry.ondata!(null, new Uint8Array(), false);
    await flush();
    const linked = linkable && writer.link;
    if (linked) writer.link!(linkable);
    await eachPiece(content, 0, content.size, pace, async (piece) => {
      entry.crc = crc32(piece, entry.crc);
      entry.ondata!(null, piece as Uint8Array<ArrayBuffer>, false);
      if (linked) waiting.length = 0;
      else await flush();
    });
    entry.ondata!(null, new Uint8Array(), true);
  }
  zip.end();
  await flush();
}

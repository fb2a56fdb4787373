import { buf as crc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';
import type { FileWriter, LocalFile } from '@/platform/files/port';
import { eachPiece, type Pace } from './pieces';

export type ZipContent = Pick<LocalFile, 'size' | 'read'>;

export type ZipEntry = [path: string, content: ZipContent];

export function inMemory(bytes: Uint8Array): ZipContent {
  return { size: bytes.length, read: async (start, end) => bytes.subarray(start, end) };
}

/** Streams a zip. Nothing is compressed, since media already is. */
export async function writeZip(
  entries: readonly ZipEntry[],
  writer: Pick<FileWriter, 'append'>,
  pace: Pace,
): Promise<void> {
  const waiting: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    waiting.push(bytes);
  });
  async function flush(): Promise<void> {
    for (const bytes of waiting.splice(0)) if (bytes.length > 0) await writer.append(bytes);
  }
  for (const [filename, content] of entries) {
    const entry: ZipInputFile = { filename, size: content.size, crc: 0, compression: 0 };
    zip.add(entry);
    await eachPiece(content, 0, content.size, pace, (piece) => {
      entry.crc = crc32(piece, entry.crc);
      entry.ondata!(null, piece as Uint8Array<ArrayBuffer>, false);
      return flush();
    });
    entry.ondata!(null, new Uint8Array(), true);
  }
  zip.end();
  await flush();
}

import type { LocalFile } from '@/platform/files/port';
import type { FilePart } from '@/platform/pictures/port';

/** A chunk file holds the previews of this many frames in a row, the clip's last chunk perhaps fewer. */
export const CHUNK_FRAMES = 48;
/** The file begins with little-endian 32-bit offsets: where each JPEG starts, then where the last one ends. */
const HEADER_BYTES = 4 * (CHUNK_FRAMES + 1);

/** Stands in a chunk for a frame that has no picture. */
export const NO_PREVIEW = new Uint8Array();

export function chunkOf(index: number): number {
  return Math.floor(index / CHUNK_FRAMES);
}

export function packChunk(jpegs: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(jpegs.reduce((sum, jpeg) => sum + jpeg.length, HEADER_BYTES));
  const offsets = new Uint32Array(bytes.buffer, 0, CHUNK_FRAMES + 1);
  offsets[0] = HEADER_BYTES;
  jpegs.forEach((jpeg, slot) => {
    bytes.set(jpeg, offsets[slot]);
    offsets[slot + 1] = offsets[slot] + jpeg.length;
  });
  return bytes;
}

/** Tells where a frame's JPEG lies. */
export type ChunkReader = (index: number) => FilePart;

export async function openChunk(file: LocalFile): Promise<ChunkReader> {
  const offsets = new Uint32Array((await file.read(0, HEADER_BYTES)).slice().buffer);
  if (offsets.length <= CHUNK_FRAMES) throw new Error('The previews are damaged.');
  return (index) => ({ file, start: offsets[index % CHUNK_FRAMES], end: offsets[(index % CHUNK_FRAMES) + 1] });
}

import type { LocalFile } from '@/platform/files/port';

/** A box of an MP4 or QuickTime file. `start` and `end` bound its content, in bytes from the file's start. */
export interface Box {
  type: string;
  start: number;
  end: number;
}

/** Past the number of boxes in any `moov`; a fragmented file's top level is simply not read further. */
const SIBLING_LIMIT = 256;
const FIRST_BOX_TYPES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip'];

export async function readView(file: LocalFile, start: number, end: number): Promise<DataView> {
  const last = Math.min(end, file.size);
  const bytes = start < last ? await file.read(start, last) : new Uint8Array();
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function uint64(view: DataView, at: number): number {
  return view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);
}

export async function childrenOf(file: LocalFile, parent: Omit<Box, 'type'>): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let at = parent.start; at + 8 <= Math.min(parent.end, file.size) && boxes.length < SIBLING_LIMIT;) {
    const header = await readView(file, at, at + 16);
    const stated = header.getUint32(0);
    const headerSize = stated === 1 ? 16 : 8;
    if (header.byteLength < headerSize) break;
    const size = stated === 1 ? uint64(header, 8) : stated || parent.end - at;
    if (size < headerSize) break;
    const type = String.fromCharCode(...[4, 5, 6, 7].map((offset) => header.getUint8(offset)));
    boxes.push({ type, start: at + headerSize, end: at + size });
    at += size;
  }
  return boxes;
}

/** None for a file in another container. */
export async function topBoxes(file: LocalFile): Promise<Box[]> {
  const boxes = await childrenOf(file, { start: 0, end: file.size });
  return FIRST_BOX_TYPES.includes(boxes[0]?.type) ? boxes : [];
}

/** Follows a path such as "mdia/mdhd". */
export async function findBox(file: LocalFile, parent: Box, path: string): Promise<Box | undefined> {
  let box: Box | undefined = parent;
  for (const name of path.split('/')) box = box && (await childrenOf(file, box)).find(({ type }) => type === name);
  return box;
}

/** The first `limit` bytes of the content of the box at a path. */
export async function readBox(
  file: LocalFile,
  parent: Box,
  path: string,
  limit: number,
): Promise<DataView | undefined> {
  const box = await findBox(file, parent, path);
  return box && readView(file, box.start, Math.min(box.end, box.start + limit));
}

/** The field that follows the two dates of a header box: `tkhd`'s track id, or `mvhd`'s and `mdhd`'s timescale. */
export async function readHeaderField(file: LocalFile, parent: Box, path: string): Promise<number | undefined> {
  const header = await readBox(file, parent, path, 24);
  return header?.getUint32(header.getUint8(0) === 1 ? 20 : 12);
}

export async function readMovie(file: LocalFile): Promise<{ movie: Box; tracks: Box[] } | undefined> {
  const movie = (await topBoxes(file)).find(({ type }) => type === 'moov');
  return movie && { movie, tracks: (await childrenOf(file, movie)).filter(({ type }) => type === 'trak') };
}

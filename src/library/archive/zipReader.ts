// fflate streams a zip from its front, where it must guess a stored entry's end, and it checks no checksum. So the
// directory at the zip's end is read here, and fflate only inflates.
import { buf as crc32 } from 'crc-32';
import { Inflate } from 'fflate';
import type { LocalFile } from '@/platform/files/port';
import { eachPiece, type Pace } from './pieces';

/** Its message says what is wrong, for the user. */
export class DamagedError extends Error {}

export interface ZipItem {
  path: string;
  /** In bytes, once inflated. */
  size: number;
  packedSize: number;
  headerOffset: number;
  deflated: boolean;
  crc: number;
}

const SIGNATURE = { local: 0x04034b50, central: 0x02014b50, end: 0x06054b50, locator64: 0x07064b50 };
/** The fixed part of each structure, in bytes. */
const LENGTH = { local: 30, central: 46, end: 22, locator64: 20, end64: 56 };
const IN_ZIP64_FIELD = 0xffffffff;
/** Room for a million entries. */
const DIRECTORY_LIMIT_BYTES = 200e6;
/** Deflate expands at most 1,032 times, so one push yields at most 17 MB. */
const INFLATE_BYTES = 2 ** 14;

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const uint64 = (view: DataView, at: number): number =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

/** Some Windows tools write their own separator. */
const pathOf = (view: DataView, start: number, length: number): string =>
  new TextDecoder().decode(new Uint8Array(view.buffer, view.byteOffset + start, length)).replace(/\\/g, '/');

async function readAt(file: LocalFile, start: number, length: number): Promise<DataView> {
  if (start + length > file.size) throw new DamagedError('It is cut short.');
  return viewOf(await file.read(start, start + length));
}

async function findDirectory(file: LocalFile): Promise<{ start: number; length: number }> {
  const tailLength = Math.min(file.size, LENGTH.locator64 + LENGTH.end + 0xffff);
  const tail = await readAt(file, file.size - tailLength, tailLength);
  let end = tailLength - LENGTH.end;
  while (end >= 0 && tail.getUint32(end, true) !== SIGNATURE.end) end--;
  if (end < 0) throw new DamagedError('It is cut short, or is not a zip.');
  const locator = end - LENGTH.locator64;
  if (locator < 0 || tail.getUint32(locator, true) !== SIGNATURE.locator64)
    return { start: tail.getUint32(end + 16, true), length: tail.getUint32(end + 12, true) };
  const end64 = await readAt(file, uint64(tail, locator + 8), LENGTH.end64);
  return { start: uint64(end64, 48), length: uint64(end64, 40) };
}

/** The entry's size, packed size and offset, of which large ones stand in its ZIP64 field, in that order. */
function sizesOf(directory: DataView, entry: number, extraStart: number, extraEnd: number): number[] {
  let field = extraStart;
  while (field < extraEnd && directory.getUint16(field, true) !== 1) field += 4 + directory.getUint16(field + 2, true);
  let next = field + 4 - 8;
  return [24, 20, 42]
    .map((at) => directory.getUint32(entry + at, true))
    .map((value) => (value === IN_ZIP64_FIELD && field < extraEnd ? uint64(directory, (next += 8)) : value));
}

function itemsIn(directory: DataView): ZipItem[] {
  const items: ZipItem[] = [];
  for (let at = 0; at < directory.byteLength;) {
    if (directory.getUint32(at, true) !== SIGNATURE.central) throw new RangeError();
    const [flags, method, nameLength, extraLength, commentLength] = [8, 10, 28, 30, 32].map((field) =>
      directory.getUint16(at + field, true),
    );
    if (flags & 1) throw new DamagedError('It is protected by a password.');
    if (method !== 0 && method !== 8) throw new DamagedError('It is compressed by a method other than Deflate.');
    const extraStart = at + LENGTH.central + nameLength;
    if (extraStart > directory.byteLength) throw new RangeError();
    const [size, packedSize, headerOffset] = sizesOf(directory, at, extraStart, extraStart + extraLength);
    const path = pathOf(directory, at + LENGTH.central, nameLength);
    items.push({
      path,
      size,
      packedSize,
      headerOffset,
      deflated: method === 8,
      crc: directory.getInt32(at + 16, true),
    });
    at = extraStart + extraLength + commentLength;
  }
  return items;
}

export async function listZip(file: LocalFile): Promise<ZipItem[]> {
  const { start, length } = await findDirectory(file);
  if (length > DIRECTORY_LIMIT_BYTES) throw new DamagedError('It lists too many files.');
  const directory = await readAt(file, start, length);
  try {
    return itemsIn(directory);
  } catch (error) {
    throw error instanceof RangeError ? new DamagedError('Its list of files is damaged.') : error;
  }
}

/** Hands over the item's bytes in order. They are right only if it resolves: the checksum comes last. */
export async function readItem(
  file: LocalFile,
  item: ZipItem,
  pace: Pace,
  take: (piece: Uint8Array) => Promise<void>,
): Promise<void> {
  const damaged = (): Error => new DamagedError(`“${item.path}” in it is damaged.`);
  const header = await readAt(file, item.headerOffset, LENGTH.local);
  const start = item.headerOffset + LENGTH.local + header.getUint16(26, true) + header.getUint16(28, true);
  if (header.getUint32(0, true) !== SIGNATURE.local || start + item.packedSize > file.size) throw damaged();
  // The name stands in the zip twice, and no checksum covers either.
  const name = await readAt(file, item.headerOffset + LENGTH.local, header.getUint16(26, true));
  if (pathOf(name, 0, name.byteLength) !== item.path) throw damaged();
  let [size, crc] = [0, 0];

  function count(piece: Uint8Array): Promise<void> {
    size += piece.length;
    if (size > item.size) throw damaged();
    crc = crc32(piece, crc);
    return take(piece);
  }

  const inflated: Uint8Array[] = [];
  const inflater = new Inflate((piece) => inflated.push(piece));
  async function inflate(packed: Uint8Array): Promise<void> {
    for (let from = 0; from < packed.length; from += INFLATE_BYTES) {
      try {
        inflater.push(packed.subarray(from, from + INFLATE_BYTES));
      } catch {
        throw damaged();
      }
      for (const piece of inflated.splice(0)) await count(piece);
      await pace(0);
    }
  }

  await eachPiece(file, start, start + item.packedSize, pace, item.deflated ? inflate : count);
  if (size !== item.size || crc !== item.crc) throw damaged();
}

import { throwIfAborted } from '@/media/waiting';
import type { LocalFile, Task } from '@/platform/files/port';
import { nextTurn } from '@/platform/turn/turn';

/** Its checksum takes Hermes some tens of milliseconds. */
const PIECE_BYTES = 2 ** 20;
const LONGEST_TURN_MS = 16;

/** Awaited after each piece. It reports progress, rejects on a cancel, and lets the screen have its turn. */
export type Pace = (bytes: number) => Promise<void>;

export function paceOf(totalBytes: number, { signal, onProgress }: Task): Pace {
  let done = 0;
  let turnStart = Date.now();
  return async (bytes) => {
    done += bytes;
    if (Date.now() - turnStart > LONGEST_TURN_MS) {
      onProgress?.(Math.min(1, done / totalBytes));
      await nextTurn();
      turnStart = Date.now();
    }
    throwIfAborted(signal);
  };
}

/** `end` is exclusive. */
export async function eachPiece(
  file: Pick<LocalFile, 'read'>,
  start: number,
  end: number,
  pace: Pace,
  take: (piece: Uint8Array) => Promise<void>,
): Promise<void> {
  for (let from = start; from < end; from += PIECE_BYTES) {
    const length = Math.min(PIECE_BYTES, end - from);
    const piece = await file.read(from, from + length);
    if (piece.length !== length) throw new Error('A file changed while it was being read. Try again.');
    await take(piece);
    await pace(length);
  }
}

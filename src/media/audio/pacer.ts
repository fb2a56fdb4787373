import { nextTurn } from '@/platform/turn/turn';

/** Awaited between small steps of long work. It rejects once the work is called off. */
export type Pacer = () => Promise<void> | undefined;

const SLICE_MS = 5;

/** Hands the thread back every few milliseconds, since a chain of resolved promises never lets a frame be drawn. */
export function createPacer(signal: AbortSignal): Pacer {
  let sliceEnd = Date.now() + SLICE_MS;
  return () => {
    if (signal.aborted) return Promise.reject(new Error('The sound was closed.'));
    if (Date.now() < sliceEnd) return undefined;
    return nextTurn().then(() => {
      sliceEnd = Date.now() + SLICE_MS;
    });
  };
}

import { delay, throwIfAborted } from '@/media/waiting';
import type { Task } from '@/platform/files/port';

/** Long work that yields often, each time with the fraction of it that is done. */
export type Work<T> = Generator<number, T, void>;

const SLICE_MS = 12;

/** Does the work in slices short enough for the screen to stay live. */
export async function inSlices<T>(work: Work<T>, { signal, onProgress }: Task = {}): Promise<T> {
  throwIfAborted(signal);
  let sliceStart = Date.now();
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) return step.value;
    if (Date.now() - sliceStart < SLICE_MS) continue;
    onProgress?.(step.value);
    await delay(0);
    throwIfAborted(signal);
    sliceStart = Date.now();
  }
}

/** Work as one stage of a larger whole, which it takes from one fraction to another. */
export function* stage<T>(work: Work<T>, from: number, to: number): Work<T> {
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}

/** Visits the numbers from 0 up to `count`, yielding after each batch. */
export function* eachOf(count: number, visit: (index: number) => void, batch = 64): Work<void> {
  for (let first = 0; first < count; first += batch) {
    for (let index = first; index < first + batch && index < count; index++) visit(index);
    yield first / count;
  }
}

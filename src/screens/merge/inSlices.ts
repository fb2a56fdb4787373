import { delay, throwIfAborted } from '@/media/waiting';
import type { Steps } from '@/notes/merge/steps';
import type { Task } from '@/platform/files/port';

/** Short enough for a display frame to be drawn between any two. */
const SLICE_MS = 12;

export async function inSlices<Result>(steps: Steps<Result>, { signal, onProgress }: Task): Promise<Result> {
  let pauseAt = Date.now() + SLICE_MS;
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() < pauseAt) continue;
    onProgress?.(step.value);
    await delay(0);
    throwIfAborted(signal);
    pauseAt = Date.now() + SLICE_MS;
  }
}

import type { FileWriter } from './port';

/** Commits what `fill` writes, or leaves nothing behind. */
export async function writeWhole(writer: FileWriter, fill: (writer: FileWriter) => Promise<void>): Promise<void> {
  try {
    await fill(writer);
    await writer.commit();
  } catch (error) {
    await writer.abort();
    throw error;
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function stopIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw Object.assign(new Error('Cancelled.'), { name: 'AbortError' });
}

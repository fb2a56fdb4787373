export function delay(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

export function abortError(): Error {
  return Object.assign(new Error('Cancelled.'), { name: 'AbortError' });
}

/** React Native's `AbortSignal` has no method for this. */
export function throwIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw abortError();
}

const listeners = new Set<() => void>();

/** Hears that a call or another app has taken the sound, or that headphones are out. Returns a function that stops it. */
export function onInterruption(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** For adapters. */
export function reportInterruption(): void {
  for (const listener of [...listeners]) listener();
}

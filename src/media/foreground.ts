/** Decodes that a user is waiting for. They share one processor with every copy and waveform, whatever its clip. */
const awaited = new Set<Promise<unknown>>();

export function inForeground<T>(work: Promise<T>): Promise<T> {
  const done = (): void => void awaited.delete(ended);
  const ended = work.then(done, done);
  awaited.add(ended);
  return work;
}

/** For background work to await between its steps. Undefined when nobody is waiting for a picture. */
export function giveWay(): Promise<unknown> | undefined {
  return awaited.size > 0 ? Promise.all(awaited) : undefined;
}

import { Remote } from './remote';

/** Calls into a worker that starts with the first call, and again after a crash. Those then fail with `stopped`. */
export function workerRemote<Calls extends Record<string, (...args: never[]) => Promise<unknown>>>(
  newWorker: () => Worker,
  stopped: string,
): Remote<Calls> {
  let worker: Worker | null = null;
  const remote = new Remote<Calls>((message) => (worker ??= start()).postMessage(message));
  function start(): Worker {
    const started = newWorker();
    started.addEventListener('message', ({ data }) => remote.receive(data));
    started.addEventListener('error', () => {
      started.terminate();
      worker = null;
      remote.failAll(stopped);
    });
    return started;
  }
  return remote;
}

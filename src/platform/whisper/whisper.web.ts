import type { TranscribeResult } from '@fugood/node-whisper-wasm';
import { clamp } from '@/time/frames';
import { DECODING, OutOfMemoryError, type WhisperPort } from './port';

const FOLDER = '/generated/whisper';
const RUNTIME = {
  runtimeScriptUrl: `${FOLDER}/wasm/whisper-node.threads.js`,
  wasmPath: `${FOLDER}/wasm/whisper-node.threads.wasm`,
  threads: true,
};
const OUT_OF_MEMORY = /out of memory|\bOOM\b|bad_alloc|allocat(e|ion)|enlarge memory|size limit/i;

type Message =
  { type: 'response'; result: unknown; error?: { message: string } } | { type: 'log'; level: string; text: string };

/** Speaks to the package's worker directly: its own client can neither stop a run nor give the memory back. */
export const whisper: WhisperPort = {
  open(model) {
    const worker = new Worker(`${FOLDER}/worker.js`, { type: 'module' });
    const filePath = URL.createObjectURL(model.location as Blob);
    // Half of the cores stay free for the picture.
    const maxThreads = clamp(navigator.hardwareConcurrency >> 1, 2, 4);
    let lastId = 0;

    const request = <T>(method: string, ...args: unknown[]): Promise<T> =>
      new Promise((resolve, reject) => {
        // whisper.cpp logs why it failed, and returns only that it did.
        let lastLines = ['', ''];
        const fail = (message: string): void =>
          reject(OUT_OF_MEMORY.test(message + lastLines.join()) ? new OutOfMemoryError(message) : new Error(message));
        worker.onerror = (event): void => {
          event.preventDefault();
          fail(event.message || 'The speech engine could not be started.');
        };
        worker.onmessage = ({ data }: MessageEvent<Message>): void => {
          if (data.type === 'log') lastLines = [lastLines[1], data.text];
          else if (data.error) fail(data.error.message);
          else resolve(data.result as T);
        };
        worker.postMessage({ type: 'request', id: ++lastId, method, args });
      });

    const loading = request('__init', RUNTIME).then(() =>
      request<{ id: number }>('initWhisper', { filePath, cacheModel: false }),
    );

    return {
      async hear(samples, language) {
        const { id } = await loading;
        const options = { ...DECODING, language, maxThreads };
        const result = await request<TranscribeResult>('transcribeData', id, samples.slice(), options);
        const segments = result.segments.map(({ t0, t1, text }) => ({ startSec: t0 / 1000, endSec: t1 / 1000, text }));
        return { segments, language: result.language ?? language };
      },
      close() {
        worker.terminate();
        URL.revokeObjectURL(filePath);
      },
    };
  },
};

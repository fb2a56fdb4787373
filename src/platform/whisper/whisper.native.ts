import { initWhisper, type WhisperContext } from 'whisper.rn/index';
import { acrossBackground } from '../host/appLife.native';
import { DECODING, OutOfMemoryError, type WhisperPort } from './port';

/** A model is checked before it is installed, so one that does not load has not found the memory. */
const OUT_OF_MEMORY = /failed to load the model|bad_alloc/i;

export const whisper: WhisperPort = {
  open(model) {
    // The library drops the scheme without decoding the path.
    const load = (): Promise<WhisperContext> =>
      initWhisper({ filePath: decodeURI(model.location as string), useCoreMLIos: false });
    let loading = load();
    let job: { stop(): Promise<void>; promise: Promise<unknown> } | undefined;
    let closed = false;

    const release = (): Promise<void> => loading.then((context) => context.release()).catch(() => {});

    return {
      async hear(samples, language) {
        try {
          const result = await acrossBackground(async (again) => {
            // iOS refuses the GPU to an app in the background, and a model that has met that is not used again.
            if (again && !closed) loading = release().then(load);
            const context = await loading;
            if (closed) throw new Error('The model was closed.');
            // It reads 16-bit samples, whatever its comment says, and counts time in hundredths of a second.
            return (job = context.transcribeData(samples.slice().buffer, { ...DECODING, language })).promise;
          });
          const segments = result.segments.map(({ t0, t1, text }) => ({ startSec: t0 / 100, endSec: t1 / 100, text }));
          return { segments, language: result.language };
        } catch (error) {
          throw OUT_OF_MEMORY.test(String(error)) ? new OutOfMemoryError(String(error)) : error;
        }
      },
      close() {
        closed = true;
        // Whoever called `hear` has been told of any failure.
        void Promise.allSettled([job?.stop(), job?.promise]).then(release);
      },
    };
  },
};

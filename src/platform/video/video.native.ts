import { Platform } from 'react-native';
import { videoPage } from '../hiddenPage/videoPage.native';
import { acrossBackground } from '../host/appLife.native';
import { shrunkTo } from '../pictures/fitting';
import { pictures } from '../pictures/pictures';
import { PagePreviews } from './pagePreviews';
import type { VideoPort } from './port';
import { Stills } from './stills.native';
import { ExpoSystemPlayer } from './systemPlayer.native';

/** Previews asked for at once. A batch cannot be cancelled, and all of it is in memory together. */
const BATCH = 8;

/**
 * Runs jobs one at a time. An aborted job rejects at once, but the system cannot be stopped, so the next still waits:
 * otherwise a scrub would start a decoder for every frame that it passes.
 */
class Lane {
  idle: Promise<unknown> = Promise.resolve();

  run<T>(signal: AbortSignal, job: () => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const abort = (): void => reject(signal.reason ?? new Error('The request was cancelled.'));
      if (signal.aborted) return abort();
      signal.addEventListener('abort', abort);
      this.idle = this.idle
        .then(async () => (signal.aborted ? undefined : resolve(await job())))
        .catch(reject)
        .finally(() => signal.removeEventListener('abort', abort));
    });
  }
}

export const video: VideoPort = {
  async open(file, table, size) {
    const uri = file.location as string;
    const stills = await Stills.open(uri, table);
    const systemPlayer = new ExpoSystemPlayer(uri, table);
    const [foreground, background] = [new Lane(), new Lane()];
    // Android decodes each still from its keyframe, so a pass would take the square of the GOP's length.
    const page = Platform.OS === 'android' ? new PagePreviews(videoPage, file, table, size, acrossBackground) : null;

    return {
      systemPlayer,
      picture: async (index, signal) => pictures.decode(await foreground.run(signal, () => stills.full(index, signal))),
      previewsMadeBy: page?.describe,
      async previews(request, signal) {
        const { range, longestSide, turn } = request;
        // Import asks for the first frame alone, as its proof that the system, which gives full pictures, has the codec.
        const fast = range.last > 0 ? page : null;
        const previewSize = shrunkTo(size, longestSide);
        const jpegs: Uint8Array[] = [];
        for (let first = range.first; first <= range.last; first += BATCH) {
          await turn();
          const indices = Array.from({ length: Math.min(BATCH, range.last - first + 1) }, (_, i) => first + i);
          const batch = async (): Promise<Uint8Array[]> =>
            (await fast?.make(indices, request)) ?? stills.previews(indices, previewSize, signal);
          jpegs.push(...(await background.run(signal, batch)));
        }
        return jpegs;
      },
      close() {
        systemPlayer.close();
        page?.close();
        void Promise.all([foreground.idle, background.idle]).then(() => stills.close());
      },
    };
  },
};

import { Platform } from 'react-native';
import type { Size } from '@/notes/geometry';
import type { FrameTable } from '@/time/frameTable';
import type { LocalFile } from '../files/port';
import { videoPage } from '../hiddenPage/videoPage.native';
import { acrossBackground } from '../host/appLife.native';
import { shrunkTo } from '../pictures/fitting';
import { base64Picture, pictures } from '../pictures/pictures.native';
import { PageDecoder } from './pageDecoder';
import type { FrameSource, VideoPort } from './port';
import { Stills } from './stills.native';
import { ExpoSystemPlayer } from './systemPlayer.native';

/** Previews asked for at once. A batch cannot be cancelled, and all of it is in memory together. */
const BATCH = 8;

/** Two decoders, so that the user's jumps never send the background pass back to a keyframe. */
type Pages = Record<'pictures' | 'previews', PageDecoder>;

let proof: (() => Promise<void>) | undefined;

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

/** With `pages`, each request goes first to a decoder in the hidden page. */
async function open(file: LocalFile, table: FrameTable, size: Size, pages?: Pages): Promise<FrameSource> {
  const uri = file.location as string;
  // Its player holds one of the device's few decoders, so a standby is opened only when it is needed.
  let stills = pages ? undefined : Promise.resolve(await Stills.open(uri, table));
  const systemPlayer = new ExpoSystemPlayer(uri, table);
  const [foreground, background] = [new Lane(), new Lane()];

  async function system(standingIn: boolean, signal: AbortSignal): Promise<Stills> {
    if (standingIn && !signal.aborted) await proof?.();
    return (stills ??= Stills.open(uri, table));
  }

  return {
    systemPlayer,
    async picture(index, signal) {
      const job = async (): Promise<string | Uint8Array> =>
        (await pages?.pictures.picture(index)) ?? (await system(!!pages, signal)).full(index, signal);
      const png = await foreground.run(signal, job);
      return typeof png === 'string' ? base64Picture(png) : pictures.decode(png);
    },
    madeBy: pages && (() => ({ pictures: pages.pictures.describe(), previews: pages.previews.describe() })),
    async previews(request, signal) {
      const { range, longestSide, turn } = request;
      // Import asks for the first frame alone, as its proof that the system, which plays the clip, has the codec.
      const page = range.last > 0 ? pages?.previews : undefined;
      const previewSize = shrunkTo(size, longestSide);
      const jpegs: Uint8Array[] = [];
      for (let first = range.first; first <= range.last; first += BATCH) {
        await turn();
        const indices = Array.from({ length: Math.min(BATCH, range.last - first + 1) }, (_, i) => first + i);
        const batch = async (): Promise<Uint8Array[]> =>
          (await page?.previews(indices, request)) ??
          (await system(!!page, signal)).previews(indices, previewSize, signal);
        jpegs.push(...(await background.run(signal, batch)));
      }
      return jpegs;
    },
    close() {
      systemPlayer.close();
      pages?.pictures.close();
      pages?.previews.close();
      void Promise.all([foreground.idle, background.idle]).then(async () => (await stills)?.close());
    },
  };
}

const systemVideo: VideoPort = { open };

/**
 * Android's own decoder starts from the keyframe for every still, may give only 16 bits of colour, and does not say
 * which frame it gave. The web's has none of these faults.
 */
const pageVideo: VideoPort = {
  open(file, table, size) {
    const decoder = (): PageDecoder => new PageDecoder(videoPage, file, table, size, acrossBackground);
    return open(file, table, size, { pictures: decoder(), previews: decoder() });
  },
  standby: { video: systemVideo, requireProof: (required) => void (proof = required) },
};

export const video = Platform.OS === 'android' ? pageVideo : systemVideo;

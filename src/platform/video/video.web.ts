import { bitmapPicture } from '../pictures/pictures.web';
import { DecoderClient } from './decoderClient.web';
import type { VideoPort } from './port';
import type { Preview } from './worker/messages';

const HISTORY_BYTES = 160 * 2 ** 20;
/** The preview worker gives its memory back once the pass has ended. */
const IDLE_MS = 5000;

export const video: VideoPort = {
  async open(file, { packetTimes }, { width, height }) {
    const opening = { file: file.location as File, size: { width, height } };
    // Two decoders, so that the user's jumps never send the background pass back to a keyframe.
    const forPictures = new DecoderClient({ ...opening, historyBytes: HISTORY_BYTES });
    const forPreviews = new DecoderClient({ ...opening, historyBytes: 0 });
    let idleTimer: ReturnType<typeof setTimeout> | undefined;
    return {
      picture: async (index, signal) =>
        bitmapPicture((await forPictures.order({ time: packetTimes[index] }, signal)) as ImageBitmap),
      async previews({ range, longestSide, turn, sampling }, signal) {
        clearTimeout(idleTimer);
        try {
          const jpegs: Uint8Array[] = [];
          for (let index = range.first; index <= range.last; index++) {
            const order = { time: packetTimes[index], previewSide: longestSide, sampleSize: sampling?.size };
            const { jpeg, sample } = (await forPreviews.order(order, signal, turn)) as Preview;
            jpegs.push(jpeg);
            if (sample) sampling?.take(index, sample);
          }
          return jpegs;
        } finally {
          idleTimer = setTimeout(() => forPreviews.stop(), IDLE_MS);
        }
      },
      close() {
        clearTimeout(idleTimer);
        forPictures.stop();
        forPreviews.stop();
      },
    };
  },
};

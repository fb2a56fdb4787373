import { bitmapPicture } from '../pictures/pictures.web';
import { DecoderClient } from './decoderClient.web';
import type { VideoPort } from './port';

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
      async previews({ range, longestSide, turn }, signal) {
        clearTimeout(idleTimer);
        try {
          const jpegs: Uint8Array[] = [];
          for (const time of packetTimes.subarray(range.first, range.last + 1)) {
            jpegs.push((await forPreviews.order({ time, previewSide: longestSide }, signal, turn)) as Uint8Array);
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

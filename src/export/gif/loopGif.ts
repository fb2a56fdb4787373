import { AlphaType, ColorType } from '@shopify/react-native-skia';
import type { Scope } from '@/notes/records';
import type { FileWriter } from '@/platform/files/port';
import { Output } from '../report/output';
import type { Job, Shot } from '../report/report';
import { eachStill, paintStill, scaled, type Still } from '../report/stills';
import { GIF_LIMITS, gifClock, gifFrames, gifRange } from './gifPlan';
import { GifWriter } from './gifWriter';

function pixelsOf(still: Still): Uint8Array {
  const image = still.overlay ? paintStill(still, 'picture') : still.clean;
  const { width, height } = still;
  const rgba = image.readPixels(0, 0, { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
  if (image !== still.clean) image.dispose();
  if (!rgba) throw new Error(`Not enough memory for a picture of ${width} × ${height}.`);
  return rgba as Uint8Array;
}

/** In to Out with its drawings, lasting as long as that range does. */
export async function loopGif(shot: Shot, scope: Scope, writer: FileWriter, job: Job): Promise<void> {
  const { facts } = shot.asset;
  const range = gifRange(shot.asset);
  const size = scaled(facts, Math.min(1, GIF_LIMITS.width / facts.width));
  const output = new Output(writer, job.task.signal);
  const gif = new GifWriter(output, size);
  await shot.withMedia((media) => {
    const frames = gifFrames(range, gifClock(shot.asset, media.timeline));
    const indices = frames.map(({ index }) => index);
    return eachStill({ shot, media, scope, size, indices }, job, async (still, position) => {
      await gif.add(pixelsOf(still), frames[position].delay);
      job.task.onProgress?.((position + 1) / frames.length);
    });
  });
  await gif.close();
}

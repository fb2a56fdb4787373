import type { Size } from '@/notes/geometry';
import { blobFile } from '../files/blobFile.web';
import { canvasBytes } from '../pictures/canvasBytes';
import { fittedIn, sameSize } from '../pictures/fitting';
import { PREVIEW_ENCODING } from '../pictures/port';
import { answerCalls, type Line } from '../remote/remote';
import { drawTiff } from './drawTiff';
import { UNREADABLE, stillFormat } from './stillFormat';

const NO_HEIC = 'This browser cannot read HEIC. Export it as JPEG, or import it on a phone or tablet.';

async function decode(file: File): Promise<ImageBitmap> {
  const format = await stillFormat(blobFile(file));
  if (format === 'tiff') return (await drawTiff(await file.arrayBuffer())).transferToImageBitmap();
  return createImageBitmap(file).catch(() => Promise.reject(new Error(format === 'heic' ? NO_HEIC : UNREADABLE)));
}

/** Closes the bitmap. */
function fit(bitmap: ImageBitmap, frame: Size): OffscreenCanvas {
  const canvas = new OffscreenCanvas(frame.width, frame.height);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  const { x, y, width, height } = fittedIn(frame, bitmap);
  // Down to half size, the cheapest filter still reads every pixel.
  context.imageSmoothingQuality = width * 2 >= bitmap.width ? 'low' : 'medium';
  context.drawImage(bitmap, Math.round(x), Math.round(y), Math.round(width), Math.round(height));
  bitmap.close();
  return canvas;
}

const calls = {
  async measure(file: File): Promise<Size> {
    const bitmap = await decode(file);
    const { width, height } = bitmap;
    bitmap.close();
    return { width, height };
  },
  async bitmap(file: File, frame: Size): Promise<ImageBitmap> {
    const bitmap = await decode(file);
    return sameSize(bitmap, frame) ? bitmap : fit(bitmap, frame).transferToImageBitmap();
  },
  jpeg: async (file: File, frame: Size): Promise<Uint8Array> =>
    canvasBytes(fit(await decode(file), frame), PREVIEW_ENCODING),
};

export type StillCalls = typeof calls;

const send: Line = (message) =>
  postMessage(message, {
    transfer: 'result' in message && message.result instanceof ImageBitmap ? [message.result] : [],
  });
addEventListener('message', ({ data }) => void answerCalls(calls, data, send));

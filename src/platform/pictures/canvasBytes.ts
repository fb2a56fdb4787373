import type { Encoding } from './port';

/** For browsers, their workers and the hidden page. */
export async function canvasBytes(canvas: OffscreenCanvas, encoding: Encoding): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({ ...encoding, type: `image/${encoding.format}` });
  return new Uint8Array(await blob.arrayBuffer());
}

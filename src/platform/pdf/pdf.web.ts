import { canvasBytes } from '../pictures/canvasBytes';
import { bitmapPicture } from '../pictures/pictures.web';
import { PREVIEW_ENCODING } from '../pictures/port';
import type { createPdfReader, PdfReader } from './pdfReader';
import type { PdfPort } from './port';

const FOLDER = '/generated/pdf/';

let reader: Promise<PdfReader> | undefined;

/** pdf.js is not in the app's bundle: it loads with the first PDF. */
async function loadReader(): Promise<PdfReader> {
  const worker = new Worker(`${FOLDER}worker.js`);
  const address = `${FOLDER}reader.js`;
  try {
    const bundle: { createPdfReader: typeof createPdfReader } = await import(/* @metro-ignore */ address);
    const at = (name: string): string => `${window.location.origin}${FOLDER}${name}/`;
    return bundle.createPdfReader(worker, {
      cMapUrl: at('cmaps'),
      standardFontDataUrl: at('standard_fonts'),
      wasmUrl: at('wasm'),
      iccUrl: at('iccs'),
    });
  } catch (cause) {
    worker.terminate();
    throw new Error('The PDF reader did not load. Start Frame Review again, and reload this page.', { cause });
  }
}

export const pdf: PdfPort = {
  async open(file) {
    const { draw, ...opened } = await (await (reader ??= loadReader()))(file);
    return {
      ...opened,
      picture: async (view, signal) => bitmapPicture((await draw(view, signal)).transferToImageBitmap()),
      jpeg: async (view, signal) => canvasBytes(await draw(view, signal), PREVIEW_ENCODING),
    };
  },
};

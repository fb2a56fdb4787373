import type { Page } from '@playwright/test';
import { resolve } from 'node:path';
import { readPng, type Picture } from './pictures';
import { readStamps } from './media/stamp.mjs';

const fromDataUrl = (url: string) => readPng(Buffer.from(url.split(',')[1], 'base64'));

/** An empty page beside the app, which can load pdf.js. */
async function inReader<T>(app: Page, read: (page: Page) => Promise<T>) {
  const page = await app.context().newPage();
  await page.route('**/reader/', (route) => route.fulfill({ contentType: 'text/html', body: '<!doctype html>' }));
  await page.route('**/reader/*.mjs', (route) => {
    const name = route.request().url().split('/').pop();
    return route.fulfill({ path: resolve(__dirname, `../../node_modules/pdfjs-dist/legacy/build/${name}`) });
  });
  await page.goto('/reader/');
  return read(page).finally(() => page.close());
}

/** Each page as pdf.js draws and reads it, at 1.5 pixels a point. */
export async function readPdf(app: Page, bytes: Buffer) {
  const { pages, ...rest } = await inReader(app, (reader) =>
    reader.evaluate(async (base64) => {
      const pdfjs = await eval('import("./pdf.mjs")');
      pdfjs.GlobalWorkerOptions.workerSrc = './pdf.worker.mjs';
      const data = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
      const pdf = await pdfjs.getDocument({ data, stopAtErrors: true }).promise;
      const pages: { text: string; png: string }[] = [];
      for (let number = 1; number <= pdf.numPages; number++) {
        const page = await pdf.getPage(number);
        const viewport = page.getViewport({ scale: 1.5 });
        const canvas = Object.assign(document.createElement('canvas'), {
          width: viewport.width,
          height: viewport.height,
        });
        await page.render({ canvas, viewport }).promise;
        const { items } = (await page.getTextContent()) as { items: { str: string; hasEOL: boolean }[] };
        pages.push({
          text: items.map(({ str, hasEOL }) => str + (hasEOL ? '\n' : '')).join(''),
          png: canvas.toDataURL(),
        });
      }
      const bookmarks = ((await pdf.getOutline()) ?? []).map(({ title }: { title: string }) => title) as string[];
      return { pages, bookmarks, title: (await pdf.getMetadata()).info.Title as string };
    }, bytes.toString('base64')),
  );
  return {
    ...rest,
    text: pages.map(({ text }) => text).join('\n'),
    pictures: pages.map(({ png }) => fromDataUrl(png)),
  };
}

/** Each frame as the browser shows it, with its duration in milliseconds. */
export async function readGif(app: Page, bytes: Buffer) {
  const { frames, loops } = await inReader(app, (reader) =>
    reader.evaluate(async (base64) => {
      const data = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
      const decoder = new ImageDecoder({ data, type: 'image/gif' });
      await decoder.tracks.ready;
      const { frameCount, repetitionCount } = decoder.tracks.selectedTrack!;
      const frames: { png: string; duration: number }[] = [];
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
        const { image } = await decoder.decode({ frameIndex });
        const canvas = Object.assign(document.createElement('canvas'), {
          width: image.codedWidth,
          height: image.codedHeight,
        });
        canvas.getContext('2d')!.drawImage(image, 0, 0);
        frames.push({ png: canvas.toDataURL(), duration: image.duration! / 1000 });
        image.close();
      }
      return { frames, loops: repetitionCount === Infinity };
    }, bytes.toString('base64')),
  );
  return { loops, frames: frames.map(({ png, duration }) => ({ duration, picture: fromDataUrl(png) })) };
}

/** The stamps of some pages, in reading order. */
export function stampsDown(pages: Picture[]) {
  return pages.flatMap((page) => readStamps(page).sort((a, b) => a.top - b.top || a.left - b.left));
}

/** How many pixels are close to a #RRGGBB colour. */
export function pixelsLike({ rgb }: Picture, color: string) {
  const wanted = Buffer.from(color.slice(1), 'hex');
  let count = 0;
  for (let at = 0; at < rgb.length; at += 3)
    if (wanted.every((level, n) => Math.abs(rgb[at + n] - level) < 20)) count++;
  return count;
}

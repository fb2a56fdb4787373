import type { Page } from '@playwright/test';
import { stagePicture, stampBoxIn } from './support/app';

export interface Sighting {
  number: number;
  stamp: number;
}

declare global {
  interface Window {
    sightings: Sighting[];
  }
}

/** From now on, notes the stamp on the stage's canvas whenever the frame number changes. */
export async function watchStage(page: Page) {
  const picture = await stagePicture(page);
  await page.evaluate(
    ({ box, width }) => {
      const stage = document.querySelector('[data-testid=stage]')!;
      const readout = document.querySelector('[data-testid=frame-number]')!;
      const canvas = stage.querySelector<HTMLCanvasElement>('[data-testid=stage-picture]')!;
      const [outer, inner] = [stage.getBoundingClientRect(), canvas.getBoundingClientRect()];
      const toPoints = outer.width / width;
      const strip = new OffscreenCanvas(4096, 1).getContext('2d', { willReadFrequently: true })!;
      window.sightings = [];
      new MutationObserver(() => {
        // The canvas has the picture's own pixels: an anamorphic one is still squeezed, but its preview is not.
        const [across, down] = [canvas.width / inner.width, canvas.height / inner.height];
        const left = (outer.left + box.left * toPoints - inner.left) * across;
        const top = (outer.top + (box.top + box.height * 0.375) * toPoints - inner.top) * down;
        const length = Math.floor(box.width * toPoints * across);
        strip.drawImage(canvas, Math.round(left), Math.round(top), length, 1, 0, 0, length, 1);
        const { data } = strip.getImageData(0, 0, length, 1);
        let stamp = 0;
        for (let cell = 1; cell <= 16; cell++)
          stamp = stamp * 2 + +(data[Math.floor(((cell + 0.5) * length) / 18) * 4 + 1] > 128);
        window.sightings.push({ number: Number(readout.textContent), stamp });
        window.dispatchEvent(new Event('sighting'));
      }).observe(readout, { characterData: true, childList: true, subtree: true });
    },
    { box: stampBoxIn(picture), width: picture.width },
  );
}

/** What was seen since the last call. */
export function takeSightings(page: Page) {
  return page.evaluate(() => window.sightings.splice(0));
}

/** Presses a key over and over, each time as soon as the frame has changed. */
export function pressForEachFrame(page: Page, key: string, times: number) {
  return page.evaluate(
    async ({ key, times }) => {
      for (let press = 0; press < times; press++) {
        const changed = new Promise((resolve) => window.addEventListener('sighting', resolve, { once: true }));
        for (const type of ['keydown', 'keyup'])
          document.body.dispatchEvent(new KeyboardEvent(type, { key, bubbles: true }));
        await changed;
        await new Promise((resolve) => setTimeout(resolve));
      }
    },
    { key, times },
  );
}

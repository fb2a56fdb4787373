import fc from 'fast-check';
import type { Asset } from '@/library/records';
import { COMMON_RATES, fpsOf } from '@/time/rate';
import { Timeline } from '@/time/timeline';
import { gifClock, gifFrames, gifRange } from './gifPlan';
import { Palette } from './palette';

const asset = (inIndex: number | null, outIndex: number | null) =>
  ({ inIndex, outIndex, timing: { startFrame: 1001 }, facts: { type: 'video', frameCount: 400 } }) as Asset;

test('a range that gives no GIF is named', () => {
  expect(() => gifRange(asset(19, 9))).toThrow('from In 1020 to Out 1010 runs backwards');
  expect(() => gifRange(asset(null, 300))).toThrow('from In 1001 to Out 1301 has 301 frames');
  expect(gifRange(asset(100, null))).toEqual({ first: 100, last: 399 });
  expect(gifRange(asset(7, 7))).toEqual({ first: 7, last: 7 });
});

test('each page of a PDF shows for a second', () => {
  const timeline = new Timeline({ rate: { num: 24, den: 1 }, dropFrame: false, startFrame: 1, startTimecode: 0 }, 12);
  const frames = gifFrames({ first: 2, last: 4 }, gifClock({ facts: { type: 'pdf' } } as Asset, timeline));
  expect(frames).toEqual([2, 3, 4].map((index) => ({ index, delay: 100 })));
});

test('a GIF lasts as long as its range, and loses frames only above 50 a second', () => {
  const rates = fc.constantFrom(...COMMON_RATES, { num: 120, den: 1 }, { num: 1, den: 2 });
  fc.assert(
    fc.property(rates, fc.nat(5000), fc.integer({ min: 1, max: 300 }), (rate, first, count) => {
      const timeline = new Timeline({ rate, dropFrame: false, startFrame: 0, startTimecode: 0 }, 6000);
      const frames = gifFrames({ first, last: first + count - 1 }, timeline);
      const total = frames.reduce((sum, { delay }) => sum + delay, 0);
      expect(Math.abs(total - Math.max(2, (100 * count) / fpsOf(rate)))).toBeLessThan(0.501);
      expect(Math.min(...frames.map(({ delay }) => delay))).toBeGreaterThanOrEqual(2);
      if (fpsOf(rate) <= 50) expect(frames.map(({ index }) => index - first)).toEqual([...Array(count).keys()]);
      else expect(frames.length).toBeGreaterThanOrEqual(Math.floor(total / 2) - 1);
    }),
    { seed: 1 },
  );
});

describe('the palette', () => {
  const SIDE = 256;
  const pack = (red: number, green: number, blue: number) => red | (green << 8) | (blue << 16) | (255 << 24);
  const sky = () => Int32Array.from({ length: SIDE * SIDE }, (_, at) => pack(at % SIDE, 100, at >> 8));
  const withStroke = () => sky().fill(pack(0, 255, 0), 100 * SIDE, 101 * SIDE);

  const breathe = async () => {};

  async function shown(pixels: Int32Array) {
    const palette = await Palette.of(pixels, breathe);
    const indices = new Uint8Array(pixels.length);
    palette.dither(pixels, indices, SIDE, 0, SIDE);
    return Array.from(indices, (index) => palette.colors[index]);
  }

  test('keeps a gradient close, and a thin stroke exact', async () => {
    const colors = await shown(withStroke());
    expect(colors[100 * SIDE + 9]).toEqual([0, 255, 0]);
    const errors = (await shown(sky())).map(([red, , blue], at) => Math.hypot(red - (at % SIDE), blue - (at >> 8)));
    expect(errors.reduce((sum, error) => sum + error) / errors.length).toBeLessThan(9);
  });

  test('is kept while the picture only moves, and given up when a new colour appears', async () => {
    const palette = await Palette.of(sky(), breathe);
    expect(await palette.suits(sky().reverse(), breathe)).toBe(true);
    expect(await palette.suits(withStroke(), breathe)).toBe(false);
  });
});

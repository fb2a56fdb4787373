import fc from 'fast-check';
import { averagingPixels, grayPicture } from './testing/averagingPixels';
import { bounce, withBall, type Ball } from './testing/ball';
import { wallpaper } from './testing/scenes';
import { skiaPixels } from './testing/skiaPixels';
import { trackPoint } from './trackPoint';

const SIZE = { width: 320, height: 180 };
const FRAMES = 30;
const BUSY = wallpaper(SIZE);
let skia: Awaited<ReturnType<typeof skiaPixels>>;
beforeAll(async () => {
  skia = await skiaPixels();
});
afterEach(() => expect(skia.held.size).toBe(0));

function track(draw: (index: number) => Uint8Array, index: number, tap: { x: number; y: number }, task = {}) {
  const clip = { facts: SIZE, fullPicture: async (at: number) => skia.pictureOf(draw(at), SIZE) };
  const point = { index, x: tap.x / SIZE.width, y: tap.y / SIZE.height };
  return trackPoint(clip, point, { first: 0, last: FRAMES - 1 }, skia.pixels, task);
}
const pathAt = (index: number) => bounce(SIZE, index, FRAMES);
const ballAt = (index: number, look: Partial<Ball> = {}) =>
  withBall(BUSY, SIZE, { ...pathAt(index), radius: 10, ...look });

test('any spot on a ball is followed both ways to within 2 pixels', async () => {
  const look = fc.record({ radius: fc.integer({ min: 5, max: 22 }), shaded: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(look, fc.nat(FRAMES - 1), fc.constantFrom(0, 0.5), async (ball, start, aside) => {
      const truth = (index: number) => ({ x: pathAt(index).x + aside * ball.radius, y: pathAt(index).y });
      const { points, ...ending } = await track((index) => ballAt(index, ball), start, truth(start));
      expect(ending).toEqual({ lostBefore: null, lostAfter: null, featureless: false });
      expect(points.map(({ index }) => index)).toEqual([...Array(FRAMES).keys()]);
      for (const { index, x, y } of points) {
        expect(Math.hypot(x * SIZE.width - truth(index).x, y * SIZE.height - truth(index).y)).toBeLessThan(2);
      }
    }),
    { seed: 7, numRuns: 5 },
  );
});

test('it stops where the ball vanishes, and passes over a missing frame', async () => {
  const draw = (index: number) => {
    if (index === 2) throw new Error('Missing frame.');
    return index < 9 ? ballAt(index) : BUSY;
  };
  const { points, lostBefore, lostAfter } = await track(draw, 5, pathAt(5));
  expect([lostBefore, points.map(({ index }) => index), lostAfter]).toEqual([null, [0, 1, 3, 4, 5, 6, 7, 8], 9]);
});

test('it stops where the ball leaves the picture', async () => {
  const draw = (index: number) => ballAt(0, { x: 250 + 12 * index });
  expect((await track(draw, 0, { x: 250, y: pathAt(0).y })).lostAfter).toBe(6);
});

test('a bare wall gives the tapped point alone', async () => {
  const result = await track(() => new Uint8Array(BUSY.length).fill(255), 3, { x: 160, y: 90 });
  expect(result).toMatchObject({ featureless: true, points: [{ index: 3, x: 0.5, y: 0.5 }] });
});

describe('in a pencil test', () => {
  const PAPER = { width: 640, height: 360 };
  const { abs, hypot, max, min } = Math;
  const centreAt = (index: number) => ({ x: 150 + 23.3 * index, y: 110 + 2.2 * index * index });

  /** The outline of a ball, and a ground line under it. */
  function drawn(index: number, withBall = true) {
    const { x, y } = centreAt(index);
    const levels = new Uint8Array(PAPER.width * PAPER.height);
    for (let at = 0; at < levels.length; at++) {
      const [column, row] = [(at % PAPER.width) + 0.5, ((at / PAPER.width) | 0) + 0.5];
      const away = min(abs(row - 320), withBall ? abs(hypot(column - x, row - y) - 22) : Infinity);
      levels[at] = 245 - 200 * max(0, min(1, 1.25 - away));
    }
    return grayPicture(levels, PAPER);
  }

  async function follow(tap: { x: number; y: number }, ballUntil = Infinity) {
    const clip = { facts: PAPER, fullPicture: async (index: number) => drawn(index, index < ballUntil) };
    const point = { index: 2, x: tap.x / PAPER.width, y: tap.y / PAPER.height };
    return trackPoint(clip, point, { first: 0, last: 6 }, averagingPixels);
  }

  test.each([
    ['inside a ball', 0],
    ['just beside its line', 23.5],
  ])('a tap %s is followed to within 2 pixels', async (_, aside) => {
    const truth = (index: number) => ({ x: centreAt(index).x + aside, y: centreAt(index).y });
    const { points } = await follow(truth(2));
    expect(points).toHaveLength(7);
    for (const { index, x, y } of points)
      expect(hypot(x * PAPER.width - truth(index).x, y * PAPER.height - truth(index).y)).toBeLessThan(2);
  });

  test('it stops where the ball is rubbed out, and bare paper holds nothing even by a corner', async () => {
    expect((await follow(centreAt(2), 5)).lostAfter).toBe(5);
    expect((await follow({ x: 590, y: 40 })).featureless).toBe(true);
  });
});

test('it can be cancelled', async () => {
  const control = new AbortController();
  await expect(
    track(ballAt, 0, pathAt(0), { signal: control.signal, onProgress: () => control.abort() }),
  ).rejects.toThrow('Cancelled');
});

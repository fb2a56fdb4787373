import type { Rect } from '@/notes/frameRect';
import { changedHere } from './changedHere';
import { withBall } from './testing/ball';
import { wallpaper } from './testing/scenes';
import { seeded } from './testing/seeded';
import { skiaPixels } from './testing/skiaPixels';

const [OLD, NEW] = [
  { width: 480, height: 270 },
  { width: 640, height: 360 },
];
const [OLD_PICTURE, NEW_PICTURE] = [wallpaper(OLD), wallpaper(NEW)];
const around = (x: number, y: number): Rect => ({ x: x - 0.06, y: y - 0.1, width: 0.12, height: 0.2 });
const withDot = (x: number, y: number) =>
  withBall(NEW_PICTURE, NEW, { x: x * NEW.width, y: y * NEW.height, radius: 4 });

function graded(rgba: Uint8Array) {
  const { between } = seeded(1);
  return rgba.map((level, at) =>
    at % 4 === 3 ? 255 : 255 * (level / 255) ** [0.7, 0.9, 1.3][at % 4] + between(-5, 5),
  );
}

let skia: Awaited<ReturnType<typeof skiaPixels>>;
beforeAll(async () => {
  skia = await skiaPixels();
});
const judge = (after: Uint8Array, region?: Rect, burnIns: Rect[] = []) =>
  changedHere(
    { before: skia.pictureOf(OLD_PICTURE, OLD), after: skia.pictureOf(after, NEW), region, burnIns },
    skia.pixels,
  );

test('another size, noise or a grade is no change', async () => {
  expect(await judge(NEW_PICTURE)).toEqual({ changed: false, regraded: false });
  expect(await judge(graded(NEW_PICTURE))).toEqual({ changed: false, regraded: true });
});

test('a small change is seen under a grade, around it and on the whole frame, but not elsewhere', async () => {
  const after = graded(withDot(0.3, 0.5));
  const verdicts = [around(0.3, 0.5), undefined, around(0.6, 0.5), around(1, 0)].map((region) => judge(after, region));
  expect((await Promise.all(verdicts)).map(({ changed }) => changed)).toEqual([true, true, false, false]);
});

test('a burn-in counts only for a note that points into it', async () => {
  const [after, burnIns] = [withDot(0.5, 0.92), [{ x: 0, y: 0.85, width: 1, height: 0.15 }]];
  expect((await judge(after, undefined, burnIns)).changed).toBe(false);
  expect((await judge(after, around(0.5, 0.92), burnIns)).changed).toBe(true);
});

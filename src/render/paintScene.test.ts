import fc from 'fast-check';
import { fitted, WHOLE } from '@/notes/placing';
import type { Scene } from '@/platform/layers/picturePort';
import type { Picture } from '@/platform/pictures/port';
import { lookOf, NO_FILTERS, type Filters, type Look } from './look';
import { shadePixels } from './shadePixels';

type Pixel = number[];
let skia: typeof import('@shopify/react-native-skia');
let paintScene: typeof import('./paintScene').paintScene;

jest.mock('@shopify/react-native-skia', () => ({
  ...jest.requireActual('@shopify/react-native-skia/lib/commonjs/skia/types'),
  Skia: jest.requireActual('@shopify/react-native-skia/lib/commonjs/skia/web').JsiSkApi(globalThis.CanvasKit),
}));

beforeAll(async () => {
  globalThis.CanvasKit = await jest.requireActual('canvaskit-wasm/bin/full/canvaskit')();
  skia = jest.requireMock('@shopify/react-native-skia');
  ({ paintScene } = jest.requireActual('./paintScene'));
});

const rowInfo = (width: number) => ({
  width,
  height: 1,
  colorType: skia.ColorType.RGBA_8888,
  alphaType: skia.AlphaType.Unpremul,
});
const bytesOf = (row: Pixel[]) => Uint8Array.from(row.flatMap(([r, g, b, a = 255]) => [r, g, b, a]));
const rowOf = (bytes: ArrayLike<number>) =>
  Array.from({ length: bytes.length / 4 }, (_, i) => [bytes[4 * i], bytes[4 * i + 1], bytes[4 * i + 2]]);

function pictureOf(row: Pixel[]) {
  const image = skia.Skia.Image.MakeImage(rowInfo(row.length), skia.Skia.Data.fromBytes(bytesOf(row)), row.length * 4)!;
  return { width: row.length, height: 1, image: () => image } as Picture;
}

/** Paints pictures of one row through the shader, as a phone does. */
function painted(look: Look | null, [row, ...others]: Pixel[][], changes: Partial<Scene> = {}) {
  const frame = { x: 0, y: 0, width: row.length, height: 1 };
  const surface = skia.Skia.Surface.Make(row.length, 1)!;
  const scene = {
    picture: pictureOf(row),
    others: others.map((other) => ({ picture: pictureOf(other), place: WHOLE })),
    ...{ frame, bounds: frame, visible: frame, crisp: false, moving: false, exact: false },
    ...changes,
  };
  surface.getCanvas().clear(skia.Skia.Color('black'));
  paintScene(surface.getCanvas(), scene, look);
  const result = rowOf(surface.getCanvas().readPixels(0, 0, rowInfo(row.length))!);
  surface.dispose();
  return result;
}

/** Runs the pixel loop, as the web does. */
function looped(look: Look, rows: Pixel[][]) {
  const layers = rows.map(bytesOf);
  shadePixels(
    look,
    layers.map(({ buffer }) => new Int32Array(buffer)),
  );
  return rowOf(layers[0]);
}

const gray = (level: number) => [level, level, level];
const filtered = (filters: Partial<Filters>) => lookOf({ ...NO_FILTERS, ...filters })!;
const PRIMARIES = [[255, 0, 0], [0, 255, 0], [0, 0, 255], gray(255), gray(0), [200, 40, 90]];

describe.each([
  ['the shader', painted],
  ['the pixel loop', looped],
])('%s', (_, shade) => {
  it('weighs gray as Rec. 709 does', () => {
    expect(shade(filtered({ grayscale: true }), [PRIMARIES])).toEqual([54, 182, 18, 255, 0, 78].map(gray));
  });

  it('shows one channel as gray', () => {
    expect(shade(filtered({ channel: 'blue' }), [PRIMARIES])).toEqual([0, 0, 255, 255, 0, 90].map(gray));
  });

  it('turns all below the threshold black, and the rest white', () => {
    const levels = Array.from({ length: 256 }, (_, level) => level);
    for (const threshold of [1, 128, 255]) {
      const expected = levels.map((level) => gray(level < threshold ? 0 : 255));
      expect(shade(filtered({ threshold }), [levels.map(gray)])).toEqual(expected);
    }
  });

  it('exposes in linear light, and bends by gamma', () => {
    expect(shade(filtered({ exposure: 1 }), [[[0, 128, 200]]])).toEqual([[0, 176, 255]]);
    expect(shade(filtered({ gamma: 2 }), [[[0, 64, 255]]])).toEqual([[0, 128, 255]]);
  });

  it.each([1, 4, 64])('gives exactly |A − B| times %d', (gain) => {
    const a = Array.from({ length: 256 }, (_, level) => [level, 255 - level, 100]);
    const b = a.map((_, level) => [(level * 37) % 256, level, 101]);
    const expected = a.map((pixel, i) => pixel.map((level, c) => Math.min(255, Math.abs(level - b[i][c]) * gain)));
    expect(shade(lookOf(NO_FILTERS, gain)!, [a, b])).toEqual(expected);
  });

  it('tints where the subject was red and where it will be green, and leaves the rest', () => {
    const subjectAt = (place: number) => [0, 1, 2, 3].map((x) => gray(x === place ? 240 : 20));
    const shown = shade(lookOf(NO_FILTERS, null, [-1, 1])!, [subjectAt(1), subjectAt(0), subjectAt(2)]);
    expect(shown).toEqual([[131, 52, 55], gray(240), [45, 107, 71], gray(20)]);
  });
});

it('gives the same levels through the shader and the pixel loop, for any look', () => {
  const level = fc.integer({ min: 0, max: 255 });
  const row = fc.array(fc.tuple(level, level, level), { minLength: 24, maxLength: 24 });
  const filters = fc.record({
    grayscale: fc.boolean(),
    threshold: fc.option(level, { freq: 2 }),
    exposure: fc.constantFrom(0, -2.25, 1.5),
    gamma: fc.constantFrom(1, 0.45, 2.2),
    channel: fc.constantFrom(null, null, 'red', 'green', 'blue' as const),
  });
  const gain = fc.constantFrom(null, null, 1, 8);
  const places = fc.subarray([-3, 3, -2, 2, -1, 1]);
  const rows = fc.array(row, { minLength: 8, maxLength: 8 });
  const property = fc.property(filters, gain, places, rows, (chosen, times, ghosts, pictures) => {
    const look = lookOf(chosen, times, ghosts);
    fc.pre(look !== null);
    const read = pictures.slice(0, 1 + Number(times !== null) + ghosts.length);
    expect(painted(look, read)).toEqual(looped(look, read));
  });
  fc.assert(property, { seed: 3, numRuns: 60 });
});

it('mirrors the picture, and paints only what the wipe leaves', () => {
  const frame = { x: 0, y: 0, width: 4, height: 1, mirrored: true };
  const changes = { frame, visible: { ...frame, width: 3 } };
  const row = [10, 20, 30, 40].map(gray);
  for (const look of [null, filtered({ grayscale: true })]) {
    expect(painted(look, [row], changes)).toEqual([40, 30, 20, 0].map(gray));
  }
});

it('subtracts black where B has no frame, and beside a narrower B', () => {
  const [look, row] = [lookOf(NO_FILTERS, 1), [50, 60, 70, 80].map(gray)];
  expect(painted(look, [row], { others: [null] })).toEqual(row);
  const picture = pictureOf([gray(65), gray(65)]);
  const others = [{ picture, place: fitted(picture, { width: 4, height: 1 }) }];
  expect(painted(look, [row], { others, exact: true })).toEqual([50, 5, 5, 80].map(gray));
});

test('a thin line survives in a picture that is shown small', () => {
  const lined = Array.from({ length: 16 }, (_, x) => gray(x % 8 === 0 ? 0 : 255));
  const data = skia.Skia.Data.fromBytes(bytesOf(Array(8).fill(lined).flat()));
  const image = skia.Skia.Image.MakeImage({ ...rowInfo(16), height: 8 }, data, 64)!;
  const picture = { width: 16, height: 8, image: () => image } as Picture;
  for (const [red] of painted(null, [[gray(0), gray(0)]], { picture })) expect(Math.abs(red - 223)).toBeLessThan(2);
});

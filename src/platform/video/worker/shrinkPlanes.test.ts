import fc from 'fast-check';
import { toRgba } from './planes';
import { shrinkPlanes } from './shrinkPlanes';

/** `level` gives a plane's 8-bit sample at fractions of the width and height. Rows are padded, as a decoder's are. */
function picture(format, width, height, level) {
  const depth = Number(format.split('P')[1] ?? 8);
  const stride = width + 5;
  const samples = new (depth > 8 ? Uint16Array : Uint8Array)(3 * stride * height);
  for (const plane of [0, 1, 2]) {
    const across = plane > 0 && !format.startsWith('I444') ? Math.ceil(width / 2) : width;
    const down = plane > 0 && /^(I420|NV12)/.test(format) ? Math.ceil(height / 2) : height;
    const [start, step] =
      format === 'NV12' && plane > 0 ? [stride * height + plane - 1, 2] : [plane * stride * height, 1];
    for (let y = 0; y < down; y++)
      for (let x = 0; x < across; x++)
        samples[start + y * stride + x * step] = Math.round(
          level(plane, (x + 0.5) / across, (y + 0.5) / down) * 2 ** (depth - 8),
        );
  }
  const bytes = samples.BYTES_PER_ELEMENT;
  const layout = [0, 1, 2].map((plane) => ({ offset: plane * stride * height * bytes, stride: stride * bytes }));
  return { format, width, height, data: new Uint8Array(samples.buffer), layout, matrix: null, fullRange: false };
}

function rgba(planes) {
  const out = new Uint8ClampedArray(planes.width * planes.height * 4);
  toRgba(planes, out);
  return out;
}

const worstError = (a, b) => a.reduce((worst, value, i) => Math.max(worst, Math.abs(value - b[i])), 0);

test('a shrunk picture matches one made at that size, from every format', () => {
  const ramps = (plane, x, y) => [50 + 90 * x + 60 * y, 108 + 40 * x, 148 - 40 * y][plane];
  const side = fc.integer({ min: 41, max: 150 });
  const smallSide = fc.integer({ min: 8, max: 40 });
  fc.assert(
    fc.property(
      fc.constantFrom('I420', 'I420P10', 'I422', 'I422P10', 'I444', 'I444P12', 'NV12'),
      fc.tuple(side, side),
      fc.tuple(smallSide, smallSide),
      (format, from, [width, height]) => {
        const shrunk = shrinkPlanes(picture(format, ...from, ramps), { width, height });
        expect(shrunk).toMatchObject({ width, height });
        // Each halving rounds, and a level of chroma is two of red or blue.
        expect(worstError(rgba(shrunk), rgba(picture('I420P12', width, height, ramps)))).toBeLessThanOrEqual(6);
      },
    ),
    { seed: 5, numRuns: 100 },
  );
});

test('fine lines are averaged, not skipped', () => {
  const lines = (plane, x) => (plane > 0 ? 128 : Math.floor(x * 64) % 8 === 0 ? 176 : 16);
  const { data } = shrinkPlanes(picture('I420', 64, 64, lines), { width: 8, height: 8 });
  expect(new Set(data.subarray(0, 64))).toEqual(new Set([36]));
});

test('untagged high definition keeps its matrix at a small size', () => {
  const large = picture('I420', 1280, 16, (plane) => [100, 90, 190][plane]);
  expect(rgba(shrinkPlanes(large, { width: 320, height: 4 })).subarray(0, 4)).toEqual(rgba(large).subarray(0, 4));
});

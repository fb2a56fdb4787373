import fc from 'fast-check';
import { toRgba } from './planes';

const LUMA_SHARES = { bt709: [0.2126, 0.0722], smpte170m: [0.299, 0.114], 'bt2020-ncl': [0.2627, 0.0593] };
const FORMATS = ['I420', 'I420P10', 'I422', 'I422P10', 'I444', 'I444P12', 'I444AP12', 'NV12'];

test('a colour comes back within 2 levels from every format, matrix and range, at an odd size', () => {
  const level = fc.nat(255);
  fc.assert(
    fc.property(
      fc.tuple(level, level, level, level),
      fc.constantFrom(...FORMATS),
      fc.constantFrom(...Object.entries(LUMA_SHARES)),
      fc.boolean(),
      ([red, green, blue, alpha], format, [matrix, [kr, kb]], fullRange) => {
        const depth = Number(format.split('P')[1] ?? 8);
        const [step, top] = [2 ** (depth - 8), 2 ** depth - 1];
        const y = (kr * red + (1 - kr - kb) * green + kb * blue) / 255;
        const chroma = (value: number, share: number) =>
          128 * step + ((value / 255 - y) / (2 - 2 * share)) * (fullRange ? top : 224 * step);
        const codes = [
          fullRange ? y * top : (16 + 219 * y) * step,
          chroma(blue, kb),
          chroma(red, kr),
          (alpha / 255) * top,
        ];
        // Four planes, each of three rows of four samples.
        const samples = (depth > 8 ? new Uint16Array(48) : new Uint8Array(48)).map((_, i) => {
          const plane = Math.floor(i / 12);
          return Math.min(top, Math.round(codes[format === 'NV12' && plane === 1 ? 1 + (i % 2) : plane]));
        });
        const size = samples.BYTES_PER_ELEMENT;
        const layout = [0, 1, 2, 3].map((plane) => ({ offset: plane * 12 * size, stride: 4 * size }));
        const out = new Uint8ClampedArray(36);
        toRgba({ format, width: 3, height: 3, data: new Uint8Array(samples.buffer), layout, matrix, fullRange }, out);
        const expected = [red, green, blue, format.includes('A') ? alpha : 255];
        out.forEach((value, i) => expect(Math.abs(value - expected[i % 4])).toBeLessThanOrEqual(2));
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});

test('packed BGRX becomes opaque RGBA', () => {
  const out = new Uint8ClampedArray(4);
  toRgba(
    {
      format: 'BGRX',
      width: 1,
      height: 1,
      data: Uint8Array.of(1, 2, 3, 0),
      layout: [{ offset: 0, stride: 4 }],
      matrix: 'rgb',
      fullRange: true,
    },
    out,
  );
  expect([...out]).toEqual([3, 2, 1, 255]);
});

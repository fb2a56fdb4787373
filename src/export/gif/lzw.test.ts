import fc from 'fast-check';
import { Lzw } from './lzw';

/** Reads image data as the GIF specification describes, and insists on its end code. */
function decode(data: Uint8Array) {
  const bytes = [];
  let at = 1;
  for (; data[at] > 0; at += data[at] + 1) bytes.push(...data.subarray(at + 1, at + 1 + data[at]));
  expect([data[0], at]).toEqual([8, data.length - 1]);
  const indices = [];
  let [strings, width, before, bit] = [[], 9, null, 0];
  for (;;) {
    if (bit + width > 8 * bytes.length) throw new Error('No end code.');
    let code = 0;
    for (let place = 0; place < width; place++, bit++) code |= ((bytes[bit >> 3] >> (bit & 7)) & 1) << place;
    if (code === 257) return Uint8Array.from(indices);
    if (code === 256) {
      [strings, width, before] = [Array.from({ length: 258 }, (_, index) => [index]), 9, null];
      continue;
    }
    const string = strings[code] ?? [...before, before[0]];
    indices.push(...string);
    if (before && strings.length < 4096) strings.push([...before, string[0]]);
    if (strings.length === 1 << width && width < 12) width++;
    before = string;
  }
}

const noise = (length, colors, state) =>
  Uint8Array.from({ length }, () => ((state = (Math.imul(state, 1664525) + 1013904223) | 0) >>> 24) % colors);

const lzw = new Lzw(30_000);

function expectReadsBack(indices, pieceLength) {
  for (let at = 0; at < indices.length; at += pieceLength) lzw.add(indices.subarray(at, at + pieceLength));
  expect(Buffer.from(decode(lzw.finish())).equals(indices)).toBe(true);
}

test('frames read back, however they are handed over', () => {
  const length = fc.integer({ min: 1, max: 30_000 });
  fc.assert(
    fc.property(length, fc.constantFrom(1, 2, 16, 256), fc.nat(), length, (count, colors, seed, pieceLength) =>
      expectReadsBack(noise(count, colors, seed), pieceLength),
    ),
    { seed: 1, numRuns: 40 },
  );
});

test('a frame may end just where the codes widen, or the table fills', () => {
  for (const first of [250, 765, 3900]) {
    for (let length = first; length < first + (first < 1000 ? 20 : 100); length++)
      expectReadsBack(noise(length, 256, 1), 999);
  }
});

import fc from 'fast-check';
import { exposureSheetOf, spanAt } from './exposureSheet';
import { flat, lumaOfScene, printsOf, shot } from './testing/scenes';

test('any mix of ones, twos and holds gives its drawings and cuts, under noise and a counter', async () => {
  const exposures = fc.array(fc.constantFrom(1, 2, 2, 3, 12), { minLength: 6, maxLength: 10 });
  await fc.assert(
    fc.asyncProperty(fc.array(exposures, { minLength: 2, maxLength: 4 }), fc.boolean(), async (shots, counter) => {
      const lumas: Uint8Array[] = [];
      const expected = { shots: [] as number[], drawings: [] as number[], flashes: [], black: [] };
      shots.forEach((lengths, setup) => {
        expected.shots.push(lumas.length);
        lengths.forEach((length, drawing) => {
          expected.drawings.push(lumas.length);
          lumas.push(...Array(length).fill(lumaOfScene({ setup, picture: drawing * 2 })));
        });
      });
      expect(await exposureSheetOf(printsOf(lumas, { counter }))).toMatchObject(expected);
    }),
    { seed: 7, numRuns: 15 },
  );
});

test('black frames and flashes are flagged, and a flash does not end its shot', async () => {
  const lumas = [...shot(0, 0, 40), ...shot(5, 0, 1), ...shot(2, 0, 15), ...Array(8).fill(flat(0)), ...shot(3, 0, 12)];
  lumas[10] = flat(255);
  lumas[20] = flat(0);
  lumas[30] = lumas[30].map((level: number) => Math.min(255, level + 50));
  const sheet = await exposureSheetOf(printsOf(lumas, { counter: true }));
  expect(sheet.flashes).toEqual([10, 20, 30, 40]);
  expect(sheet.shots).toEqual([0, 40, 41, 56, 64]);
  expect(sheet.black).toEqual([
    { first: 20, last: 20 },
    { first: 56, last: 63 },
  ]);
  expect(spanAt(sheet.shots, sheet.frameCount, 75)).toEqual({ first: 64, last: 75 });
});

test('a fade is no cut and no hold, and a missing frame is neither black nor a flash', async () => {
  const [picture] = shot(0, 0, 1);
  const fade = Array.from({ length: 100 }, (_, i) => picture.map((level) => level * (1 - i / 200)));
  const faded = await exposureSheetOf(printsOf(fade));
  expect(faded.shots).toEqual([0]);
  expect(faded.drawings.length).toBeGreaterThan(20);
  const gapped = await exposureSheetOf(printsOf([picture, picture, null, null, null, null, picture]));
  expect(gapped).toMatchObject({ shots: [0], drawings: [0, 2, 6], black: [], flashes: [] });
});

test('a sequence that holds only every second frame is on twos, and has its cuts', async () => {
  const lumas = [...shot(0, 0, 12), ...shot(3, 0, 9)].map((luma, index) => (index % 2 ? null : luma));
  const drawings = Array.from({ length: 11 }, (_, drawing) => 2 * drawing);
  expect(await exposureSheetOf(printsOf(lumas))).toMatchObject({ shots: [0, 12], drawings, black: [], flashes: [] });
});

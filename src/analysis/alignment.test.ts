import fc from 'fast-check';
import { alignVersions, type FrameMap } from './alignment';
import { changedRanges } from './changedRanges';
import { firstCut, recut, scoreMap, takesOf, type Shown } from './testing/edits';
import { flat, lumaOfScene, printsOf, shot } from './testing/scenes';
import { seeded } from './testing/seeded';

const counting = (first: number, end: number) => Array.from({ length: end - first }, (_, i) => first + i);
/** The frame where it is sure, else the status. */
const placesOf = (map: FrameMap, first = 0, end = map.frameCount) =>
  counting(first, end).map((index) => (map.isSure(index) ? map.placeOf(index).index : map.placeOf(index).status));

test('any recut, in any finish, is followed both ways, and no frame is surely put on a wrong picture', async () => {
  const finishes = fc.record({ gamma: fc.constantFrom(0.8, 1, 1.3), noise: fc.nat(3), counter: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.nat(), finishes, async (seed, finish) => {
      const chance = seeded(seed);
      const takes = takesOf([90, 60, 40, 40, 30, 30], chance);
      const [old, fresh] = [firstCut(takes, chance), recut(takes, chance)];
      const lumas = (frames: Shown[]) => frames.map((frame) => lumaOfScene(frame));
      const { forward, backward } = await alignVersions(printsOf(lumas(old)), printsOf(lumas(fresh), finish));
      for (const score of [scoreMap(forward, old, fresh), scoreMap(backward, fresh, old)]) {
        expect(score.wrongSure).toBe(0);
        expect(score.exact / score.surviving).toBeGreaterThanOrEqual(0.98);
      }
    }),
    { seed: 7, numRuns: 8 },
  );
});

test('a removed shot is called removed, an inserted one is new, and a shot used twice is found twice', async () => {
  const old = printsOf([...shot(0, 0, 20), ...shot(1, 0, 20), ...shot(2, 0, 20)]);
  const fresh = printsOf([...shot(2, 0, 20), ...shot(3, 0, 10), ...shot(0, 0, 20), ...shot(2, 0, 20)]);
  const { forward, backward, burnIns } = await alignVersions(old, fresh);
  expect(placesOf(forward, 0, 40)).toEqual([...counting(30, 50), ...Array(20).fill('removed')]);
  expect(placesOf(backward)).toEqual([
    ...counting(40, 60),
    ...Array(10).fill('removed'),
    ...counting(0, 20),
    ...counting(40, 60),
  ]);
  expect(await changedRanges(fresh, old, backward, burnIns)).toEqual([{ first: 20, last: 29 }]);
});

test('new acting keeps its frames, and shows as a change where a grade and a counter do not', async () => {
  const old = printsOf([...shot(1, 0, 20), ...shot(0, 0, 40), ...shot(2, 0, 60)]);
  const redone = [
    ...shot(1, 5, 20),
    ...shot(0, 0, 40, 1),
    ...shot(2, 0, 20),
    ...shot(2, 20, 40, 1),
    ...shot(2, 40, 60),
  ];
  const fresh = printsOf(redone, { gamma: 1.2, counter: true });
  const { forward, backward, burnIns } = await alignVersions(old, fresh);
  expect(placesOf(forward, 5)).toEqual(counting(0, 115));
  expect(await changedRanges(fresh, old, backward, burnIns)).toEqual([
    { first: 15, last: 54 },
    { first: 75, last: 94 },
  ]);
});

test('another moment under the same locked camera, or another shot in the same slot, is never sure', async () => {
  const around = (middle: Uint8Array[]) => printsOf([...shot(1, 0, 10), ...middle, ...shot(3, 0, 10)]);
  const old = around(shot(0, 0, 30));
  expect(placesOf((await alignVersions(old, around(shot(0, 30, 50)))).forward, 10, 40)).not.toContainEqual(
    expect.any(Number),
  );
  expect(placesOf((await alignVersions(old, around(shot(5, 0, 30)))).forward, 10, 40)).toEqual(
    Array(30).fill('unsure'),
  );
});

test('every frame of a hold lands in that hold, however its length changed', async () => {
  const panels = (...lengths: number[]) =>
    printsOf(lengths.flatMap((length, setup) => Array(length).fill(shot(setup, 0, 1)[0])));
  const { forward, backward } = await alignVersions(panels(100, 10, 30), panels(8, 70, 30));
  const panelAt = (starts: number[]) => (place: number | string) =>
    starts.findLastIndex((start) => Number(place) >= start);
  expect(placesOf(forward).map(panelAt([0, 8, 78]))).toEqual(counting(0, 140).map(panelAt([0, 100, 110])));
  expect(placesOf(backward).map(panelAt([0, 100, 110]))).toEqual(counting(0, 108).map(panelAt([0, 8, 78])));
});

test('pages follow any shuffle', async () => {
  const pages = counting(0, 30).map((setup) => shot(setup, 0, 1)[0]);
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(counting(0, 30), { minLength: 1 }), async (order) => {
      const { backward } = await alignVersions(printsOf(pages), printsOf(order.map((page) => pages[page])));
      expect(placesOf(backward)).toEqual(order);
    }),
    { seed: 7, numRuns: 20 },
  );
});

test('pages of one template are followed through a redrawn panel, and blank ones keep their order', async () => {
  /** Four panels side by side, each a strip of one setup. */
  const page = (...panels: number[]) => flat(0).map((_, at) => 180 + shot(panels[(at % 64) >> 4], 0, 1)[0][at] / 4);
  const board = (number: number) => page(...counting(4 * number, 4 * number + 4));
  const blank = flat(255);
  const old = [board(0), board(1), board(2), blank, blank, board(3), board(4), board(5), board(6)];
  const fresh = [board(0), board(7), page(4, 5, 90, 7), board(2), blank, blank, board(6), board(4), board(5)];
  const [first, second] = [old, fresh].map((lumas) => printsOf(lumas, { noise: 0 }));
  const { forward, backward } = await alignVersions(first, second, { pages: true });
  expect(placesOf(forward)).toEqual([0, 2, 3, 4, 5, 'removed', 7, 8, 6]);
  expect(placesOf(backward)).toEqual([0, 'removed', 1, 2, 3, 4, 8, 6, 7]);
  expect(await changedRanges(second, first, backward, [], { clean: true, pages: true })).toEqual(
    [1, 2].map((page) => ({ first: page, last: page })),
  );
});

test('missing frames, black clips and unrelated clips give unsure places inside the other clip', async () => {
  const whole = shot(0, 0, 30);
  const gapped = await alignVersions(printsOf(whole.map((luma, i) => (i === 12 ? null : luma))), printsOf(whole));
  expect(placesOf(gapped.forward)).toEqual(counting(0, 30).map((index) => (index === 12 ? 'unsure' : index)));
  expect(gapped.forward.placeOf(12).index).toBe(12);
  for (const other of [shot(4, 0, 7), [flat(0)], [null]]) {
    const { forward } = await alignVersions(printsOf(whole), printsOf(other));
    expect(forward.placeOf(29)).toEqual({ index: other.length - 1, status: 'unsure' });
  }
});

test('sequences that hold only every second frame align on the frames that they have', async () => {
  const onTwos = (first: number) => printsOf(shot(0, first, 41).map((luma, i) => (i % 2 ? null : luma)));
  const { forward } = await alignVersions(onTwos(0), onTwos(4));
  expect(placesOf(forward, 4)).toEqual(counting(0, 37).map((index) => (index % 2 ? 'unsure' : index)));
  const toGaps = await alignVersions(printsOf(shot(0, 4, 41)), onTwos(4));
  expect(placesOf(toGaps.forward).filter((_, index) => index % 2)).toEqual(Array(18).fill('unsure'));
});

test('a shot that is animated afresh to another length keeps its frames, as guesses', async () => {
  const around = (middle: Uint8Array[]) => printsOf([...shot(1, 0, 10), ...middle, ...shot(3, 0, 10)]);
  const { forward } = await alignVersions(around(shot(0, 0, 40)), around(shot(0, 0, 47, 1)));
  expect(counting(10, 50).map((index) => forward.placeOf(index))).toEqual(
    counting(10, 50).map((index) => ({ index, status: 'unsure' })),
  );
});

test('a faint mark is a change between clean pages, and a grade is not', async () => {
  const pages = counting(0, 5).map((setup) => shot(setup, 0, 1)[0]);
  const touched = pages[3].map((level, at) => (at >= 1300 && at < 1302 ? level - 30 : level));
  const [old, fresh] = [pages, pages.with(3, touched)].map((lumas) => printsOf(lumas, { noise: 0 }));
  const { backward } = await alignVersions(old, fresh);
  expect(await changedRanges(fresh, old, backward, [], { clean: true })).toEqual([{ first: 3, last: 3 }]);
  const graded = printsOf(pages, { noise: 0, gamma: 1.2 });
  expect(await changedRanges(graded, old, backward, [], { clean: true })).toEqual([]);
});

test('it can be cancelled', async () => {
  const control = new AbortController();
  control.abort();
  const prints = printsOf(shot(0, 0, 3));
  await expect(alignVersions(prints, prints, { signal: control.signal })).rejects.toThrow('Cancelled');
});

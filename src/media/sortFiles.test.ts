import fc from 'fast-check';
import { gapsIn, positionFinder } from './sequence/gaps';
import { sortFiles } from './sortFiles';

const file = (name) => ({ name, size: 1, location: name, read: async () => new Uint8Array(1) });
const sort = (names) => sortFiles(names.map(file));
const picksOf = (names) => sort(names).picks.map(({ files, numbers }) => [files.map(({ name }) => name), numbers]);
const seeded = { seed: 1, numRuns: 200 };
const frameNumbers = fc
  .uniqueArray(fc.integer({ min: 0, max: 99 }), { minLength: 2 })
  .map((numbers) => numbers.map((n) => n + 950).sort((a, b) => a - b));

test('any padding, case and picking order give the same frames', () => {
  const naming = fc.constantFrom(
    ['sh010_v002.', '.png'],
    ['Board ', '.JPG'],
    ['', '.tif'],
    ['a.', '.v3.webp'],
    ['f', '_1920x1080.png'],
  );
  fc.assert(
    fc.property(frameNumbers, naming, fc.nat(6), (numbers, [before, after], padding) => {
      const names = numbers
        .map((n) => before + String(n).padStart(padding, '0') + after)
        .map((name, i) => (i % 2 ? name.toUpperCase() : name));
      const picked = [...names].reverse().concat('Thumbs.db', '.DS_Store', `._${names[0]}`, 'render.log');
      expect(picksOf(picked)).toEqual([[names, numbers]]);
      expect(sort(picked).refusals).toEqual([]);
    }),
    seeded,
  );
});

test('each frame finds its own file, or none', () => {
  fc.assert(
    fc.property(frameNumbers, (numbers) => {
      const positionOf = positionFinder(gapsIn(numbers));
      for (let number = numbers[0]; number <= numbers.at(-1); number++)
        expect(positionOf(number - numbers[0]) ?? -1).toBe(numbers.indexOf(number));
    }),
    seeded,
  );
});

test.each([
  ['versions', ['a_v1.1.png', 'a_v1.2.png'], ['a_v2.1.png', 'a_v2.2.png']],
  ['versions after the number', ['a.1_v1.png', 'a.2_v1.png'], ['a.1_v2.png', 'a.2_v2.png']],
  ['formats', ['a.1.jpg', 'a.2.jpeg'], ['a.1.png', 'a.2.png']],
  ['paddings', ['a.1.png', 'a.2.png'], ['a.001.png', 'a.002.png']],
])('%s part two sequences', (_, one, other) => {
  expect(picksOf([...other, ...one])).toEqual([
    [one, [1, 2]],
    [other, [1, 2]],
  ]);
});

test.each([
  ['unnumbered stills', ['Alley.png', 'bridge.jpg', 'Chase.heic']],
  ['titled boards', ['2 wide.png', '10 close.png']],
  ['inserted boards', ['b1.png', 'b2.png', 'b2a.png', 'b3.png', 'b10.png']],
  ['dates', ['PXL_20270105_101500123.jpg', 'PXL_20270105_101502456.jpg']],
  ['far-flung photos', ['IMG_0012.HEIC', 'IMG_4711.HEIC']],
  ['a single image', ['concept_v3.png']],
])('%s follow each other in name order', (_, names) => {
  expect(picksOf([...names].reverse())).toEqual([[names, undefined]]);
});

test('pre-roll counts up through zero, a hyphen is no minus, and one frame keeps its number', () => {
  expect(sort(['a.001.png', 'a.-01.png', 'a.000.png', 'a.-02.png']).picks[0].numbers).toEqual([-2, -1, 0, 1]);
  expect(sort(['a-2.png', 'a-1.png']).picks[0].numbers).toEqual([1, 2]);
  expect(sort(['sh010.1001.png']).picks[0].numbers).toEqual([1001]);
});

test('a mixed pick is sorted by kind, and nothing that looks like media is dropped in silence', () => {
  const names = [
    's10.mov',
    's9.MP4',
    'b.PDF',
    'line.wav',
    'f1.png',
    'f2.png',
    'poster.jpg',
    'x.1.exr',
    'x.2.EXR',
    'y.dpx',
  ];
  const { picks, audio, refusals } = sort(names);
  expect(picks.map(({ type, name }) => `${type} ${name}`)).toEqual([
    'pdf b.PDF',
    'sequence f#.png',
    'video s9.MP4',
    'video s10.mov',
  ]);
  expect(audio.map(({ name }) => name)).toEqual(['line.wav']);
  expect(refusals).toEqual([
    expect.stringMatching(/^EXR .*“x.1.exr” and 1 more/),
    expect.stringMatching(/^DPX /),
    expect.stringContaining('poster.jpg'),
  ]);
});

test('an unknown file is tried as a clip only when it is picked alone', () => {
  expect(sort(['clip']).picks).toMatchObject([{ type: 'video' }]);
  expect(sort(['clip', 'notes.txt']).picks).toEqual([]);
});

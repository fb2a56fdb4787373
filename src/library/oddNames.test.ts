import fc from 'fast-check';
import { sortFiles } from '@/media/sortFiles';
import { checkName } from './forms';
import { mediaPath } from './paths';
import { namedAfterFolder, suggestName, suggestVersionName } from './shotNames';

const part = fc.oneof(
  fc.constantFrom(
    'sh010',
    'v',
    '_v2',
    '.',
    '..',
    '_',
    '-',
    ' ',
    '#',
    '%04d',
    '/',
    '\\',
    '$&',
    '\n',
    '\u202e',
    'İ',
    'ß',
  ),
  fc.constantFrom('0', '007', '1001', '9'.repeat(30), '٣', '__proto__', ' '.repeat(130)),
  fc.string({ unit: 'binary', maxLength: 2 }),
);
const stem = fc.array(part, { maxLength: 4 }).map((parts) => parts.join(''));
const extension = fc.constantFrom('.png', '.PNG', '.jpg', '.jpeg', '.mov', '.pdf', '.wav', '.exr', '.txt', '.', '');
/** Names in a folder share their ends, and differ in a number. */
const family = fc
  .tuple(stem, fc.array(fc.tuple(fc.integer({ min: -3, max: 40 }), fc.nat(4)), { minLength: 1 }), stem, extension)
  .map(([before, numbers, after, ending]) =>
    numbers.map(([number, width]) => `${before}${String(number).padStart(width, '0')}${after}${ending}`),
  );
const names = fc.array(
  fc.oneof(
    family,
    fc.tuple(stem, extension).map((parts) => [parts.join('')]),
  ),
  { maxLength: 3 },
);
const filesNamed = (groups) => [...new Set(groups.flat())].map((name) => ({ name }));

test('any names sort the same in any order, use no file twice, and drop no picture in silence', () => {
  const property = fc.property(names, (groups) => {
    const files = filesNamed(groups);
    const sorted = sortFiles(files);
    expect(sortFiles(files.toReversed())).toEqual(sorted);
    const used = [...sorted.picks.flatMap((pick) => pick.files), ...sorted.audio];
    expect(new Set(used).size).toBe(used.length);
    const dropped = files.filter((file) => /^[^.].*\.(png|jpe?g)$/is.test(file.name) && !used.includes(file));
    expect(sorted.refusals.some((refusal) => refusal.startsWith('Left out'))).toBe(dropped.length > 0);
    for (const { numbers, files: own } of sorted.picks.filter((pick) => pick.numbers)) {
      expect(numbers).toHaveLength(own.length);
      expect(numbers.every((number, at) => Number.isSafeInteger(number) && !(number <= numbers[at - 1]))).toBe(true);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('any name gives a project name that the form takes, a free version name, and a path in its own folder', () => {
  const property = fc.property(names, stem, (groups, folder) => {
    for (const pick of sortFiles(filesNamed(groups)).picks) {
      const { name, type } = namedAfterFolder(pick, folder);
      expect(checkName(suggestName(name)).errors).toEqual({});
      expect(suggestVersionName(name, [{ name: 'v2' }])).toMatch(/^v(?!2$)\d{1,4}$/);
      expect(mediaPath({ id: 'a', projectId: 'p', fileName: name, facts: { type } })).toMatch(
        /^projects\/p\/a\/media\.\w+$/,
      );
    }
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

import fc from 'fast-check';
import { exportFileName } from './fileName';

it.each([
  ['sh010 ball drop', 'sh010 ball drop'],
  ['絵コンテ 🎬', '絵コンテ 🎬'],
  ['../../a/b\\c', 'a b c'],
  ['50% "final"\n#2?', '50 final 2'],
  ['con.cut', 'con cut'],
  [' ... ', 'Untitled'],
])('names an export of %j after %j', (project, expected) => {
  expect(exportFileName([project, 'v3'], '1036.png')).toBe(`${expected}_v3_1036.png`);
});

it('gives one visible path segment that fits any file system', () => {
  const name = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
  const property = fc.property(name, name, (project, version) => {
    const fileName = exportFileName([project, version], '99999999_clean.png');
    expect(fileName).toMatch(/^[^. ][^/\\\p{Cc}\p{Cs}]*\.png$/u);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, { seed: 1 });
});

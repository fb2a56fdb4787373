import fc from 'fast-check';
import { canDropFrame, COMMON_RATES, formatRate, fpsOf, parseRate, sameRate, snapRate } from './rate';

test.each([
  ['24', 24, 1],
  [' 25 fps ', 25, 1],
  ['23.976', 24000, 1001],
  ['23,98', 24000, 1001],
  ['24000/1001', 24000, 1001],
  ['29.97', 30000, 1001],
  ['59.94', 60000, 1001],
  ['119.88', 120000, 1001],
  ['12.5', 25, 2],
  ['0.1', 1, 10],
  ['1000', 1000, 1],
])('"%s" is %d/%d', (text, num, den) => {
  expect(sameRate(parseRate(text), { num, den })).toBe(true);
});

test.each(['', '0', '-24', '0.09', '1001', '24/0', '0/0', '1e2', 'Infinity', '24 25'])('"%s" is no rate', (text) => {
  expect(parseRate(text)).toBeNull();
});

test('the common rates read back from their names', () => {
  const names = COMMON_RATES.map(formatRate);
  expect(names).toEqual(['23.976', '24', '25', '29.97', '30', '50', '59.94', '60']);
  expect(names.map(parseRate)).toEqual(COMMON_RATES);
});

test('any rate reads back from its name, and is close to what was measured', () => {
  const property = fc.property(fc.double({ min: 1, max: 1000, noNaN: true }), (fps) => {
    const rate = snapRate(fps);
    expect(Math.abs(fpsOf(rate) / fps - 1)).toBeLessThan(0.001);
    expect(Math.abs(fpsOf(parseRate(formatRate(rate))) / fpsOf(rate) - 1)).toBeLessThan(0.001);
  });
  fc.assert(property, { seed: 12 });
});

test('only 29.97 and 59.94 can drop frames', () => {
  expect(COMMON_RATES.filter(canDropFrame).map(formatRate)).toEqual(['29.97', '59.94']);
});

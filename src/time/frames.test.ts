import fc from 'fast-check';
import { lastAtMost } from './frames';

test('lastAtMost agrees with a plain search', () => {
  const small = fc.integer({ min: -20, max: 20 });
  const property = fc.property(fc.array(small), small, (values, limit) => {
    values.sort((a, b) => a - b);
    expect(lastAtMost(values.length, (i) => values[i], limit)).toBe(values.findLastIndex((value) => value <= limit));
  });
  fc.assert(property, { seed: 12 });
});

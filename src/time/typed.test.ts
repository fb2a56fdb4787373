import fc from 'fast-check';
import { formatTimecode, framesPerDay, parseTimecode } from './timecode';
import { Timeline } from './timeline';

const rate = fc.constantFrom([1, 10], [24000, 1001], [25, 1], [30000, 1001], [60000, 1001], [1000, 1]);
const mode = fc.record({ rate: rate.map(([num, den]) => ({ num, den })), dropFrame: fc.boolean() });
const digits = fc.tuple(fc.nat(70), fc.nat(3)).map(([value, width]) => String(value).padStart(width, '0'));
const nearTimecode = fc
  .array(fc.tuple(digits, fc.constantFrom(...':::;;.,')), { minLength: 1, maxLength: 5 })
  .map((fields) => fields.flat().slice(0, -1).join(''));
const odd = fc.constantFrom(...'0123456789:;.,-+e \t\n\0', '٣', '５', '−', '9'.repeat(400), 'NaN', 'Infinity');
const typed = fc.oneof(nearTimecode, fc.string({ unit: odd }), fc.string({ unit: 'binary' }));

test('whatever is typed is no timecode, or the very label that it spells', () => {
  let accepted = 0;
  const property = fc.property(typed, mode, (text, current) => {
    const count = parseTimecode(text, current);
    if (count === null) return;
    accepted++;
    expect(count).toBeLessThan(framesPerDay(current));
    const fields = (label) => [0, 0, ...label.trim().split(/\D/).map(Number)].slice(-4);
    expect(fields(formatTimecode(count, current))).toEqual(fields(text));
  });
  fc.assert(property, { seed: 1, numRuns: 5000 });
  expect(accepted).toBeGreaterThan(100);
});

test('whatever is typed finds a frame of the clip, or says what to type', () => {
  const property = fc.property(typed, mode, fc.nat(2000), fc.nat(1e5), (text, current, startFrame, startTimecode) => {
    const timeline = new Timeline({ ...current, startFrame, startTimecode }, 5000);
    for (const found of [timeline.find(text), timeline.findPage(text)]) {
      if ('error' in found) expect(found.error).toMatch(/^(Frames|Pages|Timecode|Type) [\w ,:;]{1,70}\.$/);
      else expect([Number.isInteger(found.index), found.index >= 0, found.index < 5000]).not.toContain(false);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

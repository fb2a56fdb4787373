import fc from 'fast-check';
import Smpte from 'smpte-timecode';
import { formatTimecode, framesPerDay, parseTimecode } from './timecode';

const mode = (num, den, dropFrame = false) => ({ rate: { num, den }, dropFrame });
const MODES = {
  '23.976': mode(24000, 1001),
  '24': mode(24, 1),
  '25': mode(25, 1),
  '29.97': mode(30000, 1001),
  '29.97 DF': mode(30000, 1001, true),
  '30': mode(30, 1),
  '50': mode(50, 1),
  '59.94': mode(60000, 1001),
  '59.94 DF': mode(60000, 1001, true),
  '60': mode(60, 1),
};
const SEEDED = { seed: 12, numRuns: 300 };

test.each([
  ['29.97 DF', 1799, '00:00:59;29'],
  ['29.97 DF', 1800, '00:01:00;02'],
  ['29.97 DF', 2801, '00:01:33;13'],
  ['29.97 DF', 17981, '00:09:59;29'],
  ['29.97 DF', 17982, '00:10:00;00'],
  ['29.97 DF', 107892, '01:00:00;00'],
  ['29.97 DF', 2589407, '23:59:59;29'],
  ['29.97', 1800, '00:01:00:00'],
  ['29.97', 107892, '00:59:56:12'],
  ['29.97', 108000, '01:00:00:00'],
  ['59.94 DF', 3599, '00:00:59;59'],
  ['59.94 DF', 3600, '00:01:00;04'],
  ['59.94 DF', 35964, '00:10:00;00'],
  ['59.94 DF', 215784, '01:00:00;00'],
  ['59.94', 216000, '01:00:00:00'],
  ['23.976', 993, '00:00:41:09'],
  ['23.976', 1440, '00:01:00:00'],
  ['23.976', 86400, '01:00:00:00'],
  ['24', 86400, '01:00:00:00'],
  ['25', 90000, '01:00:00:00'],
  ['30', 108000, '01:00:00:00'],
  ['50', 180000, '01:00:00:00'],
  ['60', 216000, '01:00:00:00'],
])('at %s, frame %d is %s', (name, count, label) => {
  expect(formatTimecode(count, MODES[name])).toBe(label);
  expect(parseTimecode(label, MODES[name])).toBe(count);
});

describe.each(Object.entries(MODES))('at %s', (_, current) => {
  const counts = fc.integer({ min: 0, max: framesPerDay(current) - 1 });

  test('smpte-timecode reads each label as the same frame', () => {
    const { rate, dropFrame } = current;
    const read = (label) => new Smpte(label, [rate.num, rate.den], dropFrame).frameCount;
    fc.assert(
      fc.property(counts, (count) => read(formatTimecode(count, current)) === count),
      SEEDED,
    );
  });

  test('a label reads back, and repeats each day', () => {
    const property = fc.property(counts, fc.integer({ min: -2, max: 2 }), (count, days) => {
      expect(parseTimecode(formatTimecode(count + days * framesPerDay(current), current), current)).toBe(count);
    });
    fc.assert(property, SEEDED);
  });
});

test.each(['29.97 DF', '59.94 DF'])('every frame of eleven minutes at %s has a label of its own, in order', (name) => {
  const counts = Array.from({ length: parseTimecode('11:01:00', MODES[name]) }, (_, count) => count);
  const labels = counts.map((count) => formatTimecode(count, MODES[name]));
  expect(labels.filter((label, count) => parseTimecode(label, MODES[name]) !== count)).toEqual([]);
  expect(labels.filter((label, count) => count > 0 && label <= labels[count - 1])).toEqual([]);
});

test.each([
  ['29.97 DF', '00:01:00;00'],
  ['29.97 DF', '00:01:00;01'],
  ['59.94 DF', '00:01:00;03'],
  ['24', '00:00:00:24'],
  ['24', '00:00:60:00'],
  ['24', '00:60:00:00'],
  ['24', '24:00:00:00'],
  ['24', '1:2:3:4:5'],
  ['24', '-1:00'],
  ['24', '12'],
  ['24', ''],
])('at %s, "%s" is no label', (name, text) => {
  expect(parseTimecode(text, MODES[name])).toBeNull();
});

test.each(['5:12', ' 0.5.12 ', '00;00;05;12', '5,12'])('"%s" is five seconds and twelve frames', (text) => {
  expect(parseTimecode(text, MODES['24'])).toBe(132);
});

test('the drop-frame flag does nothing at a rate that has none', () => {
  expect(formatTimecode(1440, mode(24000, 1001, true))).toBe('00:01:00:00');
});

import fc from 'fast-check';
import { aNote } from '@/notes/tools/testing/aNote';
import { Timeline } from '@/time/timeline';
import { loudestPeak } from './loudestPeak';
import { noteTicks, rangeStretches, WAVE_PITCH, waveLevels } from './marks';
import { indexAt, wholeClip } from './ruler';

const timing = { rate: { num: 25, den: 1 }, dropFrame: false, startFrame: 0, startTimecode: 0 };

it('finds the loudest peak as a plain scan does, while the waveform fills', () => {
  const peaks = new Uint8Array(3000);
  const place = fc.nat(3100);
  const property = fc.property(fc.array(fc.tuple(place, fc.nat(255))), place, place, (spikes, start, end) => {
    const source = peaks.slice();
    for (const [where, level] of spikes) source[where] = level;
    const growing = peaks.slice();
    for (const filled of [0, 700, 1001, 3000]) {
      growing.set(source.subarray(0, filled));
      const expected = Math.max(0, ...growing.subarray(start, end));
      expect(loudestPeak({ peaks: growing, filled, peaksPerSecond: 100 }, start, end)).toBe(expected);
    }
  });
  fc.assert(property, { seed: 1 });
});

it('starts a beep at one second on that frame', () => {
  const peaks = new Uint8Array(400).fill(255, 200, 210);
  const ruler = { frameCount: 50, width: 300, start: 20, span: 10 };
  const levels = waveLevels(ruler, { peaks, filled: 400, peaksPerSecond: 200 }, new Timeline(timing, 50));
  expect(indexAt(ruler, (levels.indexOf(1) + 0.5) * WAVE_PITCH)).toBe(25);
});

it('places ticks by label, and spans a range', () => {
  const notes = [aNote({ index: 1 }), aNote({ index: 4, lastIndex: 6, label: 3 }), aNote({ index: 50 })];
  const ticks = noteTicks({ frameCount: 100, width: 80, start: 0, span: 8 }, notes);
  expect(ticks).toEqual([[[15, 15]], [], [], [[45, 65]], []]);
});

it('joins 10,000 notes into no more ticks than the bar has points', () => {
  const notes = Array.from({ length: 10_000 }, (_, i) => aNote({ index: i * 17 }));
  expect(noteTicks(wholeClip(172_800, 800), notes)[0]).toEqual([[expect.closeTo(0, 0), expect.closeTo(787, 0)]]);
});

it('covers whole frames with a range, and cuts it at the ends of the bar', () => {
  const ranges = [
    { first: 0, last: 5 },
    { first: 8, last: 11 },
    { first: 14, last: 90 },
  ];
  expect(rangeStretches({ frameCount: 100, width: 80, start: 10, span: 8 }, ranges)).toEqual([
    [0, 20],
    [40, 80],
  ]);
});

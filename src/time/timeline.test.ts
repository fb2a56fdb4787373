import fc from 'fast-check';
import { COMMON_RATES } from './rate';
import { Timeline } from './timeline';

const SEEDED = { seed: 12, numRuns: 300 };
const NTSC = { num: 30000, den: 1001 };
const timeline = (timing = {}, frameCount = 200_000, positions = undefined) =>
  new Timeline(
    { rate: { num: 24, den: 1 }, dropFrame: false, startFrame: 0, startTimecode: 0, ...timing },
    frameCount,
    positions,
  );

test('index 15 at 29.97 is not lost to float seconds', () => {
  expect(timeline({ rate: NTSC }).indexAt((15 * 1001) / 30000)).toBe(15);
});

test('a pause at 0.430 s and 25 fps names index 10, not the next', () => {
  expect(timeline({ rate: { num: 25, den: 1 } }).indexAt(0.43)).toBe(10);
});

test.each([0, 1, 1001, 864000])('start frame %d changes the number alone', (startFrame) => {
  const clip = timeline({ startFrame });
  expect(clip.numberOf(9)).toBe(startFrame + 9);
  expect(clip.find(String(startFrame + 9))).toEqual({ index: 9 });
  expect(clip.timecodeOf(9)).toBe('00:00:00:09');
});

test('drop-frame follows the flag, not the rate', () => {
  expect(timeline({ rate: NTSC, startTimecode: 1740 }).timecodeOf(60)).toBe('00:01:00:00');
  expect(timeline({ rate: NTSC, startTimecode: 1740, dropFrame: true }).timecodeOf(60)).toBe('00:01:00;02');
});

test('timecode counts from the clip’s start timecode', () => {
  expect(timeline({ rate: NTSC, dropFrame: true, startTimecode: 107832 }).timecodeOf(60)).toBe('01:00:00;00');
  expect(timeline().timecodeOf(48)).toBe('00:00:02:00');
  expect(timeline({ startTimecode: 86400 }).timecodeOf(48)).toBe('01:00:02:00');
});

test('timecode does not drift at 23.976', () => {
  expect(timeline({ rate: { num: 24000, den: 1001 } }).timecodeOf(129600)).toBe('01:30:00:00');
});

test('a clip that runs past midnight is found by its wrapped timecode', () => {
  expect(timeline({ startTimecode: 24 * 86400 - 10 }, 48).find('00:00:00:05')).toEqual({ index: 15 });
});

test('a frame number with its thousands set off is not taken for seconds and frames', () => {
  const clip = timeline({ startFrame: 1001 }, 48);
  expect(['1,010', '1.010', '1.10'].map((text) => clip.find(text))).toEqual([9, 9, 34].map((index) => ({ index })));
});

test('times outside the clip name its ends', () => {
  expect([-1, 2, 99].map((seconds) => timeline({}, 48).indexAt(seconds))).toEqual([0, 47, 47]);
});

test.each([
  ['1000', 'Frames run from 1001 to 1048.'],
  ['1049', 'Frames run from 1001 to 1048.'],
  ['00:00:02:00', 'Timecode runs from 00:00:00:00 to 00:00:01:23.'],
  ['end', 'Type a frame number, or a timecode such as 00:00:01:23.'],
])('"%s" is refused with what would do', (text, error) => {
  expect(timeline({ startFrame: 1001 }, 48).find(text)).toEqual({ error });
});

test('each frame is found again by its number, its timecode and any time within it', () => {
  const timings = fc.record({
    rate: fc.constantFrom(...COMMON_RATES),
    dropFrame: fc.boolean(),
    startFrame: fc.nat(1_000_000),
    startTimecode: fc.nat(2_000_000),
  });
  const property = fc.property(timings, fc.nat(199_999), (timing, index) => {
    const clip = timeline(timing);
    expect(clip.find(String(clip.numberOf(index)))).toEqual({ index });
    expect(clip.find(clip.timecodeOf(index))).toEqual({ index });
    expect(clip.indexAt(clip.secondsOf(index))).toBe(index);
    expect(clip.indexAt(clip.secondsOf(index + 1) - 1e-5)).toBe(index);
  });
  fc.assert(property, SEEDED);
});

test('at a variable rate, each picture has its own time, and its timecode leads to a picture with that timecode', () => {
  const lengths = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1, maxLength: 30 });
  const property = fc.property(lengths, (eighths) => {
    const positions = [0];
    for (const length of eighths) positions.push(positions.at(-1) + length / 8);
    const clip = timeline({}, eighths.length, positions);
    eighths.forEach((_, index) => {
      expect(clip.indexAt(clip.secondsOf(index))).toBe(index);
      expect(clip.timecodeOf(clip.find(clip.timecodeOf(index)).index)).toBe(clip.timecodeOf(index));
    });
  });
  fc.assert(property, SEEDED);
});

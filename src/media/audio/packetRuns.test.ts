import { packetRuns } from './packetRuns';

const packets = (...durations) =>
  durations.map((duration, i) => ({ timestamp: durations.slice(0, i).reduce((a, b) => a + b, 0), duration }));

test('a packet that is stretched over a gap ends its run', () => {
  expect(packetRuns(packets(4, 1, 1, 1), 'aac')).toEqual([
    { first: 0, last: 0, start: 0, end: 1 },
    { first: 1, last: 3, start: 4, end: 7 },
  ]);
});

test('a last packet that is cut short still decodes whole', () => {
  expect(packetRuns(packets(1, 1, 0.25), 'aac')).toEqual([{ first: 0, last: 2, start: 0, end: 3 }]);
});

test('packets of PCM may have any length', () => {
  expect(packetRuns(packets(1, 1, 4, 0.25), 'pcm-s16')).toEqual([{ first: 0, last: 3, start: 0, end: 6.25 }]);
});

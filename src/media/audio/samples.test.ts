import { mixInto } from './samples';

const stereo = (length) => [new Float32Array(length), new Float32Array(length)];

test('the centre of 5.1 is heard on both sides, and its bass channel on neither', () => {
  const target = stereo(1);
  mixInto(
    target,
    [0, 0, 0.5, 1, 0, 0].map((level) => Float32Array.of(level)),
    0,
  );
  for (const [level] of target) expect(level).toBeCloseTo(0.354, 3);
});

test('a source is cut at both ends of its target', () => {
  const target = stereo(2);
  mixInto(target, [Float32Array.of(1, 2, 3, 4)], -1);
  expect(target.map((levels) => [...levels].join())).toEqual(['2,3', '2,3']);
});

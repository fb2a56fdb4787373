import { probeSequence } from './probeSequence';

/** Each name is the picture's size, or "broken". */
const stills = {
  async measure({ name }) {
    const [width, height] = name.split(/[x.]/).map(Number);
    if (!width) throw new Error('It is damaged.');
    return { width, height };
  },
  jpeg: async () => Uint8Array.of(1),
};
const file = (name) => ({ name: `${name}.png`, size: 4, location: name, read: async () => new Uint8Array(4) });
const probe = (names, numbers?) =>
  probeSequence({ type: 'sequence', name: 'a', files: names.map(file), numbers }, stills);

test('neither a slate nor a broken first picture sets the size', async () => {
  expect((await probe(['4x3', '16x9', '16x9'])).facts).toMatchObject({ width: 16, height: 9, frameCount: 3 });
  expect((await probe(['broken', '16x9'])).facts).toMatchObject({ width: 16, height: 9, frameCount: 2 });
});

test('the same files with other gaps are other media', async () => {
  const names = ['16x9', '16x9', '16x9'];
  const [one, other] = [await probe(names, [1, 2, 4]), await probe(names, [1, 3, 4])];
  expect(one.facts).toMatchObject({ firstNumber: 1, frameCount: 4, gaps: [{ first: 2, last: 2 }] });
  expect(one.facts.fingerprint).not.toBe(other.facts.fingerprint);
});

test('what cannot be reviewed is refused with its cause', async () => {
  await expect(probe(['broken', 'broken'])).rejects.toThrow('Cannot decode this file. “broken.png”: It is damaged.');
  await expect(probe(['20000x9'])).rejects.toThrow('over 16384 pixels');
  await expect(probe(['16x9', '16x9', '16x9'], [1, 2, 900_000])).rejects.toThrow('the limit is 200000');
});

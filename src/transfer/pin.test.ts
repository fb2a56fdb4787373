import fc from 'fast-check';
import { asAttachment, shownName } from './fileNames';
import { newPin } from './pin';

test('every PIN is equally likely, and none repeats the last', () => {
  let next = 0;
  const counting = () => Uint8Array.of((next >> 8) & 255, next++ & 255);
  const counts = new Map();
  while (next < 60_000) {
    const pin = newPin(counting, '0042');
    counts.set(pin, (counts.get(pin) ?? 0) + 1);
  }
  expect(counts.size).toBe(9999);
  expect(counts.has('0042')).toBe(false);
  expect(new Set(counts.values())).toEqual(new Set([6]));
  expect(newPin(counting, null)).toBe('0000');
});

test('no name keeps a folder or breaks its header', () => {
  const names = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'./\\"\r\n;a%\ud800') }));
  fc.assert(
    fc.property(names, (name) => {
      expect(shownName(name)).not.toMatch(/[/\\]|^\.*$/);
      const [, encoded] = /^attachment; filename="[\w .()-]+"; filename\*=UTF-8''([\w.!~%-]+)$/.exec(
        asAttachment(name),
      );
      expect(decodeURIComponent(encoded)).toBe(shownName(name));
    }),
    { seed: 1 },
  );
});

import fc from 'fast-check';
import type { FontData } from './pdfFont';
import { clustersOf, visualOrder, wordsOf } from './scripts';
import { Typesetter } from './typesetter';

const glyphs = Object.fromEntries([...'abc .…'].map((character) => [character, [1, 1000]]));
const font = { glyphs } as unknown as FontData;
const type = new Typesetter({ regular: font, bold: font, mono: font }, { measure: (line) => clustersOf(line).length });
const style = { font: 'regular', size: 1, color: '#000000' } as const;
const wrap = (text: string, width: number) => type.wrap(text, style, width).map((line) => line.text);

test('wrapping loses nothing, and no line is too wide', () => {
  const unit = fc.constantFrom('a', 'b', 'c', ' ', '\n', '絵', '。', 'स्थि', '👨‍👩‍👧', 'م', '\u0007');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 80, size: 'max' }), fc.integer({ min: 2, max: 20 }), (text, width) => {
      const lines = wrap(text, width);
      expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      for (const line of lines) expect(type.widthOf(line, style)).toBeLessThan(width + 0.001);
    }),
    { seed: 1 },
  );
});

test('lines break between words, and keep the breaks that were typed', () => {
  expect(wrap('aa bb cc\r\n\nabcabcabc', 5)).toEqual(['aa bb', 'cc', '', 'abcab', 'cabc']);
  expect(wrap('a\vb\fc\u0085a\u2028b', 9)).toEqual(['a', 'b', 'c', 'a', 'b']);
  expect(type.shorten('aa bb cc', style, 6).text).toBe('aa bb…');
});

test('what is read as one character is never split', () => {
  expect(clustersOf('स्थिति🇯🇵🇫🇷👍🏽👨‍👩‍👧')).toEqual(['स्थि', 'ति', '🇯🇵', '🇫🇷', '👍🏽', '👨‍👩‍👧']);
  expect(wordsOf('「絵」です。ok go')).toEqual(['「絵」', 'で', 'す。', 'ok ', 'go']);
});

test('hidden text runs left to right, with numbers and Latin words unturned', () => {
  expect(visualOrder('אב 12 ab גד', true)).toBe('דג 12 ab בא');
  expect(visualOrder('see אב גד now', false)).toBe('see דג בא now');
});

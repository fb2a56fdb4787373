import { chordOf, keyOf } from './chord';

test.each([
  [' ', {}, 'Space'],
  ['j', {}, 'J'],
  ['J', {}, 'J'],
  ['F', { shiftKey: true }, 'Shift+F'],
  ['ArrowLeft', { shiftKey: true }, 'Shift+ArrowLeft'],
  ['ArrowLeft', { altKey: true }, 'Alt+ArrowLeft'],
  ['z', { metaKey: true, shiftKey: true }, 'Mod+Shift+Z'],
  ['z', { ctrlKey: true }, 'Mod+Z'],
  ['?', { shiftKey: true }, '?'],
  ['1', { shiftKey: true }, '1'],
  ['1', { ctrlKey: true }, 'Mod+1'],
  ['\\', { ctrlKey: true, altKey: true }, '\\'],
])('%j with %j is %s', (key, modifiers, chord) => {
  expect(chordOf(key, modifiers)).toBe(chord);
});

test.each([
  ['KeyY', 'z', 'z'],
  ['KeyZ', '', 'Z'],
  ['KeyZ', '\u001a', 'Z'],
  ['KeyJ', 'о', 'J'],
  ['Digit1', null, '1'],
  ['Slash', '?', '?'],
  ['ArrowLeft', 'UIKeyInputLeftArrow', 'ArrowLeft'],
])('a phone’s %s typing %j is the key %s', (position, character, key) => {
  expect(keyOf(position, character)).toBe(key);
});

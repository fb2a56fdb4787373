interface Modifiers {
  shiftKey?: boolean;
  ctrlKey?: boolean;
  altKey?: boolean;
  metaKey?: boolean;
}

/** `key` is as in `KeyboardEvent.key`. */
export function chordOf(key: string, { shiftKey, ctrlKey, altKey, metaKey }: Modifiers): string {
  const name = key === ' ' ? 'Space' : key.length === 1 ? key.toUpperCase() : key;
  // Keyboard layouts need Shift or AltGr (Ctrl with Alt) to type symbols and digits, so there they are no modifiers.
  const symbol = name.length === 1 && name === name.toLowerCase();
  const mod = metaKey || (ctrlKey && !(symbol && altKey));
  return [mod && 'Mod', altKey && !symbol && 'Alt', shiftKey && !symbol && 'Shift', name].filter(Boolean).join('+');
}

/**
 * The `KeyboardEvent.key` of a press that a phone reports by position ("KeyZ") and by the text that it types. That text
 * is empty or a control character under Ctrl, and a constant's name for the arrows on iOS.
 */
export function keyOf(position: string, character: string | null | undefined): string {
  return character && /^[ -~]$/.test(character) ? character : position.replace(/^(Key|Digit)/, '');
}

/** Rightwards and downwards, in points. */
export const POINTER_MOVES: Readonly<Partial<Record<string, readonly [number, number]>>> = {
  ArrowLeft: [-16, 0],
  ArrowRight: [16, 0],
  ArrowUp: [0, -16],
  ArrowDown: [0, 16],
  'Shift+ArrowLeft': [-2, 0],
  'Shift+ArrowRight': [2, 0],
  'Shift+ArrowUp': [0, -2],
  'Shift+ArrowDown': [0, 2],
};

/** While the keyboard's pointer shows, these keys are its own and run no command. */
export const POINTER_KEYS: readonly string[] = [...Object.keys(POINTER_MOVES), 'Enter', 'Escape'];

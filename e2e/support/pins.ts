import type { Picture } from './pictures';

/** The middle and width, in pixels, of the one open red pin in a picture; null when there is none. */
export function redPinIn({ width, rgb }: Picture) {
  const xs: number[] = [];
  const ys: number[] = [];
  for (let i = 0; i < rgb.length / 3; i++) {
    if (rgb[i * 3] !== 0xf2 || rgb[i * 3 + 1] !== 0x55 || rgb[i * 3 + 2] !== 0x5a) continue;
    xs.push(i % width);
    ys.push(Math.floor(i / width));
  }
  if (xs.length < 50) return null;
  const middle = (values: number[]) => (Math.min(...values) + Math.max(...values) + 1) / 2;
  return { x: middle(xs), y: middle(ys), width: Math.max(...xs) - Math.min(...xs) + 1 };
}

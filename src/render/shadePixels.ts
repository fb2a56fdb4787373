import { FULL_WEIGHT, GHOST, OPAQUE, type GhostLook, type Look, type Rgb } from './look';

// One number a pixel: red in the lowest byte, then green, blue and alpha. Each step is a loop of its own, to stay tight.

const ALPHA = 0xff << 24;
const SAME_LEVELS = Uint8Array.from({ length: 256 }, (_, level) => level);

function subtract(pixels: Int32Array, others: Int32Array, gain: number): void {
  const levels = Uint8Array.from({ length: 511 }, (_, at) => Math.min(255, Math.abs(at - 255) * gain));
  for (let i = 0; i < pixels.length; i++) {
    const a = pixels[i];
    const b = others[i];
    const red = levels[255 + (a & 255) - (b & 255)];
    const green = levels[255 + ((a >> 8) & 255) - ((b >> 8) & 255)];
    const blue = levels[255 + ((a >> 16) & 255) - ((b >> 16) & 255)];
    pixels[i] = ALPHA | (blue << 16) | (green << 8) | red;
  }
}

function mix(pixels: Int32Array, [red, green, blue]: Rgb, curve: Uint8Array): void {
  const grays = Int32Array.from(curve, (level) => ALPHA | (level * 0x010101));
  const half = FULL_WEIGHT / 2;
  for (let i = 0; i < pixels.length; i++) {
    const pixel = pixels[i];
    pixels[i] = grays[(red * (pixel & 255) + green * ((pixel >> 8) & 255) + blue * ((pixel >> 16) & 255) + half) >> 16];
  }
}

function bend(pixels: Int32Array, curve: Uint8Array): void {
  for (let i = 0; i < pixels.length; i++) {
    const pixel = pixels[i];
    pixels[i] = ALPHA | (curve[(pixel >> 16) & 255] << 16) | (curve[(pixel >> 8) & 255] << 8) | curve[pixel & 255];
  }
}

function gap(a: number, b: number): number {
  return Math.max(
    Math.abs((a & 255) - (b & 255)),
    Math.abs(((a >> 8) & 255) - ((b >> 8) & 255)),
    Math.abs(((a >> 16) & 255) - ((b >> 16) & 255)),
  );
}

function haunt(pixels: Int32Array, frame: Int32Array, ghost: Int32Array, opposite: Int32Array, look: GhostLook): void {
  const [{ noise, rise }, { opacity }, [red, green, blue]] = [GHOST, look, look.tint];
  for (let i = 0; i < pixels.length; i++) {
    if (ghost[i] === frame[i]) continue;
    const fromFrame = gap(ghost[i], frame[i]);
    if (fromFrame <= noise) continue;
    const beyond = Math.max(0, Math.min(fromFrame, gap(ghost[i], opposite[i])) - noise);
    const cover = (Math.min(OPAQUE, beyond * rise) * opacity) >> 8;
    const kept = OPAQUE - cover;
    const pixel = pixels[i];
    pixels[i] =
      ALPHA |
      (((((pixel >> 16) & 255) * kept + blue * cover) >> 8) << 16) |
      (((((pixel >> 8) & 255) * kept + green * cover) >> 8) << 8) |
      (((pixel & 255) * kept + red * cover) >> 8);
  }
}

/** Applies a look to opaque pictures of one size. The result replaces the first. */
export function shadePixels({ gain, weights, curve, ghosts }: Look, [pixels, ...others]: readonly Int32Array[]): void {
  const frame = ghosts.length > 0 ? pixels.slice() : pixels;
  if (gain !== null) subtract(pixels, others.shift()!, gain);
  if (weights) mix(pixels, weights, curve ?? SAME_LEVELS);
  else if (curve) bend(pixels, curve);
  ghosts.forEach((ghost, at) =>
    haunt(pixels, frame, others[at], ghost.opposite === null ? frame : others[ghost.opposite], ghost),
  );
}

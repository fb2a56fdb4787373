import type { Size } from '@/notes/geometry';

export interface Ball {
  x: number;
  y: number;
  radius: number;
  shaded?: boolean;
}

/** Where a ball that bounces across the frame is, in pixels. */
export function bounce({ width, height }: Size, index: number, frames: number) {
  const time = index / frames;
  return { x: width * (0.12 + 0.76 * time), y: height * (0.8 - 0.6 * Math.abs(Math.sin(0.6 + time * 2.5 * Math.PI))) };
}

/** A copy of the RGBA background with a smooth-edged orange ball on it. */
export function withBall(background: Uint8Array, { width, height }: Size, { x, y, radius, shaded }: Ball): Uint8Array {
  const rgba = Uint8Array.from(background);
  for (let row = Math.max(0, Math.floor(y - radius - 1)); row < Math.min(height, y + radius + 1); row++) {
    for (let column = Math.max(0, Math.floor(x - radius - 1)); column < Math.min(width, x + radius + 1); column++) {
      const [dx, dy] = [column + 0.5 - x, row + 0.5 - y];
      const cover = Math.min(1, Math.max(0, radius + 0.5 - Math.hypot(dx, dy)));
      const light = shaded ? 1 - 0.45 * Math.hypot(dx / radius + 0.35, dy / radius + 0.35) : 1;
      [250, 110, 30].forEach((level, channel) => {
        const at = (row * width + column) * 4 + channel;
        rgba[at] += cover * (level * light - rgba[at]);
      });
    }
  }
  return rgba;
}

import { getStroke } from 'perfect-freehand';
import { boxAround, type Rect } from '@/notes/frameRect';
import type { Size } from '@/notes/geometry';
import type { Drawing, InkPoint } from '@/notes/records';

/** The shape to fill for a stroke, on a picture of `size` units. It serves at any zoom. */
export interface StrokeOutline {
  size: Size;
  svg: string;
  bounds: Rect;
}

/** The line's width at half pressure, in the outline's units, which are fine enough to be whole numbers. */
const NIB = 40;
/** The width runs from 1 − this to 1 + this times the nib's, as pressure goes from none to full. */
const THINNING = 0.7;
const MOST_STEPS = 24;
/** The cosine of the sharpest turn that is rounded. A sharper one is a corner. */
const CORNER = 0.4;

type Sample = [x: number, y: number, pressure: number];

function heading(from: Sample, to: Sample): [number, number] {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]) || 1;
  return [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
}

/** A quick hand leaves samples far apart. This adds more, on a curve that passes through them all. */
function curveThrough(samples: Sample[]): Sample[] {
  const curve = samples.slice(0, 1);
  for (let i = 1; i < samples.length; i++) {
    const [from, to] = [samples[i - 1], samples[i]];
    const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
    const steps = Math.min(MOST_STEPS, Math.round(length / (2 * NIB)));
    if (steps > 1) {
      const own = heading(from, to);
      const bend = (other: number[]): number[] =>
        other[0] * own[0] + other[1] * own[1] < CORNER ? [0, 0] : [(other[0] - own[0]) / 2, (other[1] - own[1]) / 2];
      const start = bend(heading(samples[i - 2] ?? from, from));
      const end = bend(heading(to, samples[i + 1] ?? to));
      for (let step = 1; step < steps; step++) {
        const t = step / steps;
        const along = (axis: number): number => from[axis] + (to[axis] - from[axis]) * t;
        const aside = (axis: number): number => length * t * (1 - t) * (start[axis] * (1 - t) - end[axis] * t);
        curve.push([along(0) + aside(0), along(1) + aside(1), along(2)]);
      }
    }
    curve.push(to);
  }
  return curve;
}

function trace(points: readonly InkPoint[], size: Size): StrokeOutline {
  const curve = curveThrough(points.map(({ x, y, p }) => [x * size.width, y * size.height, p]));
  // Given fewer than three samples, the library drops their pressure.
  const last = curve[curve.length - 1];
  const options = { size: NIB, thinning: THINNING, streamline: 0, simulatePressure: false, last: true };
  const rim = getStroke([...curve, last, last], options).map(([x, y]) => ({ x: Math.round(x), y: Math.round(y) }));
  const between = (i: number): string => {
    const [a, b] = [rim[i], rim[(i + 1) % rim.length]];
    return `${(a.x + b.x) / 2} ${(a.y + b.y) / 2}`;
  };
  const curves = rim.map(({ x, y }, i) => `Q${x} ${y} ${between(i)}`).join('');
  return { size, svg: `M${between(rim.length - 1)}${curves}Z`, bounds: boxAround(rim) };
}

const traced = new WeakMap<readonly InkPoint[], StrokeOutline>();

export function strokeOutline({ points, width }: Pick<Drawing, 'points' | 'width'>, picture: Size): StrokeOutline {
  const units = NIB / Math.max(width, 1e-4) / Math.max(picture.width, picture.height);
  const size = { width: picture.width * units, height: picture.height * units };
  let outline = traced.get(points);
  if (outline?.size.width !== size.width || outline.size.height !== size.height) {
    outline = trace(points, size);
    traced.set(points, outline);
  }
  return outline;
}

import type { ScreenPoint } from '@/notes/geometry';
import { clamp } from '@/time/frames';
import { eachOf, type Work } from '../slices';
import type { Patch } from './patch';

/** The error at a whole number of samples from an area's centre. It may stop counting at `ceiling`. */
export type ErrorAt = (x: number, y: number, ceiling?: number) => number;

/** The look of the tapped thing. */
export interface Template {
  readonly patch: Patch;
  /** Whether the patch shows a thing at all. */
  readonly isThing: boolean;
  /** The area has the patch's pitch. */
  errorsIn(area: Patch): ErrorAt;
}

export interface Sighting {
  place: ScreenPoint;
  /** 0 for a perfect match, and about 0.5 where the thing is absent. */
  error: number;
}

/** The best place in an area. `farCost` is added at its edge, so that the nearer of two twins wins. */
export function* search(template: Template, area: Patch, farCost: number): Work<Sighting> {
  const errorAt = template.errorsIn(area);
  const range = area.reach - template.patch.reach - 1;
  let best = { x: 0, y: 0, cost: errorAt(0, 0) };
  const searchRow = (count: number): void => {
    const y = count % 2 === 0 ? count / 2 : -(count + 1) / 2;
    for (let x = -range; x <= range; x++) {
      const far = (farCost * Math.sqrt(x * x + y * y)) / range;
      const cost = far + errorAt(x, y, best.cost - far);
      if (cost < best.cost) best = { x, y, cost };
    }
  };
  yield* eachOf(2 * range + 1, searchRow, 1);
  const error = errorAt(best.x, best.y);
  // Absolute errors rise in a V around the true place, whose tip lies between the samples.
  const tip = (dx: number, dy: number): number => {
    const [less, more] = [-1, 1].map((way) => errorAt(best.x + way * dx, best.y + way * dy));
    const rise = Math.max(less, more) - error;
    return rise > 0 ? clamp((less - more) / (2 * rise), -0.5, 0.5) : 0;
  };
  const { centre, pitch } = area;
  return { place: { x: centre.x + (best.x + tip(1, 0)) * pitch, y: centre.y + (best.y + tip(0, 1)) * pitch }, error };
}

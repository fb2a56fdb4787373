import { distance } from '../frameRect';
import type { ScreenPoint } from '../geometry';

/** Raw input. An id names one finger, pen or mouse from its `down` to its `up` or `cancel`. */
export interface PointerSink {
  down(id: number, at: ScreenPoint): void;
  move(id: number, at: ScreenPoint): void;
  up(id: number, at: ScreenPoint): void;
  cancel(id: number): void;
}

/** What one pointer does while it is down. Exactly one of `release` and `cancel` ends it. */
export interface Press {
  move(at: ScreenPoint): void;
  release(at: ScreenPoint): void;
  cancel(): void;
}

/** What lay under `from` should now lie under `to`, enlarged by `factor`. */
export interface Pinch {
  from: ScreenPoint;
  to: ScreenPoint;
  factor: number;
}

/** In points. Fingers nearer than this give no usable ratio. */
const NARROWEST_PINCH = 8;

function grip([a, b = a]: Iterable<ScreenPoint>): { middle: ScreenPoint; spread: number } {
  return { middle: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }, spread: Math.max(distance(a, b), NARROWEST_PINCH) };
}

/** A lone pointer presses. A second one cancels that press, and they pinch until the last has lifted. */
export function routePointers(to: { press(at: ScreenPoint): Press; pinch(pinch: Pinch): void }): PointerSink {
  const pointers = new Map<number, ScreenPoint>();
  let press: Press | null = null;

  function takePress(): Press | null {
    const taken = press;
    press = null;
    return taken;
  }

  return {
    down(id, at) {
      pointers.set(id, at);
      takePress()?.cancel();
      if (pointers.size === 1) press = to.press(at);
    },
    move(id, at) {
      if (!pointers.has(id)) return;
      const before = grip(pointers.values());
      pointers.set(id, at);
      if (press) return press.move(at);
      const after = grip(pointers.values());
      to.pinch({ from: before.middle, to: after.middle, factor: after.spread / before.spread });
    },
    up(id, at) {
      if (pointers.delete(id)) takePress()?.release(at);
    },
    cancel(id) {
      if (pointers.delete(id)) takePress()?.cancel();
    },
  };
}

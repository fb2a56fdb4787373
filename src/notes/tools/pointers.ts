import { distance } from '../frameRect';
import type { ScreenPoint } from '../geometry';

/** What touches the screen. A `palm` is a touch too broad for a finger; `grab` is a mouse's middle button. */
export type ContactKind = 'touch' | 'palm' | 'pen' | 'eraser' | 'mouse' | 'grab';

/** A pointer's place, with whatever else the platform knows. */
export interface Contact extends ScreenPoint {
  /** 'touch' unless given. */
  kind?: ContactKind;
  /** A pen's, 0–1. */
  pressure?: number;
  /** In milliseconds. */
  time?: number;
  /** The places that it passed since its last event, oldest first. Pens report faster than screens refresh. */
  passed?: readonly Contact[];
}

/** Raw input. An id names one finger, pen or mouse from its `down` to its `up` or `cancel`. */
export interface PointerSink {
  down(id: number, at: Contact): void;
  move(id: number, at: Contact): void;
  up(id: number, at: Contact): void;
  cancel(id: number): void;
}

/** What one pointer does while it is down. Exactly one of `release` and `cancel` ends it. */
export interface Press {
  /** Whether cancelling would throw the user's work away. */
  marks?: boolean;
  move(at: Contact): void;
  release(at: Contact): void;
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

export interface Grip {
  middle: ScreenPoint;
  spread: number;
}

export function grip([a, b = a]: Iterable<ScreenPoint>): Grip {
  return { middle: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }, spread: Math.max(distance(a, b), NARROWEST_PINCH) };
}

export function pinchBetween(before: Grip, after: Grip): Pinch {
  return { from: before.middle, to: after.middle, factor: after.spread / before.spread };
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
      if (at.kind === 'palm') return;
      pointers.set(id, at);
      takePress()?.cancel();
      if (pointers.size === 1) press = to.press(at);
    },
    move(id, at) {
      if (!pointers.has(id)) return;
      const before = grip(pointers.values());
      pointers.set(id, at);
      if (press) return press.move(at);
      to.pinch(pinchBetween(before, grip(pointers.values())));
    },
    up(id, at) {
      if (pointers.delete(id)) takePress()?.release(at);
    },
    cancel(id) {
      if (pointers.delete(id)) takePress()?.cancel();
    },
  };
}

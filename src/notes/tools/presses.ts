import { clamp } from '@/time/frames';
import { distance, toPicture, toScreen } from '../frameRect';
import type { PicturePoint, ScreenPoint } from '../geometry';
import type { PinnedNote } from '../pins';
import type { Press } from './pointers';
import type { ToolHost } from './tool';

/** In points: how far a tap may wander before it is a drag. */
const TAP_SLOP = 6;

function tapOrDrag(start: ScreenPoint, tap: () => void, drag: Press): Press {
  let dragging = false;
  const isDrag = (at: ScreenPoint): boolean => (dragging ||= distance(start, at) > TAP_SLOP);
  return {
    move(at) {
      if (isDrag(at)) drag.move(at);
    },
    release: (at) => (isDrag(at) ? drag.release(at) : tap()),
    cancel: drag.cancel,
  };
}

/** The nearest pin within `reach` points; of two on one spot, the topmost. */
export function pinNear(host: ToolHost, at: ScreenPoint, reach: number): PinnedNote | null {
  let nearest: PinnedNote | null = null;
  let least = reach;
  for (const pin of host.pins()) {
    const away = distance(at, toScreen(pin.pinAt, host.frame()));
    if (away <= least) [nearest, least] = [pin, away];
  }
  return nearest;
}

/** A tap writes the pin's note; a drag moves the pin, as one edit, and never off the picture. */
export function pressPin(host: ToolHost, pin: PinnedNote, start: ScreenPoint): Press {
  const grabbed = toPicture(start, host.frame());
  function placeFor(at: ScreenPoint): PicturePoint {
    const { x, y } = toPicture(at, host.frame());
    return { x: clamp(pin.pinAt.x + x - grabbed.x, 0, 1), y: clamp(pin.pinAt.y + y - grabbed.y, 0, 1) };
  }
  return tapOrDrag(start, () => host.write(pin.id), {
    move: (at) => host.holdPin({ noteId: pin.id, at: placeFor(at) }),
    release(at) {
      host.movePin(pin.id, placeFor(at));
      host.holdPin(null);
    },
    cancel: () => host.holdPin(null),
  });
}

/** A drag pans the picture. */
export function pressPicture(host: ToolHost, start: ScreenPoint, tap: () => void): Press {
  let last = start;
  function pan(at: ScreenPoint): void {
    host.pan(last, at);
    last = at;
  }
  return tapOrDrag(start, tap, { move: pan, release: pan, cancel: () => {} });
}

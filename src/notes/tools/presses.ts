import { withPoints } from '../arcs';
import { distance, ontoPicture, toPicture, toScreen } from '../frameRect';
import type { PicturePoint, ScreenPoint } from '../geometry';
import { movePin } from '../noteRules';
import type { PinnedNote } from '../pins';
import type { Arc, ArcPoint, Edit, MarkupRecord } from '../records';
import type { Press } from './pointers';
import type { ToolHost } from './tool';

/** In points: how far a tap may wander before it is a drag. */
export const TAP_SLOP = 6;

export function putting(record: MarkupRecord): Edit {
  return { put: [record], remove: [] };
}

export function tapOrDrag(start: ScreenPoint, tap: () => void, drag: Press): Press {
  let dragging = false;
  const isDrag = (at: ScreenPoint): boolean => (dragging ||= distance(start, at) > TAP_SLOP);
  return {
    marks: drag.marks,
    move(at) {
      if (isDrag(at)) drag.move(at);
    },
    release: (at) => (isDrag(at) ? drag.release(at) : tap()),
    cancel: drag.cancel,
  };
}

/** Shows the edit that the pointer's place gives, and stores it on release. Null is no edit. */
export function editingDrag(host: ToolHost, editAt: (at: ScreenPoint) => Edit | null): Press {
  return {
    move: (at) => host.preview(editAt(at)),
    release(at) {
      const edit = editAt(at);
      if (edit) host.apply(edit);
      else host.preview(null);
    },
    cancel: () => host.preview(null),
  };
}

/** Carries a point by as much as the pointer moves, and never off the picture. */
export function carry(
  host: ToolHost,
  point: PicturePoint,
  start: ScreenPoint,
  editFor: (to: PicturePoint) => Edit | null,
): Press {
  const from = toScreen(point, host.frame());
  return editingDrag(host, ({ x, y }) =>
    editFor(ontoPicture({ x: from.x + x - start.x, y: from.y + y - start.y }, host.frame())),
  );
}

/** A tap writes the pin's note; a drag moves the pin. */
export function pressPin(host: ToolHost, pin: PinnedNote, start: ScreenPoint): Press {
  const drag = carry(host, pin.pinAt, start, (to) => {
    // The note may have been edited or undone while its pin was held.
    const note = host.marks().pins.find(({ id }) => id === pin.id);
    return note ? movePin(note, to) : null;
  });
  return tapOrDrag(start, () => host.write(pin.id), drag);
}

export function carryArcPoint(host: ToolHost, arc: Arc, point: ArcPoint, start: ScreenPoint): Press {
  return carry(host, point, start, (to) => putting(withPoints(arc, [{ ...to, index: point.index }])));
}

export function panning(host: Pick<ToolHost, 'pan'>, start: ScreenPoint): Press {
  let last = start;
  function pan(at: ScreenPoint): void {
    host.pan({ x: last.x, y: last.y }, { x: at.x, y: at.y });
    last = at;
  }
  return { move: pan, release: pan, cancel: () => {} };
}

/** Null beside the picture. */
export function spotAt(host: ToolHost, at: ScreenPoint): PicturePoint | null {
  const spot = toPicture(at, host.frame());
  return [spot.x, spot.y].every((part) => part >= 0 && part <= 1) ? spot : null;
}

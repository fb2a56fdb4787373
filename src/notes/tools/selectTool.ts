import { PIN_RADIUS } from '../pins';
import { arcNear, arcPointNear, drawingNear, nearestPoint, pinNear, reachOf } from './hits';
import type { Contact, Press } from './pointers';
import { carryArcPoint, panning, pressPin, tapOrDrag } from './presses';
import { carryDrawing, carryHandle, handlesOf } from './reshape';
import type { Tool, ToolHost } from './tool';

const nothing = (): void => {};

/** Small things come first, and images last, so that whatever lies over an image can still be picked. */
function pressMark(host: ToolHost, at: Contact): Press | null {
  const reach = reachOf(at);
  const selected = host.marks().drawings.find(({ id }) => id === host.selection()?.id);
  const handle = selected && nearestPoint(host, handlesOf(selected), at, reach);
  if (handle) return tapOrDrag(at, nothing, carryHandle(host, selected, handle, at));

  const pin = pinNear(host, at, Math.max(reach, PIN_RADIUS));
  if (pin) {
    host.select(null);
    return pressPin(host, pin, at);
  }

  const onArc = arcPointNear(host, at, reach);
  if (onArc) {
    host.select({ id: onArc.arc.id, index: onArc.point.index });
    return tapOrDrag(at, nothing, carryArcPoint(host, onArc.arc, onArc.point, at));
  }

  const ink = drawingNear(host, at, reach, ['stroke', 'arrow', 'box', 'text']);
  const arc = ink ? null : arcNear(host, at, reach);
  if (arc) return tapOrDrag(at, () => host.select({ id: arc.id }), panning(host, at));

  const drawing = ink ?? drawingNear(host, at, 0, ['image']);
  if (!drawing) return null;
  host.select({ id: drawing.id });
  const rewrite = drawing.type === 'text' && drawing.id === selected?.id;
  return tapOrDrag(at, rewrite ? () => host.writeLabel(drawing) : nothing, carryDrawing(host, drawing, at));
}

/** Panning leaves playback running; touching a mark stops it. */
export const selectTool: Tool = (host, at) => {
  const press = pressMark(host, at);
  if (press) {
    host.pause();
    return press;
  }
  function letGo(): void {
    host.select(null);
    host.stopWriting();
  }
  return tapOrDrag(at, letGo, panning(host, at));
};

import { withPoints } from '../arcs';
import { arcPointNear, reachOf } from './hits';
import type { Contact } from './pointers';
import { carryArcPoint, panning, putting, spotAt, tapOrDrag } from './presses';
import type { Tool } from './tool';

/**
 * A tap gives the selected arc, or a new one, its point on this frame, and steps on. It does so on top of an earlier
 * point too, as slow things hardly move. A drag carries the point under it, or else the picture.
 */
export const arcTool: Tool = (host, at) => {
  const arc = host.marks().arcs.find(({ id }) => id === host.selection()?.id);
  const coming = host.comingFrame();
  // A tap that outruns the step of the tap before it must not replace that one's point.
  const index = coming !== null && arc?.points.some((point) => point.index === coming - 1) ? coming : host.pause();
  const spot = spotAt(host, at);
  function plot(): void {
    if (!spot) return;
    const plotted = withPoints(arc ?? host.newArc(), [{ ...spot, index }]);
    host.apply(putting(plotted));
    host.select({ id: plotted.id, index });
    host.advance();
  }
  const near = arcPointNear(host, at, reachOf(at));
  if (!near) return tapOrDrag(at, plot, panning(host, at));
  const drag = carryArcPoint(host, near.arc, near.point, at);
  function drop(to: Contact): void {
    drag.release(to);
    // The tapped point is no longer the latest correction.
    if (arc) host.select({ id: arc.id });
  }
  return tapOrDrag(at, plot, { ...drag, release: drop });
};

import { drawingNear } from './hits';
import { EVEN_PRESSURE } from './penTool';
import { panning, spotAt, tapOrDrag } from './presses';
import { carryDrawing } from './reshape';
import type { Tool } from './tool';

/** A tap starts a label there, or rewrites the one under it. A drag moves that label, or else the picture. */
export const textTool: Tool = (host, at) => {
  const index = host.pause();
  const label = drawingNear(host, at, 0, ['text']);
  if (label) return tapOrDrag(at, () => host.writeLabel(label), carryDrawing(host, label, at));
  const spot = spotAt(host, at);
  function start(): void {
    if (spot) host.writeLabel({ ...host.newDrawing('text', index), text: '', points: [{ ...spot, p: EVEN_PRESSURE }] });
    else host.stopWriting();
  }
  return tapOrDrag(at, start, panning(host, at));
};

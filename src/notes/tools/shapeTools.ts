import { distance, ontoPicture, toScreen } from '../frameRect';
import type { ScreenPoint } from '../geometry';
import { EVEN_PRESSURE } from './penTool';
import { editingDrag, putting, TAP_SLOP } from './presses';
import type { Tool } from './tool';

/** A drag from an arrow's tail to its tip, or across a box. One that ends where it began draws nothing. */
function shapeTool(type: 'arrow' | 'box'): Tool {
  return (host, start) => {
    const shape = host.newDrawing(type, host.pause());
    const from = ontoPicture(start, host.frame());
    const drag = editingDrag(host, (at: ScreenPoint) => {
      const frame = host.frame();
      const to = ontoPicture(at, frame);
      if (distance(toScreen(from, frame), toScreen(to, frame)) <= TAP_SLOP) return null;
      return putting({ ...shape, points: [from, to].map((point) => ({ ...point, p: EVEN_PRESSURE })) });
    });
    return { ...drag, marks: true };
  };
}

export const arrowTool = shapeTool('arrow');
export const boxTool = shapeTool('box');

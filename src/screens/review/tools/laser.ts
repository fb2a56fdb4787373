import { LaserTrail } from '@/notes/tools/laserTool';
import type { ToolHost } from '@/notes/tools/tool';
import type { PaintLayerHandle } from '@/platform/layers/port';
import { laserPaintings } from '@/render/paintLaser';
import { clipped } from '@/render/stagePainter';
import type { Review } from '../review';
import { markupPane } from '../stage/markupPane';

/** Paints the trail on each display frame, until it has faded or its layer has gone. */
export function createLaser(review: Review, layer: { current: PaintLayerHandle | null }): ToolHost['shine'] {
  const trail = new LaserTrail();
  let running = false;

  function paint(): void {
    const pane = markupPane(review);
    const sweeps = trail.glowAt(performance.now());
    layer.current?.show(
      pane
        ? clipped(
            sweeps.flatMap((sweep) => laserPaintings(sweep, pane.frame)),
            pane.area,
          )
        : [],
    );
    running = sweeps.length > 0 && layer.current !== null;
    if (running) requestAnimationFrame(paint);
  }

  return (at) => {
    trail.shine(at, performance.now());
    if (!running) requestAnimationFrame(paint);
    running = true;
  };
}

import { shallow } from 'zustand/vanilla/shallow';
import { boxAround, cornersOf, overlapOf, type Rect } from '@/notes/frameRect';
import type { Painting, PaintLayerHandle } from './port';
import { rasterise } from './rasterise.web';
import { newCanvas, placeCanvas, toDevicePixels } from './webCanvas';

/** A set of paintings on one canvas. `box` is in device pixels. */
interface Sheet {
  paintings: readonly Painting[];
  box: Rect;
  canvas: HTMLCanvasElement;
}

/** 64 MB. A loop then paints each of its frames' drawings once. */
const KEPT_PIXELS = 16_000_000;

function boxOf(paintings: readonly Painting[]): Rect {
  return toDevicePixels(boxAround(paintings.flatMap(({ bounds }) => cornersOf(bounds))));
}

/** Takes what it can from the sheet before, and paints only where the two differ. */
function paintSheet(paintings: readonly Painting[], before: Sheet | undefined, onBlank: () => void): Sheet {
  const box = boxOf(paintings);
  const canvas = newCanvas(onBlank);
  placeCanvas(canvas, box, box);
  const context = canvas.getContext('2d')!;
  const place = (source: HTMLCanvasElement, { x, y }: Rect): void => context.drawImage(source, x - box.x, y - box.y);

  const earlier = before?.paintings ?? [];
  const [now, then] = [new Set(paintings), new Set(earlier)];
  const added = paintings.filter((painting) => !then.has(painting));
  const removed = earlier.filter((painting) => !now.has(painting));
  const kept = paintings.filter((painting) => then.has(painting));
  const reusable =
    before &&
    kept.length > 0 &&
    shallow(
      kept,
      earlier.filter((painting) => now.has(painting)),
    );
  if (reusable) place(before.canvas, before.box);

  if (reusable && shallow(paintings.slice(0, earlier.length), earlier)) {
    const onTop = paintSheet(added, undefined, onBlank);
    place(onTop.canvas, onTop.box);
  } else {
    const dirty = reusable ? overlapOf(boxOf([...added, ...removed]), box) : box;
    if (dirty) {
      const touched = paintings.filter(({ bounds }) => overlapOf(toDevicePixels(bounds), dirty));
      context.putImageData(rasterise(dirty, touched), dirty.x - box.x, dirty.y - box.y);
    }
  }
  return { paintings, box, canvas };
}

export function mergedCanvas(layer: HTMLElement): PaintLayerHandle {
  /** The most recently shown first. */
  let sheets: Sheet[] = [];
  function repaint(): void {
    sheets = layer.firstChild ? [paintSheet(sheets[0].paintings, undefined, repaint)] : [];
    layer.replaceChildren(...sheets.map(({ canvas }) => canvas));
  }
  return {
    show(paintings) {
      Object.assign(layer.style, { transform: '', clipPath: '' });
      if (paintings.length === 0) return layer.replaceChildren();
      const sheet =
        sheets.find((known) => shallow(known.paintings, paintings)) ?? paintSheet(paintings, sheets[0], repaint);
      let pixels = 0;
      const others = sheets.filter(
        (other) => other !== sheet && (pixels += other.box.width * other.box.height) <= KEPT_PIXELS,
      );
      sheets = [sheet, ...others];
      if (layer.firstChild !== sheet.canvas) layer.replaceChildren(sheet.canvas);
    },
    stretch(from, to, area) {
      const scale = to.width / from.width;
      const [x, y] = [to.x - from.x * scale, to.y - from.y * scale];
      const corners = cornersOf(area).map((corner) => `${(corner.x - x) / scale}px ${(corner.y - y) / scale}px`);
      const transform = `translate(${x}px, ${y}px) scale(${scale})`;
      Object.assign(layer.style, { transformOrigin: '0 0', transform, clipPath: `polygon(${corners.join()})` });
    },
  };
}

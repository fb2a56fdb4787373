import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { mergedCanvas } from './mergedCanvas.web';
import type { Painting, PaintLayerHandle, PaintLayerProps } from './port';
import { rasterise } from './rasterise.web';
import { newCanvas, placeCanvas, toDevicePixels } from './webCanvas';

/** Each painting has a small canvas of its own, so the cost follows what is painted and not the stage's size. */
function separateCanvases(layer: HTMLElement): PaintLayerHandle {
  let shown: readonly Painting[] = [];
  function show(paintings: readonly Painting[]): void {
    while (layer.children.length > paintings.length) layer.lastElementChild!.remove();
    while (layer.children.length < paintings.length) layer.append(newCanvas(() => shown.forEach(paint)));
    paintings.forEach((painting, i) => painting !== shown[i] && paint(painting, i));
    shown = paintings;
  }
  function paint(painting: Painting, position: number): void {
    const canvas = layer.children[position] as HTMLCanvasElement;
    const box = toDevicePixels(painting.bounds);
    placeCanvas(canvas, box, box);
    canvas.getContext('2d')!.putImageData(rasterise(box, [painting]), 0, 0);
  }
  return { show };
}

export function PaintLayer({ ref, merged }: PaintLayerProps): ReactElement {
  const layer = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => (merged ? mergedCanvas : separateCanvases)(layer.current!), [merged]);
  return <div ref={layer} data-testid={merged ? 'stage-drawings' : undefined} />;
}

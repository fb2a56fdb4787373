import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { Painting, PaintLayerProps } from './port';
import { placeCanvas, toDevicePixels } from './webCanvas';

/** Skia paints in memory: WebGL is slow without a GPU, and would show a display frame later than the picture. */
function draw(element: HTMLCanvasElement, { bounds, paint }: Painting): void {
  const box = toDevicePixels(bounds);
  const { width, height } = box;
  const surface = Skia.Surface.Make(width, height)!;
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    canvas.translate(-box.x, -box.y);
    canvas.scale(devicePixelRatio, devicePixelRatio);
    paint(canvas);
    const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const pixels = new Uint8ClampedArray(canvas.readPixels(0, 0, info)!.buffer as ArrayBuffer);
    placeCanvas(element, box, box);
    element.getContext('2d')!.putImageData(new ImageData(pixels, width, height), 0, 0);
  } finally {
    surface.dispose();
  }
}

/** Each painting has a small canvas of its own, so the cost follows what is painted and not the stage's size. */
function drawAll(layer: HTMLElement, paintings: readonly Painting[]): void {
  while (layer.children.length > paintings.length) layer.lastElementChild!.remove();
  while (layer.children.length < paintings.length) layer.append(document.createElement('canvas'));
  paintings.forEach((painting, i) => draw(layer.children[i] as HTMLCanvasElement, painting));
}

export function PaintLayer({ ref }: PaintLayerProps): ReactElement {
  const layer = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({ show: (paintings) => drawAll(layer.current!, paintings) }), []);
  return <div ref={layer} />;
}

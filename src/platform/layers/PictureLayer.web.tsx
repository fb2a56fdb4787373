import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { cellsWithin } from '@/notes/frameRect';
import type { PictureLayerProps, PlacedPicture } from './port';
import { placeCanvas, toDevicePixels } from './webCanvas';

const HIDDEN = { display: 'none' };

function hide(canvas: HTMLCanvasElement): void {
  Object.assign(canvas.style, HIDDEN);
}

/** The canvas holds only what is on the stage, at the lower of the picture's and the screen's resolutions. */
function draw(canvas: HTMLCanvasElement, { picture, frame, bounds, crisp, moving }: PlacedPicture): void {
  const across = frame.width / picture.width;
  const down = frame.height / picture.height;
  const crop = cellsWithin(
    {
      x: (bounds.x - frame.x) / across,
      y: (bounds.y - frame.y) / down,
      width: bounds.width / across,
      height: bounds.height / down,
    },
    picture,
  );
  if (!crop) return hide(canvas);
  const box = toDevicePixels({
    x: frame.x + crop.x * across,
    y: frame.y + crop.y * down,
    width: crop.width * across,
    height: crop.height * down,
  });
  const width = Math.min(crop.width, box.width);
  const height = Math.min(crop.height, box.height);
  placeCanvas(canvas, box, { width, height });
  canvas.style.imageRendering = crisp ? 'pixelated' : 'auto';
  const context = canvas.getContext('2d', { alpha: false })!;
  // Down to half size, the cheapest filter still reads every pixel.
  context.imageSmoothingQuality = moving || width * 2 >= crop.width ? 'low' : 'medium';
  // A picture with alpha shows over black, not over the frame before.
  context.fillRect(0, 0, width, height);
  context.drawImage(picture.bitmap!, crop.x, crop.y, crop.width, crop.height, 0, 0, width, height);
}

export function PictureLayer({ ref }: PictureLayerProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  useImperativeHandle(
    ref,
    () => ({ show: (placed) => (placed ? draw(canvas.current!, placed) : hide(canvas.current!)) }),
    [],
  );
  return <canvas ref={canvas} data-testid="stage-picture" style={HIDDEN} />;
}

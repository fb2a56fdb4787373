import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { cellsWithin, type Rect } from '@/notes/frameRect';
import type { Size } from '@/notes/geometry';
import { WHOLE } from '@/notes/placing';
import type { PictureLayerProps, PlacedScene } from './picturePort';
import { placeCanvas, toDevicePixels } from './webCanvas';
import { sample } from './webSampling';
import { WebShader } from './webShader';

const HIDDEN = { display: 'none' };
/** While the picture moves, a look reads no more pixels than this for a pane, over all its pictures. */
const MOVING_PIXELS = 1_200_000;

function hide(canvas: HTMLCanvasElement): void {
  Object.assign(canvas.style, HIDDEN);
}

/** The picture's pixels that are in the pane, and where they lie, in device pixels. */
function cropOf({ picture, frame, bounds }: PlacedScene): { crop: Rect; box: Rect } | null {
  const [across, down] = [frame.width / picture.width, frame.height / picture.height];
  const flipped = (x: number, width: number): number => (frame.mirrored ? picture.width - x - width : x);
  const [width, height] = [bounds.width / across, bounds.height / down];
  const x = flipped((bounds.x - frame.x) / across, width);
  const crop = cellsWithin({ x, y: (bounds.y - frame.y) / down, width, height }, picture);
  if (!crop) return null;
  const box = toDevicePixels({
    x: frame.x + flipped(crop.x, crop.width) * across,
    y: frame.y + crop.y * down,
    width: crop.width * across,
    height: crop.height * down,
  });
  return { crop, box };
}

/** The lower of the picture's and the screen's resolutions, and less where a look could not keep up. */
function resolutionOf({ shading, moving, others }: PlacedScene, crop: Size, box: Size): Size {
  const [width, height] = [Math.min(crop.width, box.width), Math.min(crop.height, box.height)];
  const read = shading && moving ? width * height * (1 + others.length) : 0;
  const scale = Math.min(1, Math.sqrt(MOVING_PIXELS / read));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

function clipPathOf(visible: Rect, box: Rect): string {
  const { x, y, width, height } = toDevicePixels(visible);
  const insets = [y - box.y, box.x + box.width - x - width, box.y + box.height - y - height, x - box.x];
  if (insets.every((inset) => inset <= 0)) return 'none';
  return `inset(${insets.map((inset) => `${inset / devicePixelRatio}px`).join(' ')})`;
}

function draw(canvas: HTMLCanvasElement, shader: WebShader, scene: PlacedScene | undefined): void {
  if (!scene?.shading) shader.forget();
  const placed = scene && cropOf(scene);
  if (!placed) return hide(canvas);
  const [{ crop, box }, { picture, frame, shading }] = [placed, scene];
  const size = resolutionOf(scene, crop, box);
  placeCanvas(canvas, box, size);
  canvas.style.imageRendering = scene.crisp ? 'pixelated' : 'auto';
  canvas.style.clipPath = clipPathOf(scene.visible, box);
  const context = canvas.getContext('2d', { alpha: false })!;
  const window = { grid: picture, crop, size, mirrored: frame.mirrored, fine: !scene.moving };
  if (!shading) sample(context, picture.bitmap!, WHOLE, window);
  else if (scene.exact && size.width < crop.width) sample(context, shader.whole(scene, shading), WHOLE, window);
  else context.putImageData(shader.shade(scene, shading, window), 0, 0);
}

function paneOn(canvas: HTMLCanvasElement): (scene: PlacedScene | undefined) => void {
  const shader = new WebShader();
  let shown: PlacedScene | undefined;
  // It comes back blank after the browser has lost it, as when the GPU resets.
  canvas.addEventListener('contextrestored', () => {
    shader.forget();
    draw(canvas, shader, shown);
  });
  return (scene) => draw(canvas, shader, (shown = scene));
}

export function PictureLayer({ ref }: PictureLayerProps): ReactElement {
  const first = useRef<HTMLCanvasElement>(null);
  const second = useRef<HTMLCanvasElement>(null);
  useImperativeHandle(ref, () => {
    const panes = [first, second].map(({ current }) => paneOn(current!));
    return { show: (scenes) => panes.forEach((show, at) => show(scenes[at])) };
  }, []);
  return (
    <>
      <canvas ref={first} data-testid="stage-picture" style={HIDDEN} />
      <canvas ref={second} data-testid="stage-second-picture" style={HIDDEN} />
    </>
  );
}

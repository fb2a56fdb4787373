import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { cellsWithin, type Rect } from '@/notes/frameRect';
import type { Size } from '@/notes/geometry';
import { WHOLE } from '@/notes/placing';
import type { PictureLayerProps, PlacedScene, Shading } from './picturePort';
import { placeCanvas, toDevicePixels } from './webCanvas';
import { sample, samplePixels, type SampleWindow } from './webSampling';

const HIDDEN = { display: 'none' };
/** While the picture moves, a look reads no more pixels than this for a pane, over all its pictures. */
const MOVING_PIXELS = 1_200_000;

/** The last picture that each canvas had shaded whole, so that zooming and panning need not shade it again. */
const shadedWhole = new WeakMap<HTMLCanvasElement, { inputs: unknown[]; image: OffscreenCanvas }>();

function hide(canvas: HTMLCanvasElement): void {
  Object.assign(canvas.style, HIDDEN);
}

function shade({ picture, others }: PlacedScene, shading: Shading, window: SampleWindow): ImageData {
  const layers = [{ picture, place: WHOLE }, ...others].map((source) => samplePixels(source, window));
  shading.apply(layers.map(({ data }) => new Int32Array(data.buffer)));
  return layers[0];
}

function shadeWhole(canvas: HTMLCanvasElement, scene: PlacedScene, shading: Shading): OffscreenCanvas {
  const inputs = [shading.key, scene.picture, ...scene.others.map((source) => source?.picture)];
  const last = shadedWhole.get(canvas);
  if (last && shallow(last.inputs, inputs)) return last.image;
  const size = { width: scene.picture.width, height: scene.picture.height };
  const image = new OffscreenCanvas(size.width, size.height);
  const pixels = shade(scene, shading, { grid: size, crop: { ...size, x: 0, y: 0 }, size, fine: true });
  image.getContext('2d', { alpha: false })!.putImageData(pixels, 0, 0);
  shadedWhole.set(canvas, { inputs, image });
  return image;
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

function draw(canvas: HTMLCanvasElement, scene: PlacedScene | undefined): void {
  if (!scene?.exact) shadedWhole.delete(canvas);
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
  else if (scene.exact) sample(context, shadeWhole(canvas, scene, shading), WHOLE, window);
  else context.putImageData(shade(scene, shading, window), 0, 0);
}

export function PictureLayer({ ref }: PictureLayerProps): ReactElement {
  const first = useRef<HTMLCanvasElement>(null);
  const second = useRef<HTMLCanvasElement>(null);
  useImperativeHandle(
    ref,
    () => ({ show: (scenes) => [first, second].forEach((canvas, at) => draw(canvas.current!, scenes[at])) }),
    [],
  );
  return (
    <>
      <canvas ref={first} data-testid="stage-picture" style={HIDDEN} />
      <canvas ref={second} data-testid="stage-second-picture" style={HIDDEN} />
    </>
  );
}

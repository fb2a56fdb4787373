import { AlphaType, ColorType, FilterMode, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';
import { isRightToLeft } from './direction';
import { OUTLINE_WIDTH, type LetteringPort, type LetterStyle } from './port';

/** Lines are measured at one size, so that a width is in proportion to the size. */
const MEASURING_SIZE = 100;
/** Room for tall scripts, swashes and the rim, in font sizes. */
const MARGIN = { above: 1.4, below: 0.7, beside: 0.4 };
/** In pixels. A line that would be larger is drawn smaller and stretched. */
const LARGEST = { side: 16_000, area: 4_000_000 };
/** The stage repaints the same labels over and over. */
const KEPT_PIXELS = 8_000_000;

const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true })!;
/** Least recently used first. */
const kept = new Map<string, SkImage>();
let keptPixels = 0;

function setFont(size: number, bold?: boolean): void {
  // The app registers Inter under these names; the browser takes other scripts from the system's fonts.
  context.font = bold ? `600 ${size}px Inter-SemiBold, sans-serif` : `${size}px Inter-Regular, sans-serif`;
  context.textRendering = 'geometricPrecision';
}

function measure(line: string, { size, bold }: LetterStyle): number {
  setFont(MEASURING_SIZE, bold);
  return (context.measureText(line).width * size) / MEASURING_SIZE;
}

/** The style's size is in pixels. */
function rasterise(line: string, style: LetterStyle): SkImage {
  const { size, color, bold, outline, rightToLeft = isRightToLeft(line) } = style;
  const width = Math.ceil(measure(line, style) + 2 * MARGIN.beside * size);
  const height = Math.ceil((MARGIN.above + MARGIN.below) * size);
  Object.assign(context.canvas, { width, height });
  setFont(size, bold);
  context.direction = rightToLeft ? 'rtl' : 'ltr';
  context.textAlign = 'left';
  if (outline) {
    Object.assign(context, { strokeStyle: outline, lineWidth: OUTLINE_WIDTH * size, lineJoin: 'round' });
    context.strokeText(line, MARGIN.beside * size, MARGIN.above * size);
  }
  context.fillStyle = color;
  context.fillText(line, MARGIN.beside * size, MARGIN.above * size);
  const pixels = Skia.Data.fromBytes(new Uint8Array(context.getImageData(0, 0, width, height).data.buffer));
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const image = Skia.Image.MakeImage(info, pixels, width * 4);
  if (!image) throw new Error('Not enough memory to draw text.');
  return image;
}

/** Lends the image until the next call. */
function imageOf(line: string, style: LetterStyle): SkImage {
  const key = JSON.stringify([line, style]);
  const known = kept.get(key);
  const image = known ?? rasterise(line, style);
  if (!known) keptPixels += image.width() * image.height();
  kept.delete(key);
  for (const [oldKey, old] of kept) {
    if (keptPixels <= KEPT_PIXELS) break;
    keptPixels -= old.width() * old.height();
    kept.delete(oldKey);
    old.dispose();
  }
  kept.set(key, image);
  return image;
}

export const lettering: LetteringPort = {
  measure,

  draw(canvas, line, at, style) {
    const [scaleX, , , skewY] = canvas.getTotalMatrix().get();
    const wide = measure(line, { ...style, size: 1 }) + 2 * MARGIN.beside;
    const largest = Math.min(LARGEST.side / wide, Math.sqrt(LARGEST.area / wide / (MARGIN.above + MARGIN.below)));
    const size = Math.max(1, Math.min(style.size * Math.hypot(scaleX, skewY), largest));
    const image = imageOf(line, { ...style, size });
    const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
    const target = {
      x: at.x - MARGIN.beside * style.size,
      y: at.y - MARGIN.above * style.size,
      width: (whole.width * style.size) / size,
      height: (whole.height * style.size) / size,
    };
    canvas.drawImageRectOptions(image, whole, target, FilterMode.Linear, MipmapMode.None);
  },
};

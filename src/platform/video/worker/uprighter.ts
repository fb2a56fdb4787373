import type { Size } from '@/notes/geometry';
import { canvasBytes } from '../../pictures/canvasBytes';
import { canvasPixels } from '../../pixels/canvasPixels';
import { WHOLE_PICTURE } from '../../pixels/port';
import type { Preview } from './messages';
import { toRgba, type Planes } from './planes';
import { shrinkPlanes } from './shrinkPlanes';

const JPEG_QUALITY = 0.7;

function resize(canvas: OffscreenCanvas, { width, height }: Size): void {
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
}

/** Turns decoded pictures into upright sRGB bitmaps and JPEGs. */
export class Uprighter {
  private pixels: ImageData | null = null;
  private readonly context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true })!;
  private readonly opaque = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true, alpha: false })!;

  constructor(
    private readonly size: Size,
    /** Degrees clockwise. */
    private readonly rotation: number,
    /** Left to right, after the rotation. */
    private readonly flipped: boolean,
  ) {}

  private get isUpright(): boolean {
    return this.rotation === 0 && !this.flipped;
  }

  /** At the picture's stored size, so an anamorphic one is still squeezed. */
  async bitmap(decoded: Planes | ImageBitmap): Promise<ImageBitmap> {
    const stored = await this.stored(decoded);
    if (this.isUpright) return stored instanceof ImageBitmap ? stored : stored.transferToImageBitmap();
    return this.draw(stored, this.turned(stored)).transferToImageBitmap();
  }

  async preview(decoded: Planes | ImageBitmap, longestSide: number, sampleSize?: Size): Promise<Preview> {
    const { width, height } = this.size;
    const scale = Math.min(1, longestSide / Math.max(width, height));
    const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
    const stored = await this.stored(
      decoded instanceof ImageBitmap ? decoded : shrinkPlanes(decoded, this.turned(size)),
    );
    const fits = this.isUpright && stored.width === size.width && stored.height === size.height;
    const canvas = fits && stored instanceof OffscreenCanvas ? stored : this.draw(stored, size);
    const sample = sampleSize && canvasPixels(canvas, WHOLE_PICTURE, sampleSize);
    return { jpeg: await canvasBytes(canvas, { format: 'jpeg', quality: JPEG_QUALITY }), sample };
  }

  /** A canvas is reused for the next picture, which spares a preview the cost of fresh memory. */
  private async stored(decoded: Planes | ImageBitmap): Promise<ImageBitmap | OffscreenCanvas> {
    if (decoded instanceof ImageBitmap) return decoded;
    const { width, height } = decoded;
    if (this.pixels?.width !== width || this.pixels.height !== height) this.pixels = new ImageData(width, height);
    toRgba(decoded, this.pixels.data);
    if (decoded.format.includes('A')) return createImageBitmap(this.pixels);
    // An opaque canvas skips premultiplying, and its bitmaps are drawn without blending.
    resize(this.opaque.canvas, { width, height });
    this.opaque.putImageData(this.pixels, 0, 0);
    return this.opaque.canvas;
  }

  private turned({ width, height }: Size): Size {
    return this.rotation % 180 === 0 ? { width, height } : { width: height, height: width };
  }

  /** Closes a bitmap. */
  private draw(stored: ImageBitmap | OffscreenCanvas, size: Size): OffscreenCanvas {
    const { context } = this;
    const { canvas } = context;
    resize(canvas, size);
    const { width, height } = this.turned(size);
    context.reset();
    // Plain bilinear scaling is much faster, and only skips pixels below half size.
    context.imageSmoothingQuality = width * 2 < stored.width ? 'medium' : 'low';
    context.translate(size.width / 2, size.height / 2);
    context.scale(this.flipped ? -1 : 1, 1);
    context.rotate((this.rotation * Math.PI) / 180);
    context.drawImage(stored, -width / 2, -height / 2, width, height);
    if (stored instanceof ImageBitmap) stored.close();
    return canvas;
  }
}

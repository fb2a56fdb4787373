import { GIFEncoder } from 'gifenc';
import type { Size } from '@/notes/geometry';
import type { Output } from '../report/output';
import { Palette, UNCHANGED } from './palette';

const ROWS_A_STEP = 64;
/** The disposal method that leaves a frame in place beneath the next. */
const KEEP_FRAME = 1;

/** Writes a looping GIF a frame at a time. A palette lasts for as long as it suits the pictures. */
export class GifWriter {
  private readonly encoder = GIFEncoder({ auto: false });
  private globalPalette: Palette | null = null;
  private last: { palette: Palette; indices: Uint8Array } | null = null;

  constructor(
    private readonly output: Output,
    private readonly size: Size,
  ) {
    this.encoder.writeHeader();
  }

  /** `delay` is in hundredths of a second. */
  async add(rgba: Uint8Array, delay: number): Promise<void> {
    const { encoder, output, last } = this;
    const { width, height } = this.size;
    const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, width * height);
    const palette = last?.palette.suits(pixels) ? last.palette : new Palette(pixels);
    const indices = new Uint8Array(pixels.length);
    for (let top = 0; top < height; top += ROWS_A_STEP) {
      await output.breathe();
      palette.dither(pixels, indices, width, top, Math.min(height, top + ROWS_A_STEP));
    }
    const kept = last?.palette === palette;
    // The earlier frame's indices become the changes from it.
    const changes = kept ? last.indices : indices;
    if (kept)
      for (let at = 0; at < changes.length; at++) changes[at] = changes[at] === indices[at] ? UNCHANGED : indices[at];
    const table = Array.from({ length: UNCHANGED + 1 }, (_, entry) => palette.colors[entry] ?? [0, 0, 0]);
    encoder.writeFrame(changes, width, height, {
      first: last === null,
      palette: palette === this.globalPalette ? null : table,
      delay: 10 * delay,
      transparent: kept,
      transparentIndex: UNCHANGED,
      dispose: KEEP_FRAME,
    });
    output.add(encoder.bytes());
    encoder.reset();
    this.globalPalette ??= palette;
    this.last = { palette, indices };
  }

  close(): Promise<void> {
    this.encoder.finish();
    this.output.add(this.encoder.bytes());
    return this.output.flush();
  }
}

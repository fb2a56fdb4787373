import type { Size } from '@/notes/geometry';
import type { Output } from '../report/output';
import { Lzw } from './lzw';
import { Palette, UNCHANGED } from './palette';

const PIXELS_A_STEP = 10_000;
/** Flags of the screen or of a frame: a table of 256 colours follows. */
const HAS_TABLE = 0x87;
const EIGHT_BIT_CHANNELS = 0x70;
/** Flags of a frame's control block: it stays in place beneath the next, and has a transparent entry. */
const KEPT_AND_TRANSPARENT = 0x05;
const LOOP_FOR_EVER = '\x21\xff\x0bNETSCAPE2.0\x03\x01\x00\x00\x00';
const TRAILER = 0x3b;

const word = (value: number): number[] => [value & 0xff, value >> 8];

function tableOf({ colors }: Palette): Uint8Array {
  const table = new Uint8Array(3 * (UNCHANGED + 1));
  table.set(colors.flat());
  return table;
}

/** Writes a looping GIF a frame at a time. A palette lasts for as long as it suits the pictures. */
export class GifWriter {
  private readonly lzw: Lzw;
  /** Each pixel's entry in `palette`, as the frames so far leave it. */
  private readonly shown: Uint8Array;
  private globalPalette: Palette | null = null;
  private palette: Palette | null = null;

  constructor(
    private readonly output: Output,
    private readonly size: Size,
  ) {
    this.lzw = new Lzw(size.width * size.height);
    this.shown = new Uint8Array(size.width * size.height);
  }

  /** `delay` is in hundredths of a second. */
  async add(rgba: Uint8Array, delay: number): Promise<void> {
    const { output, lzw, shown } = this;
    const { width, height } = this.size;
    const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, width * height);
    const breathe = (): Promise<void> => output.breathe();
    if (!this.palette || !(await this.palette.suits(pixels, breathe))) {
      this.palette = await Palette.of(pixels, breathe);
      // No colour has this entry, so every pixel will count as changed.
      shown.fill(UNCHANGED);
    }
    const { palette } = this;
    if (!this.globalPalette) this.open(palette);

    const ownTable = palette !== this.globalPalette;
    output.add(Uint8Array.of(0x21, 0xf9, 4, KEPT_AND_TRANSPARENT, ...word(delay), UNCHANGED, 0));
    output.add(Uint8Array.of(0x2c, 0, 0, 0, 0, ...word(width), ...word(height), ownTable ? HAS_TABLE : 0));
    if (ownTable) output.add(tableOf(palette));
    const rows = Math.ceil(PIXELS_A_STEP / width);
    for (let top = 0; top < height; top += rows) {
      await breathe();
      lzw.add(palette.dither(pixels, shown, width, top, Math.min(height, top + rows)));
    }
    output.add(lzw.finish());
  }

  close(): Promise<void> {
    this.output.add(Uint8Array.of(TRAILER));
    return this.output.flush();
  }

  private open(palette: Palette): void {
    const { output, size } = this;
    this.globalPalette = palette;
    output.add('GIF89a');
    output.add(Uint8Array.of(...word(size.width), ...word(size.height), HAS_TABLE | EIGHT_BIT_CHANNELS, 0, 0));
    output.add(tableOf(palette));
    output.add(Uint8Array.from(LOOP_FOR_EVER, (character) => character.charCodeAt(0)));
  }
}

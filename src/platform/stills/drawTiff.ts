import { decode, decodeImage, toRGBA8, type IFD } from 'utif2';

/** Canvases go no larger on phones and tablets. */
const PIXEL_LIMIT = 2 ** 28;
const TAGS = {
  width: 't256',
  height: 't257',
  bits: 't258',
  compression: 't259',
  colours: 't262',
  turn: 't274',
  samples: 't277',
  planes: 't284',
  numbers: 't339',
};
/** None, fax, LZW, JPEG, Deflate and PackBits. utif2 would leave any other black. */
const COMPRESSIONS = [1, 2, 3, 4, 5, 6, 7, 8, 32773, 32946];
/** The bits to a channel that utif2 reads rightly, by colour model: two greys, RGB, palette, CMYK and YCbCr. */
const DEPTHS: Record<number, number[]> = {
  0: [1, 4, 8, 16],
  1: [1, 2, 8, 16],
  2: [8, 16],
  3: [1, 2, 4, 8],
  5: [8],
  6: [8],
};
/** The matrix that turns a picture upright about its centre, by its orientation less one. */
const TURNS = [
  [1, 0, 0, 1],
  [-1, 0, 0, 1],
  [-1, 0, 0, -1],
  [1, 0, 0, -1],
  [0, 1, 1, 0],
  [0, 1, -1, 0],
  [0, -1, -1, 0],
  [0, -1, 1, 0],
];

const tag = (page: IFD, name: keyof typeof TAGS): number => (page[TAGS[name]] as number[] | undefined)?.[0] ?? 1;

/** Where the last strip or tile ends. */
function dataEnd(page: IFD): number {
  const [starts, lengths] = (page.t273 ? [page.t273, page.t279] : [page.t324, page.t325]) as (number[] | undefined)[];
  return (starts ?? [Infinity]).reduce((end, start, i) => Math.max(end, start + (lengths?.[i] ?? 0)), 0);
}

function isReadable(page: IFD): boolean {
  const interleaved = tag(page, 'planes') === 1 || tag(page, 'samples') === 1;
  const wholeNumbers = tag(page, 'numbers') === 1;
  const deepGreyWithAlpha = tag(page, 'samples') === 2 && tag(page, 'bits') === 16;
  return (
    interleaved &&
    !deepGreyWithAlpha &&
    wholeNumbers &&
    COMPRESSIONS.includes(tag(page, 'compression')) &&
    DEPTHS[tag(page, 'colours')]?.includes(tag(page, 'bits'))
  );
}

function firstPage(bytes: ArrayBuffer): IFD | undefined {
  try {
    return decode(bytes).at(0);
  } catch {
    return undefined;
  }
}

/** The first page, upright. For workers and the hidden page: it holds its thread. */
export async function drawTiff(bytes: ArrayBuffer): Promise<OffscreenCanvas> {
  const page = firstPage(bytes);
  if (!page || dataEnd(page) > bytes.byteLength) throw new Error('This TIFF is damaged or cut short.');
  if (tag(page, 'width') * tag(page, 'height') > PIXEL_LIMIT) throw new Error('This TIFF has too many pixels.');
  if (!isReadable(page)) {
    throw new Error(
      'This kind of TIFF cannot be read. Save it as interleaved 8 or 16-bit RGB, with LZW, ZIP or no compression.',
    );
  }
  // utif2 looks for a colour library on `window`, which a worker lacks.
  globalThis.window ??= globalThis as Window & typeof globalThis;
  decodeImage(bytes, page);
  const { width, height } = page;
  const pixels = new Uint8ClampedArray(toRGBA8(page).buffer as ArrayBuffer);
  const stored = await createImageBitmap(new ImageData(pixels, width, height));
  const [a, b, c, d] = TURNS[tag(page, 'turn') - 1] ?? TURNS[0];
  const canvas = a === 0 ? new OffscreenCanvas(height, width) : new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.setTransform(a, b, c, d, canvas.width / 2, canvas.height / 2);
  context.drawImage(stored, -width / 2, -height / 2);
  stored.close();
  return canvas;
}

/** Every so-manyth pixel stands for the picture. A prime, so that the samples form no columns. */
export const SAMPLE_STEP = 7;
const SAMPLES_A_STEP = 512;

/** Awaited between small steps, so that the screen can respond. */
export type Breathe = () => Promise<void>;

/** The mean of the samples in one cell. */
interface Shade {
  red: number;
  green: number;
  blue: number;
  weight: number;
}

const CHANNELS = ['red', 'green', 'blue'] as const;

interface Box {
  shades: Shade[];
  mean: number[];
  /** The channel along which the shades spread most, and their weighted squared error along it. */
  channel: number;
  spread: number;
}

/** Pixels are RGBA in memory, so red is a word's lowest byte. The top six bits of each channel name a colour's cell. */
export function cellOf(pixel: number): number {
  return ((pixel >> 2) & 0x3f) | ((pixel >> 4) & 0xfc0) | ((pixel >> 6) & 0x3f000);
}

/** Hands over a picture in stretches, each of which begins on a sample. */
export async function eachStretch(
  pixels: Int32Array,
  breathe: Breathe,
  visit: (stretch: Int32Array) => void,
): Promise<void> {
  for (let first = 0; first < pixels.length; first += SAMPLE_STEP * SAMPLES_A_STEP) {
    visit(pixels.subarray(first, first + SAMPLE_STEP * SAMPLES_A_STEP));
    await breathe();
  }
}

/** A cell weighs the root of its count, so that a thin stroke holds its own against a sky. */
async function shadesOf(pixels: Int32Array, breathe: Breathe): Promise<Shade[]> {
  const cells = new Map<number, Shade>();
  await eachStretch(pixels, breathe, (stretch) => {
    for (let at = 0; at < stretch.length; at += SAMPLE_STEP) {
      const pixel = stretch[at];
      let shade = cells.get(cellOf(pixel));
      if (!shade) cells.set(cellOf(pixel), (shade = { red: 0, green: 0, blue: 0, weight: 0 }));
      shade.red += pixel & 0xff;
      shade.green += (pixel >> 8) & 0xff;
      shade.blue += (pixel >> 16) & 0xff;
      shade.weight++;
    }
  });
  return Array.from(cells.values(), ({ red, green, blue, weight }) => ({
    red: red / weight,
    green: green / weight,
    blue: blue / weight,
    weight: Math.sqrt(weight),
  }));
}

function boxOf(shades: Shade[]): Box {
  const sum = { red: 0, green: 0, blue: 0 };
  const squares = { ...sum };
  let total = 0;
  for (let at = 0; at < shades.length; at++) {
    const { red, green, blue, weight } = shades[at];
    total += weight;
    sum.red += weight * red;
    sum.green += weight * green;
    sum.blue += weight * blue;
    squares.red += weight * red * red;
    squares.green += weight * green * green;
    squares.blue += weight * blue * blue;
  }
  const spreads = CHANNELS.map((channel) => squares[channel] - (sum[channel] * sum[channel]) / total);
  const spread = Math.max(...spreads);
  return { shades, mean: CHANNELS.map((channel) => sum[channel] / total), channel: spreads.indexOf(spread), spread };
}

/** At most `limit` colours for a picture: the box of shades that spreads most is halved at its mean, again and again. */
export async function chooseColors(pixels: Int32Array, limit: number, breathe: Breathe): Promise<number[][]> {
  const boxes = [boxOf(await shadesOf(pixels, breathe))];
  while (boxes.length < limit) {
    await breathe();
    const widest = boxes.reduce((a, b) => (b.spread > a.spread ? b : a));
    const { shades, mean, channel, spread } = widest;
    if (spread < 0.5) break;
    const [name, middle] = [CHANNELS[channel], mean[channel]];
    const below = shades.filter((shade) => shade[name] < middle);
    const above = shades.filter((shade) => shade[name] >= middle);
    boxes.splice(boxes.indexOf(widest), 1, boxOf(below), boxOf(above));
  }
  return boxes.map(({ mean }) => mean.map(Math.round));
}

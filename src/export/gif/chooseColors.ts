/** Every so-manyth pixel stands for the picture. A prime, so that the samples form no columns. */
export const SAMPLE_STEP = 7;

interface Shade {
  rgb: number[];
  weight: number;
}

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

/** A cell weighs the root of its count, so that a thin stroke holds its own against a sky. */
function shadesOf(pixels: Int32Array): Shade[] {
  const cells = new Map<number, Shade>();
  for (let at = 0; at < pixels.length; at += SAMPLE_STEP) {
    const pixel = pixels[at];
    let shade = cells.get(cellOf(pixel));
    if (!shade) cells.set(cellOf(pixel), (shade = { rgb: [0, 0, 0], weight: 0 }));
    shade.rgb[0] += pixel & 0xff;
    shade.rgb[1] += (pixel >> 8) & 0xff;
    shade.rgb[2] += (pixel >> 16) & 0xff;
    shade.weight++;
  }
  return [...cells.values()].map(({ rgb, weight }) => ({
    rgb: rgb.map((sum) => sum / weight),
    weight: Math.sqrt(weight),
  }));
}

function boxOf(shades: Shade[]): Box {
  const [sums, squares] = [new Float64Array(3), new Float64Array(3)];
  let total = 0;
  for (const { rgb, weight } of shades) {
    total += weight;
    for (let channel = 0; channel < 3; channel++) {
      sums[channel] += weight * rgb[channel];
      squares[channel] += weight * rgb[channel] * rgb[channel];
    }
  }
  const spreads = Array.from(sums, (sum, channel) => squares[channel] - (sum * sum) / total);
  const spread = Math.max(...spreads);
  return { shades, mean: Array.from(sums, (sum) => sum / total), channel: spreads.indexOf(spread), spread };
}

/** At most `limit` colours for a picture: the box of shades that spreads most is halved at its mean, again and again. */
export function chooseColors(pixels: Int32Array, limit: number): number[][] {
  const boxes = [boxOf(shadesOf(pixels))];
  while (boxes.length < limit) {
    const widest = boxes.reduce((a, b) => (b.spread > a.spread ? b : a));
    const { shades, mean, channel, spread } = widest;
    if (spread < 0.5) break;
    const below = shades.filter(({ rgb }) => rgb[channel] < mean[channel]);
    const above = shades.filter(({ rgb }) => rgb[channel] >= mean[channel]);
    boxes.splice(boxes.indexOf(widest), 1, boxOf(below), boxOf(above));
  }
  return boxes.map(({ mean }) => mean.map(Math.round));
}

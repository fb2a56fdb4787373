/** A decoded picture as the codec gives it, before any colour conversion. */
export interface Planes {
  /** A WebCodecs pixel format: "I420", "I422P10", "I444AP12", "NV12", "RGBA", "BGRX"… */
  format: string;
  width: number;
  height: number;
  data: Uint8Array;
  /** In bytes. */
  layout: readonly { offset: number; stride: number }[];
  /** A WebCodecs matrix name, when the stream states one. */
  matrix: string | null;
  fullRange: boolean;
}

/** The shares of red and blue in luma. */
const MATRICES: Record<string, readonly [number, number]> = {
  bt709: [0.2126, 0.0722],
  bt470bg: [0.299, 0.114],
  smpte170m: [0.299, 0.114],
  'bt2020-ncl': [0.2627, 0.0593],
};

/** Sums are fixed point, with this many bits after the point. */
const FRACTION_BITS = 16;
/** Sums of out-of-gamut samples stay within this many levels of 0–255. */
const OVERSHOOT = 384;
const CLAMPED = Uint8ClampedArray.from({ length: 256 + 2 * OVERSHOOT }, (_, level) => level - OVERSHOOT);
const OPAQUE = 0xff << 24;

/** Players take untagged standard definition as BT.601, and anything larger as BT.709. */
export function matrixOf({ matrix, width, height }: Planes): string {
  if (matrix && matrix in MATRICES) return matrix;
  return width >= 1280 || height > 576 ? 'bt709' : 'smpte170m';
}

export function depthOf({ format }: Planes): number {
  return Number(/P(\d+)$/.exec(format)?.[1] ?? 8);
}

/** Each sample value's contribution to the channels that it affects. */
function contributions(planes: Planes, depth: number): Int32Array[] {
  const { fullRange } = planes;
  const [kr, kb] = MATRICES[matrixOf(planes)];
  const kg = 1 - kr - kb;
  const step = 2 ** (depth - 8);
  const top = 2 ** depth - 1;
  const table = (level: (sample: number) => number): Int32Array =>
    Int32Array.from({ length: top + 1 }, (_, sample) => Math.round(level(sample) * 2 ** FRACTION_BITS));
  const luma = (sample: number): number => 255 * (fullRange ? sample / top : (sample / step - 16) / 219);
  const chroma = (weight: number): Int32Array =>
    table((sample) => (weight * 255 * (sample - 128 * step)) / (fullRange ? top : 224 * step));
  return [
    table((sample) => luma(sample) + OVERSHOOT + 0.5),
    chroma(2 * (1 - kr)),
    chroma((-2 * kb * (1 - kb)) / kg),
    chroma((-2 * kr * (1 - kr)) / kg),
    chroma(2 * (1 - kb)),
  ];
}

export interface Samples {
  values: Uint8Array | Uint16Array;
  /** In samples. */
  offsets: number[];
  strides: number[];
}

export function samplesOf({ data, layout }: Planes, depth: number): Samples {
  const size = depth > 8 ? 2 : 1;
  return {
    values: size === 2 ? new Uint16Array(data.buffer, data.byteOffset, data.byteLength >> 1) : data,
    offsets: layout.map(({ offset }) => offset / size),
    strides: layout.map(({ stride }) => stride / size),
  };
}

function convertYuv(planes: Planes, depth: number, out: Int32Array): void {
  const { format, width, height } = planes;
  const [luma, redOfV, greenOfU, greenOfV, blueOfU] = contributions(planes, depth);
  const { values, offsets, strides } = samplesOf(planes, depth);
  const interleaved = format === 'NV12';
  const chromaStep = interleaved ? 2 : 1;
  const paired = !format.startsWith('I444');
  const rowShift = interleaved || format.startsWith('I420') ? 1 : 0;
  const clamped = CLAMPED;
  for (let row = 0; row < height; row++) {
    let y = offsets[0] + row * strides[0];
    let u = offsets[1] + (row >> rowShift) * strides[1];
    let v = interleaved ? u + 1 : offsets[2] + (row >> rowShift) * strides[2];
    for (let at = row * width, end = at + width; at < end; u += chromaStep, v += chromaStep) {
      const red = redOfV[values[v]];
      const green = greenOfU[values[u]] + greenOfV[values[v]];
      const blue = blueOfU[values[u]];
      // Written out twice: an inner loop over a chroma sample's pixels is half as fast.
      let level = luma[values[y++]];
      out[at++] =
        OPAQUE |
        (clamped[(level + blue) >> FRACTION_BITS] << 16) |
        (clamped[(level + green) >> FRACTION_BITS] << 8) |
        clamped[(level + red) >> FRACTION_BITS];
      if (paired && at < end) {
        level = luma[values[y++]];
        out[at++] =
          OPAQUE |
          (clamped[(level + blue) >> FRACTION_BITS] << 16) |
          (clamped[(level + green) >> FRACTION_BITS] << 8) |
          clamped[(level + red) >> FRACTION_BITS];
      }
    }
  }
}

/** Copies one channel of the output from a plane, where its samples lie `step` apart. */
function copyChannel(
  planes: Planes,
  depth: number,
  from: { plane: number; first: number; step: number },
  channel: number,
  out: Uint8ClampedArray,
): void {
  const { values, offsets, strides } = samplesOf(planes, depth);
  const scale = 255 / (2 ** depth - 1);
  for (let row = 0, at = channel; row < planes.height; row++) {
    const start = offsets[from.plane] + row * strides[from.plane] + from.first;
    for (let column = 0; column < planes.width; column++, at += 4) out[at] = values[start + column * from.step] * scale;
  }
}

/**
 * Writes straight-alpha RGBA. Browsers' own conversion is up to 9 levels off in saturated colours; this is within 1.
 */
export function toRgba(planes: Planes, out: Uint8ClampedArray): void {
  const { format } = planes;
  const depth = depthOf(planes);
  if (/^(RGB|BGR)/.test(format)) {
    out.fill(255);
    [...'RGBA'].forEach((name, channel) => {
      if (format.includes(name))
        copyChannel(planes, depth, { plane: 0, first: format.indexOf(name), step: 4 }, channel, out);
    });
    return;
  }
  if (planes.matrix === 'rgb') {
    out.fill(255);
    // The planes of an RGB stream are green, blue and red.
    [2, 0, 1].forEach((plane, channel) => copyChannel(planes, depth, { plane, first: 0, step: 1 }, channel, out));
  } else convertYuv(planes, depth, new Int32Array(out.buffer, out.byteOffset, out.length / 4));
  if (format.includes('A')) copyChannel(planes, depth, { plane: 3, first: 0, step: 1 }, 3, out);
}

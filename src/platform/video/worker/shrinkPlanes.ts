import type { Size } from '@/notes/geometry';
import { clamp } from '@/time/frames';
import { depthOf, matrixOf, samplesOf, type Planes, type Samples } from './planes';

/** One component of a picture. Distances are in samples. */
interface Grid extends Size {
  values: Samples['values'];
  offset: number;
  stride: number;
  step: number;
}

const ONE = 256;

/** For each new sample, the earlier of the two old ones that it lies between, and the later one's share of `ONE`. */
function taps(from: number, to: number, distance: number): { starts: Int32Array; shares: Int32Array } {
  const [starts, shares] = [new Int32Array(to), new Int32Array(to)];
  for (let at = 0; at < to; at++) {
    const place = clamp(((at + 0.5) * from) / to - 0.5, 0, from - 1);
    const earlier = Math.min(Math.floor(place), from - 2);
    starts[at] = earlier * distance;
    shares[at] = Math.round((place - earlier) * ONE);
  }
  return { starts, shares };
}

function room(like: Grid['values'], length: number): Grid['values'] {
  return like instanceof Uint8Array ? new Uint8Array(length) : new Uint16Array(length);
}

/** Bilinear scaling skips samples below half size, so a grid that is larger still is halved first. */
function resample(grid: Grid, size: Size, out: Grid['values']): void {
  const width = Math.max(size.width, Math.ceil(grid.width / 2));
  const height = Math.max(size.height, Math.ceil(grid.height / 2));
  const isLast = width === size.width && height === size.height;
  const { values, offset, stride, step } = grid;
  const into = isLast ? out : room(values, width * height);
  const { starts, shares } = taps(grid.width, width, step);
  const rows = taps(grid.height, height, stride);
  for (let y = 0, at = 0; y < height; y++) {
    const row = offset + rows.starts[y];
    const down = rows.shares[y];
    for (let x = 0; x < width; x++) {
      const first = row + starts[x];
      const share = shares[x];
      const topLeft = values[first];
      const bottomLeft = values[first + stride];
      const top = (topLeft << 8) + Math.imul(values[first + step] - topLeft, share);
      const bottom = (bottomLeft << 8) + Math.imul(values[first + stride + step] - bottomLeft, share);
      into[at++] = ((top << 8) + Math.imul(bottom - top, down) + 0x8000) >> 16;
    }
  }
  if (!isLast) resample({ values: into, offset: 0, stride: width, step: 1, width, height }, size, out);
}

const halved = (length: number): number => Math.ceil(length / 2);

/**
 * The picture at no more than this size, in 4:2:0 like the JPEG that it will become. That leaves far fewer pixels to
 * convert than scaling afterwards. RGB, alpha and slivers come back as they are.
 */
export function shrinkPlanes(planes: Planes, limit: Size): Planes {
  const { format, width, height } = planes;
  const size = { width: Math.min(width, limit.width), height: Math.min(height, limit.height) };
  const isPlainYuv = /^(NV12|I4\d\d(P\d+)?)$/.test(format) && planes.matrix !== 'rgb';
  if (!isPlainYuv || Math.min(size.width, size.height) < 4 || (size.width === width && size.height === height))
    return planes;

  const depth = depthOf(planes);
  const { values, offsets, strides } = samplesOf(planes, depth);
  const luma = { values, width, height, offset: offsets[0], stride: strides[0], step: 1 };
  const chroma = (plane: number): Grid => ({
    values,
    width: format.startsWith('I444') ? width : halved(width),
    height: /^I4(22|44)/.test(format) ? height : halved(height),
    ...(format === 'NV12'
      ? { offset: offsets[1] + plane - 1, stride: strides[1], step: 2 }
      : { offset: offsets[plane], stride: strides[plane], step: 1 }),
  });
  const small = { width: halved(size.width), height: halved(size.height) };
  const out = room(values, size.width * size.height + 2 * small.width * small.height);
  let start = 0;
  const layout = [luma, chroma(1), chroma(2)].map((grid, plane) => {
    const own = plane === 0 ? size : small;
    const place = { offset: start * out.BYTES_PER_ELEMENT, stride: own.width * out.BYTES_PER_ELEMENT };
    resample(grid, own, out.subarray(start, (start += own.width * own.height)));
    return place;
  });
  return {
    ...size,
    format: depth > 8 ? `I420P${depth}` : 'I420',
    data: new Uint8Array(out.buffer),
    layout,
    matrix: matrixOf(planes),
    fullRange: planes.fullRange,
  };
}

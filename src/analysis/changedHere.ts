import { contains, overlapOf, type Rect } from '@/notes/frameRect';
import type { Size } from '@/notes/geometry';
import type { Task } from '@/platform/files/port';
import { shrunkTo } from '@/platform/pictures/fitting';
import type { Picture } from '@/platform/pictures/port';
import { WHOLE_PICTURE, type PixelsPort, type Rgba } from '@/platform/pixels/port';
import { clamp } from '@/time/frames';
import { fitGrade, gapsBetween, graded } from './colourGrade';
import { quantile } from './numbers';
import { eachOf, inSlices, type Work } from './slices';

const GRADE_SAMPLE: Size = { width: 32, height: 24 };
/** In pixels. A region is read no larger, and at no more than half the smaller picture's detail, to average noise out. */
const LONGEST_SIDE = 320;
/** In levels. A pixel must differ by `least`, and by `times` what the grade leaves unexplained in most of the picture. */
const LIMIT = { least: 16, times: 5, most: 48 };
/** A change is a few pixels that differ by `levels` more than that, or a faint one over a share of the region. */
const STRONG = { levels: 12, pixels: 5 };
const FAINT_SHARE = 0.02;
/** In levels, for the typical pixel. */
const REGRADED = 4;

export interface Change {
  /** Something other than the size, the encoding, the grade or a burn-in differs. */
  changed: boolean;
  /** The whole picture's brightness or colour differs. */
  regraded: boolean;
}

export interface ChangeQuestion {
  before: Picture;
  after: Picture;
  /** 0–1 across and down; the whole frame when left out. */
  region?: Rect;
  /** From the alignment. */
  burnIns: readonly Rect[];
}

/** Whether a pixel lies beyond all that the other picture has within one pixel of it, which rescaling cannot cause. */
function standsApart(own: Rgba, other: Rgba, { width, height }: Size, x: number, y: number, limit: number): boolean {
  for (let channel = 0; channel < 3; channel++) {
    const level = own[(y * width + x) * 4 + channel];
    if (Math.abs(level - other[(y * width + x) * 4 + channel]) <= limit) continue;
    let [lowest, highest] = [255, 0];
    for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++) {
      for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column++) {
        lowest = Math.min(lowest, other[(row * width + column) * 4 + channel]);
        highest = Math.max(highest, other[(row * width + column) * 4 + channel]);
      }
    }
    if (level < lowest - limit || level > highest + limit) return true;
  }
  return false;
}

function* judge({ before, after, region: asked, burnIns }: ChangeQuestion, pixels: PixelsPort): Work<Change> {
  const [sampleBefore, sampleAfter] = [before, after].map((picture) =>
    pixels.read(picture, WHOLE_PICTURE, GRADE_SAMPLE),
  );
  const grade = yield* fitGrade(sampleBefore, sampleAfter);
  const expected = yield* graded(sampleBefore, grade);
  const regraded = quantile(gapsBetween(sampleBefore, expected), 0.5) > REGRADED;
  const limit = clamp(LIMIT.times * quantile(gapsBetween(expected, sampleAfter), 0.5), LIMIT.least, LIMIT.most);

  const region = (asked && overlapOf(asked, WHOLE_PICTURE)) ?? WHOLE_PICTURE;
  const detail = (side: keyof Size): number => (region[side] * Math.min(before[side], after[side])) / 2;
  const size = shrunkTo({ width: detail('width'), height: detail('height') }, LONGEST_SIDE);
  const old = yield* graded(pixels.read(before, region, size), grade);
  const fresh = pixels.read(after, region, size);
  // A note that points into a burn-in's band is about what is there.
  const centre = { x: region.x + region.width / 2, y: region.y + region.height / 2 };
  const ignored = burnIns.filter((burnIn) => !asked || !contains(burnIn, centre));
  const faintPixels = Math.max(STRONG.pixels, FAINT_SHARE * size.width * size.height);
  let [faint, strong] = [0, 0];
  const isChanged = (): boolean => strong >= STRONG.pixels || faint >= faintPixels;
  const differs = (x: number, y: number, by: number): boolean =>
    standsApart(old, fresh, size, x, y, by) || standsApart(fresh, old, size, x, y, by);
  const countRow = (y: number): void => {
    for (let x = 0; x < size.width && !isChanged(); x++) {
      if (!differs(x, y, limit)) continue;
      const place = {
        x: region.x + ((x + 0.5) / size.width) * region.width,
        y: region.y + ((y + 0.5) / size.height) * region.height,
      };
      if (ignored.some((burnIn) => contains(burnIn, place))) continue;
      faint++;
      if (differs(x, y, limit + STRONG.levels)) strong++;
    }
  };
  yield* eachOf(size.height, countRow, 2);
  return { changed: isChanged(), regraded };
}

/** Compares two matched pictures, which must stay held until it resolves. Full pictures show smaller changes. */
export function changedHere(question: ChangeQuestion, pixels: PixelsPort, { signal }: Task = {}): Promise<Change> {
  return inSlices(judge(question, pixels), { signal });
}

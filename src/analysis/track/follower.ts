import { contains } from '@/notes/frameRect';
import type { ScreenPoint, Size } from '@/notes/geometry';
import type { Work } from '../slices';
import { isOnLine, LineTemplate } from './lineTemplate';
import type { Patch, PatchReader } from './patch';
import { search, type Sighting, type Template } from './search';
import { SolidTemplate } from './solidTemplate';

/** Samples from a template's centre to its edge: few for finding the thing, and more for placing it. */
const REACH = { rough: 6, fine: 18 };
/** Template radii to try, as shares of the frame's longer side. */
const RADII = [0.014, 0.02, 0.028, 0.04, 0.056, 0.08, 0.11, 0.16];
/** Within less than this, the end of one line looks like that of any other. */
const LEAST_LINE_RADIUS = 0.028;
/** How far from the expected place the thing is looked for, as a share of the frame's longer side. */
const SEARCH = 0.14;
/** A template is large enough once it shows a thing, and a shift in any direction costs this much. */
const LEAST_SHIFT_ERROR = 0.035;
const SHIFTS = [
  [2, 0],
  [0, 2],
  [-2, 0],
  [0, -2],
  [1, 1],
  [1, -1],
  [-1, 1],
  [-1, -1],
  [2, 1],
  [1, 2],
  [2, -1],
  [1, -2],
];
const FAR_COST = 0.08;
/** Above `stale` the thing's look has changed enough to be learnt again, and above `lost` it is not the thing. */
const ERROR = { stale: 0.17, lost: 0.3 };

interface Look {
  rough: Template;
  fine: Template;
}

/** How a thing is told from what lies around it. */
interface Lens {
  kind: 'solid' | 'line';
  learn(patch: Patch): Template;
  /** In pixels. */
  radius: number;
}

function lookAt(read: PatchReader, place: ScreenPoint, { learn, radius }: Lens): Look {
  const template = (reach: number): Template => learn(read(place, reach, radius / reach));
  return { rough: template(REACH.rough), fine: template(REACH.fine) };
}

function isDistinct(read: PatchReader, place: ScreenPoint, { learn, radius }: Lens): boolean {
  const pitch = radius / REACH.rough;
  const template = learn(read(place, REACH.rough, pitch));
  if (!template.isThing) return false;
  const errorAt = template.errorsIn(read(place, REACH.rough + 2, pitch));
  return SHIFTS.every(([x, y]) => errorAt(x, y) > LEAST_SHIFT_ERROR);
}

/** Follows one thing from picture to picture. It keeps to the first look while that fits, so errors do not add up. */
export class Follower {
  private latest: Look;
  private velocity = { x: 0, y: 0 };

  private constructor(
    private readonly frame: Size,
    private readonly lens: Lens,
    private readonly first: Look,
    private place: ScreenPoint,
  ) {
    this.latest = first;
  }

  /** Null where there is nothing to hold on to, as on a bare wall or a straight edge. */
  static at(read: PatchReader, place: ScreenPoint, frame: Size): Follower | null {
    const longer = Math.max(frame.width, frame.height);
    const radii = RADII.map((share) => share * longer);
    const onLine = isOnLine(read(place, REACH.fine, radii[0] / REACH.fine));
    const solid = radii.map((radius): Lens => ({ kind: 'solid', radius, learn: (patch) => new SolidTemplate(patch) }));
    const lines = radii.map((radius): Lens => ({
      kind: 'line',
      radius,
      learn: (patch) => new LineTemplate(patch, onLine),
    }));
    const lenses = onLine ? lines.filter(({ radius }) => radius >= LEAST_LINE_RADIUS * longer) : [...solid, ...lines];
    const lens = lenses.find((each) => isDistinct(read, place, each));
    return lens ? new Follower(frame, lens, lookAt(read, place, lens), place) : null;
  }

  /** The thing's place in the next picture; null once it is lost. */
  *next(read: PatchReader): Work<ScreenPoint | null> {
    const { frame, place: before, velocity } = this;
    const expected = { x: before.x + velocity.x / 2, y: before.y + velocity.y / 2 };
    let sighting = yield* this.sight(this.latest, read, expected);
    if (this.latest !== this.first) {
      const original = yield* this.placeFinely(this.first, read, sighting.place);
      if (original.error < ERROR.stale) [sighting, this.latest] = [original, this.first];
    }
    const { place, error } = sighting;
    if (error > ERROR.lost || !contains({ x: 0, y: 0, ...frame }, place)) return null;
    if (error > ERROR.stale) {
      // A drawn thing that crosses a line could be learnt as that line, and slide along it for ever.
      if (this.lens.kind === 'line' && !isDistinct(read, place, this.lens)) return null;
      this.latest = lookAt(read, place, this.lens);
    }
    this.velocity = { x: place.x - before.x, y: place.y - before.y };
    return (this.place = place);
  }

  private *sight(look: Look, read: PatchReader, expected: ScreenPoint): Work<Sighting> {
    const { pitch } = look.rough.patch;
    const range = Math.ceil((SEARCH * Math.max(this.frame.width, this.frame.height)) / pitch);
    const { place } = yield* search(look.rough, read(expected, REACH.rough + range + 1, pitch), FAR_COST);
    return yield* this.placeFinely(look, read, place);
  }

  private placeFinely({ fine }: Look, read: PatchReader, near: ScreenPoint): Work<Sighting> {
    return search(fine, read(near, REACH.fine + REACH.fine / REACH.rough + 2, fine.patch.pitch), 0);
  }
}

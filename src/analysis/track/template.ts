import type { ScreenPoint } from '@/notes/geometry';
import { clamp } from '@/time/frames';
import { eachOf, type Work } from '../slices';
import { sideOf, type Patch } from './patch';

// Called millions of times a frame, where looking up the global would cost more than the call.
const { abs } = Math;

/** Summed over the channels, in levels: colours nearer than `same` are one thing, and beyond `other` are two. */
const COLOUR = { same: 45, other: 120 };
/** A sample that is this far off counts as wholly wrong. */
const WRONG = 130;
/** What lies around the tapped thing may change, so its colours count this little; it must only stay something else. */
const SURROUND_TRUST = 0.2;
/** It counts as the same thing only when this many times nearer in colour, since backgrounds are often similar. */
const INTRUDER = 2;

/** For each colour distance, how surely the two are one thing, 0–1. */
const KINSHIP = Float32Array.from({ length: 3 * 256 * INTRUDER }, (_, gap) =>
  clamp((COLOUR.other - gap) / (COLOUR.other - COLOUR.same), 0, 1),
);

export interface Sighting {
  place: ScreenPoint;
  /** 0 for a perfect match, and about 0.5 where the thing is absent. */
  error: number;
}

/** The look of the tapped thing: the samples that share its colour, and the shape that they make. */
export class Template {
  /** The share of the samples that belong to the thing. */
  readonly fill: number;
  private readonly colour: number[];
  /** Within the patch's circle, from the centre outwards, so that a bad place is given up early. */
  private readonly samples: { dx: number; dy: number; at: number; kinship: number; own: number; other: number }[] = [];

  constructor(readonly patch: Patch) {
    const { rgba, reach } = patch;
    const middle = (reach * sideOf(patch) + reach) * 4;
    this.colour = [rgba[middle], rgba[middle + 1], rgba[middle + 2]];
    for (let dy = -reach; dy <= reach; dy++) {
      for (let dx = -reach; dx <= reach; dx++) {
        if (dx * dx + dy * dy > reach * (reach + 1)) continue;
        const at = middle + (dy * sideOf(patch) + dx) * 4;
        const gap = this.colour.reduce((sum, level, channel) => sum + abs(level - rgba[at + channel]), 0);
        this.samples.push({ dx, dy, at, kinship: KINSHIP[gap], own: 0, other: 0 });
      }
    }
    this.samples.sort((one, other) => one.dx ** 2 + one.dy ** 2 - other.dx ** 2 - other.dy ** 2);
    const inside = this.samples.reduce((sum, { kinship }) => sum + kinship, 0);
    this.fill = inside / this.samples.length;
    // The thing and its surround each weigh a half, whatever their sizes.
    for (const sample of this.samples) {
      const surround = (1 - sample.kinship) / (2 * Math.max(1, this.samples.length - inside));
      sample.own = (sample.kinship / (2 * inside) + SURROUND_TRUST * surround) / WRONG;
      sample.other = (1 - SURROUND_TRUST) * surround;
    }
  }

  /** The error at a whole number of samples from an area's centre. It stops counting at `ceiling`. */
  errorAt(area: Patch, x: number, y: number, ceiling = Infinity): number {
    const { samples } = this;
    const [red, green, blue] = this.colour;
    const [own, seen, side] = [this.patch.rgba, area.rgba, sideOf(area)];
    const middle = (area.reach + y) * side + area.reach + x;
    let error = 0;
    for (let i = 0; i < samples.length && error < ceiling; i++) {
      const sample = samples[i];
      const there = (middle + sample.dy * side + sample.dx) * 4;
      const r = seen[there];
      const g = seen[there + 1];
      const b = seen[there + 2];
      const gap = abs(r - own[sample.at]) + abs(g - own[sample.at + 1]) + abs(b - own[sample.at + 2]);
      error += sample.own * (gap < WRONG ? gap : WRONG);
      if (sample.other === 0) continue;
      const intrusion = KINSHIP[INTRUDER * (abs(r - red) + abs(g - green) + abs(b - blue))] - sample.kinship;
      if (intrusion > 0) error += sample.other * intrusion;
    }
    return error;
  }

  /** The best place in an area of the same pitch. `farCost` is added at its edge, so that the nearer of two twins wins. */
  *find(area: Patch, farCost: number): Work<Sighting> {
    const range = area.reach - this.patch.reach - 1;
    let best = { x: 0, y: 0, cost: this.errorAt(area, 0, 0) };
    const searchRow = (count: number): void => {
      const y = count % 2 === 0 ? count / 2 : -(count + 1) / 2;
      for (let x = -range; x <= range; x++) {
        const far = (farCost * Math.sqrt(x * x + y * y)) / range;
        const cost = far + this.errorAt(area, x, y, best.cost - far);
        if (cost < best.cost) best = { x, y, cost };
      }
    };
    yield* eachOf(2 * range + 1, searchRow, 1);
    const error = this.errorAt(area, best.x, best.y);
    // Absolute errors rise in a V around the true place, whose tip lies between the samples.
    const tip = (dx: number, dy: number): number => {
      const [less, more] = [-1, 1].map((way) => this.errorAt(area, best.x + way * dx, best.y + way * dy));
      const rise = Math.max(less, more) - error;
      return rise > 0 ? clamp((less - more) / (2 * rise), -0.5, 0.5) : 0;
    };
    const { centre, pitch } = area;
    return { place: { x: centre.x + (best.x + tip(1, 0)) * pitch, y: centre.y + (best.y + tip(0, 1)) * pitch }, error };
  }
}

import { clamp } from '@/time/frames';
import { sideOf, type Patch } from './patch';
import type { ErrorAt, Template } from './search';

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
/** A thing that fills more of the patch than this shows too little of its outline. */
const MOST_FILL = 0.6;

/** For each colour distance, how surely the two are one thing, 0–1. */
const KINSHIP = Float32Array.from({ length: 3 * 256 * INTRUDER }, (_, gap) =>
  clamp((COLOUR.other - gap) / (COLOUR.other - COLOUR.same), 0, 1),
);

/** A thing of one colour: the samples that share it, and the shape that they make. */
export class SolidTemplate implements Template {
  readonly isThing: boolean;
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
    // The black beside the picture is no outline.
    const beside = this.samples.filter(
      ({ dx, dy, kinship }) => kinship === 0 && !patch.onPicture(reach + dx, reach + dy),
    );
    this.isThing = inside / (this.samples.length - beside.length) <= MOST_FILL;
    // The thing and its surround each weigh a half, whatever their sizes.
    for (const sample of this.samples) {
      const surround = (1 - sample.kinship) / (2 * Math.max(1, this.samples.length - inside));
      sample.own = (sample.kinship / (2 * inside) + SURROUND_TRUST * surround) / WRONG;
      sample.other = (1 - SURROUND_TRUST) * surround;
    }
  }

  errorsIn(area: Patch): ErrorAt {
    return (x, y, ceiling = Infinity) => this.errorAt(area, x, y, ceiling);
  }

  private errorAt(area: Patch, x: number, y: number, ceiling: number): number {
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
}

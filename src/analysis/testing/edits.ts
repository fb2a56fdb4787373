import type { FrameMap } from '../alignment';
import type { Chance } from './seeded';

/** A frame of an edit: which picture of which camera setup it shows, and the take that it was cut from. */
export interface Shown {
  setup: number;
  picture: number;
  take: number;
}

export const pictureOf = ({ setup, picture }: Shown) => `${setup}:${picture}`;

/** Splits setups of these lengths into takes of 24–71 frames. One in eight is on twos, and one in eight has a hold. */
export function takesOf(setupLengths: number[], chance: Chance): Shown[][] {
  const takes: Shown[][] = [];
  setupLengths.forEach((length, setup) => {
    for (let start = 0, end = 0; start < length; start = end) {
      end = start + chance.between(24, 48);
      if (length - end < 24) end = length;
      const pictures = Array.from({ length: end - start }, (_, i) => start + i);
      const kind = takes.length % 8;
      if (kind === 5) pictures.splice(10, 0, ...Array(12).fill(pictures[Math.min(10, pictures.length - 1)]));
      const shown = kind === 2 ? pictures.map((_, i) => pictures[i - (i % 2)]) : pictures;
      takes.push(shown.map((picture) => ({ setup, picture, take: takes.length })));
    }
  });
  return chance.shuffled(takes);
}

const trimmed = (take: Shown[], chance: Chance) => {
  const most = Math.min(6, take.length >> 2);
  return take.slice(chance.between(0, most), take.length - chance.between(0, most));
};

/** One take in seven is kept back, for recuts to insert. */
export function firstCut(takes: Shown[][], chance: Chance): Shown[] {
  return takes.filter((_, position) => position % 7 !== 3).flatMap((take) => trimmed(take, chance));
}

/** Trims or extends both ends of every take, drops and moves some, and lifts frames from the middle of others. */
export function recut(takes: Shown[][], chance: Chance): Shown[] {
  const kept = takes.filter(() => chance.fraction() > 0.15).map((take) => trimmed(take, chance));
  for (const take of kept) {
    if (take.length > 24 && chance.fraction() < 0.2)
      take.splice(chance.between(8, take.length - 16), chance.between(1, 8));
  }
  for (let moves = Math.ceil(kept.length / 5); moves > 0; moves--) {
    kept.splice(chance.between(0, kept.length - 1), 0, ...kept.splice(chance.between(0, kept.length - 1), 1));
  }
  return kept.flat();
}

/** Counts what becomes of a note on every frame. Any frame that shows the same picture is right. */
export function scoreMap(map: FrameMap, own: Shown[], other: Shown[]) {
  const there = new Set(other.map(pictureOf));
  const score = { notes: 0, surviving: 0, exact: 0, exactUnsure: 0, wrongSure: 0, calledRemoved: 0, goneRemoved: 0 };
  own.forEach((shown, frame) => {
    const { index, status } = map.placeOf(frame);
    const survives = there.has(pictureOf(shown));
    const right = pictureOf(other[index]) === pictureOf(shown);
    score.notes++;
    if (survives) score.surviving++;
    if (status === 'sure') score[right ? 'exact' : 'wrongSure']++;
    if (status === 'unsure' && right) score.exactUnsure++;
    if (status === 'removed') score[survives ? 'calledRemoved' : 'goneRemoved']++;
  });
  return score;
}

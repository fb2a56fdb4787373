import { alignVersions } from '@/analysis/alignment';
import { changedHere } from '@/analysis/changedHere';
import { changedRanges } from '@/analysis/changedRanges';
import { exposureSheetOf } from '@/analysis/exposureSheet';
import { firstCut, recut, scoreMap, takesOf } from '@/analysis/testing/edits';
import { seeded } from '@/analysis/testing/seeded';
import { trackPoint } from '@/analysis/trackPoint';
import { digest, expectSame, refusalOf } from '../checks';
import { fingerprintsOf } from '../samples';
import { backdrop, panningClip, pixels } from '../standIns/pictures';

const SIZE = { width: 320, height: 180 };
const clipOf = (seed) => panningClip(backdrop(seed, 6, SIZE.width, SIZE.height), SIZE, 3);

export function twoCuts(setups: number) {
  const chance = seeded(3);
  const takes = takesOf(Array(setups).fill(100), chance);
  return [firstCut(takes, chance), recut(takes, chance)];
}

export const analysis = {
  async 'a recut is aligned, with its shots, holds and changes'() {
    const [first, second] = twoCuts(4);
    const [a, b] = [first, second].map(fingerprintsOf);
    const { forward, backward, burnIns } = await alignVersions(a, b);
    const score = scoreMap(forward, first, second);
    expectSame([score.wrongSure, score.exact], [0, score.surviving]);
    const places = second.map((_, index) => backward.placeOf(index));
    return [
      digest(a.bytes),
      score,
      places,
      burnIns,
      await exposureSheetOf(a),
      await changedRanges(b, a, backward, burnIns),
    ];
  },

  async 'a point is tracked through a pan'() {
    const { points } = await trackPoint(clipOf(1), { index: 2, x: 0.5, y: 0.5 }, { first: 0, last: 5 }, pixels);
    expectSame(
      points.map(({ x }) => Math.round(x * SIZE.width)),
      [166, 163, 160, 157, 154, 151],
    );
    return points.map(({ x, y }) => [x.toFixed(6), y.toFixed(6)]);
  },

  async 'a changed picture is told from the same one'() {
    const [before, other] = [clipOf(1).pictureAt(0), clipOf(2).pictureAt(0)];
    const answers = await Promise.all(
      [before, other].map((after) => changedHere({ before, after, burnIns: [] }, pixels)),
    );
    expectSame(
      answers.map(({ changed }) => changed),
      [false, true],
    );
    return answers;
  },

  'work can be cancelled'() {
    const control = new AbortController();
    const tracking = trackPoint(clipOf(1), { index: 0, x: 0.5, y: 0.5 }, { first: 0, last: 5 }, pixels, {
      signal: control.signal,
    });
    control.abort();
    return refusalOf(() => tracking);
  },
};

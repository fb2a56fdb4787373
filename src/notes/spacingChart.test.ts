import type { Arc } from './records';
import { spacingChartOf } from './spacingChart';

test('ticks stand at the distance travelled, out and back, and held frames share one', () => {
  const points = [0, 0, 0.25, 0.5, 0.5, 0.25].map((x, index) => ({ index: index + 10, x, y: 0 }));
  expect(spacingChartOf({ points } as Arc, { width: 200, height: 100 })).toEqual([
    { first: 10, last: 11, travelled: 0 },
    { first: 12, last: 12, travelled: 50 },
    { first: 13, last: 14, travelled: 100 },
    { first: 15, last: 15, travelled: 150 },
  ]);
});

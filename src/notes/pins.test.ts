import { pinsOn } from './pins';
import type { Scope } from './records';
import { aNote } from './tools/testing/aNote';

const pinAt = { x: 0.5, y: 0.5 };
const notes = [
  aNote({ id: 'second', index: 5, pinNumber: 2, pinAt }),
  aNote({ id: 'resolved', index: 5, pinNumber: 1, pinAt, status: 'resolved' }),
  aNote({ id: 'unpinned', index: 5 }),
  aNote({ id: 'range', index: 3, lastIndex: 6, pinNumber: 1, pinAt }),
];

it.each<[number, Scope, string[]]>([
  [2, 'all', []],
  [5, 'all', ['range', 'resolved', 'second']],
  [5, 'open', ['range', 'second']],
  [6, 'all', ['range']],
  [7, 'all', []],
])('index %i with scope %s shows %j', (index, scope, ids) => {
  expect(pinsOn(notes, index, scope).map(({ id }) => id)).toEqual(ids);
});

it('shows pins that lie on one spot side by side, within the picture', () => {
  const xs = (x: number) => {
    const stack = [1, 2, 3].map((pinNumber) => aNote({ index: 0, pinNumber, pinAt: { x, y: 0.5 } }));
    return pinsOn(stack, 0, 'all').map(({ pinAt }) => Number(pinAt.x.toFixed(3)));
  };
  expect(xs(0)).toEqual([0, 0.045, 0.09]);
  expect(xs(1)).toEqual([1, 0.955, 0.91]);
});

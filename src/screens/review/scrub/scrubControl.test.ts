import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';
import type { Player } from '@/media/playback/playerState';
import { canZoomIn, framesOn, indexAt, middleOf, wholeClip, zoomedOn } from './ruler';
import { createScrubControl } from './scrubControl';

const TWO_HOURS = 172_800;
const at = (x: number) => ({ x, y: 0 });

function setUp(target = 0) {
  const state = createStore(() => ({ target, speed: 0 }));
  const go = (index: number) => state.setState({ target: index });
  const control = createScrubControl({ state, seek: go, scrub: go } as unknown as Player, TWO_HOURS);
  control.ruler.setState({ width: 270 });
  control.follow();
  return { ...control, go, target: () => state.getState().target, frames: () => framesOn(control.ruler.getState()) };
}

it('reaches the first and last frames at the ends of the bar', () => {
  const bar = setUp(500);
  bar.pointers.down(1, at(0));
  expect(bar.target()).toBe(0);
  bar.pointers.move(1, at(270));
  expect(bar.target()).toBe(TWO_HOURS - 1);
});

it('zooms in eight steps to frames as wide as a touch target, wherever the playhead is', () => {
  const property = fc.property(fc.integer({ min: 0, max: TWO_HOURS - 1 }), (index) => {
    let ruler = wholeClip(TWO_HOURS, 270);
    for (let i = 0; i < 8; i++) ruler = zoomedOn(ruler, index, 4);
    const x = middleOf(ruler, index);
    expect(canZoomIn(ruler)).toBe(false);
    expect(Math.abs(x - 135)).toBeLessThan(135);
    expect([indexAt(ruler, x - 21), indexAt(ruler, x + 21)]).toEqual([index, index]);
  });
  fc.assert(property, { seed: 1 });
});

it('leaves the playhead where it was during a pinch', () => {
  const bar = setUp(500);
  bar.pointers.down(1, at(100));
  bar.pointers.down(2, at(150));
  bar.pointers.move(2, at(200));
  expect(bar.target()).toBe(500);
  expect(bar.ruler.getState().span).toBe(TWO_HOURS / 2);
});

it('follows the playhead either way, a page at a time', () => {
  const bar = setUp(1000);
  bar.zoom(TWO_HOURS / 100);
  const starts = new Set();
  for (const index of [...Array.from({ length: 200 }, (_, i) => 1000 + i), 3]) {
    bar.go(index);
    starts.add(bar.frames().first);
    expect(bar.frames().first).toBeLessThanOrEqual(index);
    expect(bar.frames().last).toBeGreaterThanOrEqual(index);
  }
  expect(starts.size).toBe(4);
});

it('slides, and does not jump a page, under a finger dragged off its end', () => {
  const bar = setUp(1000);
  bar.zoom(TWO_HOURS / 100);
  bar.pointers.down(1, at(260));
  bar.pointers.move(1, at(280));
  expect([bar.target(), bar.frames().last]).toEqual([1054, 1054]);
});

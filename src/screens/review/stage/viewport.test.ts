import fc from 'fast-check';
import { toPicture, toScreen } from '@/notes/frameRect';
import { actualSize, frameRect, magnification, pinched, type Viewport } from './viewport';

const layout = { stage: { width: 800, height: 600 }, picture: { width: 1920, height: 640 }, pixelRatio: 2 };
const about = (x: number, y: number, factor: number) => ({ from: { x, y }, to: { x, y }, factor });

it('fits wide and tall pictures in the middle of the stage', () => {
  expect(frameRect('fit', { ...layout, picture: { width: 1600, height: 400 } })).toEqual({
    x: 0,
    y: 200,
    width: 800,
    height: 200,
  });
  expect(frameRect('fit', { ...layout, picture: { width: 100, height: 200 } })).toEqual({
    x: 250,
    y: 0,
    width: 300,
    height: 600,
  });
});

it('gives each pixel one device pixel at 1:1', () => {
  const viewport = actualSize('fit', layout);
  expect(frameRect(viewport, layout).width).toBe(960);
  expect(magnification(viewport, layout)).toBe(1);
});

it('keeps the spot under the fingers while zooming in', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const property = fc.property(fraction, fraction, fc.double({ min: 1, max: 500, noNaN: true }), (x, y, factor) => {
    const at = toScreen({ x, y }, frameRect('fit', layout));
    const after = toScreen({ x, y }, frameRect(pinched('fit', layout, about(at.x, at.y, factor)), layout));
    expect(after.x).toBeCloseTo(at.x);
    expect(after.y).toBeCloseTo(at.y);
  });
  fc.assert(property, { seed: 1 });
});

it('never loses the picture', () => {
  const point = fc.record({ x: fc.integer({ min: -5000, max: 5000 }), y: fc.integer({ min: -5000, max: 5000 }) });
  const pinch = fc.record({ from: point, to: point, factor: fc.double({ min: 0.001, max: 1000, noNaN: true }) });
  const property = fc.property(fc.array(pinch), (pinches) => {
    const frame = frameRect(
      pinches.reduce<Viewport>((viewport, next) => pinched(viewport, layout, next), 'fit'),
      layout,
    );
    const { x, y } = toPicture({ x: 400, y: 300 }, frame);
    expect(Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5))).toBeLessThan(0.50001);
    expect(frame.width).toBeGreaterThanOrEqual(400);
    expect(frame.width).toBeLessThanOrEqual(1920 * 32);
  });
  fc.assert(property, { seed: 1 });
});

it('keeps the same spot in the middle when the stage is resized', () => {
  const viewport = pinched('fit', layout, about(100, 250, 4));
  const before = toPicture({ x: 400, y: 300 }, frameRect(viewport, layout));
  const after = toPicture({ x: 195, y: 100 }, frameRect(viewport, { ...layout, stage: { width: 390, height: 200 } }));
  expect(after).toEqual({ x: expect.closeTo(before.x), y: expect.closeTo(before.y) });
});

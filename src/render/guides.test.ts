import { guidePaths, type Guides } from './guides';

const NONE: Guides = { thirds: false, centre: false, action: false, title: false, mask: null };
const paths = (guides: Partial<Guides>) =>
  guidePaths({ x: 10, y: 20, width: 1200, height: 600 }, { ...NONE, ...guides }, { safeAction: 75, safeTitle: 50 });

it('divides the picture in thirds', () => {
  expect(paths({ thirds: true })).toEqual({ lines: 'M410 20v600M10 220h1200M810 20v600M10 420h1200', mask: '' });
});

it('centres the safe areas', () => {
  expect(paths({ action: true, title: true }).lines).toBe('M160 95h900v450h-900zM310 170h600v300h-600z');
});

it('measures inside what the mask leaves open', () => {
  expect(paths({ mask: '1:1', title: true })).toEqual({
    mask: 'M10 20h1200v600h-1200zM310 20h600v600h-600z',
    lines: 'M460 170h300v300h-300z',
  });
});

import { parseOffset, setupFor, type CompareSetup } from './compareSetup';

const remembered: CompareSetup = { assetAId: 'v2', assetBId: 'v1', mode: 'wipe', offset: 8, wipePos: 0.3, gain: 4 };

it('starts B as the latest other version, else the clip itself', () => {
  expect(setupFor('v3', ['v1', 'v2', 'v3'], null)).toMatchObject({ assetBId: 'v2', mode: 'side', offset: 0 });
  expect(setupFor('v1', ['v1', 'v2', 'v3'], null).assetBId).toBe('v3');
  expect(setupFor('v1', ['v1'], null).assetBId).toBe('v1');
});

it('keeps a set-up, and turns it round when B is the version under review', () => {
  expect(setupFor('v2', ['v1', 'v2', 'v3'], remembered)).toEqual(remembered);
  expect(setupFor('v1', ['v1', 'v2', 'v3'], remembered)).toMatchObject({ assetBId: 'v2', offset: -8, mode: 'wipe' });
});

it('keeps the mode but not the offset for another pair', () => {
  expect(setupFor('v2', ['v2', 'v3'], remembered)).toMatchObject({ assetBId: 'v3', offset: 0, mode: 'wipe' });
  expect(setupFor('v3', ['v1', 'v2', 'v3'], remembered)).toMatchObject({ assetBId: 'v2', offset: 0, gain: 4 });
});

it.each([
  [' +12 ', 12],
  ['−9999', -9999],
  ['-0', 0],
  ['10000', null],
  ['1.5', null],
  ['1e3', null],
  ['', null],
])('reads the offset %j as %j', (text, offset) => expect(parseOffset(text)).toBe(offset));

import fc from 'fast-check';
import type { SystemPlayer } from '@/platform/video/port';
import { fakeClip } from '../testing/fakes';
import { createPlayer } from './player';
import type { Cue, Player } from './playerState';

const timing = { rate: { num: 24, den: 1 }, dropFrame: false, startFrame: 0, startTimecode: 0 };
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (tick) => Number(setTimeout(() => tick(Date.now()), 16));
  globalThis.cancelAnimationFrame = (request) => clearTimeout(request!);
});
afterEach(() => jest.useRealTimers());

async function open(offset: number, { itself = false, damaged = -1 } = {}) {
  const a = await fakeClip({ frameCount: 200 });
  const b = itself ? a : await fakeClip({ frameCount: 150, assetId: 'b', damaged });
  const player = createPlayer(a.clip, a.clip.timeline(timing), 0);
  const cues = (index: number): Cue[] => [
    { role: 'b', clip: b.clip, index: index + offset },
    ...[-1, 1].map((role) => ({ role, clip: a.clip, index: index + role })),
  ];
  player.configure({ cues });
  return { a, b, player };
}

test('A, B and the neighbours only ever change together, end up full, and are all freed', async () => {
  const action = fc.oneof(
    fc.nat(199).map((to) => (player: Player) => player.seek(to)),
    fc.constantFrom(-10, -1, 1).map((delta) => (player: Player) => player.step(delta)),
    fc.constantFrom(-2, -1, 1, 4).map((speed) => (player: Player) => player.play(speed)),
    fc.constant((player: Player) => void player.pause()),
  );
  const script = fc.array(fc.tuple(action, fc.constantFrom(0, 3, 20, 400, 1500)), { maxLength: 10 });
  const offsets = fc.constantFrom(-30, 0, 1, 100);
  const property = fc.asyncProperty(script, offsets, fc.boolean(), async (steps, offset, itself) => {
    const { a, b, player } = await open(offset, { itself });
    const faults: number[] = [];
    player.state.subscribe(({ shown }) => {
      if (!shown) return;
      const [other, ...ghosts] = shown.companions;
      const wanted = shown.index + offset;
      const inB = wanted >= 0 && wanted < b.clip.facts.frameCount;
      const locked =
        a.stampOf(shown.picture!) === shown.index &&
        (inB ? b.stampOf(other.picture!) === wanted : other.problem === 'No frame') &&
        ghosts.every(({ role, picture }) => !picture || a.stampOf(picture) === shown.index + Number(role));
      if (!locked) faults.push(shown.index);
    });
    for (const [act, wait] of steps) {
      act(player);
      await pass(wait);
    }
    player.seek(40);
    await pass(600);
    const full = (index: number) => ({ index, quality: 'full', problem: null });
    expect(player.state.getState().shown).toMatchObject({ ...full(40), companions: [40 + offset, 39, 41].map(full) });
    player.close();
    await Promise.all([a.clip.close(), b.clip.close(), pass(1000)]);
    expect({ faults, unfreed: a.live.size + b.live.size }).toEqual({ faults: [], unfreed: 0 });
  });
  await fc.assert(property, { seed: 11, numRuns: 25 });
});

test('playback keeps its pace past a damaged frame of B, and past the end of B', async () => {
  const { player } = await open(100, { damaged: 110 });
  await pass(300);
  player.play(1);
  await pass(4000);
  expect(player.pause()).toBeGreaterThan(92);
});

test('a phone plays from the tiers while the stage needs pixels, and hands back to its own player after', async () => {
  const { clip } = await fakeClip();
  const system = { play: jest.fn(async () => {}), pause() {}, setMuted() {}, index: () => 100 };
  Object.assign(clip, { systemPlayer: system as unknown as SystemPlayer });
  const player = createPlayer(clip, clip.timeline(timing), 0);
  for (const needs of [{ needsPixels: true }, { needsPixels: false, cues: () => [] }]) {
    player.configure(needs);
    player.play(1);
    await pass(500);
    expect(player.state.getState()).toMatchObject({ systemPlaying: false, shown: { picture: expect.anything() } });
  }
  expect(system.play).not.toHaveBeenCalled();
  player.configure({ cues: null });
  await pass(50);
  expect(player.state.getState()).toMatchObject({ systemPlaying: true, shown: { index: 100 } });
  player.close();
});

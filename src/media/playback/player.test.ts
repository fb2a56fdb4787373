import fc from 'fast-check';
import { fakeClip } from '../testing/fakes';
import { createPlayer } from './player';
import type { Player, PlayerOptions } from './playerState';

const timing = { rate: { num: 24, den: 1 }, dropFrame: false, startFrame: 0, startTimecode: 0 };
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (tick) => Number(setTimeout(() => tick(Date.now()), 16));
  globalThis.cancelAnimationFrame = (request) => clearTimeout(request!);
});
afterEach(() => jest.useRealTimers());

async function open(start: number, options: Partial<PlayerOptions> = {}, damaged = -1) {
  const fake = await fakeClip({ damaged });
  const player = createPlayer(fake.clip, fake.clip.timeline(timing), start);
  player.configure(options);
  const seen: number[] = [];
  const mismatches: number[] = [];
  player.state.subscribe(({ shown }) => {
    if (shown?.picture && fake.stampOf(shown.picture) !== shown.index) mismatches.push(shown.index);
    if (shown && shown.index !== seen.at(-1)) seen.push(shown.index);
  });
  await pass(200);
  return { ...fake, player, seen, mismatches };
}

test('any mix of actions shows only matching pictures, settles on the target, and frees every picture', async () => {
  const index = fc.integer({ min: -5, max: 505 });
  const action = fc.oneof(
    index.map((to) => (player: Player) => player.seek(to)),
    fc.constantFrom(-10, -1, 1, 10).map((delta) => (player: Player) => player.step(delta)),
    fc.constantFrom(-4, -1, 0.25, 1, 4).map((speed) => (player: Player) => player.play(speed)),
    fc.constantFrom('off', 'loop', 'pingPong' as const).map((loop) => (player: Player) => player.configure({ loop })),
    fc.constant((player: Player) => void player.pause()),
  );
  const script = fc.array(fc.tuple(action, fc.constantFrom(0, 3, 20, 400, 1500)), { maxLength: 14 });
  await fc.assert(
    fc.asyncProperty(script, fc.nat(499), async (steps, last) => {
      const { clip, player, live, mismatches } = await open(0);
      for (const [act, wait] of steps) {
        act(player);
        await pass(wait);
        expect(live.size).toBeLessThan(60);
      }
      player.seek(last);
      await pass(500);
      expect(player.state.getState().shown).toMatchObject({ index: last, quality: 'full' });
      player.close();
      await Promise.all([clip.close(), pass(1000)]);
      expect({ mismatches, unfreed: live.size }).toEqual({ mismatches: [], unfreed: 0 });
    }),
    { seed: 7, numRuns: 40 },
  );
});

test.each([
  ['off', 1, [10, 11, 12, 13]],
  ['loop', 1, [10, 11, 12, 13, 10, 11, 12, 13, 10]],
  ['loop', -1, [10, 13, 12, 11, 10, 13, 12, 11, 10]],
  ['pingPong', 1, [10, 11, 12, 13, 12, 11, 10, 11, 12]],
] as const)('with loop %s at speed %d, In–Out plays as %j', async (loop, speed, expected) => {
  const { player, seen } = await open(10, { loop, range: { first: 10, last: 13 } });
  player.play(speed);
  await pass(1000);
  expect(seen.slice(0, 9)).toEqual(expected);
});

test.each([0.25, 1, 2, 4])('at %d×, four seconds cover that many times 96 frames', async (speed) => {
  const { player } = await open(0);
  await pass(3000);
  player.play(speed);
  await pass(4000);
  expect(Math.abs(player.pause() - 96 * speed)).toBeLessThanOrEqual(1 + 2 * speed);
});

test('a 60 fps clip keeps its pace on a display that manages 40', async () => {
  const { clip, player } = await open(0);
  await pass(3000);
  globalThis.requestAnimationFrame = (tick) => Number(setTimeout(() => tick(Date.now()), 25));
  player.configure({ timeline: clip.timeline({ ...timing, rate: { num: 60, den: 1 } }) });
  player.play(1);
  await pass(4000);
  expect(player.pause()).toBeGreaterThan(234);
});

test('pausing drops a frame that is on its way', async () => {
  const { player } = await open(10);
  player.seek(300);
  expect(player.pause()).toBe(10);
  await pass(500);
  expect(player.state.getState()).toMatchObject({ target: 10, shown: { index: 10 } });
});

test('a damaged frame says so, and playback goes past it', async () => {
  const { player, seen } = await open(20, {}, 20);
  expect(player.state.getState().shown).toMatchObject({
    index: 20,
    picture: null,
    problem: expect.stringContaining('damaged'),
  });
  player.play(1);
  await pass(300);
  expect(seen.slice(0, 3)).toEqual([20, 21, 22]);
});

test('a scrubbed frame is heard once: with its picture, or at once when the drag outruns the decoder', async () => {
  const heard: number[] = [];
  const { clip } = await fakeClip({ sound: { blip: (seconds) => heard.push(Math.round(seconds * 24)) } });
  const player = createPlayer(clip, clip.timeline(timing), 0);
  await pass(30);
  player.scrub(90);
  expect(heard).toEqual([]);
  player.scrub(100);
  expect(heard).toEqual([100]);
  await pass(2000);
  player.scrub(400);
  expect(heard).toEqual([100]);
  await pass(500);
  expect(heard).toEqual([100, 400]);
  player.seek(200);
  await pass(500);
  expect(heard).toEqual([100, 400]);
});

import { createStore } from 'zustand/vanilla';
import type { FrameIndex } from '@/time/frames';
import { fpsOf } from '@/time/rate';
import type { Timeline } from '@/time/timeline';
import type { Clip, Frame } from '../clip';
import { startClockRun } from './clockRun';
import type { Player, PlayerOptions, PlayerState, Shown } from './playerState';
import type { RunSetup } from './run';
import { Seeker } from './seeker';
import { startSystemRun } from './systemRun';

export function createPlayer(clip: Clip, timeline: Timeline, start: FrameIndex): Player {
  const state = createStore<PlayerState>(() => ({
    shown: null,
    target: timeline.clamp(start),
    speed: 0,
    systemPlaying: false,
  }));
  let options: PlayerOptions = { timeline, range: null, loop: 'off', muted: false };
  let stopRun: (() => void) | null = null;
  const seeker = new Seeker(clip, (frame) => show(frame, { systemPlaying: false }));

  /** The picture and its index reach the listeners in one change. */
  function show(frame: Frame | FrameIndex, changes: Partial<PlayerState>): void {
    const before = state.getState();
    const shown: Shown =
      typeof frame === 'number'
        ? {
            index: frame,
            picture: null,
            quality: 'full',
            problem: changes.systemPlaying ? null : clip.failureOf(frame),
          }
        : { ...frame, problem: null };
    const same = before.shown?.index === shown.index && before.shown.picture === shown.picture;
    if (same && (changes.speed ?? before.speed) === before.speed && changes.systemPlaying === before.systemPlaying)
      return;
    shown.picture?.retain();
    state.setState({ ...changes, shown });
    before.shown?.picture?.release();
  }

  function soundScale(): number {
    const { rate } = options.timeline.timing;
    return fpsOf(rate) / fpsOf(clip.facts.detectedRate ?? rate);
  }

  function stopPlaying(): void {
    stopRun?.();
    stopRun = null;
  }

  function seek(index: FrameIndex): void {
    stopPlaying();
    const target = options.timeline.clamp(index);
    const direction = target < state.getState().target ? -1 : 1;
    state.setState({ target, speed: 0 });
    seeker.go(target, direction);
    clip.prepare({ playhead: target });
  }

  function scrub(index: FrameIndex): void {
    const from = state.getState().target;
    seek(index);
    const { target } = state.getState();
    if (options.muted || target === from) return;
    const [begin, end] = [target, target + 1].map((edge) => options.timeline.secondsOf(edge) * soundScale());
    clip.sound?.blip(begin, end - begin);
  }

  function pause(): FrameIndex {
    const { shown, target, speed } = state.getState();
    if (speed === 0 && (shown?.index ?? target) === target) return target;
    seeker.cancel();
    seek(shown?.index ?? target);
    return state.getState().target;
  }

  function play(speed: number): void {
    if (speed === 0) return void pause();
    stopPlaying();
    seeker.cancel();
    const setup = (systemPlaying: boolean): RunSetup => ({
      ...options,
      clip,
      range: options.range ?? { first: 0, last: options.timeline.lastIndex },
      from: state.getState().target,
      speed,
      soundScale: soundScale(),
      show: (frame, current) =>
        show(frame, { target: typeof frame === 'number' ? frame : frame.index, speed: current, systemPlaying }),
      onEnd: () => seek(speed > 0 ? (options.range?.last ?? options.timeline.lastIndex) : (options.range?.first ?? 0)),
    });
    const playFromTiers = (): void => {
      stopPlaying();
      stopRun = startClockRun(setup(false));
    };
    state.setState({ speed });
    if (clip.systemPlayer && speed > 0 && options.loop !== 'pingPong') {
      stopRun = startSystemRun(clip.systemPlayer, setup(true), playFromTiers);
    } else playFromTiers();
  }

  seek(start);
  return {
    state,
    seek,
    scrub,
    pause,
    play,
    step(delta, { repeat = false } = {}) {
      const { shown, target } = state.getState();
      if (!repeat || shown?.index === target) scrub(target + delta);
    },
    configure(changes) {
      const before = options;
      options = { ...before, ...changes };
      const { speed } = state.getState();
      const sameRange = before.range?.first === options.range?.first && before.range?.last === options.range?.last;
      const same =
        sameRange &&
        before.timeline === options.timeline &&
        before.loop === options.loop &&
        before.muted === options.muted;
      if (speed !== 0 && !same) play(speed);
    },
    close() {
      stopPlaying();
      seeker.cancel();
      const { shown } = state.getState();
      state.setState({ shown: null, speed: 0 });
      shown?.picture?.release();
    },
  };
}

import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { FrameIndex } from '@/time/frames';
import { fpsOf } from '@/time/rate';
import type { Timeline } from '@/time/timeline';
import type { Clip } from '../clip';
import { startClockRun } from './clockRun';
import { Ensemble, partsOf, release } from './ensemble';
import type { Player, PlayerOptions, PlayerState, Shown } from './playerState';
import type { RunSetup } from './run';
import { Seeker } from './seeker';
import { startSystemRun } from './systemRun';

function looksTheSame(before: Shown | null, after: Shown): boolean {
  const traits = (shown: Shown | null): unknown[] => [
    ...partsOf(shown).flatMap(({ index, picture, problem }) => [index, picture, problem]),
    ...(shown?.companions ?? []).flatMap(({ role, clip }) => [role, clip]),
  ];
  return shallow(traits(before), traits(after));
}

export function createPlayer(clip: Clip, timeline: Timeline, start: FrameIndex): Player {
  const state = createStore<PlayerState>(() => ({
    shown: null,
    target: timeline.clamp(start),
    speed: 0,
    systemPlaying: false,
  }));
  let options: PlayerOptions = { timeline, range: null, loop: 'off', muted: false, cues: null, needsPixels: false };
  let stopRun: (() => void) | null = null;
  /** Whether the frames that a scrub brings are heard when they arrive. */
  let soundFollows = false;
  const ensemble = new Ensemble(
    clip,
    (index) => options.cues?.(index) ?? [],
    () => state.getState().shown,
  );
  const seeker = new Seeker(ensemble, (shown) => show(shown, { systemPlaying: false }));

  /** The pictures and their index reach the listeners in one change. */
  function show(shown: Shown, changes: Partial<PlayerState>): void {
    const before = state.getState();
    const same = looksTheSame(before.shown, shown);
    if (same && (changes.speed ?? before.speed) === before.speed && changes.systemPlaying === before.systemPlaying)
      return;
    for (const { picture } of partsOf(shown)) picture?.retain();
    state.setState({ ...changes, shown });
    release(partsOf(before.shown));
    if (soundFollows && shown.index !== before.shown?.index) blip(shown.index);
  }

  function blip(index: FrameIndex): void {
    if (options.muted) return;
    const [begin, end] = [index, index + 1].map((edge) => options.timeline.secondsOf(edge) * soundScale());
    clip.sound?.blip(begin, end - begin);
  }

  function soundScale(): number {
    const { rate } = options.timeline.timing;
    return fpsOf(rate) / fpsOf(clip.facts.detectedRate ?? rate);
  }

  function stopPlaying(): void {
    stopRun?.();
    stopRun = null;
    soundFollows = false;
  }

  function seek(index: FrameIndex): void {
    stopPlaying();
    const target = options.timeline.clamp(index);
    const direction = target < state.getState().target ? -1 : 1;
    state.setState({ target, speed: 0 });
    seeker.go(target, direction);
    for (const [source, [playhead]] of ensemble.framesFor([target])) source.prepare({ playhead: playhead ?? 0 });
  }

  function scrub(index: FrameIndex): void {
    const before = state.getState();
    seek(index);
    const { shown, target } = state.getState();
    // Making the sound first would hold up the picture. But a drag that outruns the decoder has only the sound to go by.
    const outruns = before.shown?.index !== before.target && !ensemble.isQuick(target);
    soundFollows = shown?.index !== target && !outruns;
    if (!soundFollows && target !== before.target) blip(target);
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
      ensemble,
      range: options.range ?? { first: 0, last: options.timeline.lastIndex },
      from: state.getState().target,
      speed,
      soundScale: soundScale(),
      show: (shown, current) => show(shown, { target: shown.index, speed: current, systemPlaying }),
      onEnd: () => seek(speed > 0 ? (options.range?.last ?? options.timeline.lastIndex) : (options.range?.first ?? 0)),
    });
    const playFromTiers = (): void => {
      stopPlaying();
      stopRun = startClockRun(setup(false));
    };
    state.setState({ speed });
    if (clip.systemPlayer && speed > 0 && options.loop !== 'pingPong' && !options.cues && !options.needsPixels) {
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
      const { speed, target } = state.getState();
      const sameRange = before.range?.first === options.range?.first && before.range?.last === options.range?.last;
      const same =
        sameRange &&
        before.timeline === options.timeline &&
        before.loop === options.loop &&
        before.muted === options.muted &&
        before.cues === options.cues &&
        before.needsPixels === options.needsPixels;
      if (speed !== 0 && !same) play(speed);
      else if (before.cues !== options.cues) {
        seeker.cancel();
        seek(target);
      }
    },
    close() {
      stopPlaying();
      seeker.cancel();
      const { shown } = state.getState();
      state.setState({ shown: null, speed: 0 });
      release(partsOf(shown));
    },
  };
}

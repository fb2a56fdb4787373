import type { SystemPlayer } from '@/platform/video/port';
import { clamp, type FrameIndex } from '@/time/frames';
import { onEachDisplayFrame, type RunSetup } from './run';

/** Plays forward on the phone's own player, and returns a function that stops it. `onFailed` gets the run back. */
export function startSystemRun(system: SystemPlayer, setup: RunSetup, onFailed: () => void): () => void {
  const { range, speed } = setup;
  let stopped = false;
  let moving = false;

  function playFrom(index: FrameIndex): void {
    moving = false;
    system.play(index, speed * setup.soundScale).then(
      () => (moving = true),
      () => stopped || onFailed(),
    );
  }

  const stopTicking = onEachDisplayFrame(() => {
    if (!moving) return;
    const index = system.index();
    const inRange = clamp(index, range.first, range.last);
    setup.show({ index: inRange, picture: null, quality: 'full', problem: null, companions: [] }, speed);
    if (index < range.last) return;
    if (setup.loop === 'loop') playFrom(range.first);
    else setup.onEnd();
  });

  setup.clip.prefetch({ full: [], preview: [] });
  system.setMuted(setup.muted);
  playFrom(setup.from >= range.first && setup.from < range.last ? setup.from : range.first);
  return () => {
    stopped = true;
    stopTicking();
    system.pause();
  };
}

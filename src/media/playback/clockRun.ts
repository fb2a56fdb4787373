import { fpsOf } from '@/time/rate';
import { Course } from './course';
import { onEachDisplayFrame, type RunSetup } from './run';

const DISPLAY_HZ = 60;
const FRAMES_AHEAD = 12;
/** Previews stand in for this many frames while the decoder catches up. */
const STAND_INS = 4;
/** A delay up to this long is made up. A longer one (a hidden tab, a slow decoder) holds the clock and the sound. */
const LONGEST_DELAY_MS = 100;

/**
 * Plays from the clip's tiers by the display's clock, and returns a function that stops it. When a picture is late the
 * clock waits for it, so a slow device plays slowly and never names a frame that it does not show.
 */
export function startClockRun(setup: RunSetup): () => void {
  const { clip, ensemble, timeline, soundScale } = setup;
  const pace = Math.abs(setup.speed);
  const course = new Course(timeline, setup.range, setup.loop, setup.from, setup.speed > 0 ? 1 : -1);
  const frameSeconds = 1 / fpsOf(timeline.timing.rate);
  // Above the display's rate, only every nth frame can be shown, so only those are fetched.
  const stride = Math.max(1, Math.ceil(pace / frameSeconds / DISPLAY_HZ - 0.01));
  const spacing = frameSeconds * stride;
  const placeOf = (seconds: number): number => (stride > 1 ? Math.floor(seconds / spacing) * spacing : seconds);
  // With display frames to spare, a delay is made up a frame at a time. Without, only dropping one can.
  const mayDrop = pace / spacing > DISPLAY_HZ / 2;
  // Decoding leaves too little time for several pictures or a filter, and a phone's stills are slow in any case.
  const fromPreviews = setup.cues !== null || setup.needsPixels || clip.systemPlayer !== null;
  let travelled = 0;
  let stalled = false;
  let lastTick: number | null = null;
  let behindMs = 0;

  function fetchAhead(direction: number): void {
    // Half steps meet every frame of a clip whose rate varies.
    const coming =
      stride > 1
        ? course.framesFrom(placeOf(travelled), spacing, FRAMES_AHEAD)
        : course.framesFrom(travelled, spacing / 2, 2 * FRAMES_AHEAD);
    for (const [source, frames] of ensemble.framesFor(coming)) {
      const wanted = frames.filter((index) => !ensemble.staged({ clip: source, index }));
      if (direction > 0 && pace <= 1 && !fromPreviews) {
        const imminent = wanted.slice(0, STAND_INS);
        source.prefetch({ full: wanted, preview: imminent.filter((index) => source.peek(index)?.quality !== 'full') });
      } else {
        source.prefetch({ full: wanted.filter((index) => !source.hasPreview(index)), preview: wanted });
      }
    }
  }

  const isReady = (seconds: number): boolean => ensemble.peekPlaying(course.placeAt(placeOf(seconds)).index) !== null;

  const stopTicking = onEachDisplayFrame((now) => {
    const elapsedMs = Math.min(now - (lastTick ?? now), LONGEST_DELAY_MS);
    lastTick = now;
    const owed = ((elapsedMs + behindMs) / 1000) * pace;
    const oneFrame = Math.min(owed, spacing);
    const advance = (mayDrop ? [owed, oneFrame] : [oneFrame]).find((step) => isReady(travelled + step)) ?? 0;
    travelled += advance;
    behindMs = ((owed - advance) / pace) * 1000;
    if (behindMs > LONGEST_DELAY_MS) {
      behindMs = 0;
      stalled = true;
    } else if (advance > 0) stalled = false;

    const { seconds, direction, ended } = course.placeAt(travelled);
    const { index } = course.placeAt(ended ? travelled : placeOf(travelled));
    const shown = ensemble.peekPlaying(index);
    if (shown) setup.show(shown, direction * pace);
    if (ended) return setup.onEnd();
    fetchAhead(direction);
    if (setup.muted || stalled) clip.sound?.stop();
    else
      clip.sound?.follow((seconds + (direction * pace * behindMs) / 1000) * soundScale, direction * pace * soundScale);
  });

  fetchAhead(setup.speed);
  return () => {
    stopTicking();
    clip.sound?.stop();
  };
}

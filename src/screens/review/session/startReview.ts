import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Library } from '@/library/library';
import type { OpenProject } from '@/library/openProject';
import type { Clip } from '@/media/clip';
import { createPlayer } from '@/media/playback/player';
import { annotatedFrames } from '@/notes/noteRules';
import { onInterruption } from '@/platform/audio/interruptions';
import type { FrameIndex } from '@/time/frames';
import { skipSilences } from '../captions/skipSilences';
import { FRESH_DESK, type Desk } from '../desk';
import { followWriting } from '../notes/writing';
import { assetOf, changeAsset, markupOf, playRangeOf, timelineOf, type Review } from '../review';
import { followStage } from '../stage/followStage';
import { createStageControl } from '../stage/stageControl';
import { createToolState } from '../tools/toolState';
import { watch } from './watch';

const PLAYHEAD_REST_MS = 400;

type Stop = () => void;

function configurePlayer(review: Review): Stop {
  const read = (): unknown[] => {
    const { timing, inIndex, outIndex } = assetOf(review);
    const { loop, muted } = review.desk.getState();
    return [timing, inIndex, outIndex, loop, muted];
  };
  return watch([review.project.state, review.desk], read, () => {
    const timeline = timelineOf(review);
    const { loop, muted } = review.desk.getState();
    review.player.configure({ timeline, range: playRangeOf(review), loop, muted });
  });
}

function prepareAnnotated(review: Review): Stop {
  const annotated = (): FrameIndex[] => annotatedFrames(markupOf(review), 'all');
  return watch(
    [review.project.state],
    () => [annotated().join()],
    () => review.clip.prepare({ annotated: annotated() }),
  );
}

function rememberPlayhead(review: Review): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const save = (): void => {
    clearTimeout(timer);
    const playhead = review.player.state.getState().shown?.index;
    if (playhead !== undefined && playhead !== assetOf(review).playhead) changeAsset(review, { playhead });
  };
  const unsubscribe = review.player.state.subscribe(({ speed }) => {
    clearTimeout(timer);
    if (speed === 0) timer = setTimeout(save, PLAYHEAD_REST_MS);
  });
  // An app in the background may be ended without another word.
  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'background') return;
    if (review.player.state.getState().speed !== 0) review.player.pause();
    save();
  });
  return () => {
    unsubscribe();
    appState.remove();
    save();
  };
}

function pauseForCalls({ player }: Review): Stop {
  return onInterruption(() => player.state.getState().speed !== 0 && player.pause());
}

/** Joins a clip, its player and its records. `stop` closes the player, and leaves the clip and the project open. */
export function startReview(
  library: Library,
  project: OpenProject,
  assetId: string,
  clip: Clip,
): { review: Review; stop: Stop } {
  const timeline = timelineOf({ project, assetId, clip });
  const player = createPlayer(clip, timeline, timeline.clamp(assetOf({ project, assetId }).playhead));
  const desk = createStore<Desk>(() => FRESH_DESK);
  const review: Review = {
    library,
    project,
    assetId,
    clip,
    player,
    desk,
    stage: createStageControl(),
    tools: createToolState(),
  };
  const stops = [
    configurePlayer,
    prepareAnnotated,
    rememberPlayhead,
    pauseForCalls,
    followWriting,
    followStage,
    skipSilences,
  ].map((start) => start(review));
  clip.sound?.prepareWaveform();
  return {
    review,
    stop() {
      stops.forEach((stop) => stop());
      player.close();
    },
  };
}

import type { Cue, PlayerOptions } from '@/media/playback/playerState';
import { indexInB } from '@/notes/compareSetup';
import { lookOf } from '@/render/look';
import type { FrameIndex } from '@/time/frames';
import { matchedCuts } from '../compare/comparing';
import { keepBOpen } from '../compare/keepBOpen';
import { followExposure } from '../exposure/followExposure';
import { followSharpPage } from '../pages/sharpPage';
import { watch } from '../session/watch';
import type { Review } from '../review';
import { onionNeighbours, onionReachOf } from './onion';
import { filtersOf } from './view';

/** Lies outside every clip. */
const NO_FRAME = -1;

function onionDrawingsOf({ stage }: Review): readonly FrameIndex[] | undefined {
  const { view, exposureSheet } = stage.state.getState();
  return view.onion && view.onionByDrawing ? exposureSheet?.drawings : undefined;
}

function cuesOf(review: Review): PlayerOptions['cues'] {
  const { clip } = review;
  const { compare, clipB } = review.stage.state.getState();
  const reach = onionReachOf(review.stage.state.getState());
  if (!compare && reach === 0) return null;
  const [drawings, cuts] = [onionDrawingsOf(review), matchedCuts(review.stage.state.getState())];
  function frameOfB(index: FrameIndex): FrameIndex {
    if (!cuts) return indexInB(index, compare!);
    const place = cuts.placeOf(index);
    return place.status === 'removed' ? NO_FRAME : place.index;
  }
  return (index) => {
    const neighbours = onionNeighbours(index, reach, clip.facts.frameCount, drawings);
    const ghosts = neighbours.map((neighbour): Cue => ({ role: neighbour.place, clip, index: neighbour.index }));
    return compare && clipB ? [{ role: 'b', clip: clipB, index: frameOfB(index) }, ...ghosts] : ghosts;
  };
}

/** Tells the player which frames the stage shows together, and whether it alters them. */
export function followStage(review: Review): () => void {
  const { stage, player } = review;
  const stops = [
    watch(
      [stage.state],
      () => {
        const state = stage.state.getState();
        return [onionReachOf(state), onionDrawingsOf(review), state.compare?.offset, matchedCuts(state), state.clipB];
      },
      () => player.configure({ cues: cuesOf(review) }),
    ),
    watch(
      [stage.state],
      () => [stage.state.getState().view],
      () => player.configure({ needsPixels: lookOf(filtersOf(stage.state.getState().view)) !== null }),
    ),
    keepBOpen(review),
    followExposure(review),
    followSharpPage(review, (patch) => stage.state.setState({ patch })),
  ];
  return () => stops.forEach((stop) => stop());
}

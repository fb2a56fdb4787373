import type { Cue, PlayerOptions } from '@/media/playback/playerState';
import { indexInB } from '@/notes/compareSetup';
import { lookOf } from '@/render/look';
import { keepBOpen } from '../compare/keepBOpen';
import { followSharpPage } from '../pages/sharpPage';
import { watch } from '../session/watch';
import type { Review } from '../review';
import { onionNeighbours } from './onion';
import { filtersOf } from './view';

/** A difference has no onion skin. */
function onionReachOf({ stage }: Review): number {
  const { view, compare } = stage.state.getState();
  return view.onion && compare?.mode !== 'diff' ? view.onionReach : 0;
}

function cuesOf(review: Review): PlayerOptions['cues'] {
  const { clip } = review;
  const { compare, clipB } = review.stage.state.getState();
  const reach = onionReachOf(review);
  if (!compare && reach === 0) return null;
  return (index) => {
    const neighbours = onionNeighbours(index, reach, clip.facts.frameCount);
    const ghosts = neighbours.map((neighbour): Cue => ({ role: neighbour.place, clip, index: neighbour.index }));
    return compare && clipB ? [{ role: 'b', clip: clipB, index: indexInB(index, compare) }, ...ghosts] : ghosts;
  };
}

/** Tells the player which frames the stage shows together, and whether it alters them. */
export function followStage(review: Review): () => void {
  const { stage, player } = review;
  const stops = [
    watch(
      [stage.state],
      () => {
        const { compare, clipB } = stage.state.getState();
        return [onionReachOf(review), compare?.offset, clipB];
      },
      () => player.configure({ cues: cuesOf(review) }),
    ),
    watch(
      [stage.state],
      () => [stage.state.getState().view],
      () => player.configure({ needsPixels: lookOf(filtersOf(stage.state.getState().view)) !== null }),
    ),
    keepBOpen(review),
    followSharpPage(review, (patch) => stage.state.setState({ patch })),
  ];
  return () => stops.forEach((stop) => stop());
}

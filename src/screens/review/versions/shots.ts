import type { Library } from '@/library/library';
import { playlistHolding } from '@/library/playlists';
import type { Playlist } from '@/library/records';
import { playRangeOf, type Review } from '../review';
import type { Sitting } from '../session/sitting';

/** A project's place among the shots of a sitting. */
export interface ShotPlace {
  library: Library;
  sitting: Sitting;
  projectId: string;
}

const sittings = new WeakMap<Review, Sitting>();

/** For commands, which are handed the Review alone. Quick presses of a key count from the shot that is on its way. */
export function placeOf(review: Review): ShotPlace {
  const sitting = sittings.get(review)!;
  return { library: review.library, sitting, projectId: sitting.state.getState().projectId };
}

export function playlistOf({ library, sitting, projectId }: ShotPlace): Playlist | null {
  return playlistHolding(library.playlists.getState(), projectId, sitting.state.getState().playlistId);
}

/** The shots on one side of this one, nearest first. */
export function shotsBeyond(place: ShotPlace, direction: 1 | -1): string[] {
  const shots = playlistOf(place)?.projectIds ?? [];
  const position = shots.indexOf(place.projectId);
  return direction > 0 ? shots.slice(position + 1) : shots.slice(0, position).reverse();
}

export function showShot(place: ShotPlace, projectId: string | undefined, { rolling = false } = {}): void {
  if (projectId === undefined || projectId === place.projectId) return;
  place.sitting.state.setState({ projectId, rolling });
  place.sitting.show({ projectId, playlistId: playlistOf(place)!.id });
}

/** Pages do not play, and nor does media that is missing. */
function plays({ cards, mediaStatus }: Library, projectId: string): boolean {
  const asset = cards.getState().find(({ project }) => project.id === projectId)?.asset;
  return !!asset && asset.facts.type !== 'pdf' && mediaStatus.getState()[asset.id] !== 'missing';
}

function playNext(place: ShotPlace): void {
  showShot(
    place,
    shotsBeyond(place, 1).find((id) => plays(place.library, id)),
    { rolling: true },
  );
}

function roll(review: Review): void {
  if (review.clip.facts.type === 'pdf') return playNext(placeOf(review));
  // A shot that loops would never end.
  review.desk.setState({ loop: 'off' });
  review.player.play(review.desk.getState().pace);
}

/** Readies a Review before it shows: arranged like the one before, and at its start if it is to play. */
export function cueShot(review: Review, sitting: Sitting): void {
  const { desk, view, rolling } = sitting.state.getState();
  sittings.set(review, sitting);
  review.desk.setState(desk);
  review.stage.state.setState({ view });
  if (rolling) review.player.seek(playRangeOf(review).first);
}

/** Plays each shot into the next while play-through is on. Returns the function that stops following. */
export function followPlayThrough(review: Review, sitting: Sitting): () => void {
  const { player, desk } = review;
  const stopPlayer = player.state.subscribe(({ speed, target }, before) => {
    if (speed !== 0 || before.speed <= 0 || !sitting.state.getState().playThrough) return;
    const { last } = playRangeOf(review);
    // Nobody is taken away from a note or a sheet.
    const { typing, sheet } = desk.getState();
    if (target === last && before.shown?.index === last && !typing && sheet === null) playNext(placeOf(review));
  });
  const stopSitting = sitting.state.subscribe(({ playThrough }, before) => {
    if (playThrough && !before.playThrough) roll(review);
  });
  if (sitting.state.getState().rolling) {
    sitting.state.setState({ rolling: false });
    roll(review);
  }
  return () => {
    stopPlayer();
    stopSitting();
  };
}

import { isFull } from '@/media/playback/ensemble';
import type { Companion, Shown } from '@/media/playback/playerState';
import { overlapOf } from '@/notes/frameRect';
import { WHOLE } from '@/notes/placing';
import type { PictureLayerHandle, PlacedScene, Scene, Source } from '@/platform/layers/picturePort';
import { lookOf } from '@/render/look';
import { paintScene } from '@/render/paintScene';
import { shadePixels } from '@/render/shadePixels';
import { keepDrawn, type Drawn } from '../keepDrawn';
import { placePatch } from '../pages/sharpPage';
import type { Review } from '../review';
import { panesOf, pictureFrame, placeOfB, type StagePane } from './panes';
import type { StageState } from './stageControl';
import { filtersOf } from './view';

/** From this many device pixels to one of the picture, the pixels of a full picture show as squares. */
const CRISP_FROM = 3;

/** B's part in what is shown. Just after B has been changed, the player still holds the one before. */
export function shownB(shown: Shown | null, { clipB }: StageState): Companion | undefined {
  return shown?.companions.find(({ role, clip }) => role === 'b' && clip === clipB);
}

function sceneOf(pane: StagePane, shown: Shown, playing: boolean, state: StageState): PlacedScene | null {
  const { view, compare, layout } = state;
  const b = shownB(shown, state);
  const part = pane.side === 'a' ? shown : b;
  const frame = pictureFrame(state, pane);
  const [bounds, visible] = [overlapOf(frame, pane.area), overlapOf(frame, pane.visible)];
  if (!part?.picture || !bounds || !visible) return null;

  const gain = compare?.mode === 'diff' ? compare.gain : null;
  const ghosts = shown.companions.flatMap(({ role, picture }) =>
    pane.side === 'a' && gain === null && role !== 'b' && picture ? [{ role, picture, place: WHOLE }] : [],
  );
  const subtracted: Source | null = b?.picture ? { picture: b.picture, place: placeOfB(state) } : null;
  const moving = playing || !isFull(shown);
  const others = gain === null ? ghosts : [subtracted];
  const patch = pane.side === 'a' && others.length === 0 ? placePatch(state.patch, part.index, frame, bounds) : null;
  const scene: Scene = {
    ...(patch ?? { picture: part.picture, frame }),
    others,
    bounds,
    visible,
    crisp: !patch && part.quality === 'full' && (frame.height * layout!.pixelRatio) / part.picture.height >= CRISP_FROM,
    moving,
    exact: gain !== null && !moving,
  };
  const recipe: Parameters<typeof lookOf> = [filtersOf(view), gain, ghosts.map(({ role }) => role)];
  const look = lookOf(...recipe);
  return {
    ...scene,
    shading: look && { key: JSON.stringify(recipe), apply: (pixels) => shadePixels(look, pixels) },
    paint: (canvas) => paintScene(canvas, scene, look),
  };
}

/** The scenes are worked out only when one of their inputs has changed: a pen changes the review with every move. */
function scenesOf({ player, stage }: Review): Drawn<() => PlacedScene[]> {
  const { shown, speed } = player.state.getState();
  const state = stage.state.getState();
  const { viewport, layout, view, compare, flipped, clipB, patch } = state;
  return {
    inputs: [shown, speed !== 0, viewport, layout, view, compare, flipped, clipB, patch],
    content: () => (shown ? panesOf(state).flatMap((pane) => sceneOf(pane, shown, speed !== 0, state) ?? []) : []),
  };
}

export function keepPictureDrawn(review: Review, layer: PictureLayerHandle): () => void {
  return keepDrawn(review, () => scenesOf(review), { show: (scenes) => layer.show(scenes()) });
}

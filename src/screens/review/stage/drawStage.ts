import { cellsWithin } from '@/notes/frameRect';
import type { Painting, PictureLayerHandle, PlacedPicture } from '@/platform/layers/port';
import { paintPicture } from '@/render/paintPicture';
import { keepDrawn, type Drawn } from '../keepDrawn';
import type { Review } from '../review';
import { frameRect, magnification } from './viewport';

/** From this magnification on, the pixels of a full picture show as squares. */
const CRISP_FROM = 3;

function pictureOf({ player, stage }: Review): Drawn<PlacedPicture | null> {
  const { shown, speed } = player.state.getState();
  const { viewport, layout } = stage.state.getState();
  if (!shown?.picture || !layout) return { inputs: [], content: null };
  const { picture, quality } = shown;
  const frame = frameRect(viewport, layout);
  const bounds = cellsWithin(frame, layout.stage);
  const moving = speed !== 0 || quality === 'preview';
  const crisp = quality === 'full' && magnification(viewport, layout) >= CRISP_FROM;
  const paint: Painting['paint'] = (canvas) => paintPicture(canvas, picture, frame, { crisp, fine: !moving });
  return {
    inputs: [picture, moving, viewport, layout],
    content: bounds && { picture, frame, bounds, crisp, moving, paint },
  };
}

export function keepPictureDrawn(review: Review, layer: PictureLayerHandle): () => void {
  return keepDrawn(review, () => pictureOf(review), layer);
}

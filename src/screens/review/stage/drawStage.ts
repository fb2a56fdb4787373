import type { SkTypeface } from '@shopify/react-native-skia';
import { shallow } from 'zustand/vanilla/shallow';
import { cellsWithin } from '@/notes/frameRect';
import type { Painting, PaintLayerHandle, PictureLayerHandle, PlacedPicture } from '@/platform/layers/port';
import { paintPicture } from '@/render/paintPicture';
import { paintPin, pinBounds, type PinScene } from '@/render/paintPin';
import type { Review } from '../review';
import { shownPins } from './shownPins';
import { frameRect, magnification } from './viewport';

/** From this magnification on, the pixels of a full picture show as squares. */
const CRISP_FROM = 3;

interface Drawn<T> {
  /** The layer is drawn again when one of these changes. */
  inputs: unknown[];
  content: T;
}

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

function pinsOf(review: Review, typeface: SkTypeface): Drawn<Painting[]> {
  const { viewport, layout, heldPin } = review.stage.state.getState();
  const pins = shownPins(review).map((pin) => (pin.id === heldPin?.noteId ? { ...pin, pinAt: heldPin.at } : pin));
  if (!layout || pins.length === 0) return { inputs: [], content: [] };
  const activeId = review.desk.getState().writingNoteId;
  const scene: PinScene = { frame: frameRect(viewport, layout), typeface, scale: 1, activeId };
  const looks = pins.flatMap(({ id, pinAt, pinNumber, label, status }) => [id, pinAt, pinNumber, label, status]);
  return {
    inputs: [viewport, layout, activeId, ...looks],
    content: pins.flatMap((pin): Painting[] => {
      const bounds = cellsWithin(pinBounds(pin, scene), layout.stage);
      return bounds ? [{ bounds, paint: (canvas) => paintPin(canvas, pin, scene) }] : [];
    }),
  };
}

/**
 * Draws inside the stores' listeners, so that picture and pins change in one display frame, and before the player
 * releases the picture. Returns the function that stops it.
 */
function keepDrawn<T>(review: Review, read: () => Drawn<T>, layer: { show(content: T): void }): () => void {
  let drawn: unknown[] | undefined;
  function update(): void {
    const { inputs, content } = read();
    if (shallow(drawn, inputs)) return;
    drawn = inputs;
    layer.show(content);
  }
  update();
  const stores = [review.player.state, review.stage.state, review.project.state, review.desk];
  const subscriptions = stores.map((store) => store.subscribe(update));
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function keepPictureDrawn(review: Review, layer: PictureLayerHandle): () => void {
  return keepDrawn(review, () => pictureOf(review), layer);
}

export function keepPinsDrawn(review: Review, layer: PaintLayerHandle, typeface: SkTypeface): () => void {
  return keepDrawn(review, () => pinsOf(review, typeface), layer);
}

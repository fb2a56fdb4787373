import type { SkTypeface } from '@shopify/react-native-skia';
import { cellsWithin } from '@/notes/frameRect';
import type { Painting, PaintLayerHandle } from '@/platform/layers/port';
import { paintPin, pinBounds, type PinScene } from '@/render/paintPin';
import { keepDrawn, type Drawn } from '../keepDrawn';
import type { Review } from '../review';
import { markupPane } from '../stage/markupPane';
import { shownPins } from './shownPins';

function pinsOf(review: Review, typeface: SkTypeface): Drawn<Painting[]> {
  const { heldPin } = review.tools.getState();
  const pane = markupPane(review);
  const pins = shownPins(review).map((pin) => (pin.id === heldPin?.noteId ? { ...pin, pinAt: heldPin.at } : pin));
  if (!pane || pins.length === 0) return { inputs: [], content: [] };
  const activeId = review.desk.getState().writingNoteId;
  const scene: PinScene = { frame: pane.frame, typeface, scale: 1, activeId };
  const looks = pins.flatMap(({ id, pinAt, pinNumber, label, status }) => [id, pinAt, pinNumber, label, status]);
  return {
    inputs: [JSON.stringify(pane), activeId, ...looks],
    content: pins.flatMap((pin): Painting[] => {
      const bounds = cellsWithin(pinBounds(pin, scene), pane.area);
      return bounds ? [{ bounds, paint: (canvas) => paintPin(canvas, pin, scene) }] : [];
    }),
  };
}

export function keepPinsDrawn(review: Review, layer: PaintLayerHandle, typeface: SkTypeface): () => void {
  return keepDrawn(review, () => pinsOf(review, typeface), layer);
}

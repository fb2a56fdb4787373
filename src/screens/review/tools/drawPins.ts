import type { SkTypeface } from '@shopify/react-native-skia';
import { cellsWithin } from '@/notes/frameRect';
import type { Painting, PaintLayerHandle } from '@/platform/layers/port';
import { lettering } from '@/platform/lettering/lettering';
import { pinPainting } from '@/render/paintPin';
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
  const scene = { frame: pane.frame, size: review.clip.facts, typeface, lettering, scale: 1 };
  const looks = pins.flatMap(({ id, pinAt, pinNumber, label, status }) => [id, pinAt, pinNumber, label, status]);
  return {
    inputs: [JSON.stringify(pane), activeId, ...looks],
    content: pins.flatMap((pin): Painting[] => {
      const painting = pinPainting(pin, scene, pin.id === activeId);
      const bounds = cellsWithin(painting.bounds, pane.area);
      return bounds ? [{ bounds, paint: painting.paint }] : [];
    }),
  };
}

export function keepPinsDrawn(review: Review, layer: PaintLayerHandle, typeface: SkTypeface): () => void {
  return keepDrawn(review, () => pinsOf(review, typeface), layer);
}

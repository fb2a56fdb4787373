import { shallow } from 'zustand/vanilla/shallow';
import { onReviewChange, type Review } from './review';

export interface Drawn<T> {
  /** The layer is drawn again when one of these changes. */
  inputs: unknown[];
  content: T;
}

/**
 * Draws inside the stores' listeners, so that picture and drawings change in one display frame, and before the player
 * releases the picture. Returns the function that stops it.
 */
export function keepDrawn<T>(review: Review, read: () => Drawn<T>, layer: { show(content: T): void }): () => void {
  let drawn: unknown[] | undefined;
  function update(): void {
    const { inputs, content } = read();
    if (shallow(drawn, inputs)) return;
    drawn = inputs;
    layer.show(content);
  }
  update();
  return onReviewChange(review, update);
}

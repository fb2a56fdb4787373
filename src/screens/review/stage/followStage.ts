import type { Review } from '../review';

export function followStage(_review: Review): () => void {
  return () => {};
}

import { useEffect, useState } from 'react';
import { useReview } from '../review';
import { followMatch, type Matching } from '../versions/match';

/** Matches the version under review with another for as long as the component is mounted. Key it by that version. */
export function useMatching(otherId: string): Matching {
  const review = useReview();
  const [matching, setMatching] = useState<Matching>({ progress: 0, match: null, problem: null });
  useEffect(() => followMatch(review, otherId, setMatching), [review, otherId]);
  return matching;
}

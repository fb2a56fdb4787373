import { useEffect, useState } from 'react';
import type { ImportItem } from '@/library/gather';
import type { ProbedMedia } from '@/media/facts';
import { messageOf } from '@/ui/toast';
import { useLibrary } from '../LibraryContext';

export interface Inspection {
  probed?: ProbedMedia;
  /** Why it cannot be imported. */
  problem?: string;
}

/** Reads the items one after another. The list grows until it has one result for each. */
export function useInspections(items: readonly ImportItem[]): readonly Inspection[] {
  const library = useLibrary();
  const [results, setResults] = useState<readonly Inspection[]>([]);
  useEffect(() => {
    const reading = new AbortController();
    void (async () => {
      const found: Inspection[] = [];
      for (const { pick } of items) {
        const result = await library.inspect(pick, reading.signal).then(
          (probed) => ({ probed }),
          (error) => ({ problem: messageOf(error) }),
        );
        if (reading.signal.aborted) return;
        found.push(result);
        setResults([...found]);
      }
    })();
    return () => reading.abort();
  }, [library, items]);
  return results;
}

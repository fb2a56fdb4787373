import { useEffect, useRef, useState } from 'react';
import type { Task } from '@/platform/files/port';
import { messageOf } from '@/ui/toast';

export interface Exporting {
  /** 0–1 while an export runs, else null. */
  progress: number | null;
  /** Why the last one failed. */
  failure: string | null;
  run(work: (task: Required<Pick<Task, 'signal' | 'onProgress'>>) => Promise<void>): void;
  /** Also forgets the failure. */
  cancel(): void;
}

/** Runs one export at a time. Unmounting cancels it. */
export function useExporting(): Exporting {
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function cancel(): void {
    running.current?.abort();
    setProgress(null);
    setFailure(null);
  }

  return {
    progress,
    failure,
    cancel,
    run(work) {
      cancel();
      const { signal } = (running.current = new AbortController());
      setProgress(0);
      // In whole per cent, so that the sheet is drawn a hundred times at most.
      const onProgress = (fraction: number): void => {
        if (!signal.aborted) setProgress(Math.floor(fraction * 100) / 100);
      };
      work({ signal, onProgress })
        .catch((error) => signal.aborted || setFailure(messageOf(error)))
        .finally(() => signal.aborted || setProgress(null));
    },
  };
}

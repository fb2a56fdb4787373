import { useEffect, useState } from 'react';
import { MissingMediaError, type OpenProject } from '@/library/openProject';
import { showError } from '@/ui/toast';
import { useLibrary } from '../../LibraryContext';
import type { Review } from '../review';
import { joinSitting, useSitting } from './sitting';
import { startReview } from './startReview';

export type Opening =
  | { phase: 'loading' }
  | { phase: 'ready'; review: Review }
  | { phase: 'missing'; project: OpenProject; assetId: string }
  | { phase: 'failed'; error: unknown; project?: OpenProject };

let closing: Promise<unknown> = Promise.resolve();

/** Resolves once every Review that was left has let go of its project and its media. */
export const reviewsClosed = (): Promise<unknown> => closing;

/** Opens a project's current version for as long as the caller is mounted. */
export function useOpening(projectId: string): Opening {
  const library = useLibrary();
  const sitting = useSitting();
  const [opening, setOpening] = useState<Opening>({ phase: 'loading' });

  useEffect(() => {
    let left = false;
    const closers: (() => void | Promise<void>)[] = [];
    const open = async (): Promise<Opening> => {
      const project = await library.openProject(projectId);
      closers.unshift(() => project.close());
      const assetId = project.state.getState().project.currentAssetId;
      try {
        const clip = await project.openClip(assetId);
        closers.unshift(() => clip.close());
        if (left) return { phase: 'loading' };
        const { review, stop } = startReview(library, project, assetId, clip);
        closers.unshift(stop);
        closers.unshift(joinSitting(review, sitting));
        return { phase: 'ready', review };
      } catch (error) {
        if (error instanceof MissingMediaError) return { phase: 'missing', project, assetId };
        return { phase: 'failed', error, project };
      }
    };
    const opened = open()
      .catch((error: unknown): Opening => ({ phase: 'failed', error }))
      .then((result) => !left && setOpening(result));
    return () => {
      left = true;
      // One that fails must not keep the rest open.
      const closed = opened.then(() =>
        closers.reduce<Promise<void>>((done, close) => done.then(close).catch(showError), Promise.resolve()),
      );
      closing = closing.then(() => closed);
    };
  }, [library, projectId, sitting]);

  return opening;
}

import type { Library } from '@/library/library';
import { MissingMediaError, type OpenProject } from '@/library/openProject';
import { showError } from '@/ui/toast';
import type { Review } from '../review';
import { startReview } from './startReview';

export type Opened =
  | { phase: 'ready'; review: Review }
  | { phase: 'missing'; project: OpenProject; assetId: string }
  | { phase: 'failed'; error: unknown; project?: OpenProject };

export interface Opening {
  result: Promise<Opened>;
  /** May be called at any time, and more than once. */
  close(): void;
}

let closing: Promise<unknown> = Promise.resolve();

/** Resolves once every Review that was closed has let go of its project and its media. */
export const reviewsClosed = (): Promise<unknown> => closing;

/** Opens a project's current version. */
export function openReview(library: Library, projectId: string): Opening {
  let closed = false;
  let project: OpenProject | undefined;
  const closers: (() => void | Promise<void>)[] = [];

  async function open(): Promise<Opened> {
    const opened = (project = await library.openProject(projectId));
    closers.unshift(() => opened.close());
    const assetId = opened.state.getState().project.currentAssetId;
    try {
      const clip = await opened.openClip(assetId);
      closers.unshift(() => clip.close());
      if (closed) throw new Error('Review was left before it opened.');
      const { review, stop } = startReview(library, opened, assetId, clip);
      closers.unshift(stop);
      return { phase: 'ready', review };
    } catch (error) {
      if (error instanceof MissingMediaError) return { phase: 'missing', project: opened, assetId };
      throw error;
    }
  }

  const result = open().catch((error: unknown): Opened => ({ phase: 'failed', error, project }));
  return {
    result,
    close() {
      if (closed) return;
      closed = true;
      // One that fails must not keep the rest open.
      const done = result.then(() =>
        closers.reduce<Promise<void>>((earlier, close) => earlier.then(close).catch(showError), Promise.resolve()),
      );
      closing = closing.then(() => done);
    },
  };
}

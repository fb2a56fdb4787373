import type { Library } from '@/library/library';
import { MissingMediaError, type OpenProject } from '@/library/openProject';
import type { Clip } from '@/media/clip';
import { showError } from '@/ui/toast';
import type { Review } from '../review';
import { startReview } from './startReview';

export type Opened =
  | { phase: 'ready'; review: Review }
  /** With a `cause`, the media is there but will not open. */
  | { phase: 'missing'; project: OpenProject; assetId: string; cause?: unknown }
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
    let clip: Clip;
    try {
      clip = await opened.openClip(assetId);
    } catch (error) {
      // Whatever is wrong with the media, the notes can be read, and relinking replaces all of its files.
      const cause = error instanceof MissingMediaError ? undefined : error;
      return { phase: 'missing', project: opened, assetId, cause };
    }
    closers.unshift(() => clip.close());
    if (closed) throw new Error('Review was left before it opened.');
    const { review, stop } = startReview(library, opened, assetId, clip);
    closers.unshift(stop);
    return { phase: 'ready', review };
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

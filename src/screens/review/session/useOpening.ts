import { useEffect, useRef, useState } from 'react';
import { useLibrary } from '../../LibraryContext';
import type { Review } from '../review';
import { cueShot } from '../versions/shots';
import { openReview, type Opened, type Opening } from './openReview';
import { joinSitting, useSitting } from './sitting';

/** The Review before stays on screen for at most this long, so that a change of shot or version is a cut. */
const PATIENCE_MS = 700;

interface Shown {
  key: string;
  opening: Opening;
  opened: Opened;
}

function firstPicture({ player }: Review): Promise<void> {
  return new Promise((resolve) => {
    const check = (): void => {
      if (player.state.getState().shown === null) return;
      stop();
      resolve();
    };
    const stop = player.state.subscribe(check);
    check();
  });
}

/** Opens a project's current version, and again whenever `key` changes. Null while there is nothing to show. */
export function useOpening(projectId: string, key: string): Pick<Shown, 'key' | 'opened'> | null {
  const library = useLibrary();
  const sitting = useSitting();
  const [shown, setShown] = useState<Shown | null>(null);
  const onScreen = useRef<Shown | null>(null);

  useEffect(() => {
    const before = onScreen.current?.opened;
    if (before?.phase === 'ready') before.review.player.pause();
    const opening = openReview(library, projectId);
    let wanted = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const patience = new Promise<void>((resolve) => {
      timer = setTimeout(() => resolve(setShown(null)), PATIENCE_MS);
    });
    void opening.result.then(async (opened) => {
      if (wanted && opened.phase === 'ready') {
        cueShot(opened.review, sitting);
        if (before) await Promise.race([firstPicture(opened.review), patience]);
      }
      clearTimeout(timer);
      if (wanted) setShown({ key, opening, opened });
    });
    return () => {
      wanted = false;
      clearTimeout(timer);
      if (onScreen.current?.opening !== opening) opening.close();
    };
  }, [library, sitting, projectId, key]);

  useEffect(() => {
    if (!shown) return;
    onScreen.current = shown;
    const part = shown.opened.phase === 'ready' ? joinSitting(shown.opened.review, sitting) : undefined;
    return () => {
      onScreen.current = null;
      part?.();
      shown.opening.close();
    };
  }, [shown, sitting]);

  return shown;
}

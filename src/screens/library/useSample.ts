import { useState } from 'react';
import { createSample } from '@/library/sample/sampleProject';
import { openBundled } from '@/platform/bundled/bundled';
import { showError } from '@/ui/toast';
import firstClip from '../../../assets/sample/ball_v001.mp4';
import secondClip from '../../../assets/sample/ball_v002.mp4';
import { useLibrary } from '../LibraryContext';
import { useAppNavigation } from '../routes';

export interface Sample {
  making: boolean;
  /** Adds the sample project to the library, and opens it. */
  open(): void;
}

export function useSample(): Sample {
  const library = useLibrary();
  const navigation = useAppNavigation();
  const [making, setMaking] = useState(false);
  return {
    making,
    open() {
      setMaking(true);
      Promise.all([openBundled(firstClip, 'ball_v001.mp4'), openBundled(secondClip, 'ball_v002.mp4')])
        .then((clips) => createSample(library, clips))
        .then((projectId) => navigation.navigate('Review', { projectId }), showError)
        .finally(() => setMaking(false));
    },
  };
}

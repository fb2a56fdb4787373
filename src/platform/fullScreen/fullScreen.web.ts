import { useEffect } from 'react';
import type { UseFullScreen } from './port';

let leaving: ReturnType<typeof setTimeout> | undefined;

export const useFullScreen: UseFullScreen = (on, onLeft) => {
  useEffect(() => {
    if (!on) return;
    clearTimeout(leaving);
    // Where the browser refuses, or has no such thing (an iPhone's), the picture still fills the window.
    if (!document.fullscreenElement) document.documentElement.requestFullscreen?.().catch(() => undefined);
    const onChange = (): void => {
      if (!document.fullscreenElement) onLeft();
    };
    document.addEventListener('fullscreenchange', onChange);
    return () => {
      document.removeEventListener('fullscreenchange', onChange);
      leaving = setTimeout(() => document.fullscreenElement && void document.exitFullscreen());
    };
  }, [on, onLeft]);
};

import { useEffect } from 'react';
import { chordOf } from './chord';
import type { UseKeys } from './port';

export const useKeys: UseKeys = (onPress, active) => {
  useEffect(() => {
    if (!active) return;
    const used = new Set<string>();
    const onKeyDown = (event: KeyboardEvent): void => {
      if (event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement) return;
      // Not every sheet is the caller's own: a dropped file opens one over any screen.
      if (document.querySelector('[aria-modal="true"]')) return;
      const chord = chordOf(event.key, event);
      // The browser's own Paste needs no permission, and the clipboard port hears it. Selected text is copied as usual.
      if (chord === 'Mod+V' || (chord === 'Mod+C' && String(getSelection()) !== '')) return;
      if (!onPress({ chord, repeat: event.repeat })) return;
      used.add(event.code);
      event.preventDefault();
      event.stopPropagation();
    };
    // Firefox presses the focused button when Space comes up, whatever happened on the way down.
    const onKeyUp = (event: KeyboardEvent): void => {
      if (used.delete(event.code)) event.preventDefault();
    };
    // Capturing puts these ahead of the focused control's own handlers.
    const listening = new AbortController();
    window.addEventListener('keydown', onKeyDown, { capture: true, signal: listening.signal });
    window.addEventListener('keyup', onKeyUp, { capture: true, signal: listening.signal });
    return () => listening.abort();
  }, [onPress, active]);
};

import { useKeyEventListener } from 'expo-key-event';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState, Platform } from 'react-native';
import { chordOf, keyOf } from './chord';
import type { UseKeys } from './port';

const REPEAT_AFTER_MS = 400;
const REPEAT_EVERY_MS = 50;

let activeCallers = 0;

/**
 * The library has one hidden view for all callers, which takes the focus. Any caller's unmounting removes it, and on
 * Android a second start leaves the first view behind. So it is set up anew once all of a render's effects have run.
 */
function settle({ startListening, stopListening }: ReturnType<typeof useKeyEventListener>): void {
  queueMicrotask(() => {
    stopListening();
    if (activeCallers > 0) startListening();
  });
}

/** Callers must be inactive while text is typed, or the field would lose the focus. */
export const useKeys: UseKeys = (onPress, active) => {
  const repeating = useRef<ReturnType<typeof setTimeout>>(undefined);
  const latest = useRef(onPress);
  useEffect(() => void (latest.current = onPress));

  function repeat(chord: string, afterMs: number): void {
    repeating.current = setTimeout(() => {
      repeat(chord, REPEAT_EVERY_MS);
      latest.current({ chord, repeat: true });
    }, afterMs);
  }

  const view = useKeyEventListener(
    (event) => {
      clearTimeout(repeating.current);
      if (!active || event.eventType === 'release') return;
      const chord = chordOf(keyOf(event.key, event.character), event);
      // iOS sends no repeats. What it calls one is a new press of a key whose release it missed.
      const ios = Platform.OS === 'ios';
      // The system may take a shortcut with ⌘ for itself, and its release with it.
      if (onPress({ chord, repeat: !ios && !!event.repeat }) && ios && !event.metaKey) repeat(chord, REPEAT_AFTER_MS);
    },
    { listenOnMount: false, listenToRelease: true, captureModifiers: true, preventReload: true },
  );

  const settleView = useEffectEvent(() => settle(view));
  useEffect(() => {
    const stopRepeating = (): void => clearTimeout(repeating.current);
    const leaving = AppState.addEventListener('change', stopRepeating);
    activeCallers += Number(active);
    settleView();
    return () => {
      leaving.remove();
      stopRepeating();
      activeCallers -= Number(active);
      settleView();
    };
  }, [active]);
};

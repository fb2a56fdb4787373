import { useKeyEventListener } from 'expo-key-event';
import { chordOf, keyOf } from './chord';
import type { UseKeys } from './port';

/** The library listens through a hidden view that takes the focus, so callers must be inactive while text is typed. */
export const useKeys: UseKeys = (onPress, active) => {
  useKeyEventListener(
    (event) => {
      if (active) onPress({ chord: chordOf(keyOf(event.key, event.character), event), repeat: !!event.repeat });
    },
    { listenOnMount: active, captureModifiers: true, preventReload: true },
  );
};

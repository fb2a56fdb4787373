import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { clamp } from '@/time/frames';
import { useNarrow, useShort } from '@/ui/theme';
import { useDesk, useReview } from '../review';
import { hasViewBars } from '../stage/stageControl';

/** In points. */
export const RAIL_WIDTH = { single: 60, double: 100 };
const FULL_TRANSPORT_WIDTH = 700;
const COMPACT_TRANSPORT_WIDTH = 380;

export interface Layout {
  /** An upright phone: the tools form a row under the transport. */
  narrow: boolean;
  /** A phone on its side: the view controls move into the title bar, and the tools form two columns. */
  short: boolean;
  /** The Notes panel's width beside the stage, or null when it lies below. */
  notesWidth: number | null;
  /** A phone on its side has no height to spare, so the view's options and the timing bar lie beside the stage. */
  barsBeside: boolean;
  compactTransport: boolean;
  /** A phone's on-screen keyboard leaves room for the picture and the fields alone. */
  squeezed: boolean;
}

function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const narrow = useNarrow();
  const keyboardShown = useKeyboardShown();
  const typing = useDesk((desk) => desk.typing);
  const notesOpen = useDesk((desk) => desk.notesOpen);
  const fullScreen = useDesk((desk) => desk.fullScreen);
  const hasBars = useStore(useReview().stage.state, hasViewBars);

  const short = useShort() && !narrow;
  const railWidth = short ? RAIL_WIDTH.double : RAIL_WIDTH.single;
  const safeWidth = width - insets.left - insets.right;
  const spare = safeWidth - railWidth - COMPACT_TRANSPORT_WIDTH;
  const notesWidth = narrow || height > width ? null : Math.min(spare, clamp(width / 5, 320, 380));
  const barsBeside = short && notesWidth !== null && hasBars;
  const besideStage = fullScreen ? 0 : railWidth + (notesOpen || barsBeside ? (notesWidth ?? 0) : 0);
  return {
    narrow,
    short,
    notesWidth,
    barsBeside,
    compactTransport: safeWidth - besideStage < FULL_TRANSPORT_WIDTH,
    squeezed: (narrow || short) && keyboardShown && typing,
  };
}

import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

/** In points: a window at least this large each way has room for thumbnails. */
const ROOMY = 700;

/** Whether the user wants thumbnails. Null until they have said. */
export const stripWanted = createStore<boolean | null>(() => null);

export function useStripOpen(): boolean {
  const { width, height } = useWindowDimensions();
  return useStore(stripWanted) ?? Math.min(width, height) >= ROOMY;
}

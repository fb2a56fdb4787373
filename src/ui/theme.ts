import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions } from 'react-native';

export type Icon = LucideIcon;

/** The chrome is neutral so that it does not bias colour judgement; colour means a label. */
export const colors = {
  stage: '#0C0C0C',
  background: '#161616',
  card: '#1E1E1E',
  raised: '#242424',
  selected: '#333333',
  line: '#2A2A2A',
  outline: '#4A4A4A',
  text: '#EDEDED',
  secondary: '#A0A0A0',
  danger: '#FF7B7F',
  scrim: 'rgba(0, 0, 0, 0.6)',
} as const;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  bold: 'Inter-SemiBold',
  mono: 'JetBrainsMono-Medium',
} as const;

/** In points, as are all sizes here. */
export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 28 } as const;
export const radius = { control: 10, card: 12, sheet: 16 } as const;
export const TOUCH_TARGET = 44;
export const ICON = { size: 20, strokeWidth: 1.75 } as const;

/** Whether the window is as low as a phone on its side. */
export function useShort(): boolean {
  return useWindowDimensions().height < 500;
}

/** Whether the window is as narrow as an upright phone. */
export function useNarrow(): boolean {
  return useWindowDimensions().width < 600;
}

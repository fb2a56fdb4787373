import { useRef } from 'react';
import { Platform, type GestureResponderEvent, type ViewProps, type ViewStyle } from 'react-native';
import type { ScreenPoint } from '@/notes/geometry';

/** Keeps a browser from scrolling or selecting while a handle is dragged. */
export const DRAGGABLE = Platform.select({
  web: { cursor: 'grab', touchAction: 'none', userSelect: 'none' } as object,
}) as ViewStyle;

/** Makes a view the handle of something that is now at `at`. `onMove` gets where the drag has taken that. */
export function useDrag(at: ScreenPoint, onMove: (to: ScreenPoint) => void, onEnd?: () => void): ViewProps {
  const grip = useRef({ x: 0, y: 0 });
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }: GestureResponderEvent) {
      grip.current = { x: at.x - nativeEvent.pageX, y: at.y - nativeEvent.pageY };
    },
    onResponderMove: ({ nativeEvent }: GestureResponderEvent) =>
      onMove({ x: nativeEvent.pageX + grip.current.x, y: nativeEvent.pageY + grip.current.y }),
    onResponderRelease: onEnd,
    onResponderTerminate: onEnd,
  };
}

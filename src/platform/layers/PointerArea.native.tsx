import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { PointerAreaProps } from './port';

/** The pan only claims the touches from the views around it; its own averaged position is not used. */
export function PointerArea({ pointers, children }: PointerAreaProps): ReactElement {
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onTouchesDown: ({ changedTouches }) => changedTouches.forEach(({ id, x, y }) => pointers.down(id, { x, y })),
    onTouchesMove: ({ changedTouches }) => changedTouches.forEach(({ id, x, y }) => pointers.move(id, { x, y })),
    onTouchesUp: ({ changedTouches }) => changedTouches.forEach(({ id, x, y }) => pointers.up(id, { x, y })),
    onTouchesCancel: ({ changedTouches }) => changedTouches.forEach(({ id }) => pointers.cancel(id)),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}

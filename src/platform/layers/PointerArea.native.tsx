import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, PointerType, usePanGesture } from 'react-native-gesture-handler';
import { findPen } from './penFinder';
import type { PointerAreaProps } from './port';

/** The pan claims the touches from the views around it, and reads the pen; its own averaged position is not used. */
export function PointerArea({ pointers, children }: PointerAreaProps): ReactElement {
  const touches = useMemo(() => findPen(pointers, Date.now), [pointers]);
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    // A touch event's own `pointerType` is the previous gesture's on Android.
    onTouchesDown: ({ changedTouches }) => changedTouches.forEach(({ id, x, y }) => touches.down(id, { x, y })),
    onTouchesMove: ({ changedTouches }) => changedTouches.forEach(({ id, x, y }) => touches.move(id, { x, y })),
    onTouchesUp: ({ changedTouches }) => changedTouches.forEach(({ id, x, y }) => touches.up(id, { x, y })),
    onTouchesCancel: ({ changedTouches }) => changedTouches.forEach(({ id }) => touches.cancel(id)),
    onBegin({ pointerType }) {
      if (pointerType === PointerType.STYLUS) touches.began('pen');
      if (pointerType === PointerType.MOUSE) touches.began('mouse');
    },
    onUpdate: ({ stylusData }) => stylusData && touches.pressed(stylusData.pressure),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}

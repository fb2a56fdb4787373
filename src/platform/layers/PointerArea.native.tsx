import { useMemo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  PointerType,
  usePanGesture,
  useSimultaneousGestures,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { PencilForce } from './PencilForce.native';
import { findPen, type Recogniser } from './penFinder';
import type { PointerAreaProps } from './port';

const KINDS: Partial<Record<PointerType, 'pen' | 'mouse'>> = {
  [PointerType.STYLUS]: 'pen',
  [PointerType.MOUSE]: 'mouse',
};

/** A pan claims the touches from the views around it, and reads the pen; its own averaged position is not used. */
function panFor(to: Recogniser): PanGestureConfig {
  return {
    disableReanimated: true,
    minDistance: 0,
    // A touch event's own `pointerType` is the previous gesture's on Android.
    onTouchesDown: ({ changedTouches }) => changedTouches.forEach(({ id, x, y }) => to.down(id, { x, y })),
    onTouchesMove: ({ changedTouches }) => changedTouches.forEach(({ id, x, y }) => to.move(id, { x, y })),
    onTouchesUp: ({ changedTouches }) => changedTouches.forEach(({ id, x, y }) => to.up(id, { x, y })),
    onTouchesCancel: ({ changedTouches }) => changedTouches.forEach(({ id }) => to.cancel(id)),
    onBegin({ pointerType, stylusData }) {
      if (stylusData) to.pressed(stylusData.pressure);
      to.began(KINDS[pointerType]);
    },
    onUpdate: ({ stylusData }) => stylusData && to.pressed(stylusData.pressure),
  };
}

export function PointerArea({ pointers, children }: PointerAreaProps): ReactElement {
  const [enabled, setEnabled] = useState(false);
  const { first, late, forced } = useMemo(() => findPen(pointers, Date.now, setEnabled), [pointers]);
  // A new config would be sent to a recogniser in mid-stroke.
  const firstPan = usePanGesture(useMemo(() => panFor(first), [first]));
  const latePan = usePanGesture(useMemo(() => ({ ...panFor(late), enabled }), [late, enabled]));
  const gesture = useSimultaneousGestures(firstPan, latePan);
  const tags = useMemo(() => [firstPan.handlerTag, latePan.handlerTag], [firstPan.handlerTag, latePan.handlerTag]);
  const area = (
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
  return (
    <GestureDetector gesture={gesture}>
      {/* Some iPhones feel a finger's force, and none takes a pen. */}
      {Platform.OS === 'ios' && Platform.isPad ? (
        <PencilForce beside={tags} lateListening={enabled} onForce={forced}>
          {area}
        </PencilForce>
      ) : (
        area
      )}
    </GestureDetector>
  );
}

import { useMemo, type ReactElement, type RefObject } from 'react';
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';
import type { ScreenPoint } from '@/notes/geometry';

interface PencilForceProps {
  /** The native tags of the recognisers that must go on beside these. */
  beside: readonly number[];
  /** As for the late recogniser of `findPen`. */
  lateListening: boolean;
  onForce(at: ScreenPoint, pressure: number): void;
  children: ReactElement;
}

/** Of the greatest force. A finger on an iPad has none. */
const LEAST_FORCE = 0.001;

/**
 * For iPads. A pan reads the pen from any one of the window's touches, which may be a palm. Only this deprecated gesture
 * reads its own touch.
 */
export function PencilForce({ beside, lateListening, onForce, children }: PencilForceProps): ReactElement {
  const gesture = useMemo(() => {
    // Both of the library's APIs relate recognisers by tag, which is all that it reads from a reference.
    const others = beside.map((handlerTag) => ({ current: { handlerTag } }) as RefObject<GestureType>);
    const force = (enabled: boolean): GestureType =>
      Gesture.ForceTouch()
        .enabled(enabled)
        .minForce(LEAST_FORCE)
        .runOnJS(true)
        .simultaneousWithExternalGesture(...others)
        .onUpdate((event) => onForce(event, event.force));
    return Gesture.Simultaneous(force(true), force(lateListening));
  }, [beside, lateListening, onForce]);
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { toScreen } from '@/notes/frameRect';
import type { Size } from '@/notes/geometry';
import { clamp } from '@/time/frames';
import { Text } from '@/ui/Text';
import { colors, radius, space, TOUCH_TARGET } from '@/ui/theme';
import { useReviewValue } from '../commands/CommandButton';
import { useReview } from '../review';
import { panesOf } from './panes';
import { moveProbe, readoutText } from './probe';
import { DRAGGABLE, useDrag } from './useDrag';

/** In points. */
const RING = 14;
const CLEARANCE = 20;

/** After the ring if there is room, else before it. */
function beside(at: number, length: number, room: number): number {
  const after = at + CLEARANCE;
  return clamp(after + length <= room ? after : at - CLEARANCE - length, 0, Math.max(0, room - length));
}

/** The ring follows a mouse or a pen. A finger drags it by its label, and so never hides the pixel. */
export function PixelReadout({ size }: { size: Size }): ReactElement {
  const review = useReview();
  const state = useStore(review.stage.state);
  const text = useReviewValue(readoutText);
  const [label, setLabel] = useState<Size>({ width: 0, height: 0 });
  const panes = panesOf(state);
  const at = toScreen(state.probe.at, (panes.find(({ side }) => side === state.probe.side) ?? panes[0]).frame);
  const drag = useDrag(at, (to) => moveProbe(review, to));
  // An offset near the stage's edge would wrap the text; a transform cannot.
  const [translateX, translateY] = [beside(at.x, label.width, size.width), beside(at.y, label.height, size.height)];
  const place = { transform: [{ translateX }, { translateY }] };
  return (
    <>
      <View style={[styles.ring, { left: at.x - RING / 2, top: at.y - RING / 2 }]} />
      <View
        {...drag}
        onLayout={({ nativeEvent }) => setLabel(nativeEvent.layout)}
        style={[styles.label, DRAGGABLE, place]}
      >
        <Text testID="pixel-readout" variant="number">
          {text}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: 2,
    borderColor: 'white',
    boxShadow: '0 0 0 1px black',
    pointerEvents: 'none',
  },
  label: {
    position: 'absolute',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
});

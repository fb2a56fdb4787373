import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand/vanilla';
import { colors } from '@/ui/theme';
import { useReview } from '../review';
import { middleOf, type Ruler } from './ruler';
import { ROWS } from './Track';

const KNOB = 10;

/** Stands on the frame that was asked for, which may be ahead of the picture. It moves without rendering. */
export function Handle({ ruler }: { ruler: StoreApi<Ruler> }): ReactElement {
  const { player } = useReview();
  /** Null while the bar has been moved away from the playhead. */
  const x = useSharedValue<number | null>(null);

  useLayoutEffect(() => {
    function place(): void {
      const at = middleOf(ruler.getState(), player.state.getState().target);
      x.set(at >= 0 && at <= ruler.getState().width ? at : null);
    }
    place();
    const subscriptions = [player.state.subscribe(place), ruler.subscribe(place)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [player, ruler, x]);

  const placed = useAnimatedStyle(() => ({
    opacity: x.get() === null ? 0 : 1,
    transform: [{ translateX: x.get() ?? 0 }],
  }));
  return (
    <Animated.View testID="scrub-handle" style={[styles.handle, placed]}>
      <View style={styles.line} />
      <View style={styles.knob} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', left: -KNOB / 2, top: ROWS.top - 2, alignItems: 'center', pointerEvents: 'none' },
  line: { width: 2, height: ROWS.bottom - ROWS.top + 3, backgroundColor: colors.text },
  knob: { width: KNOB, height: KNOB, borderRadius: KNOB / 2, backgroundColor: colors.text },
});

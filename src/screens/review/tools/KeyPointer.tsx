import Crosshair from 'lucide-react-native/icons/crosshair';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Size } from '@/notes/geometry';
import type { PointerSink } from '@/notes/tools/pointers';
import { useKeys } from '@/platform/keys/keys';
import type { KeyPress } from '@/platform/keys/port';
import { clamp } from '@/time/frames';
import { Text } from '@/ui/Text';
import { colors, radius, space } from '@/ui/theme';
import { useKeysFree } from '../commands/useKeysFree';
import { useReview } from '../review';
import { POINTER_KEYS, POINTER_MOVES } from './pointerKeys';
import type { ToolName } from './toolState';

/** No real pointer has it. */
const POINTER_ID = -1;
const SIDE = 28;
/** These take one press to begin and another to end. The rest tap. */
const DRAGGING: readonly ToolName[] = ['select', 'pen', 'arrow', 'box', 'laser'];

/** A crosshair that the arrow keys move and Enter presses, so that every tool works without a mouse or a pen. */
export function KeyPointer({ pointers, stage }: { pointers: PointerSink; stage: Size }): ReactElement {
  const { tools } = useReview();
  const [shown, setShown] = useState({ x: stage.width / 2, y: stage.height / 2, down: false });
  // Keys can come faster than renders.
  const latest = useRef(shown);
  const dragging = useStore(tools, ({ tool }) => DRAGGING.includes(tool));

  const onPress = useCallback(
    ({ chord, repeat }: KeyPress): boolean => {
      if (!POINTER_KEYS.includes(chord)) return false;
      const [right, lower] = POINTER_MOVES[chord] ?? [0, 0];
      let { down } = latest.current;
      const place = {
        x: clamp(latest.current.x + right, 0, stage.width),
        y: clamp(latest.current.y + lower, 0, stage.height),
      };
      const contact = { ...place, kind: 'mouse' as const, time: performance.now() };
      if (chord === 'Escape') tools.setState({ keyPointer: false });
      else if (chord !== 'Enter') pointers.move(POINTER_ID, contact);
      else if (!repeat) {
        if (!down) pointers.down(POINTER_ID, contact);
        down = !down && DRAGGING.includes(tools.getState().tool);
        if (!down) pointers.up(POINTER_ID, contact);
      }
      setShown((latest.current = { ...place, down }));
      return true;
    },
    [pointers, stage, tools],
  );
  useKeys(onPress, useKeysFree());
  useEffect(() => () => pointers.cancel(POINTER_ID), [pointers]);

  const action = shown.down ? 'lifts' : dragging ? 'presses' : 'taps';
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={[styles.mark, { left: shown.x - SIDE / 2, top: shown.y - SIDE / 2 }]}>
        <Crosshair size={SIDE} strokeWidth={4} color={colors.stage} style={styles.mark} />
        <Crosshair size={SIDE} strokeWidth={1.5} color={colors.text} style={styles.mark} />
      </View>
      <Text variant="caption" role="status" style={styles.hint}>
        Arrows move, finely with Shift · Enter {action} · Escape ends
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none', alignItems: 'center', justifyContent: 'flex-end', padding: space.s },
  mark: { position: 'absolute' },
  hint: {
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
});

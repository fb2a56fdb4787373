import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { clamp } from '@/time/frames';
import { colors, TOUCH_TARGET } from '@/ui/theme';
import { useReview } from '../review';
import { DRAGGABLE, useDrag } from '../stage/useDrag';
import { useSliderKeys } from '../stage/useSliderKeys';
import { changeCompare } from './comparing';

const STEP = 0.05;
const KEY_STEPS: Record<string, number> = { ArrowLeft: -STEP, ArrowRight: STEP };
/** In points. The line is a narrow target, so that the tools keep the picture beside it. */
const LINE_TARGET = 12;

function Divider({ position, width }: { position: number; width: number }): ReactElement {
  const review = useReview();
  const move = (to: number, remember = true): void => changeCompare(review, { wipePos: clamp(to, 0, 1) }, { remember });
  const x = Math.round(position * width);
  const drag = useDrag(
    { x, y: 0 },
    (to) => move(to.x / width, false),
    () => changeCompare(review, {}),
  );
  const keys = {
    ...useSliderKeys(),
    onKeyDown: ({ key }: { key: string }) => key in KEY_STEPS && move(position + KEY_STEPS[key]),
  };
  return (
    <>
      <View {...drag} style={[styles.lineTarget, DRAGGABLE, { left: x - LINE_TARGET / 2 }]}>
        <View style={styles.line} />
      </View>
      <View
        accessible
        focusable
        role="slider"
        aria-label="Wipe position"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(position * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          move(position + (nativeEvent.actionName === 'increment' ? STEP : -STEP))
        }
        {...drag}
        {...(keys as object)}
        style={[styles.target, DRAGGABLE, { left: clamp(x - TOUCH_TARGET / 2, 0, width - TOUCH_TARGET) }]}
      >
        <View style={styles.knob}>
          <ChevronsLeftRight size={18} color={colors.background} />
        </View>
      </View>
    </>
  );
}

export function WipeDivider({ width }: { width: number }): ReactElement | null {
  const position = useStore(useReview().stage.state, ({ compare }) =>
    compare?.mode === 'wipe' ? compare.wipePos : null,
  );
  return position === null ? null : <Divider position={position} width={width} />;
}

const styles = StyleSheet.create({
  lineTarget: { position: 'absolute', top: 0, bottom: 0, width: LINE_TARGET, alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.text, boxShadow: `0 0 0 1px ${colors.scrim}` },
  target: {
    position: 'absolute',
    top: '50%',
    marginTop: -TOUCH_TARGET / 2,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: { padding: 6, borderRadius: 16, borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.text },
});

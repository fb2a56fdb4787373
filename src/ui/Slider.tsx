import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type StyleProp, type ViewStyle } from 'react-native';
import { clamp } from '@/time/frames';
import { TOUCH_TARGET, colors } from './theme';

interface Props {
  name: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** The value as it is read out. */
  text?: string;
  onChange(value: number): void;
  style?: StyleProp<ViewStyle>;
}

const KNOB = 20;
const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

export function Slider({ name, value, min, max, step, text, onChange, style }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  // React Native passes only whole numbers to screen readers.
  const whole = (number: number): number => Math.round(step < 1 ? number / step : number);
  const travel = Math.max(1, width - KNOB);
  const filled = ((value - min) / (max - min)) * travel;
  // Rounding to ten digits drops the error that sums of tenths collect.
  const choose = (wanted: number): void =>
    onChange(clamp(Number((min + Math.round((wanted - min) / step) * step).toPrecision(10)), min, max));
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    choose(min + ((nativeEvent.locationX - KNOB / 2) / travel) * (max - min));
  const keys = {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void; stopPropagation(): void }): void {
      const steps = KEY_STEPS[event.nativeEvent.key];
      if (!steps) return;
      event.preventDefault();
      event.stopPropagation();
      choose(value + steps * step);
    },
  };

  return (
    <View
      accessible
      focusable
      role="slider"
      aria-label={name}
      aria-valuemin={whole(min)}
      aria-valuemax={whole(max)}
      aria-valuenow={whole(value)}
      aria-valuetext={text}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        choose(value + (nativeEvent.actionName === 'increment' ? step : -step))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={follow}
      onResponderMove={follow}
      {...keys}
      style={[styles.target, style]}
    >
      <View style={styles.track}>
        <View style={[styles.filled, { width: filled }]} />
      </View>
      <View style={[styles.knob, { left: filled }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { height: TOUCH_TARGET, minWidth: 120, justifyContent: 'center' },
  track: {
    height: 4,
    marginHorizontal: KNOB / 2,
    borderRadius: 2,
    backgroundColor: colors.outline,
    pointerEvents: 'none',
  },
  filled: { height: 4, borderRadius: 2, backgroundColor: colors.secondary },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    borderRadius: KNOB / 2,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});

import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { ICON, colors, space, type Icon } from './theme';

/** In points: how far a drag goes before it is a swipe, and before letting go runs its action. */
const SLOP = 12;
const REACH = 96;

export interface SwipeAction {
  name: string;
  icon: Icon;
  danger?: boolean;
  run(): void;
}

interface Props {
  toRight: SwipeAction;
  toLeft: SwipeAction;
  children: ReactNode;
}

/** A row that slides aside to show what letting go will do. A visible control must do the same. */
export function Swipe({ toRight, toLeft, children }: Props): ReactElement {
  const [shift] = useState(() => new Animated.Value(0));
  const [way, setWay] = useState<'toRight' | 'toLeft' | null>(null);
  const [armed, setArmed] = useState(false);
  const actions = useRef({ toRight, toLeft });
  useEffect(() => {
    actions.current = { toRight, toLeft };
  });

  const [responder] = useState(() => {
    const slideBack = (): void =>
      Animated.timing(shift, { toValue: 0, duration: 120, useNativeDriver: false }).start(() => setWay(null));
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => Math.abs(dx) > Math.max(SLOP, 2 * Math.abs(dy)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove(_, { dx }) {
        shift.setValue(dx);
        setWay(dx > 0 ? 'toRight' : 'toLeft');
        setArmed(Math.abs(dx) >= REACH);
      },
      onPanResponderRelease(_, { dx }) {
        slideBack();
        if (Math.abs(dx) >= REACH) actions.current[dx > 0 ? 'toRight' : 'toLeft'].run();
      },
      onPanResponderTerminate: slideBack,
    });
  });

  const action = way && { toRight, toLeft }[way];
  const tone = armed ? 'background' : action?.danger ? 'danger' : 'text';
  const armedColor = action?.danger ? colors.danger : colors.text;
  return (
    <View {...responder.panHandlers} style={styles.frame}>
      {action && (
        <View
          aria-hidden
          style={[styles.behind, way === 'toLeft' && styles.atRight, armed && { backgroundColor: armedColor }]}
        >
          <action.icon {...ICON} color={colors[tone]} />
          <Text variant="label" tone={tone}>
            {action.name}
          </Text>
        </View>
      )}
      <Animated.View style={[!!way && styles.sliding, { transform: [{ translateX: shift }] }]}>
        {children}
      </Animated.View>
      {/* A browser would end a mouse's swipe with a click on the row. */}
      {way && <View style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', userSelect: 'none' },
  sliding: { backgroundColor: colors.background },
  behind: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    backgroundColor: colors.selected,
  },
  atRight: { justifyContent: 'flex-end' },
});

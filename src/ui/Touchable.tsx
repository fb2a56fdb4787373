import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type ViewProps } from 'react-native';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 1000 / 24;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The accessible name, and on the web the tooltip. */
  name: string;
  /** The key that does the same, for the tooltip. */
  shortcut?: string;
  /** Set for a toggle or one of several choices. */
  on?: boolean;
  onPress(): void;
  /** Runs over and over while the control is held. */
  onRepeat?(): void;
  style?: ViewProps['style'];
  /** Added while a pointer is over the control or presses it. */
  activeStyle?: ViewProps['style'];
  children: ReactNode;
}

/** The behaviour that all controls share: a name, a tooltip, a pressed look and hold to repeat. */
export function Touchable({
  name,
  shortcut,
  on,
  onPress,
  onRepeat,
  style,
  activeStyle,
  ...props
}: TouchableProps): ReactElement {
  const [hovered, setHovered] = useState(false);
  const timer = useRef<ReturnType<typeof setInterval>>(undefined);
  const stopRepeating = (): void => clearInterval(timer.current);
  useEffect(() => stopRepeating, [props.disabled]);

  const tooltip = shortcut ? `${name} (${shortcut})` : name;
  // React Native Web passes no `title` on to the element.
  const setTooltip = useCallback(
    (view: unknown) => {
      if (Platform.OS === 'web' && view) (view as HTMLElement).title = tooltip;
    },
    [tooltip],
  );
  const toggle = Platform.OS === 'web' ? { 'aria-pressed': on } : { 'aria-selected': on };

  return (
    <Pressable
      ref={setTooltip}
      role="button"
      aria-label={name}
      {...toggle}
      onPress={() => onPress()}
      delayLongPress={REPEAT_DELAY_MS}
      onLongPress={
        onRepeat &&
        (() => {
          onPress();
          timer.current = setInterval(onRepeat, REPEAT_INTERVAL_MS);
        })
      }
      onPressOut={stopRepeating}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...props}
      style={({ pressed }) => [
        style,
        (pressed || hovered) && activeStyle,
        { opacity: props.disabled ? 0.35 : pressed ? 0.7 : 1 },
      ]}
    />
  );
}

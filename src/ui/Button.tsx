import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { ICON, TOUCH_TARGET, colors, radius, space, type Icon } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  icon?: Icon;
  /** The visible text. Without it, a button shows its icon alone, or its name if it has no icon. */
  text?: string;
  look?: 'plain' | 'filled' | 'primary' | 'danger';
  children?: ReactNode;
}

export function Button({ icon: IconView, text, look = 'plain', style, children, ...props }: ButtonProps): ReactElement {
  const tone = look === 'primary' ? 'background' : look === 'danger' ? 'danger' : 'text';
  const shownText = text ?? (IconView || children ? undefined : props.name);
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        looks[look],
        shownText !== undefined && styles.withText,
        look === 'primary' && !IconView && styles.wide,
        props.on && styles.on,
        style,
      ]}
      activeStyle={!props.on && activeLooks[look]}
    >
      {IconView && <IconView {...ICON} color={colors[tone]} />}
      {shownText !== undefined && (
        <Text variant="label" tone={tone} numberOfLines={1} style={styles.text}>
          {shownText}
        </Text>
      )}
      {children}
    </Touchable>
  );
}

const looks = StyleSheet.create({
  plain: {},
  filled: { backgroundColor: colors.selected },
  primary: { backgroundColor: colors.text },
  danger: { backgroundColor: colors.raised },
});

const activeLooks = StyleSheet.create({
  plain: { backgroundColor: colors.line },
  filled: { backgroundColor: colors.outline },
  primary: { backgroundColor: 'white' },
  danger: { backgroundColor: colors.selected },
});

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  withText: { paddingHorizontal: space.m },
  wide: { minWidth: 96 },
  on: { backgroundColor: colors.selected },
  text: { flexShrink: 1 },
});

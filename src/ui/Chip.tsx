import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { TOUCH_TARGET, colors, radius, space, type Icon } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  /** Defaults to the name. */
  text?: string;
  /** Follows the text. */
  icon?: Icon;
}

/** A small pill inside a full-size touch target. */
export function Chip({ text, icon: IconView, style, ...props }: Props): ReactElement {
  return (
    <Touchable {...props} style={[styles.target, style]}>
      <View style={[styles.pill, props.on && styles.on]}>
        <Text tone={props.on === false ? 'secondary' : 'text'} numberOfLines={1} style={styles.text}>
          {text ?? props.name}
        </Text>
        {IconView && <IconView size={14} color={colors.secondary} />}
      </View>
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.control },
  pill: {
    minHeight: 30,
    paddingHorizontal: space.m,
    borderRadius: 15,
    borderWidth: 1,
    borderColor: colors.selected,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  on: { backgroundColor: colors.selected, borderColor: colors.outline },
  text: { fontSize: 13, flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});

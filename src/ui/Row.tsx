import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { ICON, TOUCH_TARGET, colors, radius, space, type Icon } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  icon?: Icon;
  detail?: string;
  danger?: boolean;
  /** Ends the row. A row that is `on` shows a tick there. */
  children?: ReactNode;
}

/** One line of a menu or a list of choices. */
export function Row({ icon: IconView, detail, danger, children, style, ...props }: RowProps): ReactElement {
  const tone = danger ? 'danger' : 'text';
  return (
    <Touchable {...props} style={[styles.row, props.on && styles.active, style]} activeStyle={styles.active}>
      {IconView && <IconView {...ICON} color={colors[tone]} />}
      <View style={styles.words}>
        <Text variant="label" tone={tone}>
          {props.name}
        </Text>
        {!!detail && (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {children}
      {props.on && <Check {...ICON} color={colors.text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  active: { backgroundColor: colors.raised },
  words: { flex: 1 },
});

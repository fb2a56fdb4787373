import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { ICON, TOUCH_TARGET, colors, space } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  on: boolean;
  /** Defaults to the name. */
  text?: string;
  detail?: string;
  /** Ends the row. */
  children?: ReactNode;
}

/** A choice that is on or off by itself, whatever its neighbours are. */
export function CheckRow({ text, detail, children, ...props }: Props): ReactElement {
  const Box = props.on ? SquareCheck : Square;
  return (
    <Touchable {...props} style={styles.row}>
      <Box {...ICON} color={props.on ? colors.text : colors.secondary} />
      <View style={styles.words}>
        <Text variant="label">{text ?? props.name}</Text>
        {!!detail && (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: 6 },
  words: { flex: 1 },
});

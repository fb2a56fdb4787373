import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { TOUCH_TARGET, colors, fonts, radius, space, type Icon } from './theme';

export interface FieldProps extends ComponentProps<typeof TextInput> {
  /** The accessible name, shown above the field unless `bare`. */
  name: string;
  bare?: boolean;
  icon?: Icon;
  /** Sets the text in the font for numbers. */
  numeric?: boolean;
  hint?: string;
  error?: string | null;
  containerStyle?: ViewProps['style'];
}

export function Field({
  name,
  bare,
  icon: IconView,
  numeric,
  hint,
  error,
  containerStyle,
  style,
  ...input
}: FieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, containerStyle]}>
      {!bare && <Text variant="label">{name}</Text>}
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {IconView && <IconView size={18} color={colors.secondary} />}
        <TextInput
          aria-label={name}
          placeholderTextColor={colors.secondary}
          keyboardAppearance="dark"
          autoCorrect={!numeric}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, numeric && { fontFamily: fonts.mono }, style]}
        />
      </View>
      {!!(error || hint) && (
        <Text variant="caption" tone={error ? 'danger' : 'secondary'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.secondary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    // It lies over the box's border, so that the box's whole height takes a tap.
    minHeight: TOUCH_TARGET,
    marginVertical: -1,
    paddingVertical: 12,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 14,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/ui/Chip';
import { Text } from '@/ui/Text';

interface Props<T> {
  title: string;
  /** Each name with its value. */
  options: readonly (readonly [string, T])[];
  value: T;
  hint?: string;
  onChange(value: T): void;
}

/** One of several, as chips under a title. */
export function Choices<T>({ title, options, value, hint, onChange }: Props<T>): ReactElement {
  return (
    <View role="group" aria-label={title}>
      <Text variant="label">{title}</Text>
      <ChipRow>
        {options.map(([name, option]) => (
          <Chip key={name} name={name} on={option === value} onPress={() => onChange(option)} />
        ))}
      </ChipRow>
      {!!hint && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COMMON_RATES, formatRate, parseRate, sameRate } from '@/time/rate';
import { Chip, ChipRow } from '@/ui/Chip';
import { Field, type FieldProps } from '@/ui/Field';

interface Props extends FieldProps {
  value: string;
  onChangeText(text: string): void;
}

/** Any rate can be typed, and the common ones are a tap away. */
export function RateField(field: Props): ReactElement {
  const typed = parseRate(field.value);
  return (
    <View>
      <Field numeric inputMode="decimal" selectTextOnFocus {...field} />
      <ChipRow>
        {COMMON_RATES.map((rate) => {
          const text = formatRate(rate);
          const on = typed !== null && sameRate(typed, rate);
          return <Chip key={text} name={`${text} fps`} text={text} on={on} onPress={() => field.onChangeText(text)} />;
        })}
      </ChipRow>
    </View>
  );
}

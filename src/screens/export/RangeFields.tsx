import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/ui/Field';
import { space } from '@/ui/theme';
import { changeAsset, useAsset, useReview, useTimeline } from '../review/review';
import type { OptionsProps } from './request';

const ENDS = [
  { name: 'In frame', end: 'in', mark: 'inIndex' },
  { name: 'Out frame', end: 'out', mark: 'outIndex' },
] as const;

/** Edits the version's own In and Out. An empty field clears its mark, which leaves that end of the clip. */
export function RangeFields({ request, onChange }: OptionsProps): ReactElement {
  const review = useReview();
  const asset = useAsset();
  const timeline = useTimeline();
  return (
    <View style={styles.pair}>
      {ENDS.map(({ name, end, mark }) => {
        const index = asset[mark];
        return (
          <Field
            key={end}
            name={name}
            numeric
            keyboardType="numbers-and-punctuation"
            selectTextOnFocus
            placeholder={String(timeline.numberOf(end === 'in' ? 0 : timeline.lastIndex))}
            value={request[end] ?? (index === null ? '' : String(timeline.numberOf(index)))}
            containerStyle={styles.half}
            onChangeText={(text) => {
              onChange({ [end]: text });
              const found = text.trim() === '' ? { index: null } : timeline.find(text);
              if ('index' in found) changeAsset(review, { [mark]: found.index });
            }}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: space.m }, half: { flex: 1 } });

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { setNoteRange } from '@/notes/noteRules';
import type { Note } from '@/notes/records';
import type { FrameLookup } from '@/time/timeline';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { markupOf, useReview, useTimeline } from '../review';
import { useUnit } from './places';
import { RangeShortcuts } from './RangeShortcuts';

/** Give it a new key when the note's range changes, so that the fields start afresh. */
export function RangeFields({ note }: { note: Note }): ReactElement {
  const review = useReview();
  const timeline = useTimeline();
  const unit = useUnit();
  const stored = { First: String(timeline.numberOf(note.index)), Last: String(timeline.numberOf(note.lastIndex)) };
  const [typed, setTyped] = useState(stored);
  const [problem, setProblem] = useState('');
  const unchanged = typed.First === stored.First && typed.Last === stored.Last;

  function apply(): void {
    const find = (text: string): FrameLookup => (unit === 'page' ? timeline.findPage(text) : timeline.find(text));
    const [first, last] = [find(typed.First), find(typed.Last)];
    if ('error' in first) return setProblem(first.error);
    if ('error' in last) return setProblem(last.error);
    if (last.index < first.index) return setProblem(`The last ${unit} must not be before the first.`);
    review.project.apply(setNoteRange(markupOf(review), note, { first: first.index, last: last.index }));
  }

  return (
    <View>
      <View style={styles.line}>
        {(['First', 'Last'] as const).map((end) => (
          <Field
            key={end}
            name={`${end} ${unit}`}
            numeric
            selectTextOnFocus
            keyboardType="numbers-and-punctuation"
            value={typed[end]}
            onChangeText={(text) => {
              setTyped({ ...typed, [end]: text });
              setProblem('');
            }}
            onSubmitEditing={apply}
            containerStyle={styles.field}
          />
        ))}
        <Button name="Set range" look="filled" disabled={unchanged} onPress={apply} />
      </View>
      {problem !== '' && (
        <Text role="alert" variant="caption" tone="danger" style={styles.problem}>
          {problem}
        </Text>
      )}
      <RangeShortcuts note={note} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.s },
  field: { flex: 1 },
  problem: { marginTop: 6 },
});

import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { setStatus } from '@/notes/noteRules';
import type { Note } from '@/notes/records';
import { Button } from '@/ui/Button';
import { colors, space } from '@/ui/theme';
import { markupOf, useDesk, useReview } from '../review';

/** Acts on the chosen notes that are listed: a filter never hides what is about to change. */
export function ChoiceBar({ listed }: { listed: readonly Note[] }): ReactElement {
  const review = useReview();
  const { project, desk } = review;
  const ticked = new Set(useDesk(({ chosenNoteIds }) => chosenNoteIds));
  const chosen = listed.filter(({ id }) => ticked.has(id));
  const all = chosen.length > 0 && chosen.length === listed.length;
  const reopening = chosen.length > 0 && chosen.every(({ status }) => status === 'resolved');
  const verb = reopening ? 'Reopen' : 'Resolve';
  const stop = (): void => desk.setState({ chosenNoteIds: null });

  function apply(): void {
    const ids = new Set(chosen.map(({ id }) => id));
    const notes = markupOf(review).notes.filter(({ id }) => ids.has(id));
    project.apply(setStatus(notes, reopening ? 'open' : 'resolved', project.author));
    stop();
  }

  return (
    <View style={styles.bar}>
      <Button
        name={all ? 'Choose none' : 'Choose all'}
        look="filled"
        onPress={() => desk.setState({ chosenNoteIds: all ? [] : listed.map(({ id }) => id) })}
      />
      <Button
        name={`${verb} the chosen notes`}
        text={chosen.length > 0 ? `${verb} ${chosen.length}` : verb}
        look="primary"
        disabled={chosen.length === 0}
        onPress={apply}
        style={styles.main}
      />
      <Button name="Stop choosing" icon={X} onPress={stop} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: space.s,
    paddingVertical: 10,
    paddingLeft: 14,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  main: { flex: 1 },
});

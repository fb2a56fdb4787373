import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isUnsigned, signNotes } from '@/notes/noteRules';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { colors, space } from '@/ui/theme';
import { showError } from '@/ui/toast';
import { useLayout } from '../layout/useLayout';
import { markupOf, useDesk, useReview } from '../review';
import { useNotesApartFromText } from './useNotesApartFromText';
import { useTyping } from './useTyping';

function NameForm(): ReactElement {
  const { library, desk } = useReview();
  const [name, setName] = useState('');
  const typing = useTyping();
  const save = (): void => void library.updateSettings({ reviewerName: name.trim() }).catch(showError);
  return (
    <View style={styles.form}>
      <Field
        name="Your name"
        bare
        placeholder="Your name, to sign notes"
        autoComplete="name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        containerStyle={styles.field}
        {...typing}
      />
      {name.trim() ? (
        <Button name="Use this name" icon={Check} look="filled" onPress={save} />
      ) : (
        <Button name="Not now" icon={X} onPress={() => desk.setState({ nameDeclined: true })} />
      )}
    </View>
  );
}

/** Asks for the reviewer's name once a note lacks it, and signs such notes as soon as there is one. */
export function NamePrompt(): ReactElement | null {
  const review = useReview();
  const reviewerName = useStore(review.library.settings, (settings) => settings.reviewerName);
  const declined = useDesk(({ nameDeclined }) => nameDeclined);
  const { narrow, short } = useLayout();
  // On a phone it would cover the note that is being written.
  const waits = useDesk(({ writingNoteId }) => writingNoteId !== null) && (narrow || short);
  const notes = useNotesApartFromText();
  const replies = useStore(review.project.state, () => markupOf(review).replies);
  const unsigned = notes.some(isUnsigned) || replies.some(isUnsigned);
  useEffect(() => {
    if (unsigned && reviewerName) review.project.apply(signNotes(markupOf(review), reviewerName), { undoable: false });
  }, [unsigned, reviewerName, review]);
  return unsigned && !reviewerName && !declined && !waits ? <NameForm /> : null;
}

const styles = StyleSheet.create({
  form: {
    flexDirection: 'row',
    gap: space.s,
    paddingVertical: 6,
    paddingHorizontal: 14,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  field: { flex: 1 },
});

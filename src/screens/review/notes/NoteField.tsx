import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useStore } from 'zustand';
import { NOTE_TEXT_LIMIT } from '@/notes/records';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Text } from '@/ui/Text';
import { colors, space } from '@/ui/theme';
import { TalkButton } from '../captions/TalkButton';
import { useReviewValue } from '../commands/CommandButton';
import { useDesk, useReview, useTimeline } from '../review';
import { useNoteName, useUnit } from './places';
import { RangeShortcuts } from './RangeShortcuts';
import { useTyping } from './useTyping';
import { finishWriting, write, writingNoteOf } from './writing';

/** The count shows from this many code points on. */
const COUNT_FROM = NOTE_TEXT_LIMIT - 200;
/** Text beyond this many characters, or with a line break, gets a taller field. */
const ONE_LINE = 28;
/** The key code of a press that belongs to an input method, such as the Enter that accepts a Japanese word. */
const COMPOSING = 229;

/** Covers the empty field in place of a placeholder, so that a step re-renders these words alone. */
function Invitation(): ReactElement {
  const timeline = useTimeline();
  const unit = useUnit();
  const index = useStore(useReview().player.state, ({ shown, speed }) => (speed === 0 ? shown?.index : undefined));
  return (
    <Text aria-hidden tone="secondary" numberOfLines={1} style={styles.invitation}>
      {index === undefined ? `Note on this ${unit}…` : `Note on ${unit} ${timeline.numberOf(index)}…`}
    </Text>
  );
}

export function NoteField(): ReactElement {
  const review = useReview();
  const nameOf = useNoteName();
  const note = useReviewValue(writingNoteOf);
  const sheetOpen = useDesk(({ sheet }) => sheet === 'note');
  const typing = useTyping();
  const input = useRef<ComponentRef<typeof TextInput>>(null);

  const wanted = useDesk(({ wantsNoteField }) => wantsNoteField);
  useEffect(() => {
    if (!wanted) return;
    input.current?.focus();
    review.desk.setState({ wantsNoteField: false });
  }, [wanted, review]);

  const finish = (): void => {
    finishWriting(review);
    input.current?.blur();
  };
  // A browser's multi-line field has no submit of its own.
  const finishOnKey = (event: TextInputKeyPressEvent): void => {
    const { key, shiftKey, keyCode } = event.nativeEvent as { key: string; shiftKey?: boolean; keyCode?: number };
    if (keyCode === COMPOSING || !(key === 'Escape' || (key === 'Enter' && !shiftKey))) return;
    event.preventDefault();
    finish();
  };
  const text = note?.text ?? '';
  const length = Array.from(text).length;
  const tall = length > ONE_LINE || text.includes('\n');

  return (
    <View style={styles.composer}>
      {note && (
        <View style={styles.about}>
          <Text variant="caption" tone={length === NOTE_TEXT_LIMIT ? 'danger' : 'secondary'}>
            Writing {nameOf(note)}
            {length >= COUNT_FROM && ` · ${length} of ${NOTE_TEXT_LIMIT} characters`}
          </Text>
          {!sheetOpen && <RangeShortcuts note={note} />}
        </View>
      )}
      <View style={styles.line}>
        <View style={styles.field}>
          <Field
            ref={input}
            name="Note"
            bare
            multiline
            submitBehavior="blurAndSubmit"
            enterKeyHint="done"
            value={text}
            onChangeText={(typed) => write(review, typed)}
            onSubmitEditing={finish}
            onKeyPress={finishOnKey}
            onFocus={() => {
              if (review.player.state.getState().speed !== 0) review.player.pause();
              typing.onFocus();
            }}
            onBlur={typing.onBlur}
            style={[styles.input, { height: tall ? 84 : 44 }]}
          />
          {text === '' && <Invitation />}
        </View>
        {note && <Button name="Done" icon={Check} shortcut="Enter" look="filled" onPress={finish} />}
        <TalkButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: 6, paddingVertical: 10, paddingHorizontal: 14, borderTopWidth: 1, borderTopColor: colors.line },
  about: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.s },
  field: { flex: 1, justifyContent: 'center' },
  input: { lineHeight: 20, textAlignVertical: 'top' },
  invitation: { position: 'absolute', left: space.m + 1, right: space.m, pointerEvents: 'none' },
});

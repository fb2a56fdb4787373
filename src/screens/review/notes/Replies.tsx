import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { limitTyping, repliesTo } from '@/notes/noteRules';
import type { Note } from '@/notes/records';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Text } from '@/ui/Text';
import { ICON, colors, space } from '@/ui/theme';
import { useMarkup, useReview } from '../review';

interface Props {
  note: Note;
  draft: string;
  onDraft(text: string): void;
  onSend(): void;
}

export function byline({ reviewer, createdAt }: Pick<Note, 'reviewer' | 'createdAt'>): string {
  const time = new Date(createdAt).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });
  return reviewer ? `By ${reviewer} · ${time}` : time;
}

export function Replies({ note, draft, onDraft, onSend }: Props): ReactElement {
  const { project } = useReview();
  const replies = repliesTo(useMarkup(), note.id);
  return (
    <View style={styles.thread}>
      {replies.map((reply, position) => (
        <View key={reply.id} testID="reply" style={styles.reply}>
          <View style={styles.fill}>
            <Text selectable>{reply.text}</Text>
            <Text variant="caption" tone="secondary">
              {byline(reply)}
            </Text>
          </View>
          <Button name={`Delete reply ${position + 1}`} onPress={() => project.apply({ put: [], remove: [reply.id] })}>
            <X {...ICON} color={colors.secondary} />
          </Button>
        </View>
      ))}
      <View style={styles.composer}>
        <Field
          name="Reply"
          bare
          placeholder="Reply…"
          enterKeyHint="send"
          submitBehavior="submit"
          value={draft}
          onChangeText={(text) => onDraft(limitTyping(draft, text))}
          onSubmitEditing={onSend}
          containerStyle={styles.fill}
        />
        <Button name="Send reply" icon={SendHorizontal} look="filled" disabled={!draft.trim()} onPress={onSend} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { gap: space.s },
  reply: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: space.m,
    borderLeftWidth: 2,
    borderLeftColor: colors.selected,
  },
  composer: { flexDirection: 'row', gap: space.s },
  fill: { flex: 1 },
});

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { coversFrame, repliesTo, toggleResolved } from '@/notes/noteRules';
import type { Note } from '@/notes/records';
import { toggled } from '@/notes/toggled';
import { Button } from '@/ui/Button';
import { Swipe } from '@/ui/Swipe';
import { Text } from '@/ui/Text';
import { ICON, TOUCH_TARGET, colors, space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { OriginLine } from '../carry/NoteOrigin';
import { markupOf, useDesk, useReview, useTimeline } from '../review';
import { deleteNote } from './deleteNote';
import { NoteSummary } from './NoteSummary';
import { useNoteName, useUnit } from './places';

const REPLIES_SHOWN = 2;

/** A leaf of its own, so that playback re-renders nothing else of the row. */
function Highlight({ note }: { note: Note }): ReactElement | null {
  const current = useStore(useReview().player.state, ({ shown }) => shown !== null && coversFrame(note, shown.index));
  return current ? <View testID="current-note" style={[StyleSheet.absoluteFill, styles.current]} /> : null;
}

/** Who wrote the note, and its latest replies. The note's sheet has them all. */
function Thread({ note }: { note: Note }): ReactElement {
  const review = useReview();
  const replies = useStore(
    review.project.state,
    useShallow(() => repliesTo(markupOf(review), note.id)),
  );
  const byline = [
    note.reviewer && `By ${note.reviewer}`,
    replies.length > REPLIES_SHOWN && `${replies.length} replies`,
  ].filter(Boolean);
  return (
    <>
      {byline.length > 0 && (
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {byline.join(' · ')}
        </Text>
      )}
      {replies.slice(-REPLIES_SHOWN).map(({ id, reviewer, text }) => (
        <View key={id} style={styles.reply}>
          <CornerDownRight size={14} color={colors.secondary} />
          <Text variant="caption" numberOfLines={3} style={styles.replyText}>
            <Text variant="caption" tone="secondary">
              {reviewer && `${reviewer}: `}
            </Text>
            {text}
          </Text>
        </View>
      ))}
    </>
  );
}

export function NoteRow({ note }: { note: Note }): ReactElement {
  const review = useReview();
  const { project, player, desk } = review;
  const timeline = useTimeline();
  const unit = useUnit();
  const name = useNoteName()(note);
  /** Undefined unless several are being chosen. */
  const chosen = useDesk(({ chosenNoteIds }) => chosenNoteIds?.includes(note.id));
  const resolved = note.status === 'resolved';
  const toggle = {
    name: resolved ? 'Reopen' : 'Resolve',
    icon: resolved ? Circle : CircleCheck,
    run: () => project.apply(toggleResolved(note, project.author)),
  };
  const choose = (): void =>
    desk.setState(({ chosenNoteIds }) => ({ chosenNoteIds: toggled(chosenNoteIds!, note.id) }));
  const [StatusIcon, Box] = [resolved ? CircleCheck : Circle, chosen ? SquareCheck : Square];

  return (
    <Swipe toRight={toggle} toLeft={{ name: 'Delete', icon: Trash, danger: true, run: () => deleteNote(review, note) }}>
      <View testID="note-row">
        <Highlight note={note} />
        <Touchable
          name={`${chosen === undefined ? 'Show' : 'Choose'} ${name}: ${note.text}`}
          on={chosen}
          onPress={chosen === undefined ? () => player.seek(note.index) : choose}
          activeStyle={styles.active}
        >
          <NoteSummary
            note={note}
            frameNumber={timeline.numberOf(note.index)}
            unit={unit}
            timecode={unit === 'frame' && note.lastIndex === note.index ? timeline.timecodeOf(note.index) : undefined}
            reserved={2 * TOUCH_TARGET - 26}
          >
            <OriginLine note={note} />
            <Thread note={note} />
          </NoteSummary>
        </Touchable>
        {chosen === undefined ? (
          <View style={styles.buttons}>
            <Button
              name={`Edit or delete ${name}`}
              onPress={() => desk.setState({ sheet: 'note', menuNoteId: note.id })}
            >
              <Ellipsis {...ICON} color={colors.secondary} />
            </Button>
            <Button name={`${toggle.name} ${name}`} onPress={toggle.run}>
              <StatusIcon {...ICON} color={resolved ? colors.text : colors.secondary} />
            </Button>
          </View>
        ) : (
          <View style={styles.box}>
            <Box {...ICON} color={chosen ? colors.text : colors.secondary} />
          </View>
        )}
      </View>
    </Swipe>
  );
}

const styles = StyleSheet.create({
  current: { backgroundColor: colors.raised },
  active: { backgroundColor: 'rgba(255, 255, 255, 0.04)' },
  buttons: { position: 'absolute', top: 0, right: 0, flexDirection: 'row' },
  box: { position: 'absolute', top: space.m, right: space.m, pointerEvents: 'none' },
  reply: { flexDirection: 'row', gap: 6 },
  replyText: { flex: 1 },
});

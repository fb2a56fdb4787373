import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { coversFrame, toggleResolved } from '@/notes/noteRules';
import type { Note } from '@/notes/records';
import { Button } from '@/ui/Button';
import { ICON, TOUCH_TARGET, colors, space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useReview, useTimeline } from '../review';
import { NoteSummary, describeNote } from './NoteSummary';

/** A leaf of its own, so that playback re-renders nothing else of the row. */
function Highlight({ note }: { note: Note }): ReactElement | null {
  const current = useStore(useReview().player.state, ({ shown }) => shown !== null && coversFrame(note, shown.index));
  return current ? <View testID="current-note" style={[StyleSheet.absoluteFill, styles.current]} /> : null;
}

export const NoteRow = memo(function NoteRow({ note }: { note: Note }): ReactElement {
  const { project, player, desk } = useReview();
  const timeline = useTimeline();
  const frameNumber = timeline.numberOf(note.index);
  const description = describeNote(note, frameNumber);
  const resolved = note.status === 'resolved';
  const StatusIcon = resolved ? CircleCheck : Circle;
  return (
    <View testID="note-row">
      <Highlight note={note} />
      <Touchable
        name={`Show ${description}: ${note.text}`}
        onPress={() => player.seek(note.index)}
        activeStyle={styles.active}
      >
        <NoteSummary
          note={note}
          frameNumber={frameNumber}
          timecode={timeline.timecodeOf(note.index)}
          reserved={2 * TOUCH_TARGET - space.l}
        />
      </Touchable>
      <View style={styles.buttons}>
        <Button
          name={`Edit or delete ${description}`}
          onPress={() => desk.setState({ sheet: 'note', menuNoteId: note.id })}
        >
          <Ellipsis {...ICON} color={colors.secondary} />
        </Button>
        <Button
          name={`${resolved ? 'Reopen' : 'Resolve'} ${description}`}
          onPress={() => project.apply(toggleResolved(note, project.author))}
        >
          <StatusIcon {...ICON} color={resolved ? colors.text : colors.secondary} />
        </Button>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  current: { backgroundColor: colors.raised },
  active: { backgroundColor: 'rgba(255, 255, 255, 0.04)' },
  buttons: { position: 'absolute', top: 0, right: 2, flexDirection: 'row' },
});

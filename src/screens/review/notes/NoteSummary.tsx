import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Note } from '@/notes/records';
import type { FrameNumber } from '@/time/frames';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { LABEL_NAMES, LabelDot } from './labels';

interface Props {
  note: Note;
  frameNumber: FrameNumber;
  timecode?: string;
  /** Points kept free for buttons at the end of the first line. */
  reserved?: number;
}

/** Tells notes apart in the names of their buttons: "pin 2 on frame 1010". */
export function describeNote(note: Note, frameNumber: FrameNumber): string {
  return `${note.pinNumber === null ? `note ${note.order + 1}` : `pin ${note.pinNumber}`} on frame ${frameNumber}`;
}

export function NoteSummary({ note, frameNumber, timecode, reserved = 0 }: Props): ReactElement {
  return (
    <View style={styles.summary}>
      <LabelDot label={note.label} pinNumber={note.pinNumber} />
      <View style={styles.words}>
        <View style={[styles.heading, { marginRight: reserved }]}>
          <Text variant="number">{frameNumber}</Text>
          {timecode !== undefined && (
            <Text variant="number" tone="secondary">
              {timecode}
            </Text>
          )}
          <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.label}>
            {LABEL_NAMES[note.label]}
          </Text>
        </View>
        <Text tone={note.text && note.status === 'open' ? 'text' : 'secondary'}>{note.text || 'No text'}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: 10, paddingVertical: 11, paddingHorizontal: 14 },
  words: { flex: 1, gap: space.xs },
  heading: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: space.s, overflow: 'hidden' },
  label: { flexShrink: 1 },
});

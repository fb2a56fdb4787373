import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Note } from '@/notes/records';
import type { FrameNumber } from '@/time/frames';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { LabelDot, useLabelNames } from './labels';
import { rangeText, type Unit } from './places';

interface Props {
  note: Note;
  frameNumber: FrameNumber;
  unit?: Unit;
  timecode?: string;
  /** Points kept free for buttons at the end of the first line. */
  reserved?: number;
  /** Follows the text. */
  children?: ReactNode;
}

export function NoteSummary({ note, frameNumber, unit, timecode, reserved = 0, children }: Props): ReactElement {
  const labelName = useLabelNames()[note.label];
  return (
    <View style={styles.summary}>
      <LabelDot label={note.label} pinNumber={note.pinNumber} />
      <View style={styles.words}>
        <View style={[styles.heading, { marginRight: reserved }]}>
          <Text variant="number">
            {unit === 'page' && 'Page '}
            {rangeText(note, frameNumber)}
          </Text>
          {timecode !== undefined && (
            <Text variant="number" tone="secondary">
              {timecode}
            </Text>
          )}
          <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.label}>
            {labelName}
          </Text>
        </View>
        <Text tone={note.text && note.status === 'open' ? 'text' : 'secondary'}>{note.text || 'No text'}</Text>
        {children}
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

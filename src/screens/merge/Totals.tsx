import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Counts, Tally } from '@/notes/merge/tally';
import { Text } from '@/ui/Text';
import { colors, radius, space } from '@/ui/theme';

const KINDS = ['new', 'duplicate', 'conflicting'] as const;

export function Totals({ tallies }: { tallies: readonly Tally[] }): ReactElement {
  const sum = (records: 'notes' | 'drawings' | 'replies', kind: keyof Counts): number =>
    tallies.reduce((total, tally) => total + tally[records][kind], 0);
  // Files without notes, such as responses, are counted by what they do hold.
  const hasNotes = KINDS.some((kind) => sum('notes', kind) > 0);
  const total = (kind: keyof Counts): number =>
    hasNotes ? sum('notes', kind) : sum('replies', kind) + sum('drawings', kind);
  return (
    <View style={styles.totals}>
      <View style={styles.tiles}>
        {KINDS.map((kind) => (
          <Text key={kind} testID={`merge-${kind}`} tone="secondary" style={styles.tile}>
            <Text variant="readout" tone={total(kind) > 0 ? 'text' : 'secondary'}>
              {total(kind)}
            </Text>
            {`\n${kind}`}
          </Text>
        ))}
      </View>
      <Text variant="caption" tone="secondary">
        Duplicates are skipped. A conflicting note is added as a copy, and yours stays as it is.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: space.s },
  tiles: { flexDirection: 'row', gap: space.s },
  tile: {
    flex: 1,
    paddingVertical: space.m,
    lineHeight: 24,
    textAlign: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
});

import FastForward from 'lucide-react-native/icons/fast-forward';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { counted } from '@/notes/counted';
import { SILENCE_SEC } from '@/speech/silences';
import type { FrameRange } from '@/time/frames';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET, colors, space } from '@/ui/theme';
import { showError } from '@/ui/toast';
import { Touchable } from '@/ui/Touchable';
import { useReview, useTimeline } from '../review';
import { saveCutEdl } from './saveSpeech';
import { speechDeskOf, useSpeechDesk } from './speechDesk';
import { useSpoken } from './spoken';

export function SilenceList(): ReactElement {
  const review = useReview();
  const timeline = useTimeline();
  const { cuts } = useSpoken();
  const skipping = useSpeechDesk(({ skipSilences }) => skipSilences);
  const secondsOf = ({ first, last }: FrameRange): number => timeline.secondsOf(last + 1) - timeline.secondsOf(first);

  if (cuts.length === 0) {
    return (
      <Text tone="secondary" style={styles.empty}>
        No pause between captions is longer than {SILENCE_SEC} s.
      </Text>
    );
  }
  return (
    <>
      <FlatList
        data={cuts}
        keyExtractor={({ first }) => String(first)}
        ListHeaderComponent={
          <Text variant="caption" tone="secondary" style={styles.total}>
            {counted(cuts.length, 'silence')}, in all {cuts.reduce((sum, cut) => sum + secondsOf(cut), 0).toFixed(1)} s
          </Text>
        }
        renderItem={({ item: cut }) => {
          const frames = `${timeline.numberOf(cut.first)}–${timeline.numberOf(cut.last)}`;
          return (
            <Touchable
              testID="silence-row"
              name={`Silence ${frames}`}
              style={styles.row}
              activeStyle={styles.active}
              onPress={() => review.player.seek(cut.first)}
            >
              <Text variant="number">{frames}</Text>
              <Text variant="number" tone="secondary" style={styles.fill}>
                {timeline.timecodeOf(cut.first)}
              </Text>
              <Text variant="number">{secondsOf(cut).toFixed(1)} s</Text>
            </Touchable>
          );
        }}
      />
      <View style={styles.actions}>
        <Button
          name="Skip silences"
          text="Skip silences"
          icon={FastForward}
          on={skipping}
          onPress={() => speechDeskOf(review).setState({ skipSilences: !skipping })}
        />
        <Button
          name="Export cut EDL"
          text="Cut EDL"
          icon={Share}
          onPress={() => void saveCutEdl(review).catch(showError)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: 14 },
  active: { backgroundColor: colors.raised },
  total: { paddingHorizontal: 14, paddingVertical: space.s },
  empty: { padding: space.xl, textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    padding: space.s,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});

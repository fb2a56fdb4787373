import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { colors, radius, space } from '@/ui/theme';
import { useReview, useTimeline } from '../review';
import { useSpeechDesk } from './speechDesk';
import { useSpoken } from './spoken';
import { transcribeClip } from './transcribeClip';

/** A transcription that is running, has failed, or was stopped part of the way. */
export function RunStatus(): ReactElement | null {
  const review = useReview();
  const timeline = useTimeline();
  const { transcript, clock } = useSpoken();
  const run = useSpeechDesk((desk) => desk.run);
  const problem = useSpeechDesk((desk) => desk.problem);
  const goOn = (): void => void transcribeClip(review);

  if (run) {
    return (
      <View style={[styles.card, styles.line]}>
        {/* The bar moves only once for each half minute of sound. */}
        <ActivityIndicator aria-hidden color={colors.secondary} />
        <View style={styles.words}>
          <Text variant="label">Transcribing {Math.floor(run.fraction * 100)}%</Text>
          <ProgressBar name="Transcribing" fraction={run.fraction} />
        </View>
        <Button name="Cancel transcription" text="Cancel" look="filled" onPress={run.cancel} />
      </View>
    );
  }
  if (problem) {
    return (
      <View style={styles.card}>
        <View role="alert" style={styles.problem}>
          <Text variant="strong" tone="danger">
            Transcription failed
          </Text>
          <Text variant="caption">{problem}</Text>
        </View>
        <View style={styles.line}>
          <Button name="Try again" look="filled" onPress={goOn} />
          <Button name="Change model" onPress={() => review.desk.setState({ sheet: 'speechModel' })} />
        </View>
      </View>
    );
  }
  if (transcript?.resumeSec == null) return null;
  return (
    <View style={[styles.card, styles.line]}>
      <Text variant="caption" style={styles.words}>
        Transcribed up to {timeline.timecodeOf(clock.indexAt(transcript.resumeSec))}
      </Text>
      <Button name="Continue transcribing" text="Continue" look="filled" onPress={goOn} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.m,
    margin: space.s,
    marginTop: space.xs,
    padding: space.s,
    paddingLeft: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1, gap: 6 },
  problem: { paddingTop: space.xs },
});

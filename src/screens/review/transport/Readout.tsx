import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRate } from '@/time/rate';
import type { Timeline } from '@/time/timeline';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET, colors, space } from '@/ui/theme';
import { CommandButton } from '../commands/CommandButton';
import { screenCommands } from '../commands/screenCommands';
import { useReview, useShownIndex, useTimeline } from '../review';

// React renders a store's change before the next paint, so these two leaves change in step with the picture.

function ShownTimecode({ timeline }: { timeline: Timeline }): ReactElement {
  const index = useShownIndex();
  return (
    <Text testID="timecode" variant="readout" numberOfLines={1} maxFontSizeMultiplier={1.1}>
      {index === null ? '--:--:--:--' : timeline.timecodeOf(index)}
    </Text>
  );
}

function ShownNumber({ timeline, variant }: { timeline: Timeline; variant: 'number' | 'readout' }): ReactElement {
  const index = useShownIndex();
  return (
    <Text testID="frame-number" variant={variant} maxFontSizeMultiplier={1.1}>
      {index === null ? '–' : timeline.numberOf(index)}
    </Text>
  );
}

function FrameNumbers({ timeline }: { timeline: Timeline }): ReactElement {
  return (
    <>
      <ShownTimecode timeline={timeline} />
      <View style={styles.line}>
        <ShownNumber timeline={timeline} variant="number" />
        <Text variant="number" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.facts}>
          {`/ ${timeline.numberOf(timeline.lastIndex)} · ${formatRate(timeline.timing.rate)}`}
        </Text>
      </View>
      <ChevronDown size={14} color={colors.secondary} style={styles.chevron} />
    </>
  );
}

function PageNumbers({ timeline }: { timeline: Timeline }): ReactElement {
  return (
    <View style={[styles.line, styles.centred]}>
      <Text tone="secondary" maxFontSizeMultiplier={1.1}>
        Page
      </Text>
      <ShownNumber timeline={timeline} variant="readout" />
      <Text variant="number" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.facts}>
        {`/ ${timeline.numberOf(timeline.lastIndex)}`}
      </Text>
      <ChevronDown size={14} color={colors.secondary} />
    </View>
  );
}

/** The button lies under the numbers, not around them, so that a screen reader reaches both. */
export function Readout(): ReactElement {
  const timeline = useTimeline();
  const Numbers = useReview().clip.facts.type === 'pdf' ? PageNumbers : FrameNumbers;
  return (
    <View style={styles.readout}>
      <CommandButton command={screenCommands.goTo} text="" style={StyleSheet.absoluteFill} />
      <View style={styles.numbers}>
        <Numbers timeline={timeline} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { width: 184, maxWidth: '100%', minHeight: TOUCH_TARGET, justifyContent: 'center' },
  numbers: { paddingLeft: space.s, pointerEvents: 'none' },
  chevron: { position: 'absolute', top: 7, left: 142 },
  line: { flexDirection: 'row', gap: 6 },
  centred: { alignItems: 'center' },
  facts: { flexShrink: 1 },
});

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRate } from '@/time/rate';
import type { Timeline } from '@/time/timeline';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET, colors, space } from '@/ui/theme';
import { CommandButton } from '../commands/CommandButton';
import { screenCommands } from '../commands/screenCommands';
import { useShownIndex, useTimeline } from '../review';

// React renders a store's change before the next paint, so these two leaves change in step with the picture.

function ShownTimecode({ timeline }: { timeline: Timeline }): ReactElement {
  const index = useShownIndex();
  return (
    <Text testID="timecode" variant="readout" numberOfLines={1} maxFontSizeMultiplier={1.1}>
      {index === null ? '--:--:--:--' : timeline.timecodeOf(index)}
    </Text>
  );
}

function ShownNumber({ timeline }: { timeline: Timeline }): ReactElement {
  const index = useShownIndex();
  return (
    <Text testID="frame-number" variant="number" maxFontSizeMultiplier={1.1}>
      {index === null ? '–' : timeline.numberOf(index)}
    </Text>
  );
}

/** The button lies under the numbers, not around them, so that a screen reader reaches both. */
export function Readout(): ReactElement {
  const timeline = useTimeline();
  return (
    <View style={styles.readout}>
      <CommandButton command={screenCommands.goTo} style={StyleSheet.absoluteFill}>
        <ChevronDown size={14} color={colors.secondary} style={styles.chevron} />
      </CommandButton>
      <View style={styles.numbers}>
        <ShownTimecode timeline={timeline} />
        <View style={styles.line}>
          <ShownNumber timeline={timeline} />
          <Text variant="number" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.facts}>
            {`/ ${timeline.numberOf(timeline.lastIndex)} · ${formatRate(timeline.timing.rate)}`}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { width: 184, maxWidth: '100%', minHeight: TOUCH_TARGET, justifyContent: 'center' },
  numbers: { paddingLeft: space.s, pointerEvents: 'none' },
  chevron: { position: 'absolute', top: 7, left: 142 },
  line: { flexDirection: 'row', gap: 6 },
  facts: { flexShrink: 1 },
});

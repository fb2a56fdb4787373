import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spanAt, type ExposureSheet } from '@/analysis/exposureSheet';
import { lengthOf } from '@/analysis/numbers';
import { lastAtMost, type FrameIndex } from '@/time/frames';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { CommandButton } from '../commands/CommandButton';
import { useLayout } from '../layout/useLayout';
import { useReview } from '../review';
import { cadenceOf, flagsOf } from './cadence';
import { exposureCommands } from './exposureCommands';
import { hasExposure } from './followExposure';

function timingAt({ drawings, frameCount, black, flashes }: ExposureSheet, index: FrameIndex): string {
  const drawing = spanAt(drawings, frameCount, index);
  const dark = black.find(({ first, last }) => first <= index && index <= last);
  const within = dark ?? drawing;
  const place = `${index - within.first + 1} of ${lengthOf(within)}`;
  if (dark) return lengthOf(dark) > 1 ? `Black, ${place}` : 'Black frame';
  if (flashes.includes(index)) return 'One-frame flash';
  const cadence = cadenceOf(drawing);
  return cadence === 'hold' ? `Hold, ${place}` : `On ${cadence}`;
}

/** Follows the picture on the stage, and renders only when its words change. */
function Reading({ sheet }: { sheet: ExposureSheet }): ReactElement {
  const { state } = useReview().player;
  const { shots } = sheet;
  const timing = useStore(state, ({ shown }) => timingAt(sheet, shown?.index ?? 0));
  const shot = useStore(state, ({ shown }) => lastAtMost(shots.length, (at) => shots[at], shown?.index ?? 0) + 1);
  return (
    <>
      <Text testID="exposure" variant="label" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {timing}
      </Text>
      <Text testID="shot-number" variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        Shot {shot} of {shots.length}
      </Text>
    </>
  );
}

function Waiting(): ReactElement {
  const percent = useStore(useReview().clip.fingerprints.state, ({ progress }) => Math.floor(progress * 100));
  return (
    <Text variant="caption" tone="secondary" numberOfLines={2}>
      Finding cuts and drawings… {percent}%
    </Text>
  );
}

/** Says how the frame is exposed, and steps by drawing and by shot. */
export function ExposureBar(): ReactElement | null {
  const review = useReview();
  const open = useStore(review.stage.state, ({ view }) => view.timing);
  const sheet = useStore(review.stage.state, ({ exposureSheet }) => exposureSheet);
  const { barsBeside } = useLayout();
  if (!open || !hasExposure(review)) return null;
  const { previousCut, previousDrawing, nextDrawing, nextCut, nextFlag } = exposureCommands;
  return (
    <View role="toolbar" aria-label="Timing" style={[styles.bar, barsBeside && styles.wrapping]}>
      <View style={barsBeside ? styles.line : styles.words}>{sheet ? <Reading sheet={sheet} /> : <Waiting />}</View>
      {[previousCut, previousDrawing, nextDrawing, nextCut].map((command) => (
        <CommandButton key={command.name} command={command} disabled={!sheet} />
      ))}
      <CommandButton command={nextFlag} text={String(sheet ? flagsOf(sheet).length : 0)} disabled={!sheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.l, paddingRight: space.xs, paddingTop: 2 },
  wrapping: { flexWrap: 'wrap', paddingTop: space.xs },
  line: { width: '100%', flexDirection: 'row', alignItems: 'baseline', gap: space.s },
  words: { width: 140, flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { spacingChartOf, type ChartTick } from '@/notes/spacingChart';
import { clamp } from '@/time/frames';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { colors, space } from '@/ui/theme';
import { useReviewValue } from '../commands/CommandButton';
import { useReview, useShownIndex, useTimeline } from '../review';
import type { SheetProps } from '../sheets/sheetProps';
import { selectedMark } from './shownMarks';

/** In points. */
const LABEL_HEIGHT = 18;
const LADDER_WIDTH = 44;
const HEIGHTS = { least: 280, perTick: 26, most: 2000 };

interface Rung extends ChartTick {
  y: number;
}

/** The rungs that have room for a number. The two ends always have one. */
function labelled(rungs: readonly Rung[]): Rung[] {
  const end = rungs[rungs.length - 1];
  const kept = [rungs[0]];
  for (const rung of rungs.slice(1)) {
    if (rung === end || Math.min(rung.y - kept[kept.length - 1].y, end.y - rung.y) >= LABEL_HEIGHT) kept.push(rung);
  }
  return kept;
}

function Chart({ ticks, color }: { ticks: readonly ChartTick[]; color: string }): ReactElement {
  const timeline = useTimeline();
  const shown = useShownIndex() ?? -1;
  const length = clamp(ticks.length * HEIGHTS.perTick, HEIGHTS.least, HEIGHTS.most);
  const total = ticks[ticks.length - 1].travelled;
  const rungs = ticks.map((tick) => ({ ...tick, y: LABEL_HEIGHT / 2 + (tick.travelled / total) * length }));
  const [start, end] = [rungs[0], rungs[rungs.length - 1]];
  const isKey = (rung: Rung): boolean => rung === start || rung === end;
  const isShown = ({ first, last }: Rung): boolean => first <= shown && shown <= last;
  const across = (some: Rung[], reach: number): string =>
    some.map(({ y }) => `M${LADDER_WIDTH / 2 - reach} ${y.toFixed(1)}h${2 * reach}`).join('');
  const numbersOf = ({ first, last }: Rung): string =>
    [...new Set([first, last])].map((index) => timeline.numberOf(index)).join('–');

  return (
    <View testID="spacing-chart" style={styles.chart}>
      <View style={styles.side}>
        {labelled(rungs).map((rung) => (
          <Text
            key={rung.first}
            testID="chart-frame"
            variant="number"
            maxFontSizeMultiplier={1}
            style={[styles.label, styles.frame, isKey(rung) && styles.key, { top: rung.y - LABEL_HEIGHT / 2 }]}
          >
            {numbersOf(rung)}
          </Text>
        ))}
      </View>
      <Svg width={LADDER_WIDTH} height={length + LABEL_HEIGHT}>
        <Path
          d={`M${LADDER_WIDTH / 2} ${start.y}V${end.y}${across(rungs, 8)}${across([start, end], 16)}`}
          stroke={color}
          strokeWidth={1.5}
        />
        <Path d={across(rungs.filter(isShown), 20)} stroke={colors.text} strokeWidth={2.5} />
      </Svg>
      <View style={styles.side}>
        {rungs.slice(1).map(({ first, y, travelled }, i) =>
          y - rungs[i].y < LABEL_HEIGHT * 0.7 ? null : (
            <Text
              key={first}
              testID="chart-spacing"
              variant="number"
              tone="secondary"
              maxFontSizeMultiplier={1}
              style={[styles.label, { top: (y + rungs[i].y - LABEL_HEIGHT) / 2 }]}
            >
              {Math.round(travelled - rungs[i].travelled)} px
            </Text>
          ),
        )}
      </View>
    </View>
  );
}

export function SpacingChartSheet({ onClose }: SheetProps): ReactElement {
  const { facts } = useReview().clip;
  const arc = useReviewValue(selectedMark);
  const ticks = arc?.kind === 'arc' ? spacingChartOf(arc, facts) : [];
  return (
    <Sheet title="Spacing chart" width={380} onClose={onClose}>
      <Text variant="caption" tone="secondary">
        {ticks.length < 2
          ? 'A chart needs an arc that moves. Add more points, or use Track.'
          : `The arc pulled straight, ${Math.round(ticks[ticks.length - 1].travelled)} px in all. Close ticks are slow; far ones are fast.`}
      </Text>
      {arc && ticks.length >= 2 && <Chart ticks={ticks} color={arc.color} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.xs },
  side: { flex: 1 },
  label: { position: 'absolute', lineHeight: LABEL_HEIGHT },
  frame: { right: 0, paddingHorizontal: 6 },
  key: { lineHeight: LABEL_HEIGHT - 2, borderWidth: 1, borderRadius: LABEL_HEIGHT / 2, borderColor: colors.text },
});

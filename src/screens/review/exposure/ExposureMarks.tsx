import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { useStore } from 'zustand';
import type { ExposureSheet } from '@/analysis/exposureSheet';
import type { FrameIndex, FrameRange } from '@/time/frames';
import { colors, fonts } from '@/ui/theme';
import { useReview } from '../review';
import { blocks } from '../scrub/blocks';
import { rangeStretches } from '../scrub/marks';
import { framesOn, middleOf, xOf, type Ruler } from '../scrub/ruler';
import { ROWS } from '../scrub/Track';
import { CADENCES, cadenceRuns, type Cadence } from './cadence';

/** In points. The band of cadences grows, and is labelled, while the exposure sheet is open. */
const BAND = { quiet: 3, open: 14 };
const LABEL_ROOM = 26;
const FLAG = 4;
/** Cuts and flags that lie closer than this are drawn as one, or a long film's bar would be all lines. */
const CLOSEST = 4;

/** Longer exposures are lighter. They are grey, since colour means a label. */
const LOOKS: Record<Cadence, { fill: string; ink: string; label: string }> = {
  ones: { fill: colors.selected, ink: colors.text, label: '1s' },
  twos: { fill: '#606060', ink: colors.text, label: '2s' },
  threes: { fill: '#909090', ink: colors.stage, label: '3s' },
  hold: { fill: '#BEBEBE', ink: colors.stage, label: 'Hold' },
};

interface Props {
  ruler: Ruler;
  sheet: ExposureSheet;
}

function thinned(ruler: Ruler, frames: readonly FrameIndex[], place: typeof xOf): number[] {
  const { first, last } = framesOn(ruler);
  const xs: number[] = [];
  for (const index of frames) {
    if (index < first || index > last) continue;
    const x = place(ruler, index);
    if (x - (xs.at(-1) ?? -CLOSEST) >= CLOSEST) xs.push(x);
  }
  return xs;
}

function Cadences({ ruler, sheet, open }: Props & { open: boolean }): ReactElement {
  const runs = useMemo(() => cadenceRuns(sheet), [sheet]);
  const top = ROWS.bottom - (open ? BAND.open : BAND.quiet);
  const perFrame = ruler.width / ruler.span;
  // A stretch too short to see would otherwise paint its whole point of the bar.
  const visible = (ranges: FrameRange[]): FrameRange[] =>
    ranges.filter(({ first, last }) => (last - first + 1) * perFrame >= 0.5);
  const shown = CADENCES.filter((cadence) => open || cadence !== 'ones').map((cadence) => ({
    cadence,
    stretches: rangeStretches(ruler, visible(runs[cadence])),
  }));
  const starts = open && perFrame >= CLOSEST ? thinned(ruler, sheet.drawings, xOf) : [];
  return (
    <>
      {shown.map(({ cadence, stretches }) => (
        <Path
          key={cadence}
          testID={`cadence-${cadence}`}
          d={blocks(stretches, top, ROWS.bottom)}
          fill={LOOKS[cadence].fill}
        />
      ))}
      <Path d={starts.map((x) => `M${x.toFixed(1)} ${top}v3`).join('')} stroke={colors.stage} />
      {open &&
        shown.flatMap(({ cadence, stretches }) =>
          stretches
            .filter(([from, to]) => to - from >= LABEL_ROOM)
            .map(([from, to]) => (
              <Text
                key={`${cadence} ${from}`}
                x={(from + to) / 2}
                y={ROWS.bottom - 3}
                textAnchor="middle"
                fontFamily={fonts.medium}
                fontSize={10}
                fill={LOOKS[cadence].ink}
              >
                {LOOKS[cadence].label}
              </Text>
            )),
        )}
    </>
  );
}

function Marks({ ruler, sheet }: Props): ReactElement {
  const open = useStore(useReview().stage.state, ({ view }) => view.timing);
  const diamonds = (frames: readonly FrameIndex[]): string =>
    thinned(ruler, frames, middleOf)
      .map((x) => `M${x.toFixed(1)} ${ROWS.top + 5}l${FLAG} ${FLAG}l${-FLAG} ${FLAG}l${-FLAG} ${-FLAG}z`)
      .join('');
  const cuts = thinned(ruler, sheet.shots.slice(1), xOf).map((x) => `M${x.toFixed(1)} ${ROWS.top}V${ROWS.bottom}`);
  return (
    <View aria-hidden style={styles.marks}>
      <Svg width={ruler.width} height={ROWS.height}>
        <Cadences ruler={ruler} sheet={sheet} open={open} />
        <Path
          testID="black-frames"
          d={blocks(rangeStretches(ruler, sheet.black), ROWS.top, ROWS.bottom)}
          fill="black"
        />
        <Path testID="cuts" d={cuts.join('')} stroke={colors.secondary} />
        <Path
          d={diamonds(sheet.black.map(({ first, last }) => (first + last) >> 1))}
          fill="black"
          stroke={colors.text}
        />
        <Path testID="flashes" d={diamonds(sheet.flashes)} fill={colors.text} stroke={colors.text} />
      </Svg>
    </View>
  );
}

/** Cuts, cadences, black frames and flashes, over the scrub bar. */
export function ExposureMarks({ ruler }: { ruler: Ruler }): ReactElement | null {
  const sheet = useStore(useReview().stage.state, ({ exposureSheet }) => exposureSheet);
  return sheet && <Marks ruler={ruler} sheet={sheet} />;
}

const styles = StyleSheet.create({ marks: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' } });

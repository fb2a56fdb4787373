import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useStore } from 'zustand';
import type { ClipSound } from '@/media/audio/clipSound';
import { isInScope } from '@/notes/pins';
import { LABEL_COLORS } from '@/notes/records';
import { colors } from '@/ui/theme';
import { useNotesApartFromText } from '../notes/useNotesApartFromText';
import { useAsset, useReview } from '../review';
import { Gaps } from './Gaps';
import { noteTicks, rangeStretches, WAVE_PITCH, waveLevels, type Stretch } from './marks';
import { framesOn, xOf, type Ruler } from './ruler';

/** In points from the top of the bar. */
export const ROWS = { ticks: 10, top: 18, bottom: 54, ready: 58, height: 66 } as const;

const TICK_SIZE = 8;
const BRACKET_ARM = 6;
/** In points: frames at least this wide are told apart by lines. */
const WIDE_FRAME = 8;
const MARK_COLOR = '#707070';

interface Props {
  ruler: Ruler;
}

/** A line of no length would draw no round cap on every platform. */
function linesAt(y: number, stretches: Stretch[]): string {
  return stretches.map(([from, to]) => `M${from.toFixed(1)} ${y}h${(to - from + 0.01).toFixed(2)}`).join('');
}

function Wave({ ruler, sound }: Props & { sound: ClipSound }): ReactElement {
  const { clip } = useReview();
  const { timing } = useAsset();
  const waveform = useStore(sound.waveform);
  const path = useMemo(() => {
    const soundTimeline = clip.timeline({ ...timing, rate: clip.facts.detectedRate ?? timing.rate });
    const middle = (ROWS.top + ROWS.bottom) / 2;
    const bars = waveLevels(ruler, waveform, soundTimeline).map((level, i) => {
      // The root lifts quiet dialogue into view.
      const height = 1 + Math.round(Math.sqrt(level) * (ROWS.bottom - ROWS.top - 5));
      return `M${(i + 0.5) * WAVE_PITCH} ${middle - height / 2}v${height}`;
    });
    return bars.join('');
  }, [ruler, waveform, clip, timing]);
  return <Path testID="waveform" d={path} stroke={MARK_COLOR} strokeWidth={WAVE_PITCH - 1} />;
}

function FrameLines({ ruler }: Props): ReactElement | null {
  if (ruler.width / ruler.span < WIDE_FRAME) return null;
  const { first, last } = framesOn(ruler);
  const lines = Array.from(
    { length: last - first },
    (_, i) => `M${xOf(ruler, first + i + 1)} ${ROWS.top}V${ROWS.bottom}`,
  );
  return <Path d={lines.join('')} stroke={colors.background} />;
}

function InOut({ ruler }: Props): ReactElement {
  const { inIndex, outIndex } = useAsset();
  const range = { first: inIndex ?? 0, last: outIndex ?? ruler.frameCount - 1 };
  const marked = (inIndex !== null || outIndex !== null) && range.first <= range.last;
  function bracket(position: number, facing: 1 | -1): string {
    const x = xOf(ruler, position);
    if (x < -1 || x > ruler.width + 1) return '';
    const arm = facing * BRACKET_ARM;
    return `M${x + facing + arm} ${ROWS.top + 1}h${-arm}V${ROWS.bottom - 1}h${arm}`;
  }
  const brackets = (inIndex === null ? '' : bracket(inIndex, 1)) + (outIndex === null ? '' : bracket(outIndex + 1, -1));
  return (
    <>
      <Path
        d={linesAt((ROWS.top + ROWS.bottom) / 2, rangeStretches(ruler, marked ? [range] : []))}
        stroke={colors.text}
        strokeOpacity={0.08}
        strokeWidth={ROWS.bottom - ROWS.top}
      />
      <Path d={brackets} fill="none" stroke={colors.text} strokeWidth={2} />
    </>
  );
}

function Ticks({ ruler }: Props): ReactElement[] {
  const notes = useNotesApartFromText();
  const scope = useStore(useReview().desk, (desk) => desk.scope);
  const byFrame = useMemo(
    () => notes.filter((note) => isInScope(note, scope)).sort((a, b) => a.index - b.index),
    [notes, scope],
  );
  return noteTicks(ruler, byFrame).map((ticks, label) => (
    <Path
      key={label}
      d={linesAt(ROWS.ticks, ticks)}
      stroke={LABEL_COLORS[label]}
      strokeWidth={TICK_SIZE}
      strokeLinecap="round"
    />
  ));
}

function ReadyLine({ ruler }: Props): ReactElement {
  const ready = useStore(useReview().clip.preparation, (preparation) => preparation.ready);
  return <Path d={linesAt(ROWS.ready, rangeStretches(ruler, ready))} stroke={colors.outline} strokeWidth={2} />;
}

/** All of the bar that stands still during playback. Each part follows its own store. */
export function Track({ ruler }: Props): ReactElement {
  const { sound, facts } = useReview().clip;
  // Ticks on the first and last frames reach past the bar's ends.
  const width = ruler.width + 2 * TICK_SIZE;
  return (
    <Svg width={width} height={ROWS.height} viewBox={`${-TICK_SIZE} 0 ${width} ${ROWS.height}`} style={styles.track}>
      <Rect y={ROWS.top} width={ruler.width} height={ROWS.bottom - ROWS.top} rx={6} fill={colors.raised} />
      <FrameLines ruler={ruler} />
      {sound && <Wave ruler={ruler} sound={sound} />}
      {!!facts.gaps?.length && <Gaps ruler={ruler} gaps={facts.gaps} top={ROWS.top} bottom={ROWS.bottom} />}
      <InOut ruler={ruler} />
      <Ticks ruler={ruler} />
      <ReadyLine ruler={ruler} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', left: -TICK_SIZE, pointerEvents: 'none' },
});

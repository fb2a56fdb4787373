import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/ui/theme';
import { xOf, type Ruler } from '../scrub/ruler';
import { ROWS } from '../scrub/Track';
import { useSpeechDesk } from './speechDesk';
import { useSpoken } from './spoken';

/** In points. */
const UNDERLINE = 3;

/** Darkens and underlines the silences, while Captions is open or playback skips them. */
export function SilenceMarks({ ruler }: { ruler: Ruler }): ReactElement | null {
  const { cuts } = useSpoken();
  const wanted = useSpeechDesk(({ panel, skipSilences }) => panel !== null || skipSilences);
  if (!wanted || cuts.length === 0) return null;
  const height = ROWS.bottom - ROWS.top;
  const spans = cuts
    .map(({ first, last }) => [Math.max(0, xOf(ruler, first)), Math.min(ruler.width, xOf(ruler, last + 1))])
    .filter(([left, right]) => left < right);
  const bands = (top: number, bottom: number): string =>
    spans
      .map(([left, right]) => `M${left.toFixed(2)} ${top}H${right.toFixed(2)}V${bottom}H${left.toFixed(2)}Z`)
      .join('');
  return (
    <View testID="silence-marks" style={styles.marks}>
      <Svg width={ruler.width} height={height}>
        <Path d={bands(0, height)} fill={colors.stage} opacity={0.8} />
        <Path d={bands(height - UNDERLINE, height)} fill={colors.secondary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ marks: { position: 'absolute', top: ROWS.top, left: 0, pointerEvents: 'none' } });

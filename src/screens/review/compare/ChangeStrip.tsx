import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { colors } from '@/ui/theme';
import { useReview } from '../review';
import { blocks } from '../scrub/blocks';
import { rangeStretches } from '../scrub/marks';
import type { Ruler } from '../scrub/ruler';
import { ROWS } from '../scrub/Track';

/** In points. */
const HEIGHT = 4;
const NARROWEST = 3;

/** Along the top of the scrub bar while comparing: where A's picture differs from B's, or is new. */
export function ChangeStrip({ ruler }: { ruler: Ruler }): ReactElement | null {
  const changes = useStore(useReview().stage.state, ({ matchingB }) => matchingB?.match?.changes);
  if (!changes) return null;
  return (
    <View style={styles.strip}>
      <Svg width={ruler.width} height={HEIGHT}>
        <Path d={blocks([[0, ruler.width]], 0, HEIGHT)} fill={colors.outline} />
        <Path
          testID="change-strip"
          d={blocks(rangeStretches(ruler, changes), 0, HEIGHT, NARROWEST)}
          fill={colors.text}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ strip: { position: 'absolute', top: ROWS.top, left: 0, pointerEvents: 'none' } });

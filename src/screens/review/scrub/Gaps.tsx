import type { ReactElement } from 'react';
import { Defs, Path, Pattern } from 'react-native-svg';
import type { FrameRange } from '@/time/frames';
import { colors } from '@/ui/theme';
import { blocks } from './blocks';
import { rangeStretches } from './marks';
import type { Ruler } from './ruler';

/** In points: a single missing frame of a long sequence still shows. */
const NARROWEST = 3;
const HATCH = 6;

interface Props {
  ruler: Ruler;
  gaps: readonly FrameRange[];
  /** In points from the top of the bar. */
  top: number;
  bottom: number;
}

/** Hatches a sequence's missing frames. It is grey, since colour means a label. */
export function Gaps({ ruler, gaps, top, bottom }: Props): ReactElement {
  const outline = blocks(rangeStretches(ruler, gaps), top, bottom, NARROWEST);
  return (
    <>
      <Defs>
        <Pattern id="gapHatch" patternUnits="userSpaceOnUse" width={HATCH} height={HATCH}>
          <Path d={`M0 0h${HATCH}v${HATCH}H0z`} fill={colors.stage} />
          <Path d={`M0 ${HATCH}L${HATCH} 0`} stroke={colors.secondary} />
        </Pattern>
      </Defs>
      <Path testID="missing-frames" d={outline} fill="url(#gapHatch)" />
    </>
  );
}

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useLayoutEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PointerArea } from '@/platform/layers/PointerArea';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { colors, space, TOUCH_TARGET } from '@/ui/theme';
import { SilenceMarks } from '../captions/SilenceMarks';
import { ChangeStrip } from '../compare/ChangeStrip';
import { ExposureMarks } from '../exposure/ExposureMarks';
import { PageStrip } from '../pages/PageStrip';
import { useReview, useShownIndex, useTimeline } from '../review';
import { Handle } from './Handle';
import { canZoomIn, framesOn, isZoomed, type Ruler } from './ruler';
import { createScrubControl } from './scrubControl';
import { ROWS, Track } from './Track';

/** Eight presses lead from a two-hour film to single frames. */
const ZOOM_STEP = 4;
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** Renders for each frame, which its children, being props, do not. */
function Slider({ onWidth, children }: { onWidth(width: number): void; children: ReactNode }): ReactElement {
  const { player, clip } = useReview();
  const timeline = useTimeline();
  const index = useShownIndex() ?? 0;
  const number = timeline.numberOf(index);
  const missing = clip.facts.gaps?.some(({ first, last }) => first <= index && index <= last);
  return (
    <View
      testID="scrub-bar"
      accessible
      role="slider"
      tabIndex={0}
      aria-label="Timeline"
      aria-valuemin={timeline.numberOf(0)}
      aria-valuemax={timeline.numberOf(timeline.lastIndex)}
      aria-valuenow={number}
      aria-valuetext={`${clip.facts.type === 'pdf' ? 'Page' : 'Frame'} ${number}${missing ? ', missing' : ''}`}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent }) => player.step(nativeEvent.actionName === 'increment' ? 1 : -1)}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && onWidth(layout.width)}
      style={styles.slider}
    >
      {children}
    </View>
  );
}

/** Says which part of the clip a zoomed bar shows. */
function Ends({ ruler }: { ruler: Ruler }): ReactElement {
  const timeline = useTimeline();
  const { first, last } = framesOn(ruler);
  return (
    <View style={styles.ends}>
      {[first, last].map((index, side) => (
        <Text key={side} variant="number" tone="secondary" maxFontSizeMultiplier={1.2} style={styles.end}>
          {timeline.numberOf(index)}
        </Text>
      ))}
    </View>
  );
}

function Preparing(): ReactElement | null {
  const percent = useStore(useReview().clip.preparation, ({ progress }) =>
    progress === null ? null : Math.floor(progress * 100),
  );
  if (percent === null) return null;
  return (
    <View style={styles.preparing}>
      <Text variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.small}>
        Preparing {percent}%
      </Text>
      <ProgressBar name="Preparing frames" fraction={percent / 100} />
    </View>
  );
}

function Bar(): ReactElement {
  const { player, clip } = useReview();
  const control = useMemo(() => createScrubControl(player, clip.facts.frameCount), [player, clip]);
  const ruler = useStore(control.ruler);
  const [width, setWidth] = useState(0);
  useLayoutEffect(() => control.ruler.setState({ width }), [control, width]);
  useEffect(() => control.follow(), [control]);

  return (
    <View style={styles.bar}>
      <Slider onWidth={setWidth}>
        {ruler.width > 0 && (
          <PointerArea pointers={control.pointers} onWheel={control.onWheel} cursor="pointer">
            <Track ruler={ruler} />
            <SilenceMarks ruler={ruler} />
            <ExposureMarks ruler={ruler} />
            <ChangeStrip ruler={ruler} />
            {isZoomed(ruler) && <Ends ruler={ruler} />}
            <Handle ruler={control.ruler} />
          </PointerArea>
        )}
      </Slider>
      <View style={styles.zoom}>
        <Preparing />
        <Button
          name="Zoom timeline out"
          icon={Minus}
          disabled={!isZoomed(ruler)}
          onPress={() => control.zoom(1 / ZOOM_STEP)}
        />
        <Button
          name="Zoom timeline in"
          icon={Plus}
          disabled={!canZoomIn(ruler)}
          onPress={() => control.zoom(ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

export function ScrubBar(): ReactElement {
  return (
    <>
      <PageStrip />
      <Bar />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: ROWS.height, flexDirection: 'row', gap: space.xs, paddingLeft: space.l, paddingRight: space.s },
  slider: { flex: 1 },
  zoom: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: (ROWS.top + ROWS.bottom - TOUCH_TARGET) / 2 },
  preparing: {
    position: 'absolute',
    top: 2,
    bottom: 6,
    left: space.xs,
    right: 0,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  small: { fontSize: 11, lineHeight: 14, textAlign: 'center' },
  ends: {
    position: 'absolute',
    top: ROWS.top,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  end: { fontSize: 11, lineHeight: 14, paddingHorizontal: space.xs, borderRadius: 6, backgroundColor: colors.raised },
});

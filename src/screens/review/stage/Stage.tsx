import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { Size } from '@/notes/geometry';
import { PictureLayer } from '@/platform/layers/PictureLayer';
import type { PictureLayerHandle } from '@/platform/layers/port';
import { Text } from '@/ui/Text';
import { colors, space } from '@/ui/theme';
import { useReview } from '../review';
import { ToolArea } from '../tools/ToolArea';
import { keepPictureDrawn } from './drawStage';
import { frameRect, type Layout } from './viewport';

function PictureView({ layout }: { layout: Layout }): ReactElement {
  const review = useReview();
  const viewport = useStore(review.stage.state, (state) => state.viewport);
  const layer = useRef<PictureLayerHandle>(null);
  useLayoutEffect(() => keepPictureDrawn(review, layer.current!), [review]);
  const frame = frameRect(viewport, layout);
  return <PictureLayer ref={layer} systemPlayer={review.clip.systemPlayer} size={layout.stage} frame={frame} />;
}

/** Covers the picture's place, where the system player's view would otherwise show some other frame. */
function NoPicture(): ReactElement | null {
  const { state } = useReview().player;
  const waiting = useStore(state, ({ shown }) => !shown);
  const problem = useStore(state, ({ shown }) => shown?.problem);
  if (!waiting && !problem) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.notice]}>
      {waiting ? (
        <ActivityIndicator aria-label="Loading the picture" color={colors.secondary} />
      ) : (
        <Text role="alert" tone="secondary" style={styles.problem}>
          {problem}
        </Text>
      )}
    </View>
  );
}

export function Stage(): ReactElement {
  const review = useReview();
  const { stage, clip } = review;
  const [size, setSize] = useState<Size | null>(null);
  const pixelRatio = useWindowDimensions().scale;
  const layout = useStore(stage.state, (state) => state.layout);

  useLayoutEffect(() => {
    if (size?.width && size.height) stage.state.setState({ layout: { stage: size, picture: clip.facts, pixelRatio } });
  }, [stage, clip, size, pixelRatio]);

  return (
    <View testID="stage" style={styles.stage} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {layout && (
        <ToolArea>
          <PictureView layout={layout} />
          <NoPicture />
        </ToolArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.stage },
  notice: { alignItems: 'center', justifyContent: 'center', padding: space.l, backgroundColor: colors.stage },
  problem: { maxWidth: 420, textAlign: 'center' },
});

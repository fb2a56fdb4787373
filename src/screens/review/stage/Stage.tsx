import { useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { Size } from '@/notes/geometry';
import { useFullScreen } from '@/platform/fullScreen/fullScreen';
import { HoverArea } from '@/platform/layers/HoverArea';
import { PictureLayer } from '@/platform/layers/PictureLayer';
import type { PictureLayerHandle } from '@/platform/layers/picturePort';
import { colors } from '@/ui/theme';
import { WipeDivider } from '../compare/WipeDivider';
import { useDesk, useReview } from '../review';
import { ToolArea } from '../tools/ToolArea';
import { keepPictureDrawn } from './drawStage';
import { GuideLines } from './GuideLines';
import { PaneNotices, PaneTags } from './PaneNotices';
import { panesOf } from './panes';
import { PixelReadout } from './PixelReadout';
import { moveProbe } from './probe';

function PictureView({ size }: { size: Size }): ReactElement {
  const review = useReview();
  const state = useStore(review.stage.state);
  const layer = useRef<PictureLayerHandle>(null);
  useLayoutEffect(() => keepPictureDrawn(review, layer.current!), [review]);
  const frame = state.compare ? null : panesOf(state)[0].frame;
  return <PictureLayer ref={layer} systemPlayer={review.clip.systemPlayer} size={size} frame={frame} />;
}

function Layers({ size }: { size: Size }): ReactElement {
  const review = useReview();
  const guided = useStore(review.stage.state, ({ view }) => view.guided);
  const readout = useStore(review.stage.state, ({ view }) => view.readout);
  const comparing = useStore(review.stage.state, ({ compare }) => !!compare);
  return (
    <>
      <ToolArea>
        {/* Around the tools, a hovering pen would cancel their gesture on Android. */}
        <HoverArea onPoint={readout ? (at) => moveProbe(review, at) : null}>
          <PictureView size={size} />
          {guided && <GuideLines />}
          <PaneNotices />
        </HoverArea>
      </ToolArea>
      {/* Under the marks, an arc's label could make a tag read as another frame. */}
      {comparing && <PaneTags />}
      <WipeDivider width={size.width} />
      {readout && <PixelReadout size={size} />}
    </>
  );
}

export function Stage(): ReactElement {
  const { stage, clip, desk } = useReview();
  const [size, setSize] = useState<Size | null>(null);
  const pixelRatio = useWindowDimensions().scale;
  const layout = useStore(stage.state, (state) => state.layout);
  const fullScreen = useDesk((state) => state.fullScreen);
  useFullScreen(
    fullScreen,
    useCallback(() => desk.setState({ fullScreen: false }), [desk]),
  );

  useLayoutEffect(() => {
    if (size?.width && size.height) stage.state.setState({ layout: { stage: size, picture: clip.facts, pixelRatio } });
  }, [stage, clip, size, pixelRatio]);

  return (
    <View testID="stage" style={styles.stage} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {layout && <Layers size={layout.stage} />}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.stage } });

import { VideoView, type VideoPlayer } from 'expo-video';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import type { Rect } from '@/notes/frameRect';
import type { Size } from '@/notes/geometry';
import { PaintLayer } from './PaintLayer.native';
import type { PaintLayerHandle, PictureLayerProps } from './port';

/** The view is never laid out larger than the stage, since a zoomed-in one could exceed the largest texture. */
function videoStyle(frame: Rect, stage: Size): ViewStyle {
  const scale = Math.max(frame.width / stage.width, frame.height / stage.height);
  const [width, height] = [frame.width / scale, frame.height / scale];
  const left = frame.x + (frame.width - width) / 2;
  const top = frame.y + (frame.height - height) / 2;
  return { position: 'absolute', left, top, width, height, transform: [{ scale }] };
}

/** The system player's view stays mounted under the stills, so that it has its first frame when they uncover it. */
export function PictureLayer({ ref, systemPlayer, size, frame }: PictureLayerProps): ReactElement {
  const stills = useRef<PaintLayerHandle>(null);
  useImperativeHandle(ref, () => ({ show: (placed) => stills.current!.show(placed ? [placed] : []) }), []);
  return (
    <>
      {systemPlayer && (
        <VideoView
          player={systemPlayer.handle as VideoPlayer}
          surfaceType="textureView"
          contentFit="fill"
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          pointerEvents="none"
          style={videoStyle(frame, size)}
        />
      )}
      <PaintLayer ref={stills} />
    </>
  );
}

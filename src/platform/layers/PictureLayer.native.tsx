import { VideoView, type VideoPlayer } from 'expo-video';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import type { FrameRect } from '@/notes/frameRect';
import type { Size } from '@/notes/geometry';
import { PaintLayer } from './PaintLayer.native';
import type { PictureLayerProps } from './picturePort';
import type { PaintLayerHandle } from './port';

const HIDDEN: ViewStyle = { position: 'absolute', width: 1, height: 1, opacity: 0 };

/** The view is never laid out larger than the stage, since a zoomed-in one could exceed the largest texture. */
function videoStyle(frame: FrameRect, stage: Size): ViewStyle {
  const scale = Math.max(frame.width / stage.width, frame.height / stage.height);
  const [width, height] = [frame.width / scale, frame.height / scale];
  const left = frame.x + (frame.width - width) / 2;
  const top = frame.y + (frame.height - height) / 2;
  return {
    position: 'absolute',
    left,
    top,
    width,
    height,
    transform: [{ scaleX: frame.mirrored ? -scale : scale }, { scaleY: scale }],
  };
}

/** The system player's view stays mounted under the stills, so that it has its first frame when they uncover it. */
export function PictureLayer({ ref, systemPlayer, size, frame }: PictureLayerProps): ReactElement {
  const stills = useRef<PaintLayerHandle>(null);
  useImperativeHandle(ref, () => ({ show: (scenes) => stills.current!.show(scenes) }), []);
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
          style={frame ? videoStyle(frame, size) : HIDDEN}
        />
      )}
      <PaintLayer ref={stills} />
    </>
  );
}

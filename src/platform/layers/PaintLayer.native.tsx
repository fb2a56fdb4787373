import { Skia, SkiaPictureView, type ISkiaViewApi } from '@shopify/react-native-skia';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Painting, PaintLayerProps } from './port';

/** Skia installs this global. It is what the view's `picture` prop calls, and asks for a redraw by itself. */
declare const SkiaViewApi: ISkiaViewApi;

function draw(view: SkiaPictureView, paintings: readonly Painting[]): void {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  for (const { paint } of paintings) paint(canvas);
  const recording = recorder.finishRecordingAsPicture();
  SkiaViewApi.setJsiProperty(view.nativeId, 'picture', recording);
  // The view holds its own reference. Ours would keep a frame's pixels until the next garbage collection.
  recording.dispose();
}

export function PaintLayer({ ref }: PaintLayerProps): ReactElement {
  const view = useRef<SkiaPictureView>(null);
  useImperativeHandle(ref, () => ({ show: (paintings) => draw(view.current!, paintings) }), []);
  return <SkiaPictureView ref={view} pointerEvents="none" style={StyleSheet.absoluteFill} />;
}

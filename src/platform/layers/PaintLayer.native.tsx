import { Skia, SkiaPictureView, type ISkiaViewApi } from '@shopify/react-native-skia';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Painting, PaintLayerProps } from './port';

/** Skia installs this global. It is what the view's `picture` prop calls, and asks for a redraw by itself. */
declare const SkiaViewApi: ISkiaViewApi;

function draw(view: SkiaPictureView, painting: Painting | null): void {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  painting?.paint(canvas);
  const recording = recorder.finishRecordingAsPicture();
  SkiaViewApi.setJsiProperty(view.nativeId, 'picture', recording);
  // The view holds its own reference. Ours would keep a frame's pixels until the next garbage collection.
  recording.dispose();
}

export function PaintLayer({ ref }: PaintLayerProps): ReactElement {
  const view = useRef<SkiaPictureView>(null);
  useImperativeHandle(ref, () => ({ show: (painting) => draw(view.current!, painting) }), []);
  return <SkiaPictureView ref={view} pointerEvents="none" style={StyleSheet.absoluteFill} />;
}

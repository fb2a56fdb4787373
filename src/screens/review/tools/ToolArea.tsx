import type { SkTypeface } from '@shopify/react-native-skia';
import { useEffect, useLayoutEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PaintLayer } from '@/platform/layers/PaintLayer';
import { PointerArea } from '@/platform/layers/PointerArea';
import type { PaintLayerHandle } from '@/platform/layers/port';
import { showError } from '@/ui/toast';
import { useReviewValue } from '../commands/CommandButton';
import { useReview } from '../review';
import { keepPinsDrawn } from './drawPins';
import { pinTypeface } from './pinTypeface';
import { shownPins } from './shownPins';
import { stageInput } from './stageInput';

function PinsView(): ReactElement {
  const review = useReview();
  const layer = useRef<PaintLayerHandle>(null);
  const [typeface, setTypeface] = useState<SkTypeface>();
  useEffect(() => void pinTypeface().then(setTypeface, showError), []);
  useLayoutEffect(() => typeface && keepPinsDrawn(review, layer.current!, typeface), [review, typeface]);
  return <PaintLayer ref={layer} />;
}

/** Tells a screen reader what the layers show. */
function Description(): ReactElement {
  const numbers = useReviewValue((review) =>
    shownPins(review)
      .map(({ pinNumber }) => pinNumber)
      .join(', '),
  );
  const name = numbers ? `Picture, marked ${numbers}` : 'Picture';
  return <View accessible role="img" aria-label={name} style={StyleSheet.absoluteFill} />;
}

/** Takes the pointers for the tools, and lays the drawings over its children, which show the picture. */
export function ToolArea({ children }: { children: ReactNode }): ReactElement {
  const review = useReview();
  const tool = useStore(review.tools, (state) => state.tool);
  const input = useMemo(() => stageInput(review), [review]);
  return (
    <PointerArea {...input} keepsFocus cursor={tool === 'pin' ? 'crosshair' : 'default'}>
      {children}
      <PinsView />
      <Description />
    </PointerArea>
  );
}

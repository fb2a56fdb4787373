import type { SkTypeface } from '@shopify/react-native-skia';
import {
  createRef,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { counted } from '@/notes/counted';
import type { Edit } from '@/notes/records';
import { clipboard } from '@/platform/clipboard/clipboard';
import { PaintLayer } from '@/platform/layers/PaintLayer';
import { PointerArea } from '@/platform/layers/PointerArea';
import type { PaintLayerHandle } from '@/platform/layers/port';
import { showError } from '@/ui/toast';
import { useReviewValue } from '../commands/CommandButton';
import { useReview, type Review } from '../review';
import { pasteImage } from './clipboardActions';
import { keepMarkupDrawn } from './drawMarkup';
import { endLabelWithFrame } from './ink';
import { KeyPointer } from './KeyPointer';
import { createLaser } from './laser';
import { pinTypeface } from './pinTypeface';
import { SelectionBar } from './SelectionBar';
import { shownMarks } from './shownMarks';
import { stageInput, type Live } from './stageInput';

function MarkupView({ draft }: Pick<Live, 'draft'>): ReactElement {
  const review = useReview();
  const saved = useRef<PaintLayerHandle>(null);
  const live = useRef<PaintLayerHandle>(null);
  const top = useRef<PaintLayerHandle>(null);
  const [typeface, setTypeface] = useState<SkTypeface>();
  useEffect(() => void pinTypeface().then(setTypeface, showError), []);
  useLayoutEffect(
    () =>
      typeface &&
      keepMarkupDrawn(review, draft, { saved: saved.current!, live: live.current!, top: top.current! }, typeface),
    [review, draft, typeface],
  );
  return (
    <>
      <PaintLayer ref={saved} merged />
      <PaintLayer ref={live} />
      <PaintLayer ref={top} />
    </>
  );
}

function describePicture(review: Review): string {
  const { pins, drawings, arcs } = shownMarks(review);
  const count = ({ length }: readonly unknown[], noun: string): string | false => length > 0 && counted(length, noun);
  const marked = pins.length > 0 && `marked ${pins.map(({ pinNumber }) => pinNumber).join(', ')}`;
  const labels = drawings.map(({ text }) => text && `“${text}”`);
  return ['Picture', marked, count(drawings, 'drawing'), count(arcs, 'arc'), ...labels].filter(Boolean).join(', ');
}

/** Tells a screen reader what the layers show. */
function Description(): ReactElement {
  return (
    <View
      accessible
      pointerEvents="none"
      role="img"
      aria-label={useReviewValue(describePicture)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Takes the pointers for the tools, and lays the drawings over its children, which show the picture. */
export function ToolArea({ children }: { children: ReactNode }): ReactElement {
  const review = useReview();
  const selecting = useStore(review.tools, ({ tool }) => tool === 'select');
  const keyPointer = useStore(review.tools, (tools) => tools.keyPointer);
  const stage = useStore(review.stage.state, ({ layout }) => layout!.stage);
  const { draft, laser, input } = useMemo(() => {
    const draft = createStore<Edit | null>(() => null);
    const laser = createRef<PaintLayerHandle>();
    return { draft, laser, input: stageInput(review, { draft, shine: createLaser(review, laser) }) };
  }, [review]);
  useEffect(() => endLabelWithFrame(review), [review]);
  useEffect(
    () => clipboard.onPaste?.((image) => void pasteImage(review, Promise.resolve(image)).catch(showError)),
    [review],
  );

  return (
    <>
      <PointerArea {...input} keepsFocus cursor={selecting ? 'default' : 'crosshair'}>
        {children}
        <MarkupView key={review.assetId} draft={draft} />
        <PaintLayer ref={laser} />
        <Description />
      </PointerArea>
      {keyPointer && <KeyPointer pointers={input.pointers} stage={stage} />}
      <SelectionBar />
    </>
  );
}

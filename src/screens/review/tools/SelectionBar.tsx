import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { pointOn } from '@/notes/arcs';
import { LABEL_TEXT_LIMIT, rewriteLabel } from '@/notes/drawings';
import { boxAround, toScreen } from '@/notes/frameRect';
import type { PicturePoint } from '@/notes/geometry';
import type { Arc, Drawing } from '@/notes/records';
import { putting } from '@/notes/tools/presses';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Slider } from '@/ui/Slider';
import { Text } from '@/ui/Text';
import { colors, radius, space, useNarrow } from '@/ui/theme';
import { CommandButton, useReviewValue } from '../commands/CommandButton';
import { useLayout } from '../layout/useLayout';
import { useTyping } from '../notes/useTyping';
import { markupOf, useDesk, useReview, type Review } from '../review';
import { markupPane } from '../stage/markupPane';
import { selectedMark } from './shownMarks';
import { arcCommands, toolCommands } from './toolCommands';

/** Stores each keystroke, so that the label shows as it will be, and there is never a draft to lose. */
function LabelField({ label }: { label: Drawing }): ReactElement {
  const review = useReview();
  const [text, setText] = useState(label.text ?? '');
  const [mergeKey] = useState(() => review.project.author.newId());
  function change(typed: string): void {
    setText(typed);
    const current = markupOf(review).drawings.find(({ id }) => id === label.id) ?? label;
    review.project.apply(rewriteLabel(current, typed), { mergeKey });
  }
  function finish(): void {
    Keyboard.dismiss();
    review.tools.setState({ label: null, selection: null });
  }
  return (
    <>
      <Field
        name="Label text"
        placeholder="Label text"
        bare
        autoFocus
        enterKeyHint="done"
        maxLength={LABEL_TEXT_LIMIT}
        value={text}
        onChangeText={change}
        onSubmitEditing={finish}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && finish()}
        {...useTyping()}
        containerStyle={styles.field}
      />
      <Button name="Finish label" icon={Check} shortcut="Enter" onPress={finish} />
    </>
  );
}

function Opacity({ image }: { image: Drawing }): ReactElement {
  const { project } = useReview();
  const percent = Math.round(image.opacity * 100);
  const change = (value: number): void =>
    project.apply(putting({ ...image, opacity: value / 100 }), { mergeKey: `opacity ${image.id}` });
  return (
    <>
      <Text variant="label" style={styles.words}>
        Opacity
      </Text>
      <Slider name="Opacity" value={percent} min={10} max={100} step={5} onChange={change} />
    </>
  );
}

export function SelectionActions({ mark }: { mark: Drawing | Arc }): ReactElement {
  const { tools } = useReview();
  const { compactTransport } = useLayout();
  return (
    <View role="group" aria-label="Selection" style={styles.actions}>
      {mark.kind === 'arc' ? (
        <>
          <CommandButton command={arcCommands.track} />
          <CommandButton command={arcCommands.chart} />
          {[arcCommands.startAnother, arcCommands.removePoint].map((command) => (
            <CommandButton key={command.name} command={command} {...(!compactTransport && { icon: undefined })} />
          ))}
          <CommandButton command={arcCommands.remove} />
        </>
      ) : (
        <>
          {mark.type === 'image' && <Opacity image={mark} />}
          {mark.type === 'text' && (
            <Button name="Edit label" icon={Pencil} onPress={() => tools.setState({ label: mark })} />
          )}
          <CommandButton command={toolCommands.remove} />
        </>
      )}
    </View>
  );
}

/** In points, down from the top of the stage: the bar, and some room to work in. */
const CLEARANCE = 90;

/** Whether the bar, at the top, would lie over what is being typed, changed or plotted. */
function isInTheWay(review: Review): boolean {
  const { label, selection } = review.tools.getState();
  const [mark, pane] = [label ?? selectedMark(review), markupPane(review)];
  if (!mark || !pane) return false;
  const points: readonly PicturePoint[] =
    mark.kind === 'arc' ? [pointOn(mark, selection?.index ?? -1) ?? mark.points.at(-1)!] : mark.points;
  const { y, height } = boxAround(points.map((point) => toScreen(point, pane.frame)));
  return y + height / 2 < Math.min(CLEARANCE, pane.area.height / 2);
}

/** Floats over a corner of the stage. A phone's picture has no corner to spare, so there the tool row has the actions. */
export function SelectionBar(): ReactElement | null {
  const label = useStore(useReview().tools, (state) => state.label);
  const mark = useReviewValue(selectedMark);
  const low = useReviewValue(isInTheWay);
  const narrow = useNarrow();
  const hasToolRow = useDesk(({ fullScreen }) => narrow && !fullScreen);
  const content = label ? (
    <LabelField key={label.id} label={label} />
  ) : (
    mark && !hasToolRow && <SelectionActions mark={mark} />
  );
  return content ? <View style={[styles.bar, low ? styles.low : styles.high]}>{content}</View> : null;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control + 1,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  high: { top: space.xs },
  low: { bottom: space.xs },
  field: { width: 260 },
  words: { paddingLeft: space.m, paddingRight: space.s },
  actions: { flexDirection: 'row', alignItems: 'center' },
});

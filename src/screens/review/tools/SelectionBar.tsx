import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LABEL_TEXT_LIMIT, rewriteLabel } from '@/notes/drawings';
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
import { markupOf, useDesk, useReview } from '../review';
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

/** Floats over a corner of the stage. A phone's picture has no corner to spare, so there the tool row has the actions. */
export function SelectionBar(): ReactElement | null {
  const label = useStore(useReview().tools, (state) => state.label);
  const mark = useReviewValue(selectedMark);
  const narrow = useNarrow();
  const hasToolRow = useDesk(({ fullScreen }) => narrow && !fullScreen);
  const content = label ? (
    <LabelField key={label.id} label={label} />
  ) : (
    mark && !hasToolRow && <SelectionActions mark={mark} />
  );
  return content ? <View style={styles.bar}>{content}</View> : null;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: space.xs,
    left: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control + 1,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  field: { width: 260 },
  words: { paddingLeft: space.m, paddingRight: space.s },
  actions: { flexDirection: 'row', alignItems: 'center' },
});

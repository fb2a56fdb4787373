import { useState, type ReactElement } from 'react';
import type { FrameLookup } from '@/time/timeline';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { transportCommands } from '../commands/transportCommands';
import { useReview, useTimeline } from '../review';
import { CommandRows } from './CommandRows';

export function GoToSheet({ onClose }: { onClose(): void }): ReactElement {
  const { player, clip } = useReview();
  const timeline = useTimeline();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const { firstFrame, backTen, forwardTen, lastFrame } = transportCommands;
  const { lastIndex } = timeline;
  const paged = clip.facts.type === 'pdf';
  const numbers = `${timeline.numberOf(0)} to ${timeline.numberOf(lastIndex)}`;
  const timecodes = `${timeline.timecodeOf(0)} to ${timeline.timecodeOf(lastIndex)}`;
  const jumps = paged
    ? [
        { ...firstFrame, name: 'First page' },
        { ...backTen, name: 'Back ten pages' },
        { ...forwardTen, name: 'Forward ten pages' },
        { ...lastFrame, name: 'Last page' },
      ]
    : [firstFrame, backTen, forwardTen, lastFrame];

  const find = (typed: string): FrameLookup => (paged ? timeline.findPage(typed) : timeline.find(typed));

  /** The frame is fetched as it is typed, so that Enter finds it in memory. */
  function type(typed: string): void {
    setText(typed);
    setError(null);
    const found = find(typed);
    if ('error' in found || player.state.getState().speed !== 0) return;
    clip.prefetch({ full: clip.hasPreview(found.index) ? [] : [found.index], preview: [found.index] });
  }

  const go = (): void => {
    const found = find(text);
    if ('error' in found) return setError(found.error);
    player.seek(found.index);
    onClose();
  };

  return (
    <Sheet
      title={paged ? 'Go to page' : 'Go to'}
      width={400}
      onClose={onClose}
      actions={<Button name="Go" look="primary" onPress={go} />}
    >
      <Field
        name="Frame or timecode"
        bare={paged}
        placeholder={paged ? 'Page number' : undefined}
        numeric
        autoFocus
        autoCapitalize="none"
        keyboardType="numbers-and-punctuation"
        enterKeyHint="go"
        // A mistake keeps the focus. React Native Web knows only the older of these two names.
        submitBehavior="submit"
        blurOnSubmit={false}
        value={text}
        onChangeText={type}
        onSubmitEditing={go}
        hint={paged ? numbers : `${numbers}, or ${timecodes}`}
        error={error}
      />
      <CommandRows commands={jumps} onClose={onClose} />
    </Sheet>
  );
}

import { useId, useState, type ReactElement } from 'react';
import { newNote } from '@/notes/noteRules';
import type { Caption } from '@/notes/speechRecords';
import { CAPTION_TEXT_LIMIT, framesOf } from '@/speech/transcript';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { showMessage } from '@/ui/toast';
import { markupOf, useReview, useTimeline } from '../review';
import type { SheetProps } from '../sheets/sheetProps';
import { speechDeskOf } from './speechDesk';
import { spokenOf } from './spoken';

export function CaptionSheet({ onClose }: SheetProps): ReactElement {
  const review = useReview();
  const { project, desk } = review;
  const timeline = useTimeline();
  const mergeKey = useId();
  const { captions, clock } = spokenOf(review);
  const [caption] = useState(() => captions.find(({ id }) => id === speechDeskOf(review).getState().captionId)!);
  /** Edits go to the stored record, whose times are the sound's own. */
  const [stored] = useState(() => project.state.getState().speech.find(({ id }) => id === caption.id) as Caption);
  const [typed, setTyped] = useState(caption.text);
  const text = typed.trim() || caption.text;
  const { first, last } = framesOf(caption, clock);

  /** Stores each keystroke, so that there is never a draft to lose. */
  function rewrite(next: string): void {
    setTyped(next);
    project.apply({ put: [{ ...stored, text: next.trim() || caption.text }], remove: [] }, { mergeKey });
  }

  function makeNote(): void {
    const note = newNote(markupOf(review), project.author, {
      index: first,
      label: desk.getState().label,
      text,
      pinAt: null,
    });
    project.apply({ put: [{ ...note, lastIndex: last }], remove: [] });
    onClose();
    showMessage(`Added a note on frame ${timeline.numberOf(first)}.`);
  }

  function remove(): void {
    project.apply({ put: [], remove: [caption.id] });
    onClose();
    showMessage('Deleted the caption.', {
      name: 'Restore',
      run: () => project.apply({ put: [{ ...stored, text }], remove: [] }),
    });
  }

  return (
    <Sheet
      title={`Caption at ${timeline.timecodeOf(first)}`}
      onClose={onClose}
      actions={
        <>
          <Button name="Delete caption" text="Delete" look="danger" onPress={remove} />
          <Button name="Make a note" look="filled" onPress={makeNote} />
          <Button name="Done" look="primary" onPress={onClose} />
        </>
      }
    >
      <Field
        name="Caption"
        bare
        multiline
        numberOfLines={3}
        maxLength={CAPTION_TEXT_LIMIT}
        value={typed}
        hint={typed.trim() === '' ? 'An empty caption keeps its old words. Use Delete to remove it.' : undefined}
        onChangeText={rewrite}
      />
    </Sheet>
  );
}

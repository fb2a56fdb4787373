import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { counted } from '@/notes/counted';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { WorkState } from '../../archive/WorkState';
import { deliver } from '../../export/deliver';
import { writeStoryboardPdf } from '../../export/reports/saveReports';
import { useExporting } from '../../export/useExporting';
import { useMarkup, useReview } from '../review';
import type { SheetProps } from '../sheets/sheetProps';
import { segmentPanels, spokenNotePanels } from './panels';
import { useSpoken } from './spoken';

/** For the space check. */
const STILL_BYTES = 150e3;

export function StillCutSheet({ onClose }: SheetProps): ReactElement {
  const review = useReview();
  const { captions } = useSpoken();
  const spokenCount = useMarkup().notes.filter(({ source }) => source === 'voice').length;
  const [fromNotes, setFromNotes] = useState(spokenCount > 0);
  const work = useExporting();
  const { progress, run, cancel } = work;
  const empty = (fromNotes ? spokenCount : captions.length) === 0;

  const save = (): void =>
    run(async (task) => {
      const panels = fromNotes ? spokenNotePanels(review) : segmentPanels(review, captions);
      const file = {
        ending: 'still cut.pdf',
        mimeType: 'application/pdf',
        estimatedBytes: panels.length * STILL_BYTES,
      };
      await deliver(
        review,
        { ...file, write: (writer) => writeStoryboardPdf(review, panels, writer, task) },
        task.signal,
      );
      if (!task.signal.aborted) onClose();
    });
  const choice = (name: string, count: number, notes: boolean): ReactElement => (
    <Row
      name={name}
      detail={count > 0 ? counted(count, 'still') : 'None yet'}
      on={count > 0 && fromNotes === notes}
      disabled={count === 0 || progress !== null}
      onPress={() => setFromNotes(notes)}
    />
  );

  return (
    <Sheet
      title="Still-cut PDF"
      onClose={onClose}
      actions={
        progress === null ? (
          <Button name="Save" look="primary" disabled={empty} onPress={save} />
        ) : (
          <Button name="Cancel" look="filled" onPress={cancel} />
        )
      }
    >
      <Text tone="secondary">
        A storyboard of stills, each with what was said.{empty && ' Talk to notes, or make captions, first.'}
      </Text>
      <View>
        {choice('Spoken notes', spokenCount, true)}
        {review.clip.sound && choice('Caption segments', captions.length, false)}
      </View>
      <WorkState name="Writing the PDF" work={work} />
    </Sheet>
  );
}

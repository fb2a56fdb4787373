import type { ReactElement } from 'react';
import { Sheet } from '@/ui/Sheet';
import { chooseLabel } from '../commands/noteCommands';
import { LabelChoices } from '../notes/labels';
import { useDesk, useReview } from '../review';
import type { SheetProps } from '../sheets/sheetProps';

function LabelSheet({ onClose }: SheetProps): ReactElement {
  const review = useReview();
  return (
    <Sheet title="Label for new notes" width={360} onClose={onClose}>
      <LabelChoices
        chosen={useDesk(({ label }) => label)}
        onChoose={(label) => {
          chooseLabel(review, label);
          onClose();
        }}
      />
    </Sheet>
  );
}

export const toolSheets = { label: LabelSheet };

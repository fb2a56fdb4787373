import type { ReactElement } from 'react';
import { Sheet } from '@/ui/Sheet';
import { capturePng } from '../../export/capture';
import { captionCommands } from '../captions/captionCommands';
import { screenCommands } from '../commands/screenCommands';
import { compareCommands } from '../compare/compareCommands';
import { useLayout } from '../layout/useLayout';
import { useAsset, useReview } from '../review';
import { toolCommands } from '../tools/toolCommands';
import { CommandRows } from './CommandRows';
import type { SheetProps } from './sheetProps';

/** What has no button of its own, and on a phone what the title bar has no room for. */
export function MoreSheet({ onClose }: SheetProps): ReactElement {
  const { narrow, short } = useLayout();
  const { fileName, facts } = useAsset();
  const hasSound = useReview().clip.sound !== null;
  const commands = [
    ...(narrow || short ? [compareCommands.compare, ...(hasSound ? [captionCommands.captions] : []), capturePng] : []),
    toolCommands.copy,
    toolCommands.copyClean,
    captionCommands.stillCut,
    ...(facts.type === 'pdf' ? [] : [screenCommands.timing]),
    screenCommands.fullScreen,
    screenCommands.keys,
  ];
  return (
    <Sheet title={fileName} width={380} onClose={onClose}>
      <CommandRows commands={commands} onClose={onClose} />
    </Sheet>
  );
}

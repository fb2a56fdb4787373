import type { ComponentType, ReactElement } from 'react';
import { Sheet } from '@/ui/Sheet';
import { ExportSheet } from '../../export/ExportSheet';
import { TimingSheet } from '../../import/TimingSheet';
import { captionSheets } from '../captions/captionSheets';
import { screenCommands } from '../commands/screenCommands';
import { noteSheets } from '../notes/noteSheets';
import { pageSheets } from '../pages/pageSheets';
import { changeAsset, useAsset, useDesk, useReview } from '../review';
import { stageSheets } from '../stage/stageSheets';
import { toolCommands } from '../tools/toolCommands';
import { toolSheets } from '../tools/toolSheets';
import { versionSheets } from '../versions/versionSheets';
import { CommandRows } from './CommandRows';
import { GoToSheet } from './GoToSheet';
import { KeysSheet } from './KeysSheet';
import { PlaybackSheet } from './PlaybackSheet';
import type { SheetProps } from './sheetProps';

function MoreSheet({ onClose }: SheetProps): ReactElement {
  const { timing, fullScreen, keys } = screenCommands;
  return (
    <Sheet title={useAsset().fileName} width={380} onClose={onClose}>
      <CommandRows commands={[toolCommands.copy, toolCommands.copyClean, timing, fullScreen, keys]} onClose={onClose} />
    </Sheet>
  );
}

function AssetTimingSheet({ onClose }: SheetProps): ReactElement {
  const review = useReview();
  return <TimingSheet asset={useAsset()} onSave={(timing) => changeAsset(review, { timing })} onClose={onClose} />;
}

const SHEETS = {
  export: ExportSheet,
  goTo: GoToSheet,
  keys: KeysSheet,
  more: MoreSheet,
  playback: PlaybackSheet,
  timing: AssetTimingSheet,
  ...captionSheets,
  ...noteSheets,
  ...pageSheets,
  ...stageSheets,
  ...toolSheets,
  ...versionSheets,
} satisfies Record<string, ComponentType<SheetProps>>;

export type SheetName = keyof typeof SHEETS;

export function OpenSheet(): ReactElement | null {
  const { desk } = useReview();
  const name = useDesk(({ sheet }) => sheet);
  if (name === null) return null;
  const Shown = SHEETS[name];
  return <Shown onClose={() => desk.setState({ sheet: null })} />;
}

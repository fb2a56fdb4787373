import type { ComponentType, ReactElement } from 'react';
import { Sheet } from '@/ui/Sheet';
import { ExportSheet } from '../../export/ExportSheet';
import { TimingSheet } from '../../import/TimingSheet';
import { chooseLabel } from '../commands/noteCommands';
import { screenCommands } from '../commands/screenCommands';
import { LabelChoices } from '../notes/labels';
import { changeAsset, useAsset, useDesk, useReview, type SheetName } from '../review';
import { CommandRows } from './CommandRows';
import { GoToSheet } from './GoToSheet';
import { KeysSheet } from './KeysSheet';
import { NoteSheet } from './NoteSheet';
import { PlaybackSheet } from './PlaybackSheet';

interface Props {
  onClose(): void;
}

function LabelSheet({ onClose }: Props): ReactElement {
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

function MoreSheet({ onClose }: Props): ReactElement {
  const { timing, fullScreen, keys } = screenCommands;
  return (
    <Sheet title={useAsset().fileName} width={380} onClose={onClose}>
      <CommandRows commands={[timing, fullScreen, keys]} onClose={onClose} />
    </Sheet>
  );
}

function AssetTimingSheet({ onClose }: Props): ReactElement {
  const review = useReview();
  return <TimingSheet asset={useAsset()} onSave={(timing) => changeAsset(review, { timing })} onClose={onClose} />;
}

const SHEETS: Record<SheetName, ComponentType<Props>> = {
  export: ExportSheet,
  goTo: GoToSheet,
  keys: KeysSheet,
  label: LabelSheet,
  more: MoreSheet,
  note: NoteSheet,
  playback: PlaybackSheet,
  timing: AssetTimingSheet,
};

export function OpenSheet(): ReactElement | null {
  const { desk } = useReview();
  const name = useDesk(({ sheet }) => sheet);
  if (name === null) return null;
  const Shown = SHEETS[name];
  return <Shown onClose={() => desk.setState({ sheet: null })} />;
}

import type { ComponentType, ReactElement } from 'react';
import { ExportSheet } from '../../export/ExportSheet';
import { TimingSheet } from '../../import/TimingSheet';
import { captionSheets } from '../captions/captionSheets';
import { noteSheets } from '../notes/noteSheets';
import { changeAsset, useAsset, useDesk, useReview } from '../review';
import { stageSheets } from '../stage/stageSheets';
import { toolSheets } from '../tools/toolSheets';
import { versionSheets } from '../versions/versionSheets';
import { GoToSheet } from './GoToSheet';
import { KeysSheet } from './KeysSheet';
import { MoreSheet } from './MoreSheet';
import { PlaybackSheet } from './PlaybackSheet';
import type { SheetProps } from './sheetProps';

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

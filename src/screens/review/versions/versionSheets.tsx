import type { ReactElement } from 'react';
import { useReview } from '../review';
import type { SheetProps } from '../sheets/sheetProps';
import { useRoomForShots } from './ShotButtons';
import { ShotList } from './ShotList';
import { VersionMenu } from './VersionMenu';

function VersionsSheet({ onClose }: SheetProps): ReactElement {
  return <VersionMenu project={useReview().project} withShots={!useRoomForShots()} onClose={onClose} />;
}

function ShotsSheet({ onClose }: SheetProps): ReactElement {
  return <ShotList project={useReview().project} onClose={onClose} />;
}

export const versionSheets = { versions: VersionsSheet, shots: ShotsSheet };

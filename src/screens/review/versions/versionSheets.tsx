import type { ReactElement } from 'react';
import { carryCommand } from '../carry/carryCommand';
import { CarrySheet } from '../carry/CarrySheet';
import { runCommand } from '../commands/CommandButton';
import { useReview } from '../review';
import type { SheetProps } from '../sheets/sheetProps';
import { useRoomForShots } from './ShotButtons';
import { ShotList } from './ShotList';
import { VersionMenu } from './VersionMenu';

function VersionsSheet({ onClose }: SheetProps): ReactElement {
  const review = useReview();
  return (
    <VersionMenu
      project={review.project}
      withShots={!useRoomForShots()}
      onCarry={() => runCommand(carryCommand, review)}
      onClose={onClose}
    />
  );
}

function ShotsSheet({ onClose }: SheetProps): ReactElement {
  return <ShotList project={useReview().project} onClose={onClose} />;
}

export const versionSheets = { versions: VersionsSheet, shots: ShotsSheet, carry: CarrySheet };

import type { ReactElement } from 'react';
import { Sheet } from '@/ui/Sheet';
import { VersionBSheet } from '../compare/VersionBSheet';
import { useLayout } from '../layout/useLayout';
import { CommandRows } from '../sheets/CommandRows';
import type { SheetProps } from '../sheets/sheetProps';
import { viewControls } from './viewControls';

function ViewSheet({ onClose }: SheetProps): ReactElement {
  return (
    <Sheet title="View" width={380} onClose={onClose}>
      <CommandRows commands={viewControls(useLayout()).inMenu} onClose={onClose} />
    </Sheet>
  );
}

export const stageSheets = { view: ViewSheet, versionB: VersionBSheet };

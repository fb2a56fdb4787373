import type { ReactElement } from 'react';
import { CommandButton } from '../commands/CommandButton';
import { compareCommands } from './compareCommands';

export function CompareButton({ compact }: { compact: boolean }): ReactElement {
  return <CommandButton command={compareCommands.compare} text={compact ? undefined : 'Compare'} />;
}

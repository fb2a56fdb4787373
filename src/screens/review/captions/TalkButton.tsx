import type { ReactElement } from 'react';
import { CommandButton } from '../commands/CommandButton';
import { captionCommands } from './captionCommands';
import { useSpeechDesk } from './speechDesk';

export function TalkButton(): ReactElement {
  return <CommandButton command={captionCommands.talk} on={useSpeechDesk(({ talk }) => talk !== null)} />;
}

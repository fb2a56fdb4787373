import type { ReactElement } from 'react';
import { CommandButton } from '../commands/CommandButton';
import { useReview } from '../review';
import { captionCommands } from './captionCommands';
import { useSpeechDesk } from './speechDesk';

export function CaptionsButton({ compact }: { compact: boolean }): ReactElement | null {
  const { clip } = useReview();
  const on = useSpeechDesk(({ panel }) => panel !== null);
  if (!clip.sound) return null;
  return <CommandButton command={captionCommands.captions} on={on} text={compact ? undefined : 'Captions'} />;
}

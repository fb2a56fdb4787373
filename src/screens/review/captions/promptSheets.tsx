import type { ReactElement } from 'react';
import { microphone } from '@/platform/microphone/microphone';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showError } from '@/ui/toast';
import { ModelChoices } from '../../speech/ModelChoices';
import { useModelInUse } from '../../speech/useModelInUse';
import { useReview } from '../review';
import type { SheetProps } from '../sheets/sheetProps';
import { transcribeClip } from './transcribeClip';

export function ModelSheet({ onClose }: SheetProps): ReactElement {
  const installed = useModelInUse() !== undefined;
  return (
    <Sheet
      title={installed ? 'Speech model' : 'Download a speech model'}
      onClose={onClose}
      actions={installed && <Button name="Done" look="primary" onPress={onClose} />}
    >
      <ModelChoices />
    </Sheet>
  );
}

export function MicrophoneSheet({ onClose }: SheetProps): ReactElement {
  const { openSettings } = microphone;
  return (
    <Sheet
      title="The microphone is blocked"
      onClose={onClose}
      actions={
        openSettings && (
          <Button name="Open system settings" look="primary" onPress={() => void openSettings().catch(showError)} />
        )
      }
    >
      <Text>
        Frame Review needs the microphone to turn what you say into notes. The recording stays on this device.
      </Text>
      <Text>
        {openSettings
          ? 'Allow the microphone in the system’s settings, then try again.'
          : 'Open this site’s settings with the icon beside the browser’s address, allow Microphone, then try again.'}
      </Text>
    </Sheet>
  );
}

export function TranscribeAgainSheet({ onClose }: SheetProps): ReactElement {
  const review = useReview();
  const replace = (): void => {
    onClose();
    void transcribeClip(review, { afresh: true });
  };
  return (
    <Sheet
      title="Transcribe again?"
      onClose={onClose}
      actions={<Button name="Replace captions" look="danger" onPress={replace} />}
    >
      <Text>This replaces the captions, and your edits to them. Notes stay as they are.</Text>
    </Sheet>
  );
}

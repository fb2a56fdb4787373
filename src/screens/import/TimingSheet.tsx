import { useState, type ReactElement } from 'react';
import { checkTiming, draftOf } from '@/library/forms';
import type { Asset } from '@/library/records';
import type { Timing } from '@/time/timeline';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TimingFields } from './TimingFields';

interface Props {
  asset: Asset;
  onSave(timing: Timing): void;
  /** Also runs after `onSave`. */
  onClose(): void;
}

export function TimingSheet({ asset, onSave, onClose }: Props): ReactElement {
  const [draft, setDraft] = useState(() => draftOf(asset.timing, asset.facts));
  const timing = checkTiming(draft).value;
  function save(): void {
    if (!timing) return;
    onSave(timing);
    onClose();
  }
  return (
    <Sheet
      width={520}
      title="Frame rate and numbering"
      onClose={onClose}
      actions={<Button name="Save" look="primary" disabled={!timing} onPress={save} />}
    >
      <Text tone="secondary">Notes stay on their pictures, whatever you change here.</Text>
      <TimingFields facts={asset.facts} draft={draft} onChange={setDraft} onSubmit={save} />
    </Sheet>
  );
}

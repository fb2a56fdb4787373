import { useEffect, useState, type ReactElement } from 'react';
import type { Asset } from '@/library/records';
import type { LocalFile } from '@/platform/files/port';
import { picker } from '@/platform/picker/picker';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useFinish } from '@/ui/useFinish';
import { AudioFields, audioChoiceOf, type AudioDraft } from '../../import/AudioFields';
import { useLibrary } from '../../LibraryContext';

/** Attaches, moves or removes a sequence's sound. */
export function AudioSheet({ asset, onClose }: { asset: Asset; onClose(): void }): ReactElement {
  const library = useLibrary();
  const { audio } = asset;
  const [draft, setDraft] = useState<AudioDraft | null>(
    audio && { name: audio.fileName, offset: String(audio.offsetFrames) },
  );
  const [picked] = useState(() => new Set<LocalFile>());
  const { busy, finish } = useFinish(onClose);
  useEffect(() => () => picked.forEach((file) => picker.discard(file)), [picked]);

  const choice = audioChoiceOf(draft);
  function save(): void {
    if (choice !== undefined) finish(() => library.setAudio(asset.projectId, asset.id, choice));
  }
  return (
    <Sheet
      title={`Audio for ${asset.name}`}
      onClose={() => busy || onClose()}
      actions={<Button name="Save" look="primary" disabled={choice === undefined || busy} onPress={save} />}
    >
      {!draft && (
        <Text tone="secondary">Attach a sound file to check lip sync. It plays and scrubs with the pictures.</Text>
      )}
      <AudioFields draft={draft} picked={picked} onChange={setDraft} onSubmit={save} />
      {audio && (!draft || draft.file) && <Text tone="secondary">Any captions of “{audio.fileName}” go with it.</Text>}
    </Sheet>
  );
}

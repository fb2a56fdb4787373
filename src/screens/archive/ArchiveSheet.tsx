import Wifi from 'lucide-react-native/icons/wifi';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Library } from '@/library/library';
import type { Project } from '@/library/records';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { storeFile, type NamedExport } from '../export/deliver';
import { useExporting } from '../export/useExporting';
import { useLibrary } from '../LibraryContext';
import { offerFile } from '../transfer/offers';
import { archiveExport, saveArchive } from './archiveExport';
import { WorkState } from './WorkState';

async function offerArchive(library: Library, made: NamedExport, signal: AbortSignal): Promise<void> {
  offerFile(await storeFile(library, made, signal));
}

/** Archives one project, or with null backs up them all. */
export function ArchiveSheet({ project, onClose }: { project: Project | null; onClose(): void }): ReactElement {
  const library = useLibrary();
  const [withMedia, setWithMedia] = useState(true);
  const work = useExporting();
  const busy = work.progress !== null;

  const make = (handOver: typeof saveArchive): void =>
    work.run(async (task) => {
      await handOver(library, await archiveExport(library, project, withMedia, task), task.signal);
      onClose();
    });

  return (
    <Sheet
      title={project ? `Archive “${project.name}”` : 'Back up every project'}
      onClose={onClose}
      actions={
        busy ? (
          <Button name="Cancel" look="filled" onPress={work.cancel} />
        ) : (
          <>
            <Button name="Offer over Wi-Fi" text="Offer over Wi-Fi" icon={Wifi} onPress={() => make(offerArchive)} />
            <Button name="Save" look="primary" onPress={() => make(saveArchive)} />
          </>
        )
      }
    >
      <Text tone="secondary">
        One zip with every version, note, drawing and caption. Import it on any device to restore it.
      </Text>
      <View>
        <Row
          name="With media"
          detail="Restores ready to review."
          on={withMedia}
          disabled={busy}
          onPress={() => setWithMedia(true)}
        />
        <Row
          name="Without media"
          detail="Small. Each version asks for its file again."
          on={!withMedia}
          disabled={busy}
          onPress={() => setWithMedia(false)}
        />
      </View>
      <WorkState name="Writing the archive" work={work} />
    </Sheet>
  );
}

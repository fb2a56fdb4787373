import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { readArchive, type Archive, type ArchivedProject } from '@/library/archive/readArchive';
import { counted } from '@/notes/counted';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { colors } from '@/ui/theme';
import { showError, showMessage } from '@/ui/toast';
import { useExporting } from '../export/useExporting';
import { useLibrary } from '../LibraryContext';
import { finishRestore, restoreQueue } from './restoreQueue';
import { WorkState } from './WorkState';

function describe(projects: readonly ArchivedProject[]): string {
  const records = projects.flatMap((project) => project.records);
  const count = (kind: string): number => records.filter((record) => record.kind === kind).length;
  const what = projects.length === 1 ? `“${projects[0].name}”` : counted(projects.length, 'project');
  return `${what}, with ${counted(count('asset'), 'version')} and ${counted(count('note'), 'note')}.`;
}

interface Props {
  archive: Archive;
  onRestored(): void;
  onClose(): void;
}

function RestoreSheet({ archive, onRestored, onClose }: Props): ReactElement {
  const library = useLibrary();
  const work = useExporting();
  const { projects } = archive;
  const [known] = useState(() => new Set(library.cards.getState().map(({ project }) => project.id)));
  const copies = projects.filter(({ id }) => known.has(id)).length;
  const unlinked = projects.flatMap(({ withoutMedia }) => withoutMedia).length;

  const restore = (): void =>
    work.run(async (task) => {
      await library.restore(archive, task);
      showMessage(`Restored ${counted(projects.length, 'project')} to the Library.`);
      onRestored();
    });

  return (
    <Sheet
      title="Restore an archive"
      firm
      onClose={onClose}
      actions={
        <>
          <Button name="Cancel" onPress={onClose} />
          <Button name="Restore" look="primary" disabled={work.progress !== null} onPress={restore} />
        </>
      }
    >
      <Text>{describe(projects)}</Text>
      {copies > 0 && (
        <Text tone="secondary">
          Already in the Library: {counted(copies, 'project')}. What is there stays as it is, and the archive’s is added
          as a copy.
        </Text>
      )}
      {unlinked > 0 && (
        <Text tone="secondary">Without media: {counted(unlinked, 'version')}. Each asks for its file when opened.</Text>
      )}
      <WorkState name="Restoring" work={work} />
    </Sheet>
  );
}

/** Shows each waiting archive's sheet in turn, on any screen. */
export function RestoreHost(): ReactElement | null {
  const offer = useStore(restoreQueue, (waiting) => waiting.at(0));
  const [archive, setArchive] = useState<Archive | null>(null);

  useEffect(() => {
    if (!offer) return;
    const reading = new AbortController();
    readArchive(offer.file, reading.signal).then(setArchive, (error) => {
      if (reading.signal.aborted) return;
      showError(error);
      finishRestore(offer, 'left');
    });
    return () => {
      reading.abort();
      setArchive(null);
    };
  }, [offer]);

  if (!offer) return null;
  const close = (): void => finishRestore(offer, 'left');
  if (archive?.file === offer.file)
    return <RestoreSheet archive={archive} onRestored={() => finishRestore(offer, 'restored')} onClose={close} />;
  return (
    <Sheet title="Restore an archive" firm onClose={close}>
      <ActivityIndicator aria-label="Reading the archive" color={colors.secondary} />
    </Sheet>
  );
}

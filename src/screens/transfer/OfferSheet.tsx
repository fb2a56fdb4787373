import Archive from 'lucide-react-native/icons/archive';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ProjectCard } from '@/library/library';
import { picker } from '@/platform/picker/picker';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showError } from '@/ui/toast';
import { ArchiveSheet } from '../archive/ArchiveSheet';
import { WorkState } from '../archive/WorkState';
import { useExporting } from '../export/useExporting';
import { MEDIA_KINDS } from '../import/mediaWords';
import { ProjectChooser } from '../library/ProjectChooser';
import { useLibrary } from '../LibraryContext';
import { offers } from './offers';
import { mediaFile, notesFile } from './projectFiles';

async function offerPicked(): Promise<void> {
  for (const file of await picker.pickFiles()) offers.add({ ...file, discard: () => picker.discard(file) });
}

function ProjectOffers({ card, onClose }: { card: ProjectCard; onClose(): void }): ReactElement {
  const library = useLibrary();
  const work = useExporting();
  const [archiving, setArchiving] = useState(false);
  const { project, asset } = card;
  const offer = (fileOf: typeof mediaFile) => (): void =>
    work.run(async (task) => {
      offers.add(await fileOf(library, card, task));
      onClose();
    });

  if (archiving) return <ArchiveSheet project={project} onClose={onClose} />;
  return (
    <Sheet title={`Offer from “${project.name}”`} onClose={onClose}>
      <View>
        <Row
          name="Notes file"
          detail={`The notes and drawings of ${asset.name}`}
          icon={MessageSquareText}
          onPress={offer(notesFile)}
        />
        <Row
          name="Media"
          detail={asset.fileName}
          icon={MEDIA_KINDS[asset.facts.type].icon}
          onPress={offer(mediaFile)}
        />
        <Row
          name="Project archive"
          detail="Every version, with or without media"
          icon={Archive}
          onPress={() => setArchiving(true)}
        />
      </View>
      <Text variant="caption" tone="secondary">
        For a report or markers, open the project and choose Export, then Offer over Wi-Fi.
      </Text>
      <WorkState name="Preparing the file" work={work} />
    </Sheet>
  );
}

export function OfferSheet({ onClose }: { onClose(): void }): ReactElement {
  const hasProjects = useLibrary().cards.getState().length > 0;
  const [card, setCard] = useState<ProjectCard | null>(null);
  if (card) return <ProjectOffers card={card} onClose={onClose} />;
  return (
    <Sheet title="Offer files" onClose={onClose}>
      <Row
        name="From Files"
        detail="Any file on this device"
        icon={FolderOpen}
        onPress={() => offerPicked().then(onClose, showError)}
      />
      {hasProjects && <ProjectChooser onChoose={setCard} />}
    </Sheet>
  );
}

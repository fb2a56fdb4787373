import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { picker } from '@/platform/picker/picker';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { showError } from '@/ui/toast';
import { offerFile } from './offers';

async function offerPicked(): Promise<void> {
  for (const file of await picker.pickFiles()) offerFile({ ...file, discard: () => picker.discard(file) });
}

export function OfferSheet({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Sheet title="Offer files" onClose={onClose}>
      <Row name="From Files" icon={FolderOpen} onPress={() => offerPicked().then(onClose, showError)} />
    </Sheet>
  );
}

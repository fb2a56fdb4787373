import GalleryThumbnails from 'lucide-react-native/icons/gallery-thumbnails';
import type { ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { stripWanted, useStripOpen } from './stripState';

export function PagesButton(): ReactElement {
  const open = useStripOpen();
  return (
    <Button name="Page thumbnails" icon={GalleryThumbnails} on={open} onPress={() => stripWanted.setState(!open)} />
  );
}

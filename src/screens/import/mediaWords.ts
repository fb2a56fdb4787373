import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Images from 'lucide-react-native/icons/images';
import { formatBytes } from '@/library/space';
import { bytesOf } from '@/library/storedMedia';
import type { MediaFacts } from '@/media/facts';
import type { MediaPick } from '@/media/mediaPick';
import { counted } from '@/notes/counted';
import type { Icon } from '@/ui/theme';

export const MEDIA_KINDS: Record<MediaFacts['type'], { name: string; icon: Icon }> = {
  video: { name: 'Video', icon: Film },
  sequence: { name: 'Sequence', icon: Images },
  pdf: { name: 'PDF', icon: FileText },
};

export const lengthOf = ({ type, frameCount }: MediaFacts): string =>
  counted(frameCount, type === 'pdf' ? 'page' : 'frame');

export function describePick(pick: MediaPick): string {
  const what = pick.type === 'sequence' ? counted(pick.files.length, 'picture') : MEDIA_KINDS[pick.type].name;
  return `${what} · ${formatBytes(bytesOf(pick))}`;
}

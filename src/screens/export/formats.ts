import FileBraces from 'lucide-react-native/icons/file-braces';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Globe from 'lucide-react-native/icons/globe';
import Image from 'lucide-react-native/icons/image';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ExportFormat } from '@/pro/gate';
import type { Icon } from '@/ui/theme';

export const FORMATS: Record<ExportFormat, { name: string; icon: Icon; detail: string }> = {
  png: { name: 'PNG', icon: Image, detail: 'This frame at its full size' },
  json: { name: 'Notes JSON', icon: FileBraces, detail: 'To merge on another device' },
  pdf: { name: 'Notes PDF', icon: FileText, detail: 'Each frame with its notes' },
  html: { name: 'HTML report', icon: Globe, detail: 'A page to tick off and answer' },
  markers: { name: 'Markers', icon: Flag, detail: 'For an editor’s timeline' },
  gif: { name: 'Loop GIF', icon: Repeat, detail: 'In to Out, with drawings' },
};

import Captions from 'lucide-react-native/icons/captions';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mic from 'lucide-react-native/icons/mic';
import type { Command } from '../commands/command';
import { opens } from '../commands/opens';
import { speechDeskOf } from './speechDesk';
import { toggleTalk } from './talk';

export const captionCommands = {
  captions: {
    name: 'Captions',
    icon: Captions,
    keys: ['Shift+K'],
    run(review) {
      const desk = speechDeskOf(review);
      const shown = desk.getState().panel !== null && !review.desk.getState().fullScreen;
      review.desk.setState({ notesOpen: true, fullScreen: false });
      desk.setState({ panel: shown ? null : 'transcript' });
    },
    isEnabled: ({ clip }) => clip.sound !== null,
  },
  talk: { name: 'Talk to notes', icon: Mic, keys: ['Shift+M'], run: toggleTalk },
  stillCut: { name: 'Still-cut PDF', icon: LayoutGrid, run: opens('stillCut', { pausing: true }) },
} satisfies Record<string, Command>;

import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import PanelRight from 'lucide-react-native/icons/panel-right';
import Share from 'lucide-react-native/icons/share';
import type { Command } from './command';
import { opens } from './opens';

export const screenCommands = {
  goTo: { name: 'Go to frame', keys: ['='], run: opens('goTo') },
  playback: { name: 'Speed and direction', run: opens('playback') },
  export: { name: 'Export', icon: Share, run: opens('export', { pausing: true }) },
  more: { name: 'More', icon: Ellipsis, run: opens('more') },
  timing: { name: 'Frame rate and numbering', icon: Clock, run: opens('timing', { pausing: true }) },
  notesPanel: {
    name: 'Notes panel',
    icon: PanelRight,
    run: ({ desk }) => desk.setState(({ notesOpen }) => ({ notesOpen: !notesOpen })),
    isOn: ({ desk }) => desk.getState().notesOpen,
  },
  fullScreen: {
    name: 'Full screen',
    icon: Maximize2,
    keys: ['Shift+F'],
    run: ({ desk }) => desk.setState(({ fullScreen }) => ({ fullScreen: !fullScreen })),
  },
  leaveFullScreen: {
    name: 'Leave full screen',
    icon: Minimize2,
    keys: ['Escape'],
    run: ({ desk }) => desk.setState({ fullScreen: false }),
  },
  keys: { name: 'List the keys', icon: Keyboard, keys: ['?'], run: opens('keys') },
} satisfies Record<string, Command>;

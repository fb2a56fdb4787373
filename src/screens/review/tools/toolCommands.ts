import MapPin from 'lucide-react-native/icons/map-pin';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import type { Command } from '../commands/command';
import { opens } from '../commands/opens';
import type { ToolName } from './toolState';

function choosing(tool: ToolName): Pick<Command, 'run' | 'isOn'> {
  return {
    run: ({ tools }) => tools.setState({ tool }),
    isOn: ({ tools }) => tools.getState().tool === tool,
  };
}

export const toolCommands = {
  select: { name: 'Select', icon: MousePointer2, keys: ['V'], ...choosing('select') },
  pin: { name: 'Pin', icon: MapPin, keys: ['P'], ...choosing('pin') },
  label: { name: 'Label colour', run: opens('label') },
} satisfies Record<string, Command>;

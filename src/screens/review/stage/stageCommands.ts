import MapPin from 'lucide-react-native/icons/map-pin';
import Maximize from 'lucide-react-native/icons/maximize';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { Command } from '../commands/command';
import type { ToolName } from './stageControl';
import { actualSize, pinched } from './viewport';

function choosing(tool: ToolName): Pick<Command, 'run' | 'isOn'> {
  return {
    run: ({ stage }) => stage.state.setState({ tool }),
    isOn: ({ stage }) => stage.state.getState().tool === tool,
  };
}

function zooming(factor: number): Command['run'] {
  return ({ stage }) =>
    stage.changeViewport((viewport, layout) => {
      const middle = { x: layout.stage.width / 2, y: layout.stage.height / 2 };
      return pinched(viewport, layout, { from: middle, to: middle, factor });
    });
}

export const stageCommands: Record<'select' | 'pin' | 'fit' | 'actualSize' | 'zoomIn' | 'zoomOut', Command> = {
  select: { name: 'Select', icon: MousePointer2, keys: ['V'], ...choosing('select') },
  pin: { name: 'Pin', icon: MapPin, keys: ['P'], ...choosing('pin') },
  fit: { name: 'Fit', icon: Maximize, keys: ['F'], run: ({ stage }) => stage.changeViewport(() => 'fit') },
  actualSize: { name: '1:1', run: ({ stage }) => stage.changeViewport(actualSize) },
  zoomIn: { name: 'Zoom in', icon: ZoomIn, run: zooming(Math.SQRT2) },
  zoomOut: { name: 'Zoom out', icon: ZoomOut, run: zooming(Math.SQRT1_2) },
};

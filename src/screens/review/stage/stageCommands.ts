import Contrast from 'lucide-react-native/icons/contrast';
import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Layers from 'lucide-react-native/icons/layers';
import Maximize from 'lucide-react-native/icons/maximize';
import Pipette from 'lucide-react-native/icons/pipette';
import Scan from 'lucide-react-native/icons/scan';
import Sun from 'lucide-react-native/icons/sun';
import UserRound from 'lucide-react-native/icons/user-round';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { Command } from '../commands/command';
import { WITH_OPTIONS, type Switch } from './view';
import { actualSize, pinched } from './viewport';

function zooming(factor: number): Command['run'] {
  return ({ stage }) =>
    stage.changeViewport((viewport, layout) => {
      const middle = { x: layout.stage.width / 2, y: layout.stage.height / 2 };
      return pinched(viewport, layout, { from: middle, to: middle, factor });
    });
}

function switching(name: Switch): Pick<Command, 'run' | 'isOn'> {
  return {
    run: ({ stage }) =>
      stage.state.setState(({ view, options }) => ({
        view: { ...view, [name]: !view[name] },
        options: !view[name] && WITH_OPTIONS.includes(name) ? name : options,
      })),
    isOn: ({ stage }) => stage.state.getState().view[name],
  };
}

export const stageCommands = {
  onion: { name: 'Onion skin', icon: Layers, keys: ['Shift+O'], ...switching('onion') },
  grayscale: { name: 'Grayscale', icon: Contrast, keys: ['Shift+G'], ...switching('grayscale') },
  silhouette: { name: 'Silhouette', icon: UserRound, keys: ['Shift+S'], ...switching('silhouette') },
  guides: { name: 'Guides', icon: Grid3x3, keys: ['G'], ...switching('guided') },
  mirror: { name: 'Mirror', icon: FlipHorizontal2, keys: ['X'], ...switching('mirror') },
  grade: { name: 'Exposure and channels', icon: Sun, keys: ['Shift+E'], ...switching('graded') },
  readout: { name: 'Pixel readout', icon: Pipette, keys: ['Shift+R'], ...switching('readout') },
  fit: { name: 'Fit', icon: Maximize, keys: ['F'], run: ({ stage }) => stage.changeViewport(() => 'fit') },
  actualSize: { name: '1:1', icon: Scan, run: ({ stage }) => stage.changeViewport(actualSize) },
  zoomIn: { name: 'Zoom in', icon: ZoomIn, run: zooming(Math.SQRT2) },
  zoomOut: { name: 'Zoom out', icon: ZoomOut, run: zooming(Math.SQRT1_2) },
} satisfies Record<string, Command>;

import Maximize from 'lucide-react-native/icons/maximize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { Command } from '../commands/command';
import { actualSize, pinched } from './viewport';

function zooming(factor: number): Command['run'] {
  return ({ stage }) =>
    stage.changeViewport((viewport, layout) => {
      const middle = { x: layout.stage.width / 2, y: layout.stage.height / 2 };
      return pinched(viewport, layout, { from: middle, to: middle, factor });
    });
}

export const stageCommands: Record<'fit' | 'actualSize' | 'zoomIn' | 'zoomOut', Command> = {
  fit: { name: 'Fit', icon: Maximize, keys: ['F'], run: ({ stage }) => stage.changeViewport(() => 'fit') },
  actualSize: { name: '1:1', run: ({ stage }) => stage.changeViewport(actualSize) },
  zoomIn: { name: 'Zoom in', icon: ZoomIn, run: zooming(Math.SQRT2) },
  zoomOut: { name: 'Zoom out', icon: ZoomOut, run: zooming(Math.SQRT1_2) },
};

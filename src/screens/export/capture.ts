import Camera from 'lucide-react-native/icons/camera';
import type { Command } from '../review/commands/command';
import { savePng } from './saveExports';

export const capturePng: Command = {
  name: 'Capture PNG',
  icon: Camera,
  run: (review) => savePng(review, { drawings: true }),
  isEnabled: ({ player }) => player.state.getState().shown !== null,
};

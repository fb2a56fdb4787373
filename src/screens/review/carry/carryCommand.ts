import Forward from 'lucide-react-native/icons/forward';
import type { Command } from '../commands/command';
import { opens } from '../commands/opens';
import { finishWriting } from '../notes/writing';

export const carryCommand: Command = {
  name: 'Carry notes forward',
  icon: Forward,
  run(review, how) {
    finishWriting(review);
    return opens('carry', { pausing: true })(review, how);
  },
};

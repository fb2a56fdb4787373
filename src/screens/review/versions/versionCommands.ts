import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { Command } from '../commands/command';
import { placeOf, shotsBeyond, showShot } from './shots';

function toShot(direction: 1 | -1): Pick<Command, 'run' | 'isEnabled'> {
  return {
    run(review) {
      const place = placeOf(review);
      const rolling = place.sitting.state.getState().playThrough && review.player.state.getState().speed > 0;
      showShot(place, shotsBeyond(place, direction)[0], { rolling });
    },
    isEnabled: (review) => shotsBeyond(placeOf(review), direction).length > 0,
  };
}

export const versionCommands = {
  previousShot: { name: 'Previous shot', icon: ChevronsLeft, keys: ['PageUp'], ...toShot(-1) },
  nextShot: { name: 'Next shot', icon: ChevronsRight, keys: ['PageDown'], ...toShot(1) },
} satisfies Record<string, Command>;

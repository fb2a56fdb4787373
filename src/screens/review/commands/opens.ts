import type { SheetName } from '../sheets/OpenSheet';
import type { Command } from './command';

export function opens(sheet: SheetName, { pausing = false } = {}): Command['run'] {
  return ({ desk, player }) => {
    if (pausing && player.state.getState().speed !== 0) player.pause();
    desk.setState({ sheet });
  };
}

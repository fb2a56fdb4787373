import { capturePng } from '../../export/capture';
import { stageCommands } from '../stage/stageCommands';
import type { Command } from './command';
import { labelCommands, noteCommands } from './noteCommands';
import { screenCommands } from './screenCommands';
import { transportCommands } from './transportCommands';

/** Every command of Review, under the headings of the list of keys. */
export const commandTable: Readonly<Record<string, readonly Command[]>> = {
  Transport: Object.values(transportCommands),
  Notes: [...Object.values(noteCommands), ...labelCommands],
  Picture: [...Object.values(stageCommands), capturePng],
  Screen: Object.values(screenCommands),
};

import { capturePng } from '../../export/capture';
import { captionCommands } from '../captions/captionCommands';
import { compareCommands } from '../compare/compareCommands';
import { exposureCommands } from '../exposure/exposureCommands';
import { stageCommands } from '../stage/stageCommands';
import { arcCommands, toolCommands } from '../tools/toolCommands';
import { versionCommands } from '../versions/versionCommands';
import type { Command } from './command';
import { labelCommands, noteCommands } from './noteCommands';
import { screenCommands } from './screenCommands';
import { transportCommands } from './transportCommands';

/** Every command of Review, under the headings of the list of keys. */
export const commandTable: Readonly<Record<string, readonly Command[]>> = {
  Transport: Object.values({ ...transportCommands, ...versionCommands }),
  'Exposure sheet': Object.values(exposureCommands),
  Tools: [...Object.values(toolCommands), arcCommands.track],
  Notes: [...Object.values(noteCommands), ...labelCommands, ...Object.values<Command>(captionCommands)],
  Picture: [...Object.values(stageCommands), ...Object.values<Command>(compareCommands), capturePng],
  Screen: Object.values(screenCommands),
};

import type { Command } from '../commands/command';

export const versionCommands = {} satisfies Record<string, Command>;

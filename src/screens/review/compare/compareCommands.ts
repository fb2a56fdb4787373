import type { Command } from '../commands/command';

export const compareCommands = {} satisfies Record<string, Command>;

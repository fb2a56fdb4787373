import type { Command } from '../commands/command';

export const captionCommands = {} satisfies Record<string, Command>;

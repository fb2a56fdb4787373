import type { Command } from '../commands/command';
import { exposureCommands } from '../exposure/exposureCommands';
import type { Layout } from '../layout/useLayout';
import { stageCommands } from './stageCommands';

/** Which of the view's commands have a button in its bar, and which wait in the View menu. */
export function viewControls({ short, compactTransport }: Layout): { inBar: Command[]; inMenu: Command[] } {
  const { onion, grayscale, silhouette, guides, mirror, grade, readout, zoomIn, zoomOut, actualSize } = stageCommands;
  const switches = [onion, grayscale, silhouette, guides, mirror, grade, readout, exposureCommands.exposureSheet];
  if (!short && !compactTransport) return { inBar: switches, inMenu: [] };
  const room = short ? 0 : 5;
  return { inBar: switches.slice(0, room), inMenu: [...switches.slice(room), zoomIn, zoomOut, actualSize] };
}

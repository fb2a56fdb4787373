import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { frameOfMarkChange } from '@/notes/changedFrame';
import { LABEL_COLOR_NAMES } from '@/notes/labelNames';
import { coversFrame, noteById } from '@/notes/noteRules';
import { LABELS } from '@/notes/records';
import { finishWriting } from '../notes/writing';
import { markupOf, type Review } from '../review';
import { chooseLabelInk } from '../tools/ink';
import type { Command } from './command';

/** Goes to the frame that changed, so that nothing is undone out of sight. */
function travel(review: Review, way: 'undo' | 'redo'): void {
  finishWriting(review);
  const before = markupOf(review);
  const edit = review.project[way](review.assetId);
  if (!edit) return;
  const after = markupOf(review);
  const { target } = review.player.state.getState();
  const notes = [...edit.put.map(({ id }) => noteById(after, id)), ...edit.remove.map((id) => noteById(before, id))];
  const changed = notes.filter((note) => note !== undefined);
  if (changed.some((note) => coversFrame(note, target))) return;
  const index = changed[0]?.index ?? frameOfMarkChange(before, after, target);
  if (index !== null) review.player.seek(index);
}

export const noteCommands = {
  write: {
    name: 'Write a note',
    keys: ['C', 'M'],
    run: ({ desk }) => desk.setState({ wantsNoteField: true, notesOpen: true, fullScreen: false, chosenNoteIds: null }),
  },
  undo: {
    name: 'Undo',
    icon: Undo2,
    keys: ['Mod+Z'],
    run: (review) => travel(review, 'undo'),
    isEnabled: ({ project, assetId }) => project.state.getState().canUndo.includes(assetId),
  },
  redo: {
    name: 'Redo',
    icon: Redo2,
    keys: ['Mod+Shift+Z'],
    run: (review) => travel(review, 'redo'),
    isEnabled: ({ project, assetId }) => project.state.getState().canRedo.includes(assetId),
  },
} satisfies Record<string, Command>;

export const labelCommands: readonly Command[] = LABELS.map((label) => ({
  name: `${LABEL_COLOR_NAMES[label]} label`,
  keys: [String(label + 1)],
  run: (review) => chooseLabelInk(review, label),
}));

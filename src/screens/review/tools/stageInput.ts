import { Keyboard } from 'react-native';
import { movePin } from '@/notes/noteRules';
import { pinTool } from '@/notes/tools/pinTool';
import { routePointers, type Pinch } from '@/notes/tools/pointers';
import { selectTool } from '@/notes/tools/selectTool';
import type { Tool, ToolHost } from '@/notes/tools/tool';
import type { PointerAreaProps } from '@/platform/layers/port';
import { finishWriting, startNote } from '../notes/writing';
import { markupOf, type Review } from '../review';
import { shownPins } from './shownPins';
import { markupPane, pinchStage } from '../stage/markupPane';
import type { ToolName } from './toolState';

const TOOLS: Record<ToolName, Tool> = { select: selectTool, pin: pinTool };

/** Connects pointers and the wheel to the tools and the viewport. Only for a stage that has a size. */
export function stageInput(review: Review): Pick<PointerAreaProps, 'pointers' | 'onWheel'> {
  const { project, player, desk, tools } = review;
  const pinch = (change: Pinch): void => pinchStage(review, change);

  const host: ToolHost = {
    frame: () => markupPane(review)!.frame,
    pins: () => shownPins(review),
    pause: () => player.pause(),
    pan: (from, to) => pinch({ from, to, factor: 1 }),
    addPin(pinAt) {
      if (player.state.getState().shown) startNote(review, { text: '', pinAt });
    },
    holdPin: (heldPin) => tools.setState({ heldPin }),
    movePin(noteId, at) {
      // The note may have been edited or undone while its pin was held.
      const note = markupOf(review).notes.find(({ id }) => id === noteId);
      if (note) project.apply(movePin(note, at));
    },
    write: (writingNoteId) => desk.setState({ writingNoteId, wantsNoteField: true }),
    stopWriting() {
      Keyboard.dismiss();
      finishWriting(review);
    },
  };

  return {
    pointers: routePointers({ press: (at) => TOOLS[tools.getState().tool](host, at), pinch }),
    onWheel: ({ at, factor, sideways }) => pinch({ from: at, to: { x: at.x + sideways, y: at.y }, factor }),
  };
}

import { Keyboard } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';
import { newArc } from '@/notes/arcs';
import { contains, type FrameRect } from '@/notes/frameRect';
import type { Edit } from '@/notes/records';
import { arcTool } from '@/notes/tools/arcTool';
import { eraserTool } from '@/notes/tools/eraserTool';
import { laserTool } from '@/notes/tools/laserTool';
import { rejectPalms } from '@/notes/tools/palmRejection';
import { penTool } from '@/notes/tools/penTool';
import { pinTool } from '@/notes/tools/pinTool';
import type { Contact, Pinch, Press } from '@/notes/tools/pointers';
import { panning } from '@/notes/tools/presses';
import { selectTool } from '@/notes/tools/selectTool';
import { arrowTool, boxTool } from '@/notes/tools/shapeTools';
import { textTool } from '@/notes/tools/textTool';
import type { Tool, ToolHost } from '@/notes/tools/tool';
import type { PointerAreaProps } from '@/platform/layers/port';
import { lettering } from '@/platform/lettering/lettering';
import { labelMeasure } from '@/render/paintDrawing';
import { runCommand } from '../commands/CommandButton';
import { noteCommands } from '../commands/noteCommands';
import { finishWriting, startNote } from '../notes/writing';
import { markupOf, type Review } from '../review';
import { markupPane, pinchStage } from '../stage/markupPane';
import { inkColorOf, startDrawing } from './ink';
import { shownMarks } from './shownMarks';
import type { ToolName } from './toolState';

const TOOLS: Record<ToolName, Tool> = {
  select: selectTool,
  pen: penTool,
  arrow: arrowTool,
  box: boxTool,
  text: textTool,
  pin: pinTool,
  arc: arcTool,
  laser: laserTool,
  eraser: eraserTool,
};

/** What changes with every move of a pointer. It is kept out of the review's stores, which screens listen to. */
export interface Live extends Pick<ToolHost, 'shine'> {
  draft: StoreApi<Edit | null>;
}

/** Lasts until the app is closed. */
let penSeen = false;

/** `firstFrame` serves if the picture leaves the stage during the press. */
function toolHost(review: Review, { draft, shine }: Live, firstFrame: FrameRect): ToolHost {
  const { project, player, desk, tools } = review;
  return {
    frame: () => markupPane(review)?.frame ?? firstFrame,
    marks: () => shownMarks(review),
    selection: () => tools.getState().selection,
    measure: labelMeasure(lettering),
    pause: () => player.pause(),
    comingFrame() {
      const { shown, target, speed } = player.state.getState();
      return speed === 0 && shown?.index !== target ? target : null;
    },
    advance: () => player.step(1),
    pan: (from, to) => pinchStage(review, { from, to, factor: 1 }),
    newDrawing: (type, index) => startDrawing(review, type, index),
    newArc: () => newArc(markupOf(review), project.author, inkColorOf(review)),
    preview: (edit) => draft.setState(edit, true),
    apply(edit) {
      project.apply(edit);
      draft.setState(null, true);
    },
    select: (selection) => tools.setState({ selection, label: null }),
    writeLabel: (label) => tools.setState({ label, selection: { id: label.id } }),
    addPin: (pinAt) => startNote(review, { text: '', pinAt }),
    write: (writingNoteId) => desk.setState({ writingNoteId, wantsNoteField: true }),
    stopWriting() {
      Keyboard.dismiss();
      tools.setState({ label: null });
      finishWriting(review);
    },
    shine,
  };
}

/** Connects pointers and the wheel to the tools and the viewport. */
export function stageInput(review: Review, live: Live): Pick<PointerAreaProps, 'pointers' | 'onWheel'> {
  const { player, tools, library } = review;
  const pinch = (change: Pinch): void => pinchStage(review, change);

  function press(at: Contact): Press {
    const pane = markupPane(review);
    // Marks go on the version under review alone, and never on the one that it is compared with.
    if (at.kind === 'grab' || !pane || !contains(pane.area, at) || !player.state.getState().shown)
      return panning({ pan: (from, to) => pinch({ from, to, factor: 1 }) }, at);
    return TOOLS[at.kind === 'eraser' ? 'eraser' : tools.getState().tool](toolHost(review, live, pane.frame), at);
  }

  return {
    pointers: rejectPalms({
      fingersDraw() {
        const { fingerDrawing } = library.settings.getState();
        return fingerDrawing === 'auto' ? !penSeen : fingerDrawing === 'always';
      },
      onPen: () => (penSeen = true),
      press,
      pinch,
      tap(fingers) {
        if (fingers <= 3) runCommand(fingers === 2 ? noteCommands.undo : noteCommands.redo, review);
      },
    }),
    onWheel: ({ at, factor, sideways }) => pinch({ from: at, to: { x: at.x + sideways, y: at.y }, factor }),
  };
}

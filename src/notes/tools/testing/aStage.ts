import { newArc } from '../../arcs';
import { edited, newDrawing } from '../../drawings';
import type { FrameRect } from '../../frameRect';
import { drawingsOn } from '../../noteRules';
import { pinsOn } from '../../pins';
import type { Edit, Markup, Note } from '../../records';
import { rejectPalms } from '../palmRejection';
import type { Contact, ContactKind } from '../pointers';
import type { Selection, Tool, ToolHost } from '../tool';

/** A picture of 400 × 200 points at (100, 50), with real records behind it and no screen. */
export function aStage(notes: Note[] = []) {
  let ids = 0;
  const author = { reviewer: '', newId: () => `id${++ids}`, now: () => '2027-01-01T00:00:00.000Z' };
  const stage = {
    frame: { x: 100, y: 50, width: 400, height: 200 } as FrameRect,
    markup: { projectId: 'project', assetId: 'asset', notes, replies: [], drawings: [], arcs: [] } as Markup,
    index: 0,
    coming: null as number | null,
    writing: undefined as Note | undefined,
    draft: null as Edit | null,
    selection: null as Selection | null,
    fingers: 'auto' as 'auto' | 'always' | 'never',
    edits: 0,
    /** Whatever else was asked of the host. */
    log: [] as unknown[][],
    /** Steps such as "down pen 300 150 0.8" (x, y, pressure). A pointer's name is its kind, or a number for a finger. */
    play(tool: Tool, ...script: string[]) {
      inHand = tool;
      for (const step of script) {
        const [action, name, x, y, pressure] = step.split(' ');
        time += action === 'wait' ? Number(name) : 10;
        if (action === 'wait') continue;
        if (!names.includes(name)) names.push(name);
        const kind = (/\d/.test(name) ? 'touch' : name) as ContactKind;
        const at: Contact = {
          x: Number(x),
          y: Number(y),
          kind,
          time,
          pressure: pressure ? Number(pressure) : undefined,
        };
        pointers[action as 'down'](names.indexOf(name), at);
      }
      return stage;
    },
  };

  const record =
    (name: string) =>
    (...values: unknown[]) =>
      void stage.log.push([name, ...values]);
  const host: ToolHost = {
    frame: () => stage.frame,
    marks: () => ({
      drawings: drawingsOn(stage.markup, stage.index, 'all'),
      arcs: stage.markup.arcs,
      pins: pinsOn(stage.markup.notes, stage.index, 'all'),
    }),
    selection: () => stage.selection,
    measure: (line) => line.length / 2,
    pause: () => (stage.log.push(['pause']), stage.index),
    comingFrame: () => stage.coming,
    advance: () => void stage.index++,
    newDrawing: (type, index) =>
      newDrawing(stage.markup, author, { type, index, color: '#F2555A', width: 0.005, note: stage.writing }),
    newArc: () => newArc(stage.markup, author, '#F5C542'),
    preview: (edit) => (stage.draft = edit),
    apply(edit) {
      const { notes, drawings, arcs } = stage.markup;
      stage.markup = {
        ...stage.markup,
        notes: edited(notes, 'note', edit),
        drawings: edited(drawings, 'drawing', edit),
        arcs: edited(arcs, 'arc', edit),
      };
      stage.draft = null;
      stage.edits++;
    },
    select: (selection) => (stage.selection = selection),
    pan: record('pan'),
    writeLabel: record('writeLabel'),
    addPin: record('addPin'),
    write: record('write'),
    stopWriting: record('stopWriting'),
    shine: record('shine'),
  };

  const names: string[] = [];
  let [time, penSeen] = [0, false];
  let inHand: Tool;
  const pointers = rejectPalms({
    fingersDraw: () => (stage.fingers === 'auto' ? !penSeen : stage.fingers === 'always'),
    onPen: () => (penSeen = true),
    press: (at) => inHand(host, at),
    pinch: record('pinch'),
    tap: record('tap'),
  });
  return stage;
}

export const tap = (x: number, y: number, name = 'mouse') => [`down ${name} ${x} ${y}`, `up ${name} ${x} ${y}`];

export const drag = (x0: number, y0: number, x1: number, y1: number, name = 'mouse') => [
  `down ${name} ${x0} ${y0}`,
  `move ${name} ${x1} ${y1}`,
  `up ${name} ${x1} ${y1}`,
];

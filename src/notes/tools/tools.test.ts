import { pinsOn } from '../pins';
import { pinTool } from './pinTool';
import { routePointers } from './pointers';
import { selectTool } from './selectTool';
import { aNote } from './testing/aNote';
import type { Tool, ToolHost } from './tool';

/** A picture of 400 × 200 points at (100, 50), with pin "a" at (300, 150) and pin "b" 20 points to its right. */
const notes = [
  aNote({ id: 'a', pinNumber: 1, pinAt: { x: 0.5, y: 0.5 } }),
  aNote({ id: 'b', pinNumber: 2, pinAt: { x: 0.55, y: 0.5 } }),
];

/** Plays steps such as "down 1 300 150" (pointer id, x, y), and returns what the tool did. */
function play(tool: Tool, ...script: string[]) {
  const log: unknown[][] = [];
  const record =
    (name: string) =>
    (...values: unknown[]) =>
      void log.push([name, ...values]);
  const host: ToolHost = {
    frame: () => ({ x: 100, y: 50, width: 400, height: 200 }),
    pins: () => pinsOn(notes, 0, 'all'),
    pause: record('pause'),
    pan: record('pan'),
    addPin: record('addPin'),
    holdPin: record('holdPin'),
    movePin: record('movePin'),
    write: record('write'),
    stopWriting: record('stopWriting'),
  };
  const pointers = routePointers({ press: (at) => tool(host, at), pinch: record('pinch') });
  for (const step of script) {
    const [action, id, x, y] = step.split(' ');
    pointers[action as 'down'](Number(id), { x: Number(x), y: Number(y) });
  }
  return log;
}

describe('Pin', () => {
  it('pauses, then pins the spot that a slightly shaky tap came down on', () => {
    expect(play(pinTool, 'down 1 200 100', 'move 1 203 102', 'up 1 203 102')).toEqual([
      ['pause'],
      ['addPin', { x: 0.25, y: 0.25 }],
    ]);
  });

  it('pins nothing beside the picture', () => {
    expect(play(pinTool, 'down 1 90 100', 'up 1 90 100')).toEqual([['pause'], ['stopWriting']]);
  });

  it('opens the pin under a tap instead of stacking another on it', () => {
    expect(play(pinTool, 'down 1 295 150', 'up 1 295 150')).toEqual([['pause'], ['write', 'a']]);
  });

  it('pins nothing for a drag that returns to its start, or a cancelled touch', () => {
    const log = play(pinTool, 'down 1 200 100', 'move 1 240 100', 'up 1 200 100', 'down 2 200 100', 'cancel 2');
    expect(log.map(([name]) => name)).toEqual(['pause', 'pan', 'pan', 'pause']);
  });

  it('pinches with two fingers, pans with the one that stays, and pins nothing', () => {
    const script = ['down 7 200 100', 'down 3 220 100', 'move 3 240 100', 'up 7 200 100', 'move 3 250 100'];
    expect(play(pinTool, ...script, 'up 3 250 100')).toEqual([
      ['pause'],
      ['pinch', { from: { x: 210, y: 100 }, to: { x: 220, y: 100 }, factor: 2 }],
      ['pinch', { from: { x: 240, y: 100 }, to: { x: 250, y: 100 }, factor: 1 }],
    ]);
  });

  it('ignores pointers that never came down', () => {
    expect(play(pinTool, 'move 1 0 0', 'down 2 200 100', 'move 1 9 9', 'cancel 1', 'up 2 200 100')).toEqual([
      ['pause'],
      ['addPin', { x: 0.25, y: 0.25 }],
    ]);
  });
});

describe('Select', () => {
  it('writes the note of the nearest pin', () => {
    expect(play(selectTool, 'down 1 308 150', 'up 1 308 150')).toEqual([['pause'], ['write', 'a']]);
    expect(play(selectTool, 'down 1 340 150', 'up 1 340 150')).toEqual([['pause'], ['write', 'b']]);
  });

  it('moves a pin as one edit, by as much as the pointer moved, and keeps it on the picture', () => {
    expect(play(selectTool, 'down 1 300 162.5', 'move 1 200 112.5', 'up 1 0 112.5')).toEqual([
      ['pause'],
      ['holdPin', { noteId: 'a', at: { x: 0.25, y: 0.25 } }],
      ['movePin', 'a', { x: 0, y: 0.25 }],
      ['holdPin', null],
    ]);
  });

  it('puts a held pin back when a second finger lands', () => {
    const log = play(selectTool, 'down 1 300 150', 'move 1 200 100', 'down 2 0 0', 'up 1 200 100', 'up 2 0 0');
    expect(log.slice(2)).toEqual([['holdPin', null]]);
  });

  it('pans without pausing', () => {
    expect(play(selectTool, 'down 1 120 60', 'up 1 150 70')).toEqual([['pan', { x: 120, y: 60 }, { x: 150, y: 70 }]]);
  });
});

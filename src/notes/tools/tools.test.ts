import fc from 'fast-check';
import { spacingsOf } from '../arcs';
import { frameOfMarkChange } from '../changedFrame';
import { layOutLabel } from '../drawingShapes';
import { pastedCorners, rewriteLabel } from '../drawings';
import type { Drawing } from '../records';
import { arcTool } from './arcTool';
import { eraserTool } from './eraserTool';
import { LaserTrail, laserTool } from './laserTool';
import { penTool } from './penTool';
import { pinTool } from './pinTool';
import { selectTool } from './selectTool';
import { arrowTool, boxTool } from './shapeTools';
import { aNote } from './testing/aNote';
import { aStage, drag, tap } from './testing/aStage';
import { textTool } from './textTool';

type Stage = ReturnType<typeof aStage>;

/** Pin "a" is at (300, 150), and pin "b" 20 points to its right. */
const pinned = () =>
  aStage([
    aNote({ id: 'a', pinNumber: 1, pinAt: { x: 0.5, y: 0.5 } }),
    aNote({ id: 'b', pinNumber: 2, pinAt: { x: 0.55, y: 0.5 } }),
  ]);

const places = (mark: { points: { x: number; y: number }[] }) =>
  mark.points.map(({ x, y }) => [+x.toFixed(4), +y.toFixed(4)]);

function withDrawing(fields: Partial<Drawing>): Stage {
  const stage = aStage().play(boxTool, ...drag(200, 100, 300, 150));
  stage.markup = { ...stage.markup, drawings: [{ ...stage.markup.drawings[0], ...fields }] };
  return stage;
}

describe('Pen', () => {
  it('shows ink up to the pen, and stores one stroke with its pressure on the frame where it began', () => {
    const stage = aStage().play(penTool, 'down pen 200 100 0.2', 'move pen 300 100 0.9', 'move pen 302 100 0.9');
    expect(places(stage.draft!.put[0] as Drawing).at(-1)).toEqual([0.505, 0.25]);
    stage.index = 1;
    stage.play(penTool, 'up pen 302 100');
    expect(stage).toMatchObject({ edits: 1, draft: null });
    expect(stage.markup.drawings).toMatchObject([
      { type: 'stroke', index: 0, noteId: null, points: [{ p: 0.2 }, { p: 0.9 }, { p: 0.9 }] },
    ]);
  });

  it('steadies a slow, shaky hand', () => {
    const shaky = Array.from({ length: 100 }, (_, i) => `move pen ${201 + i} ${150 + (i % 2 ? 2 : -2)}`);
    const { points } = aStage().play(penTool, 'down pen 200 150', ...shaky, 'up pen 300 150').markup.drawings[0];
    expect(Math.max(...points.map(({ y }) => Math.abs(y - 0.5) * 200))).toBeLessThan(1.4);
  });

  it('leaves a dot for a tap, and nothing beside the picture', () => {
    const stage = aStage().play(penTool, ...tap(200, 100), ...drag(10, 10, 60, 200));
    expect(stage.markup.drawings.map(places)).toEqual([[[0.25, 0.25]]]);
  });

  it('gives the drawing to the note being written, on that note’s frames alone', () => {
    const stage = aStage([aNote({ index: 0, lastIndex: 2 })]);
    [stage.writing] = stage.markup.notes;
    for (stage.index of [2, 3]) stage.play(penTool, ...tap(200, 100));
    expect(stage.markup.drawings.map(({ noteId }) => noteId)).toEqual(['a', null]);
  });
});

describe('Arrow and Box', () => {
  it('store their ends against the upright picture, also when it is mirrored', () => {
    const stage = aStage().play(arrowTool, ...drag(200, 100, 900, 150));
    stage.frame.mirrored = true;
    stage.play(boxTool, ...drag(200, 100, 300, 150));
    expect(stage.markup.drawings.map((drawing) => [drawing.type, ...places(drawing)])).toEqual([
      ['arrow', [0.25, 0.25], [1, 0.5]],
      ['box', [0.75, 0.25], [0.5, 0.5]],
    ]);
  });

  it('draw nothing for a tap, or a drag that returns', () => {
    const stage = aStage().play(boxTool, ...tap(200, 100), 'down 1 200 100', 'move 1 300 150', 'up 1 201 100');
    expect(stage).toMatchObject({ edits: 0, draft: null });
  });
});

describe('Text', () => {
  it('starts a label at a tap, and rewrites the one under a tap', () => {
    const stage = withDrawing({ type: 'text', text: 'Too fast' });
    stage.play(textTool, ...tap(210, 105), ...tap(400, 200));
    expect(stage.log.filter(([name]) => name === 'writeLabel').map(([, label]) => label)).toMatchObject([
      { text: 'Too fast' },
      { text: '', points: [{ x: 0.75, y: 0.75 }] },
    ]);
  });

  it('removes a label without words, and keeps a long one on the picture', () => {
    const { markup, frame } = withDrawing({ type: 'text', text: 'W'.repeat(200) });
    const [label] = markup.drawings;
    expect(rewriteLabel(label, ' ')).toEqual({ put: [], remove: [label.id] });
    expect(layOutLabel(label, frame, (line) => line.length).box).toMatchObject({ x: 100, width: 400 });
  });
});

describe('Pin', () => {
  it('pauses, then pins the spot that a slightly shaky tap came down on', () => {
    expect(pinned().play(pinTool, ...drag(200, 100, 203, 102)).log).toEqual([
      ['pause'],
      ['addPin', { x: 0.25, y: 0.25 }],
    ]);
  });

  it('pins nothing beside the picture, and opens the pin under a tap', () => {
    expect(pinned().play(pinTool, ...tap(90, 100), ...tap(295, 150)).log).toEqual([
      ['pause'],
      ['stopWriting'],
      ['pause'],
      ['write', 'a'],
    ]);
  });

  it('pins nothing for a drag that returns to its start, or a cancelled touch', () => {
    const { log } = pinned().play(
      pinTool,
      'down 1 200 100',
      'move 1 240 100',
      'up 1 200 100',
      'down 2 200 100',
      'cancel 2',
    );
    expect(log.map(([name]) => name)).toEqual(['pause', 'pan', 'pan', 'pause']);
  });
});

describe('Select', () => {
  it('writes the note of the nearest pin', () => {
    const { log } = pinned().play(selectTool, ...tap(308, 150, '1'), ...tap(340, 150, '1'));
    expect(log.filter(([name]) => name === 'write')).toEqual([
      ['write', 'a'],
      ['write', 'b'],
    ]);
  });

  it('moves a pin as one edit, by as much as the pointer moved, and keeps it on the picture', () => {
    const stage = pinned().play(selectTool, 'down 1 300 162.5', 'move 1 200 112.5', 'up 1 0 112.5');
    expect([stage.edits, stage.markup.notes[0].pinAt]).toEqual([1, { x: 0, y: 0.25 }]);
  });

  it('puts a held pin back when a second finger lands', () => {
    const stage = pinned().play(
      selectTool,
      'down 1 300 150',
      'move 1 200 100',
      'down 2 0 0',
      'up 1 200 100',
      'up 2 0 0',
    );
    expect(stage).toMatchObject({ edits: 0, draft: null });
  });

  it('pans without pausing, also from inside a box', () => {
    const stage = withDrawing({});
    stage.log = [];
    expect(stage.play(selectTool, 'down mouse 250 125', 'up mouse 280 135').log).toEqual([
      ['pan', { x: 250, y: 125 }, { x: 280, y: 135 }],
    ]);
  });

  it('moves a drawing whole, as far as the edge, then resizes it by a corner', () => {
    const stage = withDrawing({}).play(selectTool, ...drag(250, 100, 900, 150));
    expect(places(stage.markup.drawings[0])).toEqual([
      [0.75, 0.5],
      [1, 0.75],
    ]);
    stage.play(selectTool, ...drag(400, 200, 300, 250));
    expect(places(stage.markup.drawings[0])).toEqual([
      [1, 0.5],
      [0.5, 1],
    ]);
    expect(stage.play(selectTool, ...tap(110, 60)).selection).toBeNull();
  });

  it('keeps an image in proportion and on the picture, wherever its corner is dragged', () => {
    const anywhere = fc.integer({ min: -500, max: 1000 });
    const points = pastedCorners({ width: 100, height: 100 }, { width: 400, height: 200 });
    fc.assert(
      fc.property(anywhere, anywhere, (x, y) => {
        const stage = withDrawing({ type: 'image', points }).play(
          selectTool,
          ...tap(300, 150),
          ...drag(350, 200, x, y),
        );
        const [a, b] = stage.markup.drawings[0].points;
        expect(a).toMatchObject({ x: 0.375, y: 0.25 });
        expect((b.x - a.x) * 400).toBeCloseTo((b.y - a.y) * 200);
        expect(b.y > a.y && b.y <= 1).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('Eraser', () => {
  it('removes all that a quick sweep crosses, as one edit', () => {
    const stage = aStage().play(
      penTool,
      ...drag(200, 60, 200, 240),
      ...drag(300, 60, 300, 240),
      ...drag(450, 60, 450, 240),
    );
    stage.play(eraserTool, ...drag(110, 150, 400, 150));
    expect([stage.edits, stage.markup.drawings.map(({ points }) => points[0].x)]).toEqual([4, [0.875]]);
  });

  it('spares an image under the lines, until a tap on it alone', () => {
    const stage = withDrawing({ type: 'image' }).play(penTool, ...tap(250, 125));
    stage.play(eraserTool, ...tap(250, 125), ...drag(210, 110, 290, 140));
    expect(stage.markup.drawings).toMatchObject([{ type: 'image' }]);
    expect(stage.play(eraserTool, ...tap(250, 125)).markup.drawings).toEqual([]);
  });
});

describe('Arc', () => {
  const plotted = () => aStage().play(arcTool, ...tap(200, 100), ...tap(230, 140), ...tap(231, 140));

  it('adds a point and a frame for each tap, and measures in the picture’s pixels', () => {
    const { markup, index } = plotted();
    expect([index, markup.arcs.length]).toEqual([3, 1]);
    expect(spacingsOf(markup.arcs[0], { width: 800, height: 400 }).map(({ pixels }) => +pixels.toFixed(6))).toEqual([
      100, 2,
    ]);
  });

  it('replaces the point of a frame that has one, but not because a tap outran its step', () => {
    const stage = plotted();
    Object.assign(stage, { index: 2, coming: 3 }).play(arcTool, ...tap(300, 150));
    Object.assign(stage, { index: 0, coming: null }).play(arcTool, ...tap(100, 50));
    expect(stage.markup.arcs[0].points).toMatchObject([
      { index: 0, x: 0 },
      { index: 1 },
      { index: 2 },
      { index: 3, x: 0.5 },
    ]);
  });

  it('moves a point without stepping, and tells Undo its frame', () => {
    const stage = plotted();
    const before = stage.markup;
    stage.play(arcTool, ...drag(200, 100, 100, 50));
    expect([stage.index, places(stage.markup.arcs[0])[0]]).toEqual([3, [0, 0]]);
    expect(frameOfMarkChange(stage.markup, before, 3)).toBe(0);
  });

  it('starts another arc when none is selected; the eraser takes points, and an arc with its last', () => {
    const stage = Object.assign(plotted(), { selection: null }).play(arcTool, ...tap(400, 200));
    expect(stage.markup.arcs).toHaveLength(2);
    stage.play(eraserTool, ...tap(200, 100), ...tap(400, 200));
    expect(stage.markup.arcs).toMatchObject([{ points: [{ index: 1 }, { index: 2 }] }]);
  });
});

describe('Laser', () => {
  it('neither pauses nor stores', () => {
    const stage = aStage().play(laserTool, ...drag(200, 100, 300, 150));
    expect([stage.edits, ...stage.log]).toEqual([
      0,
      ['shine', { x: 0.25, y: 0.25 }],
      ['shine', { x: 0.5, y: 0.5 }],
      ['shine', null],
    ]);
  });

  it('fades behind a spot that stays lit until it is let go', () => {
    const trail = new LaserTrail();
    const strengths = (now: number) => trail.glowAt(now).flatMap((sweep) => sweep.map(({ strength }) => strength));
    trail.shine({ x: 0, y: 0 }, 0);
    trail.shine({ x: 1, y: 1 }, 0);
    expect([strengths(400), strengths(5000)]).toEqual([[0.5, 1], [1]]);
    trail.shine(null, 6000);
    expect([strengths(6400), strengths(6800)]).toEqual([[0.5], []]);
  });
});

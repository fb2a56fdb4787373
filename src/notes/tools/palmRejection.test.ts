import fc from 'fast-check';
import { penTool } from './penTool';
import { aStage, drag, tap } from './testing/aStage';

const STROKE = ['down pen 200 100 0.3', 'move pen 250 120 0.6', 'move pen 300 100 0.9', 'up pen 300 100'];
const asked = ({ log }: ReturnType<typeof aStage>, name: string) =>
  log.filter(([what]) => what === name).map(([, value]) => value);

it('draws the same stroke wherever a resting palm lands, shifts and goes', () => {
  const [{ points }] = aStage().play(penTool, ...STROKE).markup.drawings;
  const moment = fc.integer({ min: 0, max: 3 });
  const manner = fc.record({
    fingers: fc.constantFrom('auto' as const, 'always' as const, 'never' as const),
    end: fc.constantFrom('up 1 404 203', 'cancel 1'),
  });
  fc.assert(
    fc.property(moment, moment, fc.integer({ min: 1, max: 4 }), manner, (a, b, c, { fingers, end }) => {
      const [lands, shifts] = [Math.min(a, b), Math.max(a, b)];
      const script = [0, 1, 2, 3, 4].flatMap((i) => [
        ...(i === lands ? ['down 1 400 200'] : []),
        ...(i === shifts ? ['move 1 404 203'] : []),
        ...(i === Math.max(shifts, c) ? [end] : []),
        ...STROKE.slice(i, i + 1),
      ]);
      const stage = Object.assign(aStage(), { fingers }).play(penTool, ...script);
      expect(stage.markup.drawings.map((drawing) => drawing.points)).toEqual([points]);
      expect([stage.draft, asked(stage, 'pinch'), asked(stage, 'tap')]).toEqual([null, [], []]);
    }),
    { seed: 1 },
  );
});

it('lets a finger draw until a pen is seen, and then only pan; the setting overrides both', () => {
  const script = [...drag(200, 100, 300, 100, '1'), ...STROKE, ...drag(200, 100, 300, 100, '1')];
  const outcomes = (['auto', 'always', 'never'] as const).map((fingers) => {
    const stage = Object.assign(aStage(), { fingers }).play(penTool, ...script);
    return [stage.edits, asked(stage, 'pinch').length];
  });
  expect(outcomes).toEqual([
    [2, 1],
    [3, 0],
    [1, 2],
  ]);
});

it('ignores a palm that stays between strokes, and a broad touch', () => {
  const stage = aStage().play(
    penTool,
    ...tap(400, 200, 'palm'),
    'down 1 400 200',
    ...STROKE,
    'move 1 300 200',
    'up 1 300 200',
  );
  expect([stage.edits, asked(stage, 'pinch')]).toEqual([1, []]);
});

it('keeps a stroke whose pen is cancelled, or whose finger is joined late', () => {
  const late = ['down 1 200 100', 'move 1 300 100', 'wait 500', 'down 2 400 200', 'up 1 300 100', 'up 2 400 200'];
  expect(aStage().play(penTool, ...late, ...STROKE.slice(0, 3), 'cancel pen').edits).toBe(2);
});

it('pinches with two fingers, pans with the one that stays, and leaves no mark', () => {
  const stage = aStage().play(
    penTool,
    'down 7 200 100',
    'down 3 220 100',
    'move 3 240 100',
    'up 7 200 100',
    'move 3 250 100',
    'up 3 250 100',
  );
  expect(asked(stage, 'pinch')).toEqual([
    { from: { x: 210, y: 100 }, to: { x: 220, y: 100 }, factor: 2 },
    { from: { x: 240, y: 100 }, to: { x: 250, y: 100 }, factor: 1 },
  ]);
  expect([stage.edits, stage.draft, asked(stage, 'tap')]).toEqual([0, null, []]);
});

it('reports a quick tap of two fingers, and not a slow, cancelled or interrupted one', () => {
  const taps = (...between: string[]) => {
    const stage = aStage().play(
      penTool,
      'down 1 200 100',
      'down 2 260 100',
      ...between,
      'up 1 200 100',
      'up 2 260 100',
    );
    return [asked(stage, 'tap'), asked(stage, 'pinch')];
  };
  expect(taps('move 2 263 101')).toEqual([[2], []]);
  for (const between of [['wait 600'], ['cancel 1'], STROKE]) expect(taps(...between)).toEqual([[], []]);
});

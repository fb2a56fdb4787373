import { rejectPalms } from '@/notes/tools/palmRejection';
import { findPen } from './penFinder';

const PALM = { x: 300, y: 300 };
const HEEL = { x: 340, y: 320 };
const at = (x) => ({ x, y: 0 });

/** Fingers draw, so a palm that is not found out leaves a mark. */
function aStage() {
  const stage = { marks: [], listening: false };
  const sink = rejectPalms({
    fingersDraw: () => true,
    onPen() {},
    pinch() {},
    tap() {},
    press(start) {
      const points = [start];
      const text = () => points.map(({ x, pressure }) => (pressure ? `${x}@${pressure}` : x)).join(' ');
      return {
        marks: true,
        move: (point) => points.push(point),
        release: () => stage.marks.push(`${start.kind ?? 'finger'} ${text()}`),
        cancel() {},
      };
    },
  });
  return { stage, ...findPen(sink, Date.now, (listening) => (stage.listening = listening)) };
}

test('a first touch is taken for the pen, and the palm that follows for a palm', () => {
  const { stage, first, late } = aStage();
  first.down(0, at(1));
  first.began('pen');
  first.down(1, PALM);
  late.down(1, PALM);
  late.began();
  first.pressed(0.7);
  first.move(0, at(2));
  first.up(0, at(2));
  first.pressed(0.1);
  for (const recogniser of [late, first]) recogniser.move(1, HEEL);
  for (const recogniser of [late, first]) recogniser.up(1, HEEL);
  expect(stage).toEqual({ marks: ['pen 1 2@0.7'], listening: false });
});

test.each(['first', 'late'])('Android: a pen beside a palm is found when the %s recogniser hears first', (order) => {
  const { stage, first, late } = aStage();
  first.down(0, PALM);
  first.began();
  expect(stage.listening).toBe(true);
  if (order === 'first') first.down(1, at(1));
  late.down(1, at(1));
  late.pressed(0.4);
  late.began();
  if (order === 'late') first.down(1, at(1));
  expect(stage.listening).toBe(true);
  late.pressed(0.6);
  for (const recogniser of [first, late]) recogniser.move(1, at(2));
  for (const recogniser of [first, late]) recogniser.up(1, at(2));
  // A stale reading makes no pen of the next finger.
  late.pressed(0.6);
  first.up(0, PALM);
  first.down(0, at(7));
  late.pressed(0.6);
  first.up(0, at(7));
  expect(stage.marks).toEqual(['pen 1@0.4 2@0.6', 'finger 7']);
});

test('iOS: a touch that the palm’s recogniser never sees is the pen, with or without pressure', () => {
  const { stage, first, late } = aStage();
  first.down(0, PALM);
  late.down(0, at(1));
  late.began();
  // The palm's recogniser may be the one that reads the pen.
  first.pressed(0.5);
  first.move(0, HEEL);
  late.move(0, at(2));
  late.up(0, at(2));
  late.down(0, at(5));
  late.up(0, at(5));
  first.up(0, HEEL);
  expect(stage).toEqual({ marks: ['pen 1@0.5 2@0.5', 'pen 5'], listening: false });
});

test('iOS: the pen is known again beside a palm that landed during its last stroke', () => {
  const { stage, first, late } = aStage();
  first.down(0, at(1));
  first.began('pen');
  late.down(0, PALM);
  late.began();
  first.up(0, at(1));
  late.move(0, HEEL);
  first.down(0, at(5));
  first.began();
  first.move(0, at(6));
  first.up(0, at(6));
  late.up(0, HEEL);
  expect(stage.marks).toEqual(['pen 1', 'pen 5 6']);
});

test('the late recogniser starts afresh when more of the hand lands', () => {
  const { stage, first, late } = aStage();
  first.down(0, PALM);
  late.down(0, HEEL);
  late.began();
  first.down(1, HEEL);
  expect(stage.listening).toBe(false);
  late.move(0, HEEL);
  late.cancel(0);
  expect(stage.listening).toBe(true);
  late.down(0, at(1));
  late.up(0, at(1));
  expect(stage.marks).toEqual(['pen 1']);
});

test('iPad: a pen that the pans take for a finger is found by its force, and a palm never is', () => {
  const { stage, first, late, forced } = aStage();
  // The pans are reading a palm that rests outside the stage.
  first.down(0, at(1));
  first.began();
  forced(at(2), 0.3);
  first.move(0, at(2));
  forced(at(90), 0.6);
  first.move(0, at(90));
  first.up(0, at(90));
  // Force comes by another channel than touches, and so may be early or late.
  first.down(0, PALM);
  forced(at(90), 0.1);
  forced(at(5), 0.2);
  late.down(0, at(5));
  forced(at(6), 0.4);
  late.move(0, at(6));
  late.up(0, at(6));
  first.up(0, PALM);
  expect(stage.marks).toEqual(['pen 1@0.3 2@0.3 90@0.6', 'pen 5@0.4 6@0.4']);
});

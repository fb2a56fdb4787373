import { newArc } from '@/notes/arcs';
import { newDrawing } from '@/notes/drawings';
import type { PicturePoint } from '@/notes/geometry';
import { newNote, newReply } from '@/notes/noteRules';
import {
  LABEL_COLORS,
  type Author,
  type Drawing,
  type Label,
  type Markup,
  type MarkupRecord,
  type Note,
} from '@/notes/records';
import type { FrameIndex } from '@/time/frames';
import places from '../../../assets/sample/places.json';

/** Where version 2's ball pops ahead. The sample opens here. */
export const POP_INDEX = 35;
const LEAP = { first: 28, last: 40 };
const [RED, YELLOW, GREEN, BLUE, PURPLE] = [0, 1, 2, 3, 4] as const;
const LINE_WIDTH = 0.0035;

/** Collects one version's records, numbering the pins as they come. */
class Marker {
  readonly records: MarkupRecord[] = [];
  private readonly notes: Note[] = [];

  constructor(
    private readonly markup: Markup,
    private readonly author: Author,
    private readonly path: readonly number[][],
  ) {}

  /** The ball's centre, or a point beside it. */
  ball(index: FrameIndex, right = 0, down = 0): PicturePoint {
    const [x, y] = this.path[index];
    return { x: x + right, y: y + down };
  }

  note(index: FrameIndex, label: Label, text: string, pinAt: PicturePoint, changes?: Partial<Note>): Note {
    const draft = { index, label, text, pinAt };
    const note = { ...newNote({ ...this.markup, notes: this.notes }, this.author, draft), ...changes };
    this.notes.push(note);
    this.records.push(note);
    return note;
  }

  draw(note: Note, type: Drawing['type'], points: PicturePoint[]): void {
    const draft = { type, note, index: note.index, color: LABEL_COLORS[note.label], width: LINE_WIDTH };
    const drawing = newDrawing(this.markup, this.author, draft);
    this.records.push({ ...drawing, points: points.map((point) => ({ ...point, p: 0.5 })) });
  }
}

export function firstVersionMarks(markup: Markup, author: Author): MarkupRecord[] {
  const marker = new Marker(markup, author, places.v1);
  marker.note(26, YELLOW, 'Crouch before the leap.', marker.ball(26, 0.05, -0.1));
  marker.note(LEAP.last, RED, 'No weight on landing. Add squash.', marker.ball(LEAP.last, -0.06, -0.08));
  marker.note(90, PURPLE, 'The sun pulls the eye from the ball.', { x: 0.74, y: 0.52 });
  return marker.records;
}

export function secondVersionMarks(markup: Markup, author: Author): MarkupRecord[] {
  const marker = new Marker(markup, author, places.v2);
  const resolved = { status: 'resolved', resolvedAt: author.now() } as const;
  marker.note(12, GREEN, 'Keep these two hops the same height.', marker.ball(12, 0.05, -0.1), resolved);

  const beside = marker.ball(POP_INDEX, 0.17, -0.12);
  const pop = marker.note(POP_INDEX, RED, 'Spacing jumps here. Ease out of the top over two more frames.', beside);
  marker.draw(pop, 'arrow', [beside, marker.ball(POP_INDEX, 0.05, -0.04)]);

  const { x } = marker.ball(POP_INDEX);
  const corner = { x: x + 0.06, y: places.ground - 0.04 };
  const shadow = marker.note(POP_INDEX, BLUE, 'Shadow should soften while the ball is this high.', corner);
  marker.draw(shadow, 'box', [corner, { x: x - 0.06, y: places.ground + 0.04 }]);

  marker.note(53, YELLOW, 'Let the last bounces die away sooner.', marker.ball(53, -0.06, -0.1), { lastIndex: 66 });

  const leap = Array.from({ length: LEAP.last - LEAP.first + 1 }, (_, i) => LEAP.first + i);
  return [
    ...marker.records,
    newReply(pop, author, 'Turn on onion skin to see it.'),
    {
      ...newArc(markup, author, LABEL_COLORS[YELLOW]),
      points: leap.map((index) => ({ ...marker.ball(index), index })),
    },
  ];
}

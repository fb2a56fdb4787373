import { distance } from '@/notes/frameRect';
import type { ScreenPoint } from '@/notes/geometry';
import type { Contact, PointerSink } from '@/notes/tools/pointers';

type PenKind = 'pen' | 'mouse';

/** What one gesture recogniser reports. Its touches have ids but no type, and a pen's pressure has no id. */
export interface Recogniser extends PointerSink {
  /** Its first touch has landed, and may be known for a pen or a mouse. */
  began(kind?: PenKind): void;
  /** Its latest reading of a pen. It is repeated after the pen has lifted. */
  pressed(pressure: number): void;
}

interface Touch {
  id: number;
  start: ScreenPoint;
}

interface LateTouch extends Touch {
  /** It landed while the pen was down, so it is the hand. */
  besidePen: boolean;
  /** The first recogniser has it too. */
  shared: boolean;
}

/** Added to the late recogniser's ids, which iOS counts from 0 again. */
const LATE_IDS = 100;

/** In points: how far a pen may have come by its first reading of force. A palm lies farther from its tip. */
const FIRST_MOVE = 30;

const samePlace = (a: ScreenPoint, b: ScreenPoint): boolean => Math.abs(a.x - b.x) + Math.abs(a.y - b.y) < 1;

/**
 * Each touch starts as a finger, and starts again as the pen as soon as there is evidence.
 *
 * One recogniser is not enough when a palm is down: Android reads the pen from its first touch alone, and iOS hides from
 * it every touch of another type than its first. So a late one listens from the moment that the first is busy. On Android
 * the pen is then its first touch. On iOS, a touch that only one of them sees is of the type that the other is not holding.
 * `forced` takes an iPad's reading of its pen, which is known by its place.
 */
export function findPen(
  to: PointerSink,
  now: () => number,
  setLateListening: (listening: boolean) => void,
): { first: Recogniser; late: Recogniser; forced(at: ScreenPoint, pressure: number): void } {
  const firsts = new Map<number, Touch>();
  const lates = new Map<number, LateTouch>();
  let newest: Touch | null = null;
  let pen: { id: number; kind: PenKind } | null = null;
  let pressure: number | undefined;

  const lateOnes = (): LateTouch[] => [...lates.values()];
  const hiddenPen = (): Touch | undefined => lateOnes().find(({ besidePen, shared }) => !besidePen && !shared);

  function contact(id: number, { x, y }: ScreenPoint): Contact {
    return { x, y, time: now(), ...(pen?.id === id && { kind: pen.kind, pressure }) };
  }

  function promote(touch: Touch | null | undefined, kind: PenKind = 'pen'): void {
    if (pen || !touch) return;
    pen = { id: touch.id, kind };
    to.cancel(pen.id);
    to.down(pen.id, contact(pen.id, touch.start));
  }

  /** A second finger would blind the late recogniser too. Stopping it cancels its touches, and it then starts afresh. */
  function steerLate(): void {
    const blinded = !pen && lateOnes().some(({ shared }) => shared);
    setLateListening(firsts.size + lates.size > 0 && !blinded);
  }

  function forget(id: number): void {
    firsts.delete(id);
    lates.delete(id);
    // What landed while the pen was down is the hand that holds it.
    if (pen?.id === id || newest?.id === id) newest = null;
    if (pen?.id === id) [pen, pressure] = [null, undefined];
    steerLate();
  }

  function pressureReader(): Recogniser['pressed'] {
    let last: number | undefined;
    return (latest) => {
      if (latest === last || !(latest > 0)) return;
      last = latest;
      const touch = pen ? null : (hiddenPen() ?? newest);
      if (pen || touch) pressure = latest;
      promote(touch);
    };
  }

  /** By a touch's second event, both recognisers have reported its landing if they are going to. */
  function recognise(id: number): void {
    if (pen) return;
    if (lates.has(id)) return hiddenPen()?.id === id ? promote(lates.get(id)) : undefined;
    const touch = newest;
    const hiddenFromLate = touch?.id === id && !lateOnes().some(({ start }) => samePlace(start, touch.start));
    if (hiddenFromLate && lateOnes().some(({ besidePen, shared }) => besidePen && !shared)) promote(touch);
  }

  /** Of the late recogniser's touches, only the pen is passed on. */
  function following(offset: number): Omit<PointerSink, 'down'> {
    const passes = (id: number): boolean => firsts.has(id) || pen?.id === id;
    return {
      move(own, at) {
        const id = own + offset;
        recognise(id);
        if (passes(id)) to.move(id, contact(id, at));
      },
      up(own, at) {
        const id = own + offset;
        recognise(id);
        if (passes(id)) to.up(id, contact(id, at));
        forget(id);
      },
      cancel(own) {
        const id = own + offset;
        if (passes(id)) to.cancel(id);
        forget(id);
      },
    };
  }

  function forced(at: ScreenPoint, force: number): void {
    const touch = [...firsts.values(), ...lates.values()].find(({ start }) => distance(start, at) < FIRST_MOVE);
    if (pen || touch) pressure = force;
    promote(touch);
  }

  return {
    forced,
    first: {
      ...following(0),
      down(id, start) {
        firsts.set(id, (newest = { id, start }));
        for (const touch of lates.values()) touch.shared ||= samePlace(touch.start, start);
        to.down(id, contact(id, start));
        steerLate();
      },
      began: (kind) => kind && promote(newest, kind),
      pressed: pressureReader(),
    },
    late: {
      ...following(LATE_IDS),
      down(own, start) {
        const shared = [...firsts.values()].some((touch) => samePlace(touch.start, start));
        lates.set(own + LATE_IDS, { id: own + LATE_IDS, start, besidePen: pen !== null, shared });
      },
      // The type that it names may be another touch's.
      began: steerLate,
      pressed: pressureReader(),
    },
  };
}

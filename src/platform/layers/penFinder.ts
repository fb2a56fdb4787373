import type { ScreenPoint } from '@/notes/geometry';
import type { Contact, PointerSink } from '@/notes/tools/pointers';

export interface PenFinder extends PointerSink {
  /** The gesture began with a pen or a mouse. */
  began(kind: 'pen' | 'mouse'): void;
  /** The gesture's latest reading of a pen. It is repeated after the pen has lifted. */
  pressed(pressure: number): void;
}

/**
 * On iOS and Android, touches come with ids but no type, and a pen's pressure comes with no id. So each touch starts as
 * a finger, and the newest one starts again as the pen as soon as a fresh pressure shows that a pen is down.
 */
export function findPen(to: PointerSink, now: () => number): PenFinder {
  let newest: { id: number; start: ScreenPoint } | null = null;
  let pen: { id: number; kind: 'pen' | 'mouse' } | null = null;
  let pressure: number | undefined;

  function contact(id: number, { x, y }: ScreenPoint): Contact {
    return { x, y, time: now(), ...(pen?.id === id && { kind: pen.kind, pressure }) };
  }

  function promote(kind: 'pen' | 'mouse'): void {
    if (pen || !newest) return;
    pen = { id: newest.id, kind };
    to.cancel(pen.id);
    to.down(pen.id, contact(pen.id, newest.start));
  }

  function forget(id: number): void {
    // What landed while the pen was down is the hand that holds it.
    if (pen?.id === id || newest?.id === id) newest = null;
    if (pen?.id === id) pen = null;
  }

  return {
    down(id, start) {
      newest = { id, start };
      to.down(id, contact(id, start));
    },
    move: (id, at) => to.move(id, contact(id, at)),
    up(id, at) {
      to.up(id, contact(id, at));
      forget(id);
    },
    cancel(id) {
      to.cancel(id);
      forget(id);
    },
    began(kind) {
      pressure = undefined;
      promote(kind);
    },
    pressed(latest) {
      if (latest === pressure || !(latest > 0)) return;
      pressure = latest;
      promote('pen');
    },
  };
}

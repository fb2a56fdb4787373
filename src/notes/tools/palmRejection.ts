import { distance } from '../frameRect';
import { grip, pinchBetween, type Contact, type Grip, type Pinch, type PointerSink, type Press } from './pointers';

export interface StageActions {
  /** Asked as each finger lands. */
  fingersDraw(): boolean;
  /** A pen has touched the stage, or hovers over it. */
  onPen(): void;
  press(at: Contact): Press;
  pinch(pinch: Pinch): void;
  /** Two or more fingers came down and went up together. */
  tap(fingers: number): void;
}

/** In points: how far fingers may wander before they move the picture. A resting hand wanders too. */
const REST_SLOP = 12;
/** In milliseconds. */
const LONGEST_TAP = 400;
/** In milliseconds. The fingers of a pinch land within this time of each other. */
const PINCH_DELAY = 250;

/** The fingers that are down, from the first one's landing to the last one's lifting. */
class Hand {
  readonly fingers = new Map<number, { start: Contact; at: Contact }>();
  private press: Press | null = null;
  private held: Grip | null = null;
  private wandered = false;
  private landed = 0;
  private spoilt = false;

  constructor(
    private readonly to: StageActions,
    private readonly since: number,
  ) {}

  down(id: number, at: Contact): void {
    // The rest of the hand, coming down beside a finger that is well into its stroke.
    if (this.press?.marks && this.wandered && (at.time ?? 0) - this.since > PINCH_DELAY) return;
    this.takePress()?.cancel();
    this.fingers.set(id, { start: at, at });
    this.held = this.grip();
    if (++this.landed === 1 && this.to.fingersDraw()) this.press = this.to.press(at);
  }

  move(id: number, at: Contact): void {
    const finger = this.fingers.get(id)!;
    finger.at = at;
    this.wandered ||= distance(finger.start, at) > REST_SLOP;
    if (this.press) return this.press.move(at);
    if (!this.wandered) return;
    const before = this.held!;
    this.held = this.grip();
    this.to.pinch(pinchBetween(before, this.held!));
  }

  up(id: number, at: Contact): void {
    this.lift(id);
    this.takePress()?.release(at);
    const quick = (at.time ?? 0) - this.since <= LONGEST_TAP;
    if (this.fingers.size === 0 && this.landed > 1 && quick && !this.wandered && !this.spoilt) this.to.tap(this.landed);
  }

  cancel(id: number): void {
    this.spoilt = true;
    this.lift(id);
    this.takePress()?.cancel();
  }

  private lift(id: number): void {
    this.fingers.delete(id);
    this.held = this.grip();
  }

  private grip(): Grip | null {
    return this.fingers.size > 0 ? grip([...this.fingers.values()].map(({ at }) => at)) : null;
  }

  private takePress(): Press | null {
    const { press } = this;
    this.press = null;
    return press;
  }
}

/**
 * A pen or a mouse always has the tool. Whatever touches the stage while it is down, or was there when it landed, is
 * taken for a palm, and does nothing until it lifts.
 */
export function rejectPalms(to: StageActions): PointerSink {
  let pen: { id: number; press: Press; at: Contact } | null = null;
  let hand: Hand | null = null;
  const handOf = (id: number): Hand | null => (hand?.fingers.has(id) ? hand : null);

  function takePen(): { press: Press; at: Contact } {
    const taken = pen!;
    pen = null;
    return taken;
  }

  return {
    down(id, at) {
      const { kind = 'touch', time = 0 } = at;
      if (pen || kind === 'palm') return;
      if (kind === 'touch') {
        if (!hand?.fingers.size) hand = new Hand(to, time);
        return hand.down(id, at);
      }
      for (const finger of [...(hand?.fingers.keys() ?? [])]) hand!.cancel(finger);
      if (kind === 'pen' || kind === 'eraser') to.onPen();
      pen = { id, at, press: to.press(at) };
    },
    move(id, at) {
      if (at.kind === 'pen') to.onPen();
      if (pen?.id === id) {
        pen.at = at;
        pen.press.move(at);
      } else if (at.kind === 'palm') handOf(id)?.cancel(id);
      else handOf(id)?.move(id, at);
    },
    up(id, at) {
      if (pen?.id === id) takePen().press.release(at);
      else handOf(id)?.up(id, at);
    },
    cancel(id) {
      if (pen?.id !== id) return handOf(id)?.cancel(id);
      // Some systems cancel every pointer when they reject a palm. The pen's work is kept.
      const { press, at } = takePen();
      if (press.marks) press.release(at);
      else press.cancel();
    },
  };
}

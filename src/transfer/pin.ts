import { Refusal } from './http/refusal';
import { WRONG_PIN_LIMIT } from './limits';

const PINS = 10_000;
/** The largest multiple of `PINS` in 16 bits. Drawing again above it keeps every PIN equally likely. */
const FAIR_RANGE = 60_000;

/** Four digits, other than `last`. `randomBytes` must be a secure source. */
export function newPin(randomBytes: (count: number) => Uint8Array, last: string | null): string {
  for (;;) {
    const [high, low] = randomBytes(2);
    const drawn = high * 256 + low;
    const pin = String(drawn % PINS).padStart(4, '0');
    if (drawn < FAIR_RANGE && pin !== last) return pin;
  }
}

/** Counts wrong PINs over all of a session's connections. A check never waits, so none can overtake another. */
export class PinGate {
  private wrong = 0;

  constructor(
    private readonly pin: string,
    private readonly onWrong: (count: number) => void,
  ) {}

  refuseIfLocked(): void {
    if (this.wrong >= WRONG_PIN_LIMIT)
      throw new Refusal(423, 'Locked after five wrong PINs. Start a new session in Frame Review.');
  }

  /** A request with no PIN at all is no guess, and is not counted. */
  check(offered: string | undefined): void {
    this.refuseIfLocked();
    if (offered === this.pin) return;
    if (offered === undefined) throw new Refusal(401, 'Send the PIN in the header X-Pin.');
    this.onWrong(++this.wrong);
    throw new Refusal(401, 'Wrong PIN.', { triesLeft: WRONG_PIN_LIMIT - this.wrong });
  }
}

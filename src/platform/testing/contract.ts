// A port's contract is written once, and run against the native adapters by phone/ports.test.ts and against the web's
// by e2e/ports.spec.ts. A browser page has no `expect`, so a clause returns what it saw, and the runner compares.
import type { LocalFile } from '../files/port';

/** What lies outside the app, as each runner provides it. */
export interface Outside {
  fixture(name: string): Promise<LocalFile>;
  /** Arranges for the user to choose these fixtures in the next picker. */
  willPick(names: string[]): Promise<void>;
  /** Runs `share`, and gives the name and text of the file that left the app. */
  sharedBy(share: () => Promise<void>): Promise<{ name: string; text: string }>;
  /** Sends text to a port on loopback, and gives all that comes back. */
  exchange(port: number, text: string): Promise<string>;
}

export type Clause = [title: string, observe: (outside: Outside) => Promise<unknown>, expected: unknown];

export const outcomeOf = (work: Promise<unknown>) =>
  work.then(
    () => 'resolved',
    () => 'rejected',
  );

export const never = new AbortController().signal;
export const bytesOf = (file: LocalFile) => file.read(0, file.size);

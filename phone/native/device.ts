// What outlives the app's process, and what the stand-ins share.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

export const device = {
  os: 'ios',
  /** Counts the app's processes. */
  process: 0,
  atExit: [] as (() => void)[],
  /** The app's container. Its name needs escaping in a URI. */
  sandbox: '',
  screen: { width: 1194, height: 834 },
  freeBytes: 50e9,
  /** The paths of the files that other apps lend on Android, by their content:// addresses. */
  lent: new Map<string, string>(),
  /** Warnings, errors, and misuse of native code. Any of them fails the test. */
  complaints: [] as string[],
};

let containers = 0;

export function newSandbox() {
  device.sandbox = join(machine.folder, `App Data ${++containers}`);
  for (const name of ['Documents', 'Caches', 'tmp']) mkdirSync(join(device.sandbox, name), { recursive: true });
}

export const inSandbox = (...parts: string[]) => join(device.sandbox, ...parts);
export const uriOf = (path: string) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export function pathOf(uri: string) {
  if (device.lent.has(uri)) return device.lent.get(uri);
  if (device.os === 'android' && /[[\]|^]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  if (!uri.startsWith('file:///')) throw new Error(`Not a file URI: ${uri}`);
  return decodeURIComponent(uri.slice('file://'.length)).replace(/\/$/, '');
}

/** For what would crash or hang a device, where the app could not catch it. */
export function complain(text: string) {
  device.complaints.push(new Error(text).stack);
}

/** Runs work as a native thread does: in a later turn, and only while the process that asked still lives. */
export async function later<T>(work: () => T | Promise<T>): Promise<T> {
  const asker = device.process;
  const whileAlive = () => (device.process === asker ? undefined : new Promise(() => {}));
  await setImmediate();
  await whileAlive();
  try {
    return await work();
  } catch (error) {
    // Node's own errors belong to another realm, where `instanceof Error` fails.
    throw error instanceof Error ? error : new Error(error.message);
  } finally {
    await whileAlive();
  }
}

export const codedError = (code: string, message: string) => Object.assign(new Error(message), { code });

/** Bytes as they reach JavaScript: a copy, in an ArrayBuffer of its own. */
export function toJs(bytes: Uint8Array) {
  const copy = new Uint8Array(new ArrayBuffer(bytes.length));
  copy.set(bytes);
  return copy;
}

/** An Expo module, which also emits events. */
export const expoModule = (members: object) =>
  Object.defineProperties(new expo.NativeModule(), Object.getOwnPropertyDescriptors(members));

export class SharedObject extends expo.SharedObject {
  released = false;

  release() {
    this.released = true;
  }

  use() {
    if (this.released) throw new Error('Cannot use shared object that was already released');
    return this;
  }
}

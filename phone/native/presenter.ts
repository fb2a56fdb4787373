// UIKit shows one view controller over another, in a single line. Android's dialogs and activities have no such rule.
import { complain, device, later } from './device';

const line: object[] = [];

export const forgetPresented = () => void line.splice(0);

export const systemSheet = () => line.find(({ system }) => system)?.system;

/** React Native presents a modal from the controller that holds it, which is refused if that one presents already. */
export function present(modal: object, from: object | undefined): boolean {
  if (device.os === 'ios' && line.at(-1) !== from) return false;
  line.push(modal);
  return true;
}

export function dismiss(modal: object) {
  const position = line.indexOf(modal);
  if (position < 0) return;
  // The message goes to whatever the modal presents, and the modal itself stays for ever.
  if (device.os === 'ios' && line[position + 1]?.system)
    complain(`A sheet closed beneath the ${line[position + 1].system}, which freezes the app on iOS.`);
  line.splice(position, 1);
}

/** A picker, the share sheet or the store's dialog, over whatever is on top, for as long as the user takes. */
export async function withSystemSheet<T>(name: string, answer: () => T | Promise<T>): Promise<T> {
  const sheet = { system: name };
  line.push(sheet);
  try {
    return await later(answer);
  } finally {
    dismiss(sheet);
  }
}

// What the system tells an app: its state, memory warnings, opened files and the back button.
import { EventEmitter } from 'node:events';
import { copyFileSync, mkdirSync } from 'node:fs';
import { basename } from 'node:path';
import { device, inSandbox, uriOf } from './device';

const events = new EventEmitter().setMaxListeners(0);
let launchUrl: string | null = null;

function addEventListener(name, listener) {
  events.on(name, listener);
  return { remove: () => events.off(name, listener) };
}

export function installLifecycle() {
  const { AppState, BackHandler, Linking } = require('react-native');
  const url = launchUrl;
  launchUrl = null;
  events.removeAllListeners();
  Object.assign(AppState, { currentState: 'active', addEventListener });
  Object.assign(Linking, { getInitialURL: async () => url, addEventListener });
  Object.assign(BackHandler, { addEventListener });
}

export function moveAppTo(state: 'active' | 'background') {
  require('react-native').AppState.currentState = state;
  events.emit('change', state);
}

export const warnOfMemory = () => events.emit('memoryWarning');

/** The newest listener goes first. Tells whether the app took the press. */
export const pressBack = () =>
  events
    .listeners('hardwareBackPress')
    .reverse()
    .some((listener) => listener());

/** iOS puts a copy in the app's Inbox. Android lends the file, under an address that does not name it. */
function handOver(path: string) {
  if (device.os === 'android') {
    const url = `content://com.example.mail/attachments/${device.lent.size}`;
    device.lent.set(url, path);
    return url;
  }
  mkdirSync(inSandbox('Documents/Inbox'), { recursive: true });
  copyFileSync(path, inSandbox('Documents/Inbox', basename(path)));
  return uriOf(inSandbox('Documents/Inbox', basename(path)));
}

export const openLink = (url: string) => events.emit('url', { url });
export const openWithApp = (path: string) => openLink(handOver(path));
export const openAtNextLaunch = (path: string) => void (launchUrl = handOver(path));

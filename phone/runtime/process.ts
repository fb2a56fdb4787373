// The app's process: a fresh set of JavaScript modules over the same device.
import { assetModules } from '../native/assets';
import { audioModules } from '../native/audio';
import { device } from '../native/device';
import { fileSystem } from '../native/fileSystem';
import { gestureModules } from '../native/gestures';
import { imageManipulator } from '../native/imageManipulator';
import { installLifecycle } from '../native/lifecycle';
import { pickerModules } from '../native/pickers';
import { skiaModules } from '../native/skia';
import { socketModules } from '../native/sockets';
import { sqlite } from '../native/sqlite';
import { storeModules } from '../native/store';
import { systemModules } from '../native/system';
import { video } from '../native/video';
import { installViews } from '../native/views';
import { whisperModules } from '../native/whisper';
import { installPhoneGlobals, installTimers } from './globals';

/** As when the system kills the app: nothing is told, and no timer or native call ever answers. */
export function endProcess() {
  device.process++;
  for (const end of device.atExit.splice(0)) end();
}

export function startProcess() {
  endProcess();
  jest.resetModules();
  // Libraries leave marks on the global object, by which they tell that they have been loaded.
  for (const key of Reflect.ownKeys(globalThis)) if (/mediabunny|\$ark/.test(String(key))) delete globalThis[key];
  device.os = require('react-native/Libraries/Utilities/Platform').default.OS;
  expect(device.os).toBe(wantedPlatform);
  device.atExit.push(installTimers());
  const makers = [assetModules, audioModules, fileSystem, gestureModules, imageManipulator, pickerModules];
  makers.push(skiaModules, socketModules, sqlite, storeModules, systemModules, video, whisperModules);
  const modules = Object.assign({}, ...makers.map((make) => make()));

  // The preset defines its own by getters, which assignment cannot replace.
  const turboModules = require('react-native/Libraries/BatchedBridge/NativeModules').default;
  Object.defineProperties(turboModules, Object.getOwnPropertyDescriptors(modules));
  // Unlike jest-expo's, these never answer with a module whose functions do nothing.
  const core = require('expo-modules-core');
  core.requireOptionalNativeModule = (name) => modules[name] ?? globalThis.expo.modules[name] ?? null;
  core.requireNativeModule = (name) => {
    const module = core.requireOptionalNativeModule(name);
    if (!module) throw new Error(`Cannot find native module '${name}'. Does it need a stand-in in phone/native?`);
    return module;
  };
  installPhoneGlobals();
  installViews();
  installLifecycle();
}

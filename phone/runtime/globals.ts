// Leaves the app with the globals of Hermes, React Native and Expo, and no others.
import { performance } from 'node:perf_hooks';
import * as timers from 'node:timers';
import { runInNewContext } from 'node:vm';

const NOT_IN_HERMES = ['WebAssembly', 'SharedArrayBuffer', 'Atomics'];
const IN_HERMES = ['atob', 'btoa', 'TextEncoder', 'TextDecoder', 'queueMicrotask'];
const IN_HERMES_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
const IN_REACT_NATIVE = ['global', 'process'];
const FRAME_MS = 16;

const namesIn = Object.getOwnPropertyNames;

export function removeNodeGlobals() {
  const language = runInNewContext('Object.getOwnPropertyNames(globalThis)').filter((n) => !NOT_IN_HERMES.includes(n));
  const kept = [...language, ...IN_HERMES, ...IN_REACT_NATIVE];
  for (const name of machine.nodeGlobals) if (!kept.includes(name)) delete globalThis[name];
  for (const name of namesIn(Intl)) if (!IN_HERMES_INTL.includes(name)) delete Intl[name];
  // Libraries tell Node by these.
  for (const name of ['versions', 'release', 'nextTick', Symbol.toStringTag])
    Object.defineProperty(process, name, { value: undefined });
}

/** Timers are numbers, as on a phone. Returns the function that stops them for good. */
export function installTimers() {
  const running = new Map<number, () => void>();
  let lastId = 0;
  let alive = true;
  const starter =
    (start, stop, repeats = false) =>
    (callback, ...rest) => {
      const id = ++lastId;
      const run = (...args) => {
        if (!repeats) running.delete(id);
        callback(...args);
      };
      const timer = alive && start(run, ...rest);
      running.set(id, () => stop(timer));
      return id;
    };
  const clear = (id) => {
    running.get(id)?.();
    running.delete(id);
  };
  const setTimeout = starter(timers.setTimeout, timers.clearTimeout);
  Object.assign(globalThis, {
    setTimeout,
    setInterval: starter(timers.setInterval, timers.clearInterval, true),
    setImmediate: starter(timers.setImmediate, timers.clearImmediate),
    requestAnimationFrame: (draw) => setTimeout(() => draw(performance.now()), FRAME_MS),
    requestIdleCallback: (work) => setTimeout(() => work({ didTimeout: false, timeRemaining: () => FRAME_MS })),
    clearTimeout: clear,
    clearInterval: clear,
    clearImmediate: clear,
    cancelAnimationFrame: clear,
    cancelIdleCallback: clear,
    performance: { now: () => performance.now() },
  });
  return () => {
    alive = false;
    [...running.keys()].forEach(clear);
  };
}

/** Runs React Native's and Expo's own polyfills, as a bundle does before its entry. */
export function installPhoneGlobals() {
  globalThis.self = globalThis;
  const { polyfillGlobal } = require('react-native/Libraries/Utilities/PolyfillFunctions');
  for (const name of ['Event', 'EventTarget', 'CustomEvent'])
    polyfillGlobal(name, () => require(`react-native/src/private/webapis/dom/events/${name}`).default);
  require('react-native/Libraries/Core/setUpXHR');
  require('react-native/Libraries/Core/setUpNavigator');
  require('expo/virtual/streams');
  require('expo/build/winter');
}

// What React Native's C++ side installs. The command line's own setTimeout ignores delays, so it only pumps this queue.
const nextTurn = setTimeout;
const timers = new Map();
let lastId = 0;
let pumping = false;
/** Nothing outside can happen while the program waits, so waits are skipped. */
let skippedMs = 0;
const now = () => Date.now() + skippedMs;

function pump() {
  pumping = timers.size > 0;
  if (!pumping) return;
  const timer = [...timers.values()].reduce((first, other) => (other.due < first.due ? other : first));
  timers.delete(timer.id);
  skippedMs += Math.max(0, timer.due - now());
  nextTurn(pump);
  timer.run();
}

const log = (...parts) => print(...parts);

Object.assign(globalThis, {
  setTimeout(callback, ms = 0, ...args) {
    const id = ++lastId;
    timers.set(id, { id, due: now() + ms, run: () => callback(...args) });
    if (!pumping) nextTurn(pump);
    pumping = true;
    return id;
  },
  clearTimeout: (id) => void timers.delete(id),
  queueMicrotask: (callback) => HermesInternal.enqueueJob(callback),
  setImmediate: (callback) => queueMicrotask(callback),
  performance: { now },
  console: { log, info: log, warn: log, error: log },
  RN$Bridgeless: true,
  nativeModuleProxy: {},
});

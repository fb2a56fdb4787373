// Built-ins that Hermes gained between 0.12 and the app's version.
const method = (owner, name, value) =>
  Object.defineProperty(owner, name, { value, writable: true, configurable: true });

for (const owner of [Array.prototype, String.prototype, Object.getPrototypeOf(Uint8Array.prototype)]) {
  method(owner, 'at', function (position) {
    return this[position < 0 ? this.length + position : position];
  });
}

method(Promise, 'allSettled', (promises) =>
  Promise.all(
    Array.from(promises, (promise) =>
      Promise.resolve(promise).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason }),
      ),
    ),
  ),
);

// An engine is free never to collect.
globalThis.WeakRef = class {
  constructor(target) {
    this.deref = () => target;
  }
};
globalThis.FinalizationRegistry = class {
  register() {}
  unregister() {}
};

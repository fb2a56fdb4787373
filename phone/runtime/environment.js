// The app's world is the test's sandbox, which loses Node's globals. What stands in for native code loads out here.
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

let canvasKit;

async function launchBrowser() {
  const { installedBrowser } = await import('../../scripts/browser.mjs');
  return require('playwright-core').chromium.launch({ executablePath: installedBrowser() });
}

module.exports = class PhoneEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.folder = mkdtempSync(join(tmpdir(), 'frame-review-phone-'));
    this.global.machine = {
      require,
      fetch,
      folder: this.folder,
      nodeGlobals: Object.getOwnPropertyNames(globalThis),
      CanvasKit: await (canvasKit ??= require('canvaskit-wasm/bin/full/canvaskit')()),
      browser: () => (this.browser ??= launchBrowser()),
    };
  }

  async teardown() {
    await (await this.browser)?.close();
    rmSync(this.folder, { recursive: true, force: true, maxRetries: 3 });
    await super.teardown();
  }
};

// Makes sure that there is a browser to test in: an installed one, Debian's, or else Playwright's download.
// The transfer tests also use curl.
import { installedBrowser } from './browser.mjs';
import { installDebianPackage, needProgram } from './debian.mjs';
import { run } from './run.mjs';

if (!installedBrowser() && !installDebianPackage('chromium')) {
  run(process.execPath, ['node_modules/@playwright/test/cli.js', 'install', 'chromium']);
}
needProgram('curl');

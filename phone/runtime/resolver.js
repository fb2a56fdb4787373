// Picks a package's entry as Metro does. Jest reads only `main` and `exports`, and knows no `browser` field.
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const withoutUiThread = require('react-native-reanimated/jest/resolver');

const PACKAGES = join(__dirname, '../../node_modules');

function entryOf(name) {
  const manifest = join(PACKAGES, name, 'package.json');
  if (!/^(@[\w.-]+\/)?\w[\w.-]*$/.test(name) || !existsSync(manifest)) return name;
  const { exports, browser, 'react-native': native } = JSON.parse(readFileSync(manifest, 'utf8'));
  const entry = [native, browser].find((field) => typeof field === 'string');
  return entry && !exports && !/worklets|reanimated/.test(name) ? join(PACKAGES, name, entry) : name;
}

module.exports = (request, options) =>
  withoutUiThread(entryOf(request), { ...options, conditions: options.conditions?.filter((name) => name !== 'node') });

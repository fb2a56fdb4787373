import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { ROOT } from '../run.mjs';

/** @param {string[]} args */
function autolinking(...args) {
  const command = [join(ROOT, 'node_modules/expo/bin/autolinking'), ...args, '--json'];
  return JSON.parse(execFileSync(process.execPath, command, { cwd: ROOT, encoding: 'utf8', maxBuffer: 2 ** 26 }));
}

/**
 * The folder of each package whose native code a build links, by the package's name.
 * @param {'ios' | 'android'} platform
 * @returns {Map<string, string>}
 */
export function linkedPackages(platform) {
  const expoModules = autolinking('search', '--platform', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = autolinking('react-native-config', '--platform', platform);
  return new Map([
    ...Object.entries(expoModules).map(([name, { path }]) => [name, path]),
    ...Object.entries(dependencies).map(([name, { root }]) => [name, root]),
  ]);
}

// The scripts run before anything is installed, so this file imports Node's own modules alone.
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

/**
 * Runs a command in the project's folder, and tells whether it succeeded.
 * @param {string} command
 * @param {string[]} args
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 */
export function succeeds(command, args, options) {
  return spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', ...options }).status === 0;
}

/**
 * Like `succeeds`, but a failure ends this script too.
 * @param {Parameters<typeof succeeds>} call
 */
export function run(...call) {
  if (succeeds(...call)) return;
  console.error(`Failed: ${[call[0], ...call[1]].join(' ')}`);
  process.exit(1);
}

/**
 * Runs Expo's command line, without its account, version and telemetry requests.
 * @param {string[]} args
 */
export function expo(args, cwd = ROOT) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' };
  run(process.execPath, [join(ROOT, 'node_modules/expo/bin/cli'), ...args], { cwd, env });
}

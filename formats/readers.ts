import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** Made by scripts/testFormats.mjs. */
const PYTHON = join(__dirname, '../.cache/formats-python/bin/python');

/** An EDL states no rate, so it needs `fps`. */
export function readTimeline(path: string, fps?: number) {
  const args = [join(__dirname, 'read_timeline.py'), path, ...(fps ? [String(fps)] : [])];
  return JSON.parse(execFileSync(PYTHON, args, { encoding: 'utf8', env: { ...process.env, PYTHONUTF8: '1' } }));
}

/** Runs scripts in Blender's default scene, and returns that scene. */
export function runInBlender(...scripts: string[]) {
  const runs = [...scripts, join(__dirname, 'dump_scene.py')].flatMap((script) => ['--python', script]);
  // Without an exit code, a script that crashes passes.
  const args = ['--background', '--factory-startup', '--python-exit-code', '1', ...runs];
  return JSON.parse(/^SCENE (.*)$/m.exec(execFileSync('blender', args, { encoding: 'utf8' }))![1]);
}

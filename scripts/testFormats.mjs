// Installs the independent readers, then runs formats/ on the web build. Arguments go to Playwright.
import { spawnSync } from 'node:child_process';
import { installDebianPackage } from './debian.mjs';
import { run, succeeds } from './run.mjs';

const PYTHON_FOLDER = '.cache/formats-python';

/** @type {(command: string, ...args: string[]) => () => boolean} */
const runs =
  (command, ...args) =>
  () =>
    succeeds(command, args, { stdio: 'ignore' });

/** @type {(pattern: string) => () => boolean} */
const hasFont = (pattern) => () => !!spawnSync('fc-list', [pattern], { encoding: 'utf8' }).stdout;

/** Each of Debian's packages, with the check that makes it unnecessary. */
const NEEDS = {
  blender: runs('blender', '--version'),
  'poppler-utils': runs('pdftotext', '-v'),
  ffmpeg: runs('ffmpeg', '-version'),
  'python3-venv': runs('python3', '-c', 'import ensurepip'),
  fontconfig: runs('fc-list', '--version'),
  'fonts-noto-cjk': hasFont(':lang=ja'),
  'fonts-noto-core': () => hasFont(':lang=hi')() && hasFont(':lang=ar')(),
  'fonts-noto-color-emoji': hasFont(':color=true'),
};

for (const [name, isPresent] of Object.entries(NEEDS)) {
  if (isPresent() || installDebianPackage(name)) continue;
  console.error(`The format tests need what Debian calls ${name}. Install it, then run them again.`);
  process.exit(1);
}

const python = `${PYTHON_FOLDER}/bin/python`;
if (!runs(python, '-m', 'pip', '--version')()) run('python3', ['-m', 'venv', '--clear', PYTHON_FOLDER]);
run(python, ['-m', 'pip', 'install', '--quiet', '--disable-pip-version-check', '-r', 'formats/requirements.txt']);

run(process.execPath, [
  'node_modules/@playwright/test/cli.js',
  'test',
  '--config',
  'formats',
  ...process.argv.slice(2),
]);

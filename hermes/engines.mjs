// Bundles a file of this folder as a phone's bundle would resolve it, and runs it on Hermes or on Node.
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from '../scripts/run.mjs';

const CACHE = join(ROOT, '.cache/hermes');
const BINARIES = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};
const binary = BINARIES[`${process.platform} ${process.arch}`];

/** Null where it can. */
export const whyHermesCannotRun = binary
  ? null
  : `hermes-engine-cli has no binary for ${process.platform} on ${process.arch}, only for x64.`;

/** This Hermes is older than the app's, and needs classes, Unicode regexes and more spelt out. */
const LOWERING = {
  babelrc: false,
  configFile: false,
  compact: false,
  envName: 'production',
  presets: [
    ['expo/internal/babel-preset', { unstable_transformProfile: 'hermes-v0', worklets: false, reanimated: false }],
  ],
  caller: { name: 'metro', bundler: 'metro', platform: 'android', engine: 'hermes', supportsStaticESM: true },
};
const TOOLS = JSON.stringify(LOWERING) + readFileSync(join(ROOT, 'node_modules/expo/package.json'), 'utf8');

async function lowered(filename) {
  const source = readFileSync(filename, 'utf8');
  const kept = join(CACHE, 'lowered', createHash('sha1').update(TOOLS).update(filename).update(source).digest('hex'));
  if (!existsSync(kept)) writeFileSync(kept, (await transformAsync(source, { ...LOWERING, cwd: ROOT, filename })).code);
  return readFileSync(kept);
}

const ON_HERMES = {
  inject: ['hermes/runtime/index.js'],
  // Keeps esbuild's own helpers free of block scope, which this Hermes parses and then ignores.
  supported: { 'const-and-let': false, 'dynamic-import': false },
  target: 'es2020',
  plugins: [
    {
      name: 'lower',
      setup: ({ onLoad }) =>
        onLoad({ filter: /\.[cm]?[jt]s$/ }, async ({ path }) => ({ contents: await lowered(path) })),
    },
  ],
};

async function bundle(entry, engine, options) {
  const outfile = join(CACHE, `${entry}.${engine}.cjs`);
  mkdirSync(join(CACHE, 'lowered'), { recursive: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: [`hermes/${entry}.ts`],
    outfile,
    bundle: true,
    format: 'iife',
    platform: 'browser',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    resolveExtensions: ['.android.js', '.native.ts', '.native.js', '.ts', '.js', '.json'],
    // Metro runs every module that is imported, so unused code can crash a phone at start-up too.
    treeShaking: false,
    ignoreAnnotations: true,
    alias: { '@shopify/react-native-skia': './hermes/standIns/skia.ts' },
    loader: Object.fromEntries(['.mp4', '.mov', '.mkv', '.webm'].map((ending) => [ending, 'base64'])),
    define: { __DEV__: 'false', global: 'globalThis', 'process.env.NODE_ENV': '"production"' },
    logLevel: 'error',
    ...options,
  });
  return outfile;
}

/** The program's last line is its answer, in JSON. */
async function answerOf(command, args) {
  const { stdout } = await promisify(execFile)(command, args, { maxBuffer: 2 ** 26, timeout: 300_000 });
  const lines = stdout.trimEnd().split('\n');
  if (!lines.at(-1).startsWith('{')) throw new Error(`${command} ended without an answer:\n${stdout}`);
  for (const line of lines.slice(0, -1)) console.log(line);
  return JSON.parse(lines.at(-1));
}

export async function runOnHermes(entry) {
  const flags = ['-O', '-w', '-Xmicrotask-queue', '-gc-max-heap=2G'];
  const program = await bundle(entry, 'hermes', ON_HERMES);
  return answerOf(join(ROOT, 'node_modules/hermes-engine-cli', binary), [...flags, program]);
}

export async function runOnNode(entry) {
  return answerOf(process.execPath, [await bundle(entry, 'node', { target: 'node20' })]);
}

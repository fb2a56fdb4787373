// Bundles the page that Wi-Fi transfer serves into one string.
import { buildSync } from 'esbuild';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../run.mjs';

const source = (name) => join(ROOT, 'src/transfer/page', name);
const [script] = buildSync({ entryPoints: [source('main.ts')], bundle: true, minify: true, write: false }).outputFiles;
const page = readFileSync(source('page.html'), 'utf8').replace(
  '<script></script>',
  () => `<script>${script.text}</script>`,
);
writeFileSync(join(ROOT, 'assets/generated/transferPage.json'), JSON.stringify(page));

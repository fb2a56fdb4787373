// Bundles the script and the style sheet that every HTML report carries.
import { buildSync } from 'esbuild';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../run.mjs';

function bundled(name) {
  const entryPoints = [join(ROOT, 'src/export/html/page', name)];
  // Recipients open reports on whatever they have.
  const target = ['chrome90', 'firefox90', 'safari14.1'];
  return buildSync({ entryPoints, target, bundle: true, minify: true, write: false }).outputFiles[0].text;
}

const page = { script: bundled('main.ts'), style: bundled('style.css') };
writeFileSync(join(ROOT, 'assets/generated/report.page.js'), `export default ${JSON.stringify(page)};\n`);

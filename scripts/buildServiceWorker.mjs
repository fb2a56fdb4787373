// Usage: node buildServiceWorker.mjs DIST. Writes the worker that keeps every file of that build for use with no launcher.
import { buildSync } from 'esbuild';
import { createHash } from 'node:crypto';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { ROOT } from './run.mjs';

const WORKER = 'service-worker.js';

const dist = process.argv[2];
const files = readdirSync(dist, { recursive: true, encoding: 'utf8' })
  .filter((name) => name !== WORKER && !name.startsWith('.') && statSync(join(dist, name)).isFile())
  .sort()
  .map((name) => ({
    url: `/${name.replaceAll(sep, '/')}`,
    // With this, a build that changes while it is being fetched is never kept half and half.
    integrity: `sha256-${createHash('sha256')
      .update(readFileSync(join(dist, name)))
      .digest('base64')}`,
  }))
  .map((file) => ({ ...file, revision: file.integrity }));

buildSync({
  entryPoints: [join(ROOT, 'src/platform/offline/service.worker.ts')],
  outfile: join(dist, WORKER),
  bundle: true,
  minify: true,
  define: { BUILD_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
});

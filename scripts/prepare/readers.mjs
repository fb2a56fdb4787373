// Bundles pdf.js with its fonts, character maps and decoders: as files for the web, and as one page for phones.
// Also bundles the web's video decoder as a page for Android.
import { build } from 'esbuild';
import { cpSync, mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../run.mjs';

const PDF_JS = join(ROOT, 'node_modules/pdfjs-dist');
const WEB = join(ROOT, 'public/generated/pdf');
const RESOURCES = ['cmaps', 'standard_fonts', 'wasm', 'iccs'];
/** Scripts inside PDFs are never run, and every browser that runs the app has WebAssembly. */
const UNUSED = /quickjs|nowasm/i;
const POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:; worker-src blob:; font-src data:; img-src data: blob:; style-src 'unsafe-inline'";

async function bundle(entry, format) {
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    format,
    target: ['safari16.4', 'chrome110'],
    bundle: true,
    minify: true,
    write: false,
    logLevel: 'error',
  });
  return outputFiles[0].text;
}

const [worker, reader, page, videoPage, videoWorker] = await Promise.all([
  bundle('src/platform/pdf/pdf.worker.ts', 'iife'),
  bundle('src/platform/pdf/pdfReader.ts', 'esm'),
  bundle('src/platform/hiddenPage/page/reader.page.ts', 'iife'),
  bundle('src/platform/hiddenPage/page/video.page.ts', 'iife'),
  bundle('src/platform/hiddenPage/page/video.worker.ts', 'iife'),
]);

mkdirSync(WEB, { recursive: true });
writeFileSync(join(WEB, 'worker.js'), worker);
writeFileSync(join(WEB, 'reader.js'), reader);

const element = (name, bytes) => `<script type="text/plain" id="${name}">${bytes.toString('base64')}</script>`;
const embedded = RESOURCES.flatMap((folder) =>
  readdirSync(join(PDF_JS, folder))
    .filter((name) => !UNUSED.test(name))
    .map((name) => {
      cpSync(join(PDF_JS, folder, name), join(WEB, folder, name));
      return element(name, readFileSync(join(PDF_JS, folder, name)));
    }),
);

function writePage(name, script, workerScript, elements = []) {
  writeFileSync(
    join(ROOT, `assets/generated/${name}.html`),
    [
      `<!doctype html><meta charset="utf-8"><title>${name}</title>`,
      `<meta http-equiv="Content-Security-Policy" content="${POLICY}"><body>`,
      element('worker.js', Buffer.from(workerScript)),
      ...elements,
      `<script>${script.replaceAll('<!--', '\\x3C!--')}</script>`,
    ].join('\n'),
  );
}
writePage('reader', page, worker, embedded);
writePage('video', videoPage, videoWorker);

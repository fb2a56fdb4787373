// The ports' contracts against the web's adapters. phone/ports.test.ts runs them against the native ones.
import { build, type Plugin } from 'esbuild';
import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { installedBrowser } from '../scripts/browser.mjs';
import { expect, fixture, test } from './support/app';
import { exchange } from './support/exchange';

const ROOT = resolve(__dirname, '..');
const SKIA = '@shopify/react-native-skia';

/** Workers are found as Metro finds them, and Skia comes without its React parts. */
const likeMetro: Plugin = {
  name: 'like-metro',
  setup(bundler) {
    bundler.onLoad({ filter: /\.web\.ts$/ }, ({ path }) => ({
      loader: 'ts',
      contents: readFileSync(path, 'utf8').replace(
        /new URL\('(\.[^']+)'/g,
        (_, worker) =>
          `new URL(${JSON.stringify(`/bundle?${new URLSearchParams({ entry: resolve(dirname(path), worker) })}`)}`,
      ),
    }));
    bundler.onResolve({ filter: /^@shopify\/react-native-skia$/ }, () => ({ path: SKIA, namespace: 'skia' }));
    bundler.onLoad({ filter: /./, namespace: 'skia' }, () => ({
      resolveDir: ROOT,
      contents: `export * from '${SKIA}/lib/module/skia/types';
        import { JsiSkApi } from '${SKIA}/lib/module/skia/web';
        export const Skia = JsiSkApi(CanvasKit);`,
    }));
  },
};

async function bundle(entry: string) {
  const { outputFiles } = await build({
    entryPoints: [entry],
    absWorkingDir: ROOT,
    bundle: true,
    write: false,
    globalName: 'bundled',
    logLevel: 'error',
    define: { global: 'globalThis' },
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.ts', '.web.js', '.ts', '.tsx', '.js'],
    plugins: [likeMetro],
  });
  return outputFiles[0].text;
}

test.use({
  permissions: ['clipboard-read', 'clipboard-write', 'microphone'],
  launchOptions: { executablePath: installedBrowser(), args: ['--use-fake-device-for-media-stream'] },
});

test('the web’s adapters keep the ports’ contracts', async ({ page, context }) => {
  // The launcher's own page, for its origin, without the app's scripts.
  await context.route('**/_expo/**', (route) => route.abort());
  await context.route(/\/bundle\?/, async (route) => {
    const entry = new URL(route.request().url()).searchParams.get('entry')!;
    const headers = { 'Content-Type': 'text/javascript', 'Cross-Origin-Embedder-Policy': 'require-corp' };
    await route.fulfill({ headers, body: await bundle(entry) });
  });
  await page.exposeFunction('exchange', exchange);
  await page.exposeFunction('fixtureBase64', (name: string) => readFileSync(fixture(name), 'base64'));
  await page.exposeFunction('willPick', (names: string[]) => {
    page.once('filechooser', (chooser) => chooser.setFiles(names.map(fixture)));
  });
  const download = page.waitForEvent('download', { timeout: 0 });
  await page.exposeFunction('downloaded', async () => {
    const file = await download;
    return { name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8') };
  });

  await page.goto('/');
  await page.addScriptTag({ path: resolve(ROOT, 'node_modules/canvaskit-wasm/bin/full/canvaskit.js') });
  await page.evaluate('CanvasKitInit({ locateFile: (file) => `/${file}` }).then((kit) => void (CanvasKit = kit))');
  await page.addScriptTag({ content: await bundle('./e2e/support/contractsInPage.ts') });

  const clauses = await page.evaluate<[string, unknown][]>('bundled.clauses');
  expect(clauses.length).toBeGreaterThan(20);
  for (const [position, [title, expected]] of clauses.entries())
    await test.step(title, async () =>
      expect.soft(await page.evaluate(`bundled.observe(${position})`), title).toEqual(expected),
    );
});

// A bundle evaluates modules in its own order, and a module in a cycle may then find another's exports still undefined.
import { join } from 'node:path';
import { Platform } from 'react-native';

test('no module of the app requires itself, however indirectly', async () => {
  const { metafile } = await machine.require('esbuild').build({
    absWorkingDir: join(__dirname, '..'),
    entryPoints: ['index.ts'],
    bundle: true,
    write: false,
    metafile: true,
    packages: 'external',
    external: ['*.html', '*.mp4', '*.mov', '*.png', '*.jpg'],
    resolveExtensions: [`.${Platform.OS}`, '.native', ''].flatMap((suffix) =>
      ['.ts', '.tsx', '.js'].map((end) => suffix + end),
    ),
  });
  const cycles = [];
  const seen = new Set();
  function visit(file, trail) {
    if (trail.includes(file)) cycles.push([...trail.slice(trail.indexOf(file)), file].join(' → '));
    if (seen.has(file)) return;
    seen.add(file);
    for (const { path, external } of metafile.inputs[file].imports) if (!external) visit(path, [...trail, file]);
  }
  visit('index.ts', []);
  expect(seen.size).toBeGreaterThan(300);
  expect(cycles).toEqual([]);
  expect([...seen].filter((file) => /\.(web|worker)\./.test(file))).toEqual([]);
});

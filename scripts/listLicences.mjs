// Writes assets/licences.json, which Settings shows, and docs/licences.md. With --check, fails if either is out of date.
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { embedded } from './licences/embedded.mjs';
import { shippedPackages } from './licences/shipped.mjs';
import { shippedText, standardText } from './licences/texts.mjs';
import { prepareAssets } from './prepareAssets.mjs';
import { ROOT } from './run.mjs';

function describe(folder) {
  const { name, license, author } = JSON.parse(shippedText(`${folder}/package.json`));
  const licence = license.replace(/^\((.*)\)$/, '$1');
  const files = readdirSync(join(ROOT, 'node_modules', folder)).filter((file) =>
    /^(licen[cs]e|notice)(?!_font)/i.test(file),
  );
  const holder = (author?.name ?? author ?? '').replace(/ *[<(].*/, '') || `the authors of ${name}`;
  const texts = files.sort().map((file) => shippedText(`${folder}/${file}`));
  return { name, licence, text: texts.join('\n\n') || `Copyright © ${holder}\n\n${standardText(licence)}` };
}

const table = (headings, rows) =>
  [headings, headings.map(() => '-'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');

function page(parts, packages) {
  const licences = [...new Set(packages.map(({ licence }) => licence))].sort();
  const under = (licence) => packages.filter((one) => one.licence === licence).map(({ name }) => `\`${name}\``);
  return `# Third-party licences

The app shows each licence's text under **Settings › Licences**. \`node scripts/listLicences.mjs\` writes this page and
that list, from the source maps of the web, iOS and Android bundles, the pages and workers that are bundled beside them,
and the native modules that get linked. Run it after adding or removing a package; \`--check\` only compares.
The launcher's packages are not part of the app, and are installed with their own licence files.

## What the licences ask

- **FFmpeg** (LGPL) is in the iOS and Android apps alone, as shared libraries that \`react-native-audio-api\` downloads
  during a native build. That package's \`relinking.md\` says how to replace them.
- **Mediabunny** and **TurboRes** (MPL-2.0) have their source in their npm packages. Our change to TurboRes is in
  \`patches/\`, under the same licence.
- **Liberation Sans** (GPL with the font exception) is shipped unchanged, for PDFs that embed no font.
- This software is based in part on the work of the Independent JPEG Group and of the FreeType Project.

What Gradle and CocoaPods fetch during a native build (AndroidX, Media3, the stores' billing libraries, the rest of React
Native's C++ dependencies), and Android Skia's DNG readers, are not listed. Add them from that build before a store release.

## Typefaces, models and compiled code

No package declares these, so \`scripts/licences/embedded.mjs\` lists them.

${table(
  ['Name', 'Licence', 'Part of'],
  parts.map(({ name, licence, partOf }) => [name, licence, partOf]),
)}

## Packages

${licences.map((licence) => `### ${licence}\n\n${under(licence).join(',\n')}`).join('\n\n')}
`;
}

async function store(name, text) {
  const filepath = join(ROOT, name);
  const formatted = await format(text, { ...(await resolveConfig(filepath)), filepath });
  if (!process.argv.includes('--check')) writeFileSync(filepath, formatted);
  else if (readFileSync(filepath, 'utf8') !== formatted) {
    console.error(`${name} is out of date. Run: node scripts/listLicences.mjs`);
    process.exitCode = 1;
  }
}

await prepareAssets();
const byName = new Map(
  shippedPackages()
    .sort()
    .map(describe)
    .map((one) => [one.name, one]),
);
const packages = [...byName.keys()].sort().map((name) => byName.get(name));
const parts = Object.entries(embedded).flatMap(([partOf, list]) => list.map((part) => ({ ...part, partOf })));

await store('assets/licences.json', JSON.stringify([...parts, ...packages]));
await store('docs/licences.md', page(parts, packages));

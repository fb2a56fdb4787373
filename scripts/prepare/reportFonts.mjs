// Cuts the PDF's fonts down to the scripts that need no shaping, so that the app never has to parse a font.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deflateSync } from 'node:zlib';
import { ROOT } from '../run.mjs';
import { subsetFont } from '../trueType.mjs';

const TEXT =
  /[ -~\u00a0-\u00ac\u00ae-\u024f\u0370-\u0482\u048a-\u04ff\u1e00-\u1eff\u2010-\u2027\u2030-\u203a\u20a0-\u20bf\u2122\u2190-\u2193\u2212]/;
const NUMBERS = /[ -@]/;

function embeddable(name, path, characters) {
  const { file, ...facts } = subsetFont(readFileSync(join(ROOT, 'node_modules/@expo-google-fonts', path)), characters);
  return { name, ...facts, fileLength: file.length, deflatedFile: deflateSync(file, { level: 9 }).toString('base64') };
}

const fonts = {
  regular: embeddable('FRREGU+Inter-Regular', 'inter/400Regular/Inter_400Regular.ttf', TEXT),
  bold: embeddable('FRBOLD+Inter-SemiBold', 'inter/600SemiBold/Inter_600SemiBold.ttf', TEXT),
  mono: embeddable('FRMONO+JetBrainsMono-Medium', 'jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf', NUMBERS),
};
writeFileSync(join(ROOT, 'assets/generated/report.fonts.js'), `export default ${JSON.stringify(fonts)};\n`);

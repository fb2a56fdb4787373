// Remakes the sequence and PDF fixtures: `node e2e/support/media/makeStills.mjs`. It needs ImageMagick.
import { PDFDocument } from '@cantoo/pdf-lib';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { boardsPdf } from './boards.mjs';
import { COLUMNS, ROWS, drawStamp } from './stamp.mjs';

process.chdir(fileURLToPath(new URL('../../fixtures', import.meta.url)));

/** A slate-blue picture whose stamp, 216 × 48 pixels, lies in the middle. */
function still(path, stamp, options = '', size = '320x180') {
  mkdirSync(dirname(path), { recursive: true });
  const steps = `-size ${COLUMNS}x${ROWS} -depth 8 rgb:- -scale 1200% -background #406080 -gravity center -extent ${size}`;
  execFileSync('convert', [...`${steps} -strip ${options}`.trim().split(' '), path], { input: drawStamp(stamp) });
}

/** Adds the EXIF block of a camera held upright: "turn a quarter clockwise". */
function markAsTurned(path) {
  const exif = Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');
  const jpeg = readFileSync(path);
  writeFileSync(path, Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]));
}

for (let n = 1; n <= 12; n++) {
  still(`sequence-padded/sh010_v002.${1000 + n}.png`, 1000 + n);
  still(`sequence-unpadded/Board ${n}.${n % 2 ? 'JPG' : 'jpeg'}`, n);
}
for (const stray of ['Thumbs.db', '._sh010_v002.1001.png']) writeFileSync(`sequence-padded/${stray}`, 'not a picture');
for (const n of [1001, 1002, 1003, 1006, 1007]) still(`sequence-gap/sh020.${n}.png`, n);

still('sequence-mixed/mix_1.webp', 1);
still('sequence-mixed/mix_2.jpg', 2, '-rotate -90');
markAsTurned('sequence-mixed/mix_2.jpg');
still('sequence-mixed/mix_3.tif', 3, '-colorspace CMYK -compress LZW');
still('sequence-mixed/mix_4.TIFF', 4, '-type TrueColor -depth 16 -compress Zip -rotate 90 -orient LeftBottom');
still('sequence-mixed/mix_5.png', 5, '', '240x300');
writeFileSync('sequence-mixed/mix_6.png', 'not a picture');
still('sequence-mixed/mix_7.png', 7);

writeFileSync('boards.pdf', boardsPdf(12));
const locked = await PDFDocument.create();
locked.addPage();
locked.encrypt({ userPassword: 'boards', ownerPassword: 'studio' });
writeFileSync('locked.pdf', await locked.save());

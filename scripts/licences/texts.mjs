import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../run.mjs';

const read = (path) => readFileSync(path, 'utf8').replaceAll('\r', '').trim();

/** A file, by its path in node_modules. */
export const shippedText = (path) => read(join(ROOT, 'node_modules', path));

/** A source file's comment that holds a copyright notice. */
export function noticeIn(path) {
  const comments = shippedText(path).match(/\/\*[^]*?\*\/|(?:^\/\/.*\n)+/gm);
  return comments
    .find((comment) => /copyright/i.test(comment))
    .replace(/^ *(\/\*+|\*\/|\*|\/\/) ?/gm, '')
    .trim();
}

/** A licence's standard wording, for code that arrives without a copy of it. */
export const standardText = (licence) => read(join(import.meta.dirname, 'texts', `${licence}.txt`));

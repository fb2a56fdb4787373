// Files for the app to take in, and independent readers for those that it gives out.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readPng } from './pictures';

const newFolder = () => mkdtempSync(join(machine.folder, 'files-'));

export function aFile(name: string, content: string | Uint8Array) {
  const path = join(newFolder(), name);
  writeFileSync(path, content);
  return path;
}

function picturesFrom(write: (folder: string) => void) {
  const folder = newFolder();
  write(folder);
  return readdirSync(folder)
    .sort()
    .map((name) => readPng(readFileSync(join(folder, name))));
}

export function readPdf(bytes: Uint8Array) {
  const path = aFile('notes.pdf', bytes);
  return {
    text: execFileSync('pdftotext', [path, '-'], { encoding: 'utf8' }),
    pages: picturesFrom((folder) => execFileSync('pdftoppm', ['-png', '-r', '100', path, join(folder, 'page')])),
  };
}

export const readGif = (bytes: Uint8Array) =>
  picturesFrom((folder) =>
    execFileSync('ffmpeg', [
      '-v',
      'error',
      '-i',
      aFile('loop.gif', bytes),
      '-fps_mode',
      'passthrough',
      join(folder, '%3d.png'),
    ]),
  );

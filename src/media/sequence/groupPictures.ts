import { groupBy } from '@/notes/groupBy';
import type { LocalFile } from '@/platform/files/port';
import { START_FRAME_LIMIT } from '@/time/frames';
import type { MediaPick } from '../mediaPick';
import { extensionOf, fold, numbersIn, stemOf, type NumberedName } from './fileNames';

/** Numbers that usually lie further apart than this are dates, times or serial numbers. */
const WIDEST_USUAL_STEP = 100;
const NUMBERS_TRIED = 4;

interface Numbered extends NumberedName {
  file: LocalFile;
  number: number;
}

const groupsOf = (run: Numbered[], keyOf: (member: Numbered) => unknown): Numbered[][] => [
  ...groupBy(run, keyOf).values(),
];

const repeatsNumbers = (run: Numbered[]): boolean => new Set(run.map(({ number }) => number)).size < run.length;

function byFormat(run: Numbered[]): Numbered[][] {
  return groupsOf(run, ({ file }) => extensionOf(file).replace('jpeg', 'jpg').replace('tiff', 'tif'));
}

function byPadding(run: Numbered[]): Numbered[][] {
  const widths = new Set(run.filter(({ digits }) => /^-?0\d/.test(digits)).map(({ digits }) => digits.length));
  return groupsOf(run, ({ digits }) => (widths.has(digits.length) ? digits.length : 0));
}

function countsFrames(run: Numbered[]): boolean {
  const steps = run.slice(1).map(({ number }, i) => number - run[i].number);
  steps.sort((a, b) => a - b);
  const inRange = run.every(({ number }) => Math.abs(number) <= START_FRAME_LIMIT);
  return inRange && steps[0] > 0 && steps[(steps.length - 1) >> 1] <= WIDEST_USUAL_STEP;
}

/** Files whose names differ in one number alone. Format and padding part them only where a number comes twice. */
function runsOf(files: readonly LocalFile[], choice: number): Numbered[][] {
  const numbered = files.flatMap((file) => {
    const name = numbersIn(stemOf(file)).at(choice);
    return name ? [{ ...name, file, number: Number(name.digits) }] : [];
  });
  return groupsOf(numbered, ({ before, after }) => fold(`${before}/${after}`))
    .flatMap((run) => (repeatsNumbers(run) ? byFormat(run) : [run]))
    .flatMap((run) => (repeatsNumbers(run) ? byPadding(run) : [run]))
    .map((run) => run.sort((a, b) => a.number - b.number))
    .filter(countsFrames);
}

function numberedPick(run: Numbered[]): MediaPick {
  const [{ before, digits, after, file }] = run;
  return {
    type: 'sequence',
    name: `${before}${'#'.repeat(digits.length)}${after}.${extensionOf(file)}`,
    files: run.map((member) => member.file),
    numbers: run.map(({ number }) => number),
  };
}

function stillsPick(files: readonly LocalFile[]): MediaPick {
  const [first] = files;
  if (files.length > 1) {
    return { type: 'sequence', name: `${stemOf(first)} and ${files.length - 1} more.${extensionOf(first)}`, files };
  }
  // In "sh010.1001.png" the number is the frame's. In "sh010.png" or "concept_v3.png" it is not.
  const digits = /(?:^|[._ ])(\d{1,8})$/.exec(stemOf(first))?.[1];
  return { type: 'sequence', name: first.name, files, ...(digits && { numbers: [Number(digits)] }) };
}

/** Parts pictures, given in name order, into sequences. Where most are in none, they are one run of stills. */
export function groupPictures(files: readonly LocalFile[]): { picks: MediaPick[]; refusals: string[] } {
  if (files.length === 0) return { picks: [], refusals: [] };
  const runs: Numbered[][] = [];
  let loose = files;
  for (let choice = 0; choice < NUMBERS_TRIED; choice++) {
    runs.push(...runsOf(loose, choice));
    const taken = new Set(runs.flat().map(({ file }) => file));
    loose = files.filter((file) => !taken.has(file));
  }
  // Storyboards insert "12a" between 12 and 13, so their numbers are not frames.
  const stems = new Set(files.map((file) => fold(stemOf(file))));
  const isInsert = (stem: string): boolean => /\d[a-z]$/.test(stem) && stems.has(stem.slice(0, -1));
  if (loose.length * 2 >= files.length || [...stems].some(isInsert))
    return { picks: [stillsPick(files)], refusals: [] };

  const others = loose.length > 1 ? ` and ${loose.length - 1} more` : '';
  const refusals = loose
    .slice(0, 1)
    .map(
      ({ name }) => `Left out, as not part of a numbered sequence: “${name}”${others}. Import stills by themselves.`,
    );
  return { picks: runs.map(numberedPick), refusals };
}

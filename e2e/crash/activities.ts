import type { Page } from '@playwright/test';
import { fileImage, manyNotes, merge, notesFile, pickToMerge } from '../notesFiles';
import { button, expect, field, pickFile } from '../support/app';
import { dragMouse, pictureSpots } from '../support/ink';
import { addVersion } from '../support/versions';
import type { Holdings, Version } from './holdings';
import { shownAsSaved } from './killableApp';

const CLIP = 'cut-v1.mp4';
/** More than the database adapter writes in one batch. */
const MERGED = 250;
const BARE: Version = { notes: [], drawings: 0 };

interface Step {
  /** Resolves once the app has said that it is saved. */
  run(): Promise<unknown>;
  /** The project's versions afterwards; none if it is gone. */
  after(before: Version[]): Version[];
}

export interface Activity {
  name: string;
  /** About how many steps of storage work it takes. */
  storageSteps: number;
  /** From the Library, goes as far as the last press before anything of the steps is stored. */
  prepare(page: Page, project: string, holdings: Holdings): Promise<Step[]>;
}

const announced = (page: Page, text: RegExp) => page.getByRole('alert').filter({ hasText: text }).waitFor();

async function fillImportSheet(page: Page, project: string) {
  await pickFile(page, CLIP);
  await field(page, 'Project name').fill(project);
}

async function create(page: Page) {
  await button(page, 'Create project').click();
  await page.getByTestId('stage-picture').waitFor();
  await shownAsSaved(page);
}

/** Makes the project again if the last kill undid its import. */
export async function review(page: Page, project: string, holdings: Holdings) {
  if (!(project in holdings)) return fillImportSheet(page, project).then(() => create(page));
  await button(page, `Open ${project}`).click();
  await page.getByTestId('stage-picture').waitFor();
}

export const notesFor = (prefix: string, count: number) =>
  notesFile(manyNotes(count, 20, prefix), { assetName: CLIP, fps: 24, annotations: [fileImage(`${prefix} image`, 5)] });

export const ACTIVITIES: Activity[] = [
  {
    name: 'import',
    storageSteps: 20,
    async prepare(page, project) {
      await fillImportSheet(page, project);
      return [{ run: () => create(page), after: () => [BARE] }];
    },
  },
  {
    name: 'draw',
    storageSteps: 18,
    async prepare(page, project, holdings) {
      await review(page, project, holdings);
      await button(page, 'Pen').click();
      const at = await pictureSpots(page);
      return [0.2, 0.4, 0.6, 0.8].map((y) => ({
        run: () => dragMouse(page, at(0.2, y), at(0.5, y)).then(() => shownAsSaved(page)),
        after: ([version]) => [{ ...version, drawings: version.drawings + 1 }],
      }));
    },
  },
  {
    name: 'merge',
    storageSteps: 8,
    async prepare(page, project, holdings) {
      await review(page, project, holdings);
      const file = notesFor('Merged', MERGED);
      await pickToMerge(page, { 'notes.json': file });
      await expect(button(page, 'Confirm merge')).toBeEnabled();
      const texts = file.notes.map(({ text }: { text?: string }) => text!);
      return [
        {
          run: () => Promise.all([announced(page, /^Merged/), button(page, 'Confirm merge').click()]),
          after: ([{ drawings }]) => [{ notes: texts.sort(), drawings: drawings + 1 }],
        },
      ];
    },
  },
  {
    name: 'carry',
    storageSteps: 5,
    async prepare(page, project, holdings) {
      await review(page, project, holdings);
      if (!holdings[project]?.[0].notes.length) await merge(page, notesFor('Merged', MERGED));
      await addVersion(page, CLIP);
      await button(page, 'Carry notes forward').click();
      await expect(page.getByRole('status').filter({ hasText: `Carry ${MERGED} notes` })).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Comparing pictures' })).toBeHidden();
      return [
        {
          run: () => Promise.all([announced(page, /^Carried/), button(page, 'Confirm carry').click()]),
          after: ([first]) => [first, first],
        },
      ];
    },
  },
  {
    name: 'delete',
    storageSteps: 12,
    async prepare(page, project) {
      await button(page, `Options for ${project}`).click();
      await button(page, 'Delete').click();
      const gone = () => page.getByTestId('project-card').filter({ hasText: project }).waitFor({ state: 'detached' });
      return [{ run: () => button(page, 'Delete project').click().then(gone), after: () => [] }];
    },
  },
];

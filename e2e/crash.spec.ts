import type { Page } from '@playwright/test';
import fc from 'fast-check';
import { ACTIVITIES, notesFor, review } from './crash/activities';
import { faultsOf, holdingsOf, type Holdings } from './crash/holdings';
import { launch, shownAsSaved } from './crash/killableApp';
import { merge } from './notesFiles';
import { expect, test } from './support/app';
import { takeSnapshot } from './support/snapshot';

const KILLS = Number(process.env.KILLS ?? 6);
const SEED = Number(process.env.SEED ?? 1);
const LONGEST_DELAY_MS = 15;

/** How far into its activity each kill comes, 0–1. Steps of the golden ratio leave no stretch of one untried. */
function moments() {
  const random = fc.sample(fc.noBias(fc.tuple(fc.nat(999), fc.nat(LONGEST_DELAY_MS))), { seed: SEED, numRuns: KILLS });
  return random.map(([, delayMs], round) => {
    const [first] = random[round % ACTIVITIES.length];
    return { share: (first / 1000 + Math.floor(round / ACTIVITIES.length) * 0.618) % 1, delayMs };
  });
}

/** Opens the Library, waits for its sweep, and returns what it holds. */
async function reopen(page: Page) {
  await page.goto('/');
  await page.getByTestId('project-card').first().waitFor();
  await expect(async () => expect(faultsOf(await takeSnapshot(page))).toEqual([])).toPass({ timeout: 30_000 });
  const holdings = holdingsOf(await takeSnapshot(page));
  await expect(page.getByTestId('project-card')).toHaveCount(Object.keys(holdings).length);
  for (const [name, versions] of Object.entries(holdings))
    await expect(page.getByTestId('project-card').filter({ hasText: name })).toContainText(
      `${versions.at(-1)!.notes.length} open`,
    );
  return holdings;
}

test('a killed browser keeps all that was shown as saved, and leaves nothing stray', async ({ appAddress }, info) => {
  test.setTimeout(KILLS * 60_000);
  const start = () => launch(info.outputPath('profile'), appAddress);
  let app = await start();
  try {
    await review(app.page, 'Bystander', {});
    await merge(app.page, notesFor('Untouched', 3));
    let holdings = await reopen(app.page);

    for (const [round, { share, delayMs }] of moments().entries()) {
      const { page } = app;
      const { name, storageSteps, prepare } = ACTIVITIES[round % ACTIVITIES.length];
      const project = `Shot ${Math.floor(round / ACTIVITIES.length) + 100}`;
      const steps = await prepare(page, project, holdings);
      await shownAsSaved(page);
      await expect(async () => void (holdings = holdingsOf(await takeSnapshot(page)))).toPass();

      // The last state that was shown as saved, then the one on its way to the disk.
      let allowed: Holdings[] = [holdings];
      await app.arm(1 + Math.floor(share * storageSteps), delayMs);
      try {
        for (const { run, after } of steps) {
          const { [project]: before = [], ...others } = allowed[0];
          const versions = after(before);
          allowed.push(versions.length > 0 ? { ...others, [project]: versions } : others);
          await run();
          allowed = allowed.slice(1);
        }
      } catch (error) {
        if (!app.killed) throw error;
      }
      await app.kill();
      expect(app.errors).toEqual([]);

      app = await start();
      holdings = await reopen(app.page);
      expect(allowed, `kill ${round + 1}, during ${name}`).toContainEqual(holdings);
      const landed = JSON.stringify(holdings[project]) === JSON.stringify(allowed.at(-1)![project]);
      const outcome = `${name}: ${allowed.length === 1 ? 'just saved' : landed ? 'under way, kept' : 'under way, undone'}`;
      if (process.env.KILLS) console.log(`kill ${round + 1}, ${outcome}`);
      if (round % ACTIVITIES.length === ACTIVITIES.length - 1 && project in holdings) {
        const [deletion] = await prepare(app.page, project, holdings);
        await deletion.run();
        delete holdings[project];
      }
    }
  } finally {
    await app.close();
  }
});

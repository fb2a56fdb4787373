import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/app';
import { tours } from './support/tour';

for (const [name, tour] of Object.entries(tours)) {
  test(`axe finds no serious fault: ${name}`, async ({ page }) => {
    test.slow();
    const faults: string[] = [];
    await tour(page, async (screen, shown = page) => {
      const axe = new AxeBuilder({ page: shown }).setLegacyMode().options({ resultTypes: ['violations'] });
      // What lies under a sheet is dimmed and out of reach, and is looked at on its own.
      if (await shown.getByRole('dialog').count()) axe.include('[role=dialog]');
      for (const { id, impact, nodes } of (await axe.analyze()).violations) {
        if (impact === 'serious' || impact === 'critical')
          faults.push(...nodes.map(({ html, failureSummary }) => `${screen}: ${id}: ${failureSummary}\n${html}`));
      }
    });
    expect(faults).toEqual([]);
  });
}

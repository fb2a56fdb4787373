import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/app';
import { tours } from './support/tour';

/** Runs in the page. A tick box is tapped anywhere on its label. */
function tooSmallToTap(controls: Element[]) {
  return controls.flatMap((control) => {
    const { width, height } = (control.closest('label') ?? control).getBoundingClientRect();
    const name = control.getAttribute('aria-label') ?? control.textContent;
    return width > 0 && Math.round(Math.min(width, height)) < 44 ? `${name} is ${width} × ${height}` : [];
  });
}

for (const [name, tour] of Object.entries(tours)) {
  test(`axe finds no serious fault, and controls are 44 points: ${name}`, async ({ page }) => {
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
      const small = await shown.locator('button, input, select, textarea, [role=tab]').evaluateAll(tooSmallToTap);
      faults.push(...small.map((fault) => `${screen}: ${fault}`));
    });
    expect(faults).toEqual([]);
  });
}

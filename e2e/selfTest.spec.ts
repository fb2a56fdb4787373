import type { Page } from '@playwright/test';
import { button, expect, importClip, test } from './support/app';

const verdict = (page: Page) => page.getByTestId('self-test-verdict');
const details = async (page: Page) => (await page.getByTestId('self-test-details').textContent())!;

async function openSettings(page: Page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).click();
}

test('the self-test passes with the real decoder, can be cancelled, and its result can be copied', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openSettings(page);
  await page.route('**/editList*', () => {});
  await button(page, 'Run self-test').click();
  await expect(page.getByRole('progressbar', { name: 'Self-test progress' })).toHaveAttribute('aria-valuenow', '20');
  await button(page, 'Cancel self-test').click();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await page.unroute('**/editList*');

  await button(page, 'Run self-test').click();
  await expect(verdict(page)).toHaveText('Passed: all 290 pictures showed the right frame.', { timeout: 90_000 });
  await button(page, 'Copy result').click();
  await expect(page.getByText('Copied the result.')).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toContain(await page.evaluate(() => navigator.userAgent));
  expect(copied).toContain(await details(page));
  expect(copied.match(/^PASS .*/gm)).toEqual(
    ['B-frames, 720p', 'Edit list', '23.976 fps', 'Variable rate', 'Rotation'].map((title) => `PASS ${title}`),
  );
  expect(copied.match(/Step [\d.]+ ms, back [\d.]+ ms\s+Jump [\d.]+ ms, preview [\d.]+ ms/g)).toHaveLength(5);
});

test('the self-test fails with a decoder that is one frame off, and no video opens until it passes', async ({
  page,
}) => {
  await page.goto('/');
  await importClip(page, 'h264-23976.mp4');
  const review = page.url();
  // Orders to the real decoder ask for a frame too early: in one clip for full pictures, and in another for previews.
  await page.addInitScript(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (order, ...rest) {
      if (order?.type === 'open') this.clip = order.file.name;
      const faulty =
        !sessionStorage.mended &&
        order?.type === 'frame' &&
        this.clip.startsWith(order.previewSide ? 'variableRate' : 'editList');
      post.call(
        this,
        faulty ? { ...order, time: Math.max(order.time - 0.001, order.previewSide ? 0 : -1) } : order,
        ...rest,
      );
    };
  });
  await page.route('**/rotation*', (route) => route.fulfill({ status: 404 }));
  await openSettings(page);
  await button(page, 'Run self-test').click();
  await expect(verdict(page)).toHaveText(
    'Failed: 3 of 5 clips did not show the right frames. Videos stay closed here until the self-test passes.',
    { timeout: 90_000 },
  );
  const [bFrames, editList, fractional, variable, rotation] = (await details(page)).split('\n\n');
  expect([bFrames, fractional].map((text) => text.slice(0, 4))).toEqual(['PASS', 'PASS']);
  expect(editList).toMatch(/^FAIL Edit list\s+Full pictures: 0 of 34 right\s+Index 0 shows 5, not 6/);
  expect(editList).toContain('Previews: 24 of 24 right');
  expect(variable).toMatch(
    /^FAIL Variable rate\s+Full pictures: 34 of 34 right\s+Previews: 1 of 24 right\s+Index 1 shows 0, not 1/,
  );
  expect(rotation).toMatch(/^FAIL Rotation\s+Stopped: .* is missing/);

  await page.goto(review);
  await expect(page.getByText('This device gave wrong frames in the self-test.')).toBeVisible();
  await page.evaluate('sessionStorage.mended = true');
  await page.unroute('**/rotation*');
  await openSettings(page);
  await button(page, 'Run self-test').click();
  await expect(verdict(page)).toContainText('Passed', { timeout: 90_000 });
  await page.goto(review);
  await expect(page.getByTestId('frame-number')).toHaveText('0');
});

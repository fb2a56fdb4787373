import type { Page } from '@playwright/test';
import {
  addPin,
  button,
  expect,
  field,
  goToFrame,
  importClip,
  stagePicture,
  stampBoxIn,
  stampOnStage,
  test,
} from './support/app';
import { redPinIn } from './support/pins';

const boxOf = async (page: Page, testId: string) => (await page.getByTestId(testId).boundingBox())!;

/** The pin on the stage, and its place in the picture itself: from the stamp's corner, in stamp widths. */
async function look(page: Page) {
  const picture = await stagePicture(page);
  const [pin, stamp] = [redPinIn(picture)!, stampBoxIn(picture)];
  return { pin, stamp, spot: [(pin.x - stamp.left) / stamp.width, (pin.y - stamp.top) / stamp.width] };
}

type Finger = [x: number, y: number];

/** Each step lists the fingers that are down; they all lift at the end. */
async function touch(page: Page, ...steps: Finger[][]) {
  const session = await page.context().newCDPSession(page);
  let down = 0;
  for (const fingers of steps) {
    const touchPoints = fingers.map(([x, y], id) => ({ x, y, id }));
    await session.send('Input.dispatchTouchEvent', {
      type: fingers.length > down ? 'touchStart' : 'touchMove',
      touchPoints,
    });
    down = fingers.length;
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a pin keeps its spot and its size through zoom, pan and resize', async ({ page }) => {
  await importClip(page, 'h264-23976.mp4');
  await addPin(page, 0.4, 0.5, 'Here');
  const stage = await boxOf(page, 'stage');
  const first = await look(page);
  expect(Math.hypot(first.pin.x - 0.4 * stage.width, first.pin.y - 0.5 * stage.height)).toBeLessThan(2);

  const expectInPlace = (check: (seen: typeof first) => void) =>
    expect(async () => {
      const seen = await look(page);
      check(seen);
      expect(Math.hypot(seen.spot[0] - first.spot[0], seen.spot[1] - first.spot[1]) * seen.stamp.width).toBeLessThan(3);
      expect(Math.abs(seen.pin.width - first.pin.width)).toBeLessThanOrEqual(2);
    }).toPass({ timeout: 15_000 });

  await page.mouse.move(stage.x + first.stamp.left, stage.y + first.stamp.top);
  await page.mouse.wheel(0, -40);
  await expectInPlace(({ stamp }) => {
    expect(stamp.width).toBeGreaterThan(first.stamp.width * 1.05);
    expect(Math.abs(stamp.left - first.stamp.left)).toBeLessThan(3);
  });

  await page.mouse.down();
  await page.mouse.move(stage.x + first.stamp.left + 40, stage.y + first.stamp.top + 10, { steps: 3 });
  await page.mouse.up();
  await expectInPlace(({ stamp }) => expect(Math.abs(stamp.left - first.stamp.left - 40)).toBeLessThan(3));

  await button(page, 'Fit').click();
  await expectInPlace(({ stamp }) => expect(stamp).toEqual(first.stamp));

  await button(page, '1:1').click();
  await expect(page.getByTestId('zoom-level')).toHaveText('100%');
  expect(await boxOf(page, 'stage-picture')).toMatchObject({ width: 640, height: 360 });
  await expectInPlace(() => {});

  await button(page, 'Fit').click();
  await page.setViewportSize({ width: 390, height: 844 });
  await expectInPlace(({ stamp }) => expect(stamp.width).toBeLessThan(first.stamp.width * 0.6));
  await expect(page.getByTestId('note-row')).toHaveCount(1);
});

test('Select drags a pin, a tap opens its note, and it shows on its own frame alone', async ({ page }) => {
  await importClip(page, 'h264-23976.mp4');
  await addPin(page, 0.4, 0.5, 'Here');
  await button(page, 'Select').click();
  const stage = await boxOf(page, 'stage');
  const { pin } = await look(page);
  await page.mouse.move(stage.x + pin.x, stage.y + pin.y);
  await page.mouse.down();
  await page.mouse.move(stage.x + pin.x + 100, stage.y + pin.y + 30, { steps: 4 });
  await page.mouse.up();
  const moved = (await look(page)).pin;
  expect(Math.hypot(moved.x - pin.x - 100, moved.y - pin.y - 30)).toBeLessThan(2);

  await button(page, 'Next frame').click();
  await expect(page.getByTestId('frame-number')).toHaveText('1');
  expect(redPinIn(await stagePicture(page))).toBeNull();
  await button(page, 'Previous frame').click();
  await expect(page.getByTestId('frame-number')).toHaveText('0');

  await page.mouse.click(stage.x + moved.x, stage.y + moved.y);
  await expect(field(page, 'Note')).toBeFocused();
  await expect(field(page, 'Note')).toHaveValue('Here');
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms and leaves no pin; a tap pins the frame shown and focuses the note', async ({ page }) => {
    await importClip(page, 'h264-23976.mp4');
    await button(page, 'Pin').tap();
    const stage = await boxOf(page, 'stage');
    const [x, y] = [stage.x + stage.width / 2, stage.y + stage.height / 2];
    const level = async () => parseInt(await page.getByTestId('zoom-level').innerText());
    const before = await level();
    await touch(
      page,
      [[x - 50, y]],
      [
        [x - 50, y],
        [x + 50, y],
      ],
      [
        [x - 100, y],
        [x + 100, y],
      ],
    );
    await expect.poll(async () => (await level()) / before).toBeCloseTo(2, 1);
    await expect(page.getByTestId('note-row')).toHaveCount(0);

    await button(page, 'Fit').tap();
    await button(page, 'Play').tap();
    await expect(page.getByTestId('frame-number')).not.toHaveText('0');
    await page.touchscreen.tap(x, y);
    await expect(field(page, 'Note')).toBeFocused();
    await page.keyboard.type('Caught');
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('note-row')).toContainText('Caught');
    await expect(page.getByTestId('frame-number')).toHaveText(String(await stampOnStage(page)));
    expect(redPinIn(await stagePicture(page))).not.toBeNull();
  });

  test('the scrub bar zooms until a finger reaches single frames, and follows the playhead', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 844 });
    await importClip(page, 'h264-5994.mp4');
    await expect(page.getByTestId('waveform')).toHaveCount(0);
    await goToFrame(page, 2000);
    const bar = await boxOf(page, 'scrub-bar');
    const [x, y] = [bar.x + bar.width / 2, bar.y + bar.height / 2];

    await touch(
      page,
      [[x - 10, y]],
      [
        [x - 10, y],
        [x + 10, y],
      ],
      [
        [x - 40, y],
        [x + 40, y],
      ],
    );
    await expect(button(page, 'Zoom timeline out')).toBeEnabled();
    await expect(page.getByTestId('frame-number')).toHaveText('2000');

    for (let i = 0; i < 4; i++) await button(page, 'Zoom timeline in').tap();
    await expect(button(page, 'Zoom timeline in')).toBeDisabled();
    await page.touchscreen.tap(x + 44, y);
    await expect(page.getByTestId('frame-number')).toHaveText('2001');
    expect(await stampOnStage(page)).toBe(2001);

    await goToFrame(page, 100);
    const handle = await boxOf(page, 'scrub-handle');
    await page.touchscreen.tap(handle.x + handle.width / 2 - 44, y);
    await expect(page.getByRole('slider', { name: 'Timeline' })).toHaveAttribute('aria-valuenow', '99');
  });
});

test('dragging along the scrub bar maps its width to the frames, over the waveform', async ({ page }) => {
  await importClip(page, 'h264-23976.mp4');
  await expect(page.getByTestId('waveform')).toHaveAttribute('d', /v\d\d/);
  const bar = await boxOf(page, 'scrub-bar');
  const y = bar.y + bar.height / 2;
  await page.mouse.move(bar.x + bar.width / 2, y);
  await page.mouse.down();
  for (const [position, index] of [
    [30.5, 30],
    [125, 119],
    [-3, 0],
    [77.5, 77],
  ]) {
    await page.mouse.move(bar.x + (position / 120) * bar.width, y, { steps: 3 });
    await expect(page.getByTestId('frame-number')).toHaveText(String(index));
    expect(await stampOnStage(page)).toBe(index);
  }
  await page.mouse.up();
  await expect(page.getByRole('progressbar', { name: 'Preparing frames' })).toHaveCount(0);
});

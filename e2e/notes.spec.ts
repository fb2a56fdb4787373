import type { Page } from '@playwright/test';
import { addNote, chooseForNote, frameNumber, row, rows } from './notesPanel';
import { addPin, button, expect, field, fixture, goToFrame, importClip, stampOnStage, test } from './support/app';

const CLIP = 'h264-23976.mp4';

/** Resolves once the text is in a committed row of the browser's database. */
async function stored(page: Page, text: string) {
  const read = () =>
    page.evaluate(async () => {
      const done = <T>(request: IDBRequest<T>) =>
        new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
      let all = '';
      for (const { name } of await indexedDB.databases()) {
        const db: IDBDatabase = await done(indexedDB.open(name!));
        for (const store of db.objectStoreNames)
          all += JSON.stringify(await done(db.transaction(store).objectStore(store).getAll()));
        db.close();
      }
      return all.replaceAll('\\', '');
    });
  await expect.poll(read).toContain(text);
}

async function reopen(page: Page) {
  await page.goto('/');
  await page.getByTestId('project-card').click();
}

test('a reload keeps notes, half-typed text, the name, In and the playhead', async ({ page }) => {
  await importClip(page, CLIP);
  await goToFrame(page, 50);
  await addPin(page, 0.5, 0.55, 'Edge flickers 🎬');
  await expect(field(page, 'Your name')).not.toBeFocused();
  await field(page, 'Your name').fill('Director');
  await field(page, 'Your name').press('Enter');
  await expect(field(page, 'Your name')).toBeHidden();
  await page.keyboard.press('i');
  await goToFrame(page, 10);
  await field(page, 'Note').pressSequentially('Half a tho');
  await expect(rows(page)).toHaveText([/Half a tho/, /Edge flickers 🎬/]);
  await stored(page, 'Half a tho');
  await stored(page, '"playhead":10');

  await reopen(page);
  await expect(frameNumber(page)).toHaveText('10');
  await expect(rows(page)).toHaveText([/Half a tho/, /Edge flickers 🎬/]);
  await expect(button(page, 'Clear In and Out')).toBeEnabled();
  await row(page, 'Edge flickers').click();
  await expect(frameNumber(page)).toHaveText('50');
  expect(await stampOnStage(page)).toBe(50);
  await expect(row(page, 'Edge flickers')).toContainText('By Director');
});

test('"Not saved" stays while the disk fails, and a retry loses nothing', async ({ page }) => {
  await importClip(page, CLIP);
  const repairDisk = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  const warning = page.getByText('Not saved', { exact: true });
  await addNote(page, 'Written on a full disk');
  await expect(warning).toBeVisible();
  await button(page, 'Retry').click();
  await goToFrame(page, 5);
  await expect(warning).toBeVisible();

  // In one task, so that no retry of the app's own comes between.
  await button(page, 'Retry').evaluate((retry: HTMLElement, repair) => (repair(), retry.click()), repairDisk);
  await expect(warning).toBeHidden();
  await reopen(page);
  await expect(rows(page)).toHaveText([/Written on a full disk/]);
});

test('a note stays on its picture whatever the start frame', async ({ page }) => {
  await importClip(page, CLIP);
  await goToFrame(page, 9);
  await addPin(page, 0.5, 0.55, 'On the tenth picture');
  for (const start of [1, 1001, 864000]) {
    await button(page, 'More').click();
    await button(page, 'Frame rate and numbering').click();
    await field(page, 'Start frame').fill(String(start));
    await button(page, 'Save').click();
    await page.keyboard.press('Home');
    await expect(frameNumber(page)).toHaveText(String(start));
    await button(page, `Show pin 1 on frame ${start + 9}: On the tenth picture`).click();
    await expect(frameNumber(page)).toHaveText(String(start + 9));
    expect(await stampOnStage(page)).toBe(9);
  }
});

test('writing, editing and deleting each undo as one, in sight', async ({ page }) => {
  await importClip(page, CLIP);
  await field(page, 'Note').pressSequentially('Too ');
  await button(page, 'Next frame').click();
  await expect(frameNumber(page)).toHaveText('1');
  await field(page, 'Note').press('End');
  await page.keyboard.type('dark\n');
  await expect(button(page, 'Show note 1 on frame 0: Too dark')).toBeVisible();

  await page.keyboard.press('Control+z');
  await expect(rows(page)).toHaveCount(0);
  await expect(frameNumber(page)).toHaveText('0');
  await page.keyboard.press('Control+Shift+z');
  await chooseForNote(page, 'Too dark', 'Edit text');
  await expect(field(page, 'Note')).toBeFocused();
  await page.keyboard.type(' here\n');
  await expect(rows(page)).toHaveText([/Too dark here/]);
  await button(page, 'Undo').click();
  await expect(rows(page)).toHaveText([/Too dark$/]);

  await chooseForNote(page, 'Too dark', 'Delete note');
  await expect(rows(page)).toHaveCount(0);
  await button(page, 'Undo delete').click();
  await expect(rows(page)).toHaveText([/Too dark$/]);
});

test('keys drive Review, but never while typing or under a sheet', async ({ page }) => {
  await importClip(page, CLIP);
  const pressAndSee = async (key: string, frame: number) => {
    await page.keyboard.press(key);
    await expect(frameNumber(page)).toHaveText(String(frame));
  };
  await pressAndSee('Shift+ArrowRight', 10);
  await page.keyboard.press('c');
  await expect(field(page, 'Note')).toBeFocused();
  await page.keyboard.type('jkl = io?\n');
  await expect(button(page, 'Show note 1 on frame 10: jkl = io?')).toBeVisible();
  await expect(button(page, 'Clear In and Out')).toBeHidden();
  await pressAndSee('ArrowLeft', 9);
  await pressAndSee('ArrowDown', 10);

  await page.keyboard.press('?');
  await expect(page.getByRole('heading', { name: 'Keys' })).toBeVisible();
  await page.keyboard.press('Shift+ArrowRight');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('heading', { name: 'Keys' })).toBeHidden();
  await pressAndSee('ArrowRight', 11);

  await button(page, 'Loop').click();
  await page.keyboard.press('Space');
  await expect(button(page, 'Pause')).toBeVisible();
  await expect(button(page, 'Loop')).toHaveAttribute('aria-pressed', 'true');
  for (const [key, speed] of [
    ['l', '2×'],
    ['l', '4×'],
    ['l', '4×'],
    ['j', '−1×'],
    ['k', '1×'],
  ]) {
    await page.keyboard.press(key);
    await expect(button(page, 'Speed and direction')).toHaveText(speed);
  }
  await expect(button(page, 'Play')).toBeVisible();

  await page.keyboard.press('=');
  await page.keyboard.type('9999\n');
  await expect(page.getByText(/^Frames run from 0 to/)).toBeVisible();
  await field(page, 'Frame or timecode').fill('00:00:02:00');
  await pressAndSee('Enter', 48);
});

test('missing media still lists the notes, and is relinked', async ({ page }) => {
  await importClip(page, CLIP);
  await goToFrame(page, 9);
  await addNote(page, 'Outlives the media');
  await stored(page, 'Outlives the media');
  await page.goto('/');
  await page.getByTestId('project-card').waitFor();
  await page.evaluate(async () => {
    const removeMovies = async (folder: FileSystemDirectoryHandle) => {
      for await (const [name, entry] of folder.entries()) {
        if (entry.kind === 'directory') await removeMovies(entry);
        else if ((await (await entry.getFile()).slice(4, 8).text()) === 'ftyp') await folder.removeEntry(name);
      }
    };
    await removeMovies(await navigator.storage.getDirectory());
  });
  await reopen(page);
  await expect(page.getByText('The media is missing')).toBeVisible();
  await expect(rows(page)).toHaveText([/Outlives the media/]);

  const relink = async (name: string) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Relink media').click()]);
    await chooser.setFiles(fixture(name));
  };
  await relink('portrait.mov');
  await expect(page.getByRole('alert')).toBeVisible();
  await relink(CLIP);
  await button(page, 'Show note 1 on frame 9: Outlives the media').click();
  await expect.poll(() => stampOnStage(page)).toBe(9);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 844 } });

  test('a pin focuses the Note field, and the controls fit every screen', async ({ page }) => {
    await importClip(page, 'variable-rate.mp4');
    await expect(page.getByText(/frame rate varies/)).toBeVisible();
    await button(page, 'Pin').tap();
    await page.getByTestId('stage').tap();
    await expect(field(page, 'Note')).toBeFocused();
    await page.keyboard.type('Tapped\n');

    const names = ['Play', 'Next annotated frame', 'Go to frame', 'Set In', 'Speed and direction', 'Redo', 'Fit'];
    for (const [width, height] of [
      [390, 844],
      [844, 390],
      [834, 1194],
      [1194, 834],
      [1920, 1080],
    ]) {
      await page.setViewportSize({ width, height });
      for (const name of [...names, 'More', 'Export']) await expect(button(page, name)).toBeInViewport({ ratio: 0.99 });
      await expect(field(page, 'Note')).toBeInViewport({ ratio: 0.99 });
      // The tool rail scrolls on a sideways phone.
      await button(page, 'Pin').scrollIntoViewIfNeeded();
      await expect(button(page, 'Pin')).toBeInViewport({ ratio: 0.9 });
      await expect(row(page, 'Tapped')).toBeInViewport();
      // A phone's title bar has no room for it.
      const underMore = Math.min(width, height) === 390;
      if (underMore) await button(page, 'More').tap();
      await button(page, 'Capture PNG').scrollIntoViewIfNeeded();
      await expect(button(page, 'Capture PNG')).toBeInViewport({ ratio: 0.9 });
      if (underMore) await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toBeHidden();
    }
  });
});

test('a pin and its words undo as one', async ({ page }) => {
  await importClip(page, 'h264-23976.mp4');
  await addPin(page, 0.5, 0.5, 'Hand drifts');
  await expect(page.getByTestId('note-row')).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(page.getByTestId('note-row')).toHaveCount(0);
});

import type { Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { promisify } from 'node:util';
import { INBOX_FOLDER } from '../src/platform/files/port';
import { addPin, button, expect, fixture, importClip, stampOnStage, test as base } from './support/app';
import { download, saveExport } from './support/exports';
import { limitStorage, mediaCopied, stored } from './support/stored';
import { connect, enterPin, startTransfer, writePadded } from './transferSteps';

const test = base.extend<{ computer: Page }>({
  async computer({ browser }, provide) {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});
// Sessions prefer one port, so one test's must not answer for another's.
test.describe.configure({ mode: 'default' });

const sha = (path: string) => createHash('sha256').update(readFileSync(path)).digest('hex');
const curl = async (...args: string[]) =>
  (await promisify(execFile)('curl', ['--silent', '--noproxy', '*', ...args])).stdout;
const statusWith = async (url: string, pin: string) =>
  (await curl('-i', '-H', `X-Pin: ${pin}`, `${url}/api/files`)).split(' ')[1];

async function offerFromProject(page: Page, project: string, what: string) {
  await page.getByRole('tab', { name: 'Transfer' }).click();
  await button(page, 'Offer files').click();
  await page.getByRole('dialog').getByRole('button', { name: project, exact: true }).click();
  await button(page, what).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('11. five wrong PINs lock the session, and a new one has another PIN', async ({ page, computer }) => {
  await page.goto('/');
  const { url, pin } = await startTransfer(page);
  expect(pin).toMatch(/^\d{4}$/);
  const wrong = pin === '1111' ? '2222' : '1111';
  expect(await statusWith(url, pin)).toBe('200');
  expect(await Promise.all([1, 2, 3].map(() => statusWith(url, wrong)))).toEqual(['401', '401', '401']);
  await computer.goto(url);
  await enterPin(computer, wrong);
  await expect(computer.getByRole('alert')).toHaveText('Wrong PIN. 1 try left.');
  await enterPin(computer, wrong);
  await expect(page.getByText('Session locked')).toBeVisible();
  await enterPin(computer, pin);
  await expect(computer.getByRole('alert')).toContainText('Locked after five wrong PINs');
  expect(await statusWith(url, pin)).toBe('423');

  const next = await startTransfer(page);
  expect(next.pin).not.toBe(pin);
  expect(await statusWith(next.url, next.pin)).toBe('200');
  await button(page, 'Stop').click();
  await expect.poll(() => curl(next.url).catch(({ code }) => code)).toBe(7);
});

test('a clip goes to the tablet through a cut connection, and comes back the same', async ({
  page,
  computer,
}, info) => {
  const clip = info.outputPath('<b>shot & "1".mp4');
  // More than the first slice.
  writePadded(clip, 20e6);
  await page.goto('/');
  const session = await startTransfer(page);
  await connect(computer, session);

  const offsets: number[] = [];
  await computer.route('**/api/uploads/*', (route) =>
    route.request().method() === 'PUT' && offsets.push(Number(route.request().headers()['upload-offset'])) === 2
      ? route.abort('connectionreset')
      : route.continue(),
  );
  await computer.locator('#files').setInputFiles(clip);
  await expect(computer.getByText(/^Sent/)).toBeVisible();
  expect(offsets.slice(0, 3), 'the cut slice is sent again').toEqual([0, 4 * 2 ** 20, 4 * 2 ** 20]);
  await button(page, 'Create project').click();
  await expect.poll(() => stampOnStage(page)).toBe(0);
  await button(page, 'Back').click();

  expect(await curl('-H', `X-Pin: ${session.pin}`, `${session.url}/api/files`)).toBe('{"files":[]}');
  await offerFromProject(page, '<b>shot & "1"', 'Media');
  const [download] = await Promise.all([
    computer.waitForEvent('download'),
    button(computer, 'Download <b>shot & "1".mp4').click(),
  ]);
  expect(sha(await download.path())).toBe(sha(clip));
  await expect(page.getByTestId('transfer-file').filter({ hasText: 'Sent' })).toBeVisible();
});

test('curl sends a clip, a folder arrives as one sequence, and a notes file goes to Merge', async ({
  page,
  computer,
}, info) => {
  await page.goto('/');
  const session = await startTransfer(page);
  await curl('-H', `X-Pin: ${session.pin}`, '-T', fixture('h264-23976.mp4'), `${session.url}/api/files/`);
  await button(page, 'Create project').click();
  await expect.poll(() => stampOnStage(page)).toBe(0);
  await page.getByRole('textbox', { name: 'Note', exact: true }).fill('Hold longer');
  await button(page, 'Back').click();

  await connect(computer, session);
  await offerFromProject(page, 'h264-23976', 'Notes file');
  const [download] = await Promise.all([
    computer.waitForEvent('download'),
    computer.getByRole('button', { name: /^Download/ }).click(),
  ]);
  const notes = JSON.parse(readFileSync(await download.path(), 'utf8'));
  expect(notes.notes).toMatchObject([{ text: 'Hold longer' }]);
  notes.notes[0] = { ...notes.notes[0], id: 'another', text: 'Agreed' };
  writeFileSync(info.outputPath('notes.json'), JSON.stringify(notes));
  await computer.locator('#files').setInputFiles(info.outputPath('notes.json'));
  await button(page, 'Confirm merge').click();
  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(page.getByTestId('project-card')).toContainText('2 open');

  await computer.locator('#folder').setInputFiles(fixture('sequence-padded'));
  await button(page, 'Create project').click();
  await expect(page.getByTestId('frame-number')).toHaveText('1001');
});

test('what is received waits until it is used or deleted, and opens no sheet over the picture', async ({
  page,
}, info) => {
  await importClip(page, 'vp9.webm');
  await addPin(page, 0.5, 0.5, 'Hold');
  const [notes, archive] = ['notes.json', 'backup.zip'].map((name) => info.outputPath(name));
  writeFileSync(notes, (await saveExport(page, 'Notes JSON')).bytes);
  await mediaCopied(page);
  for (const name of ['Back', 'Back up']) await button(page, name).click();
  writeFileSync(archive, (await download(page, 'Save')).bytes);
  const { url, pin } = await startTransfer(page);
  const send = (path: string) => curl('-H', `X-Pin: ${pin}`, '-T', path, `${url}/api/files/`);
  const row = (name: string) => page.getByTestId('transfer-file').filter({ hasText: name });
  const inInbox = async () => (await stored(page)).files.filter((path) => path.startsWith(`${INBOX_FOLDER}/`)).length;

  for (const [path, action] of [
    [notes, 'Confirm merge'],
    [archive, 'Restore'],
    [fixture('h264-23976.mp4'), 'Create project'],
  ]) {
    const name = basename(path);
    await send(path);
    await expect(button(page, action)).toBeEnabled();
    await page.mouse.click(5, 5);
    await expect(button(page, action)).toBeEnabled();
    await page.keyboard.press('Escape');
    await expect(row(name)).toContainText('Not imported');
    for (const press of [`Open ${name}`, 'Cancel', `Open ${name}`]) await button(page, press).click();
    await expect.poll(inInbox).toBe(1);
    await button(page, action).click();
    await expect(button(page, action)).toBeHidden();
    await expect(row(name)).toContainText('Received');
  }
  await expect.poll(() => stampOnStage(page)).toBe(0);

  await send(fixture('trimmed.mp4'));
  await expect(page.getByText('Received trimmed.mp4. It waits on the Transfer tab.')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  for (const name of ['Back', 'Delete trimmed.mp4', 'Delete']) await button(page, name).click();
  await expect(row('trimmed.mp4')).toContainText('Deleted');
  await expect.poll(inInbox).toBe(0);
});

test('a clip that is left out of received dailies waits alone', async ({ page, computer }) => {
  await page.goto('/');
  await connect(computer, await startTransfer(page));
  await computer.locator('#files').setInputFiles(['vp9.webm', 'trimmed.mp4'].map((name) => fixture(name)));
  await button(page, 'Include trimmed.mp4').click();
  await button(page, 'Create playlist').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Transfer' }).click();
  await expect(page.getByTestId('transfer-file')).toContainText('Not imported · 1 file');
  await page.getByRole('button', { name: /^Open / }).click();
  await button(page, 'Create project').click();
  await expect.poll(() => stampOnStage(page)).toBe(18);
});

test('without a network, Transfer says to connect', async ({ page }) => {
  await page.route('**/transfer-relay', (route) => route.fulfill({ json: { address: null } }));
  await page.goto('/transfer');
  await expect(page.getByText('Connect to Wi-Fi')).toBeVisible();
  await expect(button(page, 'Start')).toBeHidden();
  await page.unrouteAll();
  await expect(button(page, 'Start')).toBeVisible();
});

test('previews give way to an upload, which arrives whole', async ({ page, computer }, info) => {
  await importClip(page, 'h264-23976-v2.mp4');
  await expect(async () => expect((await stored(page)).files.join()).toContain('previews/')).toPass();
  await expect(page.getByRole('progressbar', { name: 'Preparing frames' })).toBeHidden();
  await button(page, 'Back').click();
  const session = await startTransfer(page);
  await connect(computer, session);
  const clip = info.outputPath('next.mp4');
  writePadded(clip, 9e6);
  await limitStorage(page, 9e6);
  await computer.locator('#files').setInputFiles(clip);
  await expect(computer.getByText(/^Sent/)).toBeVisible();
  expect((await stored(page)).files.join()).not.toContain('previews/');

  await limitStorage(page, 1e9);
  await button(page, 'Create project').click();
  await mediaCopied(page, 2);
  await button(page, 'Back').click();
  await offerFromProject(page, 'next', 'Media');
  const [download] = await Promise.all([
    computer.waitForEvent('download'),
    button(computer, 'Download next.mp4').click(),
  ]);
  expect(sha(await download.path())).toBe(sha(clip));
});

test('an archive stays on offer when its project is deleted, and its media says that it has gone', async ({
  page,
  computer,
}) => {
  await importClip(page, 'vp9.webm');
  await mediaCopied(page);
  await button(page, 'Back').click();
  await connect(computer, await startTransfer(page));
  await offerFromProject(page, 'vp9', 'Media');
  await page.getByRole('tab', { name: 'Library' }).click();
  for (const name of ['Options for vp9', 'Archive', 'Offer over Wi-Fi']) await button(page, name).click();
  for (const name of ['Options for vp9', 'Delete', 'Delete project']) await button(page, name).click();
  await mediaCopied(page, 0);

  await button(computer, 'Download vp9.webm').click();
  await expect(computer.getByText('“vp9.webm” has been deleted or changed since it was offered.')).toBeVisible();
  const [download] = await Promise.all([
    computer.waitForEvent('download'),
    computer.getByRole('button', { name: /^Download .*zip$/ }).click(),
  ]);
  const buffer = readFileSync(await download.path());
  await computer.locator('#files').setInputFiles({ name: download.suggestedFilename(), mimeType: '', buffer });
  await button(page, 'Restore').click();
  await page.getByTestId('project-card').click();
  await expect.poll(() => stampOnStage(page)).toBe(0);
});

import type { Page } from '@playwright/test';
import { tinyModel } from '../../src/speech/testing/tinyModel';
import { fileNote, notesFile, pickToMerge } from '../notesFiles';
import { enterPin } from '../transferSteps';
import { addPin, button, expect, field, goToFrame, importClip, pickFile } from './app';
import { chooseExport, saveExport } from './exports';
import { openSample } from './sample';
import { chooseModelFile, standIn } from './speech';
import { mediaCopied } from './stored';
import { choose } from './versions';

/** Called with each screen or state on show, in the app unless another page is given. */
export type Look = (name: string, shown?: Page) => Promise<void>;

function stepsFor(page: Page, look: Look) {
  const press = async (...names: (string | RegExp)[]) => {
    for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
  };
  const dialog = page.getByRole('dialog');
  return {
    press,
    tab: (name: string) => page.getByRole('tab', { name }).click(),
    /** Presses the buttons, looks at the sheet that they lead to, and closes it. */
    async sheet(name: string, ...buttons: (string | RegExp)[]) {
      await press(...buttons);
      await expect(dialog.last()).toBeVisible();
      await look(name);
      await expect(async () => {
        await page.keyboard.press('Escape');
        await expect(dialog).toHaveCount(0, { timeout: 1000 });
      }).toPass();
    },
    /** Looks at what a key turns on, and turns it off again. */
    async toggled(name: string, key: string) {
      await page.keyboard.press(key);
      await look(name);
      await page.keyboard.press(key);
    },
  };
}

/** Between them, these visit the screens and sheets. Each starts from an empty library. */
export const tours: Record<string, (page: Page, look: Look) => Promise<void>> = {
  async tabs(page, look) {
    const { press, sheet, tab } = stepsFor(page, look);
    await page.goto('/');
    await button(page, 'Files').waitFor();
    await look('empty library');
    await tab('Transfer');
    await look('transfer');
    await press('Start');
    await page.getByTestId('transfer-pin').waitFor();
    await look('transfer listening');
    const computer = await page.context().newPage();
    await computer.goto(await page.getByTestId('transfer-address').innerText());
    await look('transfer page, PIN', computer);
    await enterPin(computer, await page.getByTestId('transfer-pin').innerText());
    await button(computer, 'Choose files').waitFor();
    await look('transfer page', computer);
    await computer.close();
    await sheet('offer files', 'Offer files');
    await press('Stop');
    await tab('Settings');
    await look('settings');
    await sheet('upgrade', 'Get or restore Pro');
    await sheet('language', /^Spoken language/);
    await look('settings, further down');
    await sheet('licences', 'Licences', 'Inter');
  },

  async library(page, look) {
    const { press, sheet } = stepsFor(page, look);
    await pickFile(page, 'text.mp4');
    await page.getByText('Cannot decode this file').waitFor();
    await sheet('refused');
    await openSample(page);
    await press('Back', 'Import');
    await look('import from');
    await choose(page, 'Files', 'h264-23976.mp4');
    await field(page, 'Start frame').waitFor();
    await sheet('import');
    await press('Import');
    await choose(page, 'Files', 'cut-v1.mp4', 'one-frame.mp4', 'boards.pdf');
    await expect(button(page, 'Create playlist')).toBeEnabled();
    await look('import many');
    await press('Create playlist');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.goto('/');
    await expect(page.getByTestId('project-card')).toHaveCount(4);
    await look('library');
    await sheet('project', /^Options for Sample/);
    await sheet('delete project', /^Options for Sample/, 'Delete');
    await sheet('rename', /^Options for Sample/, 'Rename');
    await sheet('back up', 'Back up');
    await sheet('new playlist', 'New playlist');
    await press(/^Playlist (?!options)/);
    await look('playlist');
    await sheet('reorder shots', 'Playlist options', 'Reorder shots');
    await press('Open boards');
    await expect(page.getByTestId('frame-number')).toHaveText('1');
    await look('pages');
    await sheet('shots', 'Shots');
  },

  async review(page, look) {
    const { press, sheet, toggled } = stepsFor(page, look);
    await openSample(page);
    await look('review');
    await toggled('onion skin', 'Shift+O');
    await toggled('guides', 'g');
    await toggled('exposure', 'Shift+E');
    await toggled('full screen', 'Shift+F');
    await press('Exposure sheet');
    await look('exposure sheet');
    await press('Exposure sheet', 'Compare');
    await look('compare');
    await press('Wipe');
    await look('wipe');
    await sheet('version B', 'Version B');
    await press('Compare');
    await sheet('go to', 'Go to frame');
    await sheet('playback', 'Speed and direction');
    await sheet('ink', 'Colour and width');
    await sheet('more', 'More');
    await sheet('keys', 'More', 'List the keys');
    await sheet('timing', 'More', 'Frame rate and numbering');
    await sheet('versions', 'Versions');
    await page.setViewportSize({ width: 390, height: 844 });
    await sheet('view, on a phone', 'View');
  },

  async notes(page, look) {
    const { press, sheet } = stepsFor(page, look);
    await openSample(page);
    await sheet('note', /^Edit or delete.*1036/);
    await sheet('filter', 'Filter by label or reviewer');
    await press('Choose several notes');
    await look('choosing notes');
    await press('Stop choosing', 'Carry notes forward');
    await expect(button(page, 'Confirm carry')).toBeEnabled({ timeout: 60_000 });
    await sheet('carry');
    await pickToMerge(page, { 'notes.json': notesFile([fileNote('a', 5, 'Hold longer')]) });
    await sheet('merge');
    await goToFrame(page, 1060);
    await field(page, 'Note').fill('Lower');
    await look('writing');
    await field(page, 'Note').press('Enter');
    await look('name prompt');
    await press('Arc');
    await page.getByTestId('stage').click();
    await look('arc');
    await page.getByTestId('stage').click({ position: { x: 600, y: 300 } });
    await sheet('spacing chart', 'Spacing chart');
    const { bytes } = await saveExport(page, 'HTML report');
    const recipient = await page.context().newPage();
    await recipient.setContent(bytes.toString());
    await look('HTML report', recipient);
  },

  async faults(page, look) {
    const { press } = stepsFor(page, look);
    await importClip(page, 'one-frame.mp4');
    await mediaCopied(page);
    const second = await page.context().newPage();
    await second.goto('/');
    await second.getByText('open in another tab').waitFor();
    await look('second tab', second);
    await second.close();
    await page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('The disk failed.', 'UnknownError');
      };
    });
    await addPin(page, 0.5, 0.5, 'Keep me');
    await button(page, 'Retry').waitFor();
    await look('not saved');
    await press('Back');
    await page.getByLabel('Search projects').fill('nothing');
    await button(page, 'Clear search').waitFor();
    await look('no match');
  },

  async exports(page, look) {
    const { press, sheet } = stepsFor(page, look);
    await standIn(page);
    await importClip(page, 'spoken.mp4');
    await look('no notes');
    await press('Export');
    await look('export');
    await chooseExport(page, 'Markers');
    await look('export markers');
    await chooseExport(page, 'Loop GIF', { range: [20, 10] });
    await sheet('export GIF');
    await sheet('still cut', 'More', 'Still-cut PDF');
    await press('Captions');
    await look('captions need a model');
    await chooseModelFile(page, tinyModel());
    await button(page, 'Transcribe').waitFor();
    await look('captions');
    await press('Transcribe');
    await page.getByTestId('caption-row').first().waitFor();
    await look('transcript');
    await sheet('caption', /^Edit caption/);
    await sheet('caption actions', 'Caption actions');
    await sheet('summary card', 'Summary card');
    await press('Silences');
    await look('silences');
  },
};

// The very page that iOS and Android run, on file://, driven by the app's own end of the channel.
import type { ReaderCalls } from '../src/platform/hiddenPage/page/reader.page';
import { colourAt, expect, readPng, stampBoxIn, stampsIn, test } from './support/app';
import { addressOf, startPage } from './support/hiddenPage';

const ADDRESS = addressOf('reader');
const PNG = { format: 'png' } as const;
const frame = { width: 842, height: 595 };

const pictureOf = (base64: string) => readPng(Buffer.from(base64, 'base64'));

test('the hidden page draws PDFs and TIFFs from lent files, and carries on after a restart', async ({ page }) => {
  const fetched: string[] = [];
  const complaints: string[] = [];
  page.on('request', (request) => fetched.push(request.url()));
  page.on('console', (message) => complaints.push(message.text()));
  const { link, load, lend } = await startPage<ReaderCalls>(page, ADDRESS);
  const boards = lend('boards.pdf');
  const counting = link.call('pageCount', boards);
  await load();
  expect(await counting).toBe(12);
  expect(await link.call('pageSize', boards, 3)).toEqual(frame);

  const draw = async (index: number, region?: { x: number; y: number; width: number; height: number }) =>
    pictureOf(await link.call('drawPage', boards, { index, frame, region }, PNG, index));
  for (const index of [0, 1, 2, 3]) expect(stampsIn(await draw(index))).toEqual([index + 1]);
  // The stem of the "B" of "Board 1", in a font that the file does not carry.
  expect(colourAt(await draw(0), 205 / 842, 380 / 595)[0]).toBeLessThan(60);
  const { left, top } = stampBoxIn(await draw(0, { x: 150, y: 50, width: 500, height: 200 }));
  expect([left, top]).toEqual([50, 48]);

  await expect(link.call('pageCount', lend('locked.pdf'))).rejects.toThrow('password-protected');
  const lost = link.lend({ size: 1000, read: () => Promise.reject(new Error('The disk is gone.')) });
  await expect(link.call('pageCount', lost)).rejects.toThrow('The disk is gone.');
  expect(stampsIn(pictureOf(await link.call('drawTiff', lend('sequence-mixed/mix_4.TIFF'))))).toEqual([4]);

  link.lost('Stopped.');
  await load();
  expect(stampsIn(await draw(11))).toEqual([12]);
  expect(fetched.filter((url) => url !== ADDRESS && !url.startsWith('blob:'))).toEqual([]);
  expect(complaints).toEqual([]);
});

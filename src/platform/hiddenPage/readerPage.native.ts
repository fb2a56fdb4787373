import type { ReaderCalls } from './page/reader.page';
import { hiddenPage } from './runningPages.native';

/** Draws PDF pages and TIFF pictures. scripts/prepare/readers.mjs builds it. */
// eslint-disable-next-line @typescript-eslint/no-require-imports -- the file is generated, and Metro gives it a number
export const readerPage = hiddenPage<ReaderCalls>(require('../../../assets/generated/reader.html'));

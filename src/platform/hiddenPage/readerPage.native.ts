import type { ReaderCalls } from './page/reader.page';
import { hiddenPage } from './runningPages.native';

/** Draws PDF pages and TIFF pictures. scripts/prepare/readers.mjs builds it. */
export const readerPage = hiddenPage<ReaderCalls>(require('../../../assets/generated/reader.html'));

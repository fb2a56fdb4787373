import html from '../../../assets/generated/reader.html';
import type { ReaderCalls } from './page/reader.page';
import { hiddenPage } from './runningPages.native';

/** Draws PDF pages and TIFF pictures. scripts/prepare/readers.mjs builds it. */
export const readerPage = hiddenPage<ReaderCalls>(html);

import html from '../../../assets/generated/video.html';
import type { VideoCalls } from './page/video.page';
import { hiddenPage } from './runningPages.native';

/** Decodes video with WebCodecs. scripts/prepare/readers.mjs builds it. */
export const videoPage = hiddenPage<VideoCalls>(html);

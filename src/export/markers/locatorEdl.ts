import { formatTimecode } from '@/time/timecode';
import { cmx3600 } from './cmx3600';
import { combine } from './combine';
import type { MarkerList } from './markerList';
import { AVID_COLORS } from './wording';

/** One event for the whole clip, with a locator comment for each annotated frame. */
export function locatorEdl(list: MarkerList): string {
  const { title, fileName, start, length } = list;
  const locators = combine(list.markers, { length: true }).map(({ offset, label, texts }) => {
    const color = AVID_COLORS[label].toUpperCase().padEnd(7);
    return `* LOC: ${formatTimecode(start + offset, list)} ${color} ${texts.join(' / ')}`;
  });
  const comments = [`* FROM CLIP NAME: ${fileName}`, ...locators];
  return cmx3600(title, [{ reel: 'AX', track: 'V', sourceIn: start, recordIn: start, length, comments }], list);
}

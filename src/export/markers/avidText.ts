import { formatTimecode } from '@/time/timecode';
import { combine } from './combine';
import type { MarkerList } from './markerList';
import { oneLine } from './text';
import { AVID_COLORS } from './wording';

/** Media Composer's six-field marker list, which has no header and no quoting. */
export function avidText(list: MarkerList): string {
  return combine(list.markers)
    .map(({ reviewers, offset, label, texts, length }) => {
      const timecode = formatTimecode(list.start + offset, list);
      const comment = oneLine(texts.join(' / '));
      return `${[reviewers || 'Frame Review', timecode, 'V1', AVID_COLORS[label], comment, length].join('\t')}\r\n`;
    })
    .join('');
}

import { EVENT_LIMIT, cmx3600, type EdlEvent } from './cmx3600';
import { combine } from './combine';
import type { MarkerList } from './markerList';
import { COLOR_NAMES } from './wording';

/** The dialect of Resolve's own marker export. Past the limit on events, the markers go on in further lists. */
export function resolveEdls(list: MarkerList): string[] {
  const events = combine(list.markers).map(({ offset, length, name, texts, label }): EdlEvent => {
    // A vertical bar starts a tag and cannot be escaped, so a broken bar stands for it.
    const notes = texts.join(' / ').replace(/\|/g, '¦');
    const at = list.start + offset;
    const comment = `${notes} |C:ResolveColor${COLOR_NAMES[label]} |M:${name} |D:${length}`;
    return { reel: '001', track: 'V', sourceIn: at, recordIn: at, length: 1, comments: [comment] };
  });
  return Array.from({ length: Math.ceil(events.length / EVENT_LIMIT) }, (_, part) =>
    cmx3600(list.title, events.slice(part * EVENT_LIMIT, (part + 1) * EVENT_LIMIT), list),
  );
}

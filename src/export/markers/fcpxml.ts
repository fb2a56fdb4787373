import type { Rate } from '@/time/rate';
import { isDropFrame } from '@/time/timecode';
import { combine } from './combine';
import type { MarkerList } from './markerList';
import { element, xmlDocument } from './xml';

/** Exact seconds, in the fractions that Final Cut writes itself: 100/2400s, 1001/30000s. */
function secondsOf(frames: number, { num, den }: Rate): string {
  const scale = den === 1 ? 100 : 1;
  return `${frames * den * scale}/${num * scale}s`;
}

/** A project that holds one gap, with a to-do marker for each annotated frame. */
export function fcpxml(list: MarkerList): string {
  const { title, width, height, rate } = list;
  const [start, duration] = [secondsOf(list.start, rate), secondsOf(list.length, rate)];
  // A marker's time is its parent's, which begins at the parent's own start.
  const markers = combine(list.markers, { color: true, length: true }).map((marker) =>
    element('marker', [], {
      start: secondsOf(list.start + marker.offset, rate),
      duration: secondsOf(marker.length, rate),
      value: marker.texts.join('\n'),
      completed: marker.resolved ? 1 : 0,
    }),
  );
  const gap = element('gap', markers, { name: 'Notes', offset: start, start, duration });
  const sequence = element('sequence', [element('spine', [gap])], {
    format: 'r1',
    duration,
    tcStart: start,
    tcFormat: isDropFrame(list) ? 'DF' : 'NDF',
  });
  const event = element('event', [element('project', [sequence], { name: `${title} notes` })], {
    name: 'Frame Review',
  });
  const format = element('format', [], { id: 'r1', frameDuration: secondsOf(1, rate), width, height });
  return xmlDocument(
    element('fcpxml', [element('resources', [format]), element('library', [event])], { version: '1.9' }),
  );
}

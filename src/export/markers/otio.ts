import { fpsOf } from '@/time/rate';
import type { MarkerList } from './markerList';
import { COLOR_NAMES, bodyOf, headingOf } from './wording';

/** An OpenTimelineIO timeline of one gap, with the markers on its stack. */
export function otio(list: MarkerList): string {
  const time = (value: number): object => ({ OTIO_SCHEMA: 'RationalTime.1', rate: fpsOf(list.rate), value });
  const range = (offset: number, length: number): object => ({
    OTIO_SCHEMA: 'TimeRange.1',
    start_time: time(offset),
    duration: time(length),
  });
  const item = (schema: string, name: string, rest: object): object => ({
    OTIO_SCHEMA: schema,
    name,
    metadata: {},
    source_range: null,
    effects: [],
    markers: [],
    ...rest,
  });
  const markers = list.markers.map((marker) => ({
    OTIO_SCHEMA: 'Marker.2',
    name: headingOf(marker),
    metadata: {},
    comment: bodyOf(marker),
    color: COLOR_NAMES[marker.label].toUpperCase(),
    marked_range: range(marker.offset, marker.length),
  }));
  const gap = item('Gap.1', list.fileName, { source_range: range(0, list.length) });
  const track = item('Track.1', 'V1', { kind: 'Video', children: [gap] });
  const timeline = {
    OTIO_SCHEMA: 'Timeline.1',
    name: `${list.title} notes`,
    metadata: {},
    global_start_time: time(list.start),
    tracks: item('Stack.1', 'tracks', { markers, children: [track] }),
  };
  return `${JSON.stringify(timeline, null, 2)}\n`;
}

import { nominalFps } from '@/time/rate';
import { formatTimecode, isDropFrame } from '@/time/timecode';
import type { Marker, MarkerList } from './markerList';
import { bodyOf, headingOf } from './wording';
import { element, fields, xmlDocument, type XmlElement } from './xml';

/** By label, as 0xAABBGGRR. Green is Premiere's default, which it leaves out. */
const COLORS = [4281740498, 4281049552, null, 4294741314, 4289825711];

function markerElement(marker: Marker): XmlElement {
  const { offset, length, label } = marker;
  const color = COLORS[label];
  return element(
    'marker',
    fields({
      comment: bodyOf(marker),
      name: headingOf(marker),
      in: offset,
      out: length > 1 ? offset + length : -1,
      ...(color && { pproColor: color }),
    }),
  );
}

/** An invisible clip that carries the markers too, so that an editor can copy them into a cut. */
function matte({ title, length }: MarkerList, rate: XmlElement[], markers: XmlElement[]): XmlElement {
  const black = fields({ alpha: 0, red: 0, green: 0, blue: 0 });
  const color = fields({
    name: 'Color',
    effectid: 'Color',
    effectcategory: 'Matte',
    effecttype: 'generator',
    mediatype: 'video',
    parameter: fields({ parameterid: 'fillcolor', name: 'Color', value: black }),
  });
  const opacity = fields({
    name: 'Opacity',
    effectid: 'opacity',
    effectcategory: 'motion',
    effecttype: 'motion',
    mediatype: 'video',
    parameter: fields({ parameterid: 'opacity', name: 'opacity', valuemin: 0, valuemax: 100, value: 0 }),
  });
  const clip = fields({
    name: `${title} markers`,
    enabled: 'TRUE',
    duration: length,
    rate,
    start: 0,
    end: length,
    in: 0,
    out: length,
    effect: color,
    filter: fields({ effect: opacity }),
  });
  return element('generatoritem', [...clip, ...markers], { id: 'markers' });
}

/** Final Cut Pro 7 XML, which Premiere imports as a new sequence. Markers count from the sequence's start. */
export function premiereXml(list: MarkerList): string {
  const { title, length, start, width, height } = list;
  const rate = fields({ timebase: nominalFps(list.rate), ntsc: list.rate.den === 1001 ? 'TRUE' : 'FALSE' });
  const markers = list.markers.map(markerElement);
  const format = fields({ samplecharacteristics: fields({ rate, width, height, pixelaspectratio: 'square' }) });
  const label = formatTimecode(start, list);
  const dropFrame = isDropFrame(list);
  const sequence = fields({
    name: `${title} notes`,
    duration: length,
    rate,
    media: fields({ video: fields({ format, track: [matte(list, rate, markers)] }) }),
    timecode: fields({
      rate,
      string: dropFrame ? label.replace(/:/g, ';') : label,
      frame: start,
      displayformat: dropFrame ? 'DF' : 'NDF',
    }),
  });
  return xmlDocument(
    element('xmeml', [element('sequence', [...sequence, ...markers], { id: 'notes' })], { version: 4 }),
  );
}

import { zipSync } from 'fflate';
import { afterEffectsScript } from './afterEffectsScript';
import { avidText } from './avidText';
import { blenderScript } from './blenderScript';
import { markerCsv } from './csv';
import { fcpxml } from './fcpxml';
import { locatorEdl } from './locatorEdl';
import type { MarkerList } from './markerList';
import { otio } from './otio';
import { premiereXml } from './premiereXml';
import { resolveEdls } from './resolveEdl';

export interface MarkerTarget {
  name: string;
  ending: string;
  mimeType: string;
  /** How its timelines usually start: at an hour, as the media does, or counting frames and no timecode. */
  start: 'hour' | 'media' | 'frames';
  howToImport: string;
  /** One text for each file. */
  write(list: MarkerList): string | string[];
}

export const MARKER_TARGETS = {
  resolve: {
    name: 'DaVinci Resolve',
    ending: 'resolve.edl',
    mimeType: 'text/plain',
    start: 'hour',
    howToImport:
      'Right-click the timeline in the Media Pool, then choose Timelines › Import › Timeline Markers from EDL.',
    write: resolveEdls,
  },
  premiere: {
    name: 'Premiere Pro XML',
    ending: 'premiere.xml',
    mimeType: 'application/xml',
    start: 'media',
    howToImport: 'Choose File › Import. It makes a sequence with the markers, and a clear clip to copy into your cut.',
    write: premiereXml,
  },
  csv: {
    name: 'Premiere Pro CSV',
    ending: 'markers.csv',
    mimeType: 'text/csv',
    start: 'media',
    howToImport: 'Open it in a spreadsheet. Premiere itself imports no CSV, so send it the XML.',
    write: markerCsv,
  },
  finalCut: {
    name: 'Final Cut Pro',
    ending: 'markers.fcpxml',
    mimeType: 'application/xml',
    start: 'media',
    howToImport: 'Choose File › Import › XML. It makes a project with the notes as to-do markers.',
    write: fcpxml,
  },
  afterEffects: {
    name: 'After Effects',
    ending: 'after_effects.jsx',
    mimeType: 'text/javascript',
    start: 'frames',
    howToImport: 'Open the composition, then choose File › Scripts › Run Script File. Frames count from its start.',
    write: afterEffectsScript,
  },
  blender: {
    name: 'Blender',
    ending: 'blender.py',
    mimeType: 'text/x-python',
    start: 'frames',
    howToImport: 'Open it in the Text Editor and press Run Script. The whole notes go into a text block.',
    write: blenderScript,
  },
  avid: {
    name: 'Avid',
    ending: 'avid.txt',
    mimeType: 'text/plain',
    start: 'hour',
    howToImport: 'Load the sequence, open the Markers window and choose Import Markers.',
    write: avidText,
  },
  otio: {
    name: 'OpenTimelineIO',
    ending: 'markers.otio',
    mimeType: 'application/json',
    start: 'media',
    howToImport: 'Import it as a timeline in any tool that reads OpenTimelineIO.',
    write: otio,
  },
  locators: {
    name: 'CMX3600 locators',
    ending: 'locators.edl',
    mimeType: 'text/plain',
    start: 'media',
    howToImport: 'Import it as an EDL in a conform or grading tool that reads LOC comments.',
    write: locatorEdl,
  },
} satisfies Record<string, MarkerTarget>;

export interface MarkerFile {
  ending: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Several files come as one zip. */
export function markerFile({ ending, mimeType }: MarkerTarget, texts: string | string[]): MarkerFile {
  const parts = [texts].flat().map((text) => new TextEncoder().encode(text));
  if (parts.length === 1) return { ending, mimeType, bytes: parts[0] };
  const entries = Object.fromEntries(parts.map((bytes, part) => [`${part + 1}_of_${parts.length}_${ending}`, bytes]));
  // Stored, since deflating would hold a phone's JavaScript thread.
  return { ending: ending.replace(/\w+$/, 'zip'), mimeType: 'application/zip', bytes: zipSync(entries, { level: 0 }) };
}

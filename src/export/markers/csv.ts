import { unparse } from 'papaparse';
import { formatTimecode } from '@/time/timecode';
import type { MarkerList } from './markerList';
import { nameOf } from './wording';

const COLUMNS = ['Marker Name', 'Description', 'In', 'Out', 'Duration'];
/** Papaparse's own pattern misses a formula that runs over several lines. */
const FORMULA = /^[=+\-@\t\r]/;

function rowsOf(list: MarkerList): string[][] {
  return list.markers.map((marker) => {
    const at = list.start + marker.offset;
    const times = [at, at + marker.length, marker.length].map((count) => formatTimecode(count, list));
    return [nameOf(marker), marker.text, ...times];
  });
}

/** Without a byte order mark, Excel does not take the file for UTF-8. */
function table(rows: string[][]): string {
  return `\ufeff${unparse(rows, { newline: '\r\n', escapeFormulae: FORMULA })}\r\n`;
}

/** A row for each note. Out is exclusive. */
export function markerCsv(list: MarkerList): string {
  return table([COLUMNS, ...rowsOf(list)]);
}

/** The shot's name comes last, so that the other columns stay where they are. */
export function playlistCsv(lists: readonly MarkerList[]): string {
  return table([[...COLUMNS, 'Shot'], ...lists.flatMap((list) => rowsOf(list).map((row) => [...row, list.title]))]);
}

import { MARKER_TARGETS, type MarkerTarget } from '@/export/markers/targets';
import { suggestStart } from '@/export/markers/timelineStart';
import type { Asset, Playlist } from '@/library/records';
import type { Scope } from '@/notes/records';
import type { ExportFormat } from '@/pro/gate';
import { formatTimecode } from '@/time/timecode';

/** All that is chosen on the Export screen. */
export interface ExportRequest {
  format: ExportFormat;
  scope: Scope;
  /** For a PNG. */
  drawings: boolean;
  target: MarkerTarget;
  /** The timeline's start as typed; null follows the target. */
  start: string | null;
  /** Set to cover all its shots, in a format that can. */
  playlist: Playlist | null;
  /** For a GIF, as typed; null until then. */
  in: string | null;
  out: string | null;
}

export function firstRequest(scope: Scope): ExportRequest {
  const target = MARKER_TARGETS.resolve;
  return { format: 'png', scope, drawings: true, target, start: null, playlist: null, in: null, out: null };
}

export function canCoverPlaylist({ format, target }: ExportRequest): boolean {
  return format === 'pdf' || format === 'html' || (format === 'markers' && target === MARKER_TARGETS.csv);
}

export function coveredPlaylist(request: ExportRequest): Playlist | null {
  return canCoverPlaylist(request) ? request.playlist : null;
}

export function startText({ start, target }: ExportRequest, { timing, facts }: Asset): string {
  return (target.start === 'frames' ? null : start) ?? formatTimecode(suggestStart(target, timing, facts), timing);
}

export interface OptionsProps {
  request: ExportRequest;
  onChange(changes: Partial<ExportRequest>): void;
}

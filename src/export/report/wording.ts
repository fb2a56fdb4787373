import type { Asset } from '@/library/records';
import { counted } from '@/notes/counted';
import type { Note } from '@/notes/records';
import type { FrameIndex } from '@/time/frames';
import { formatRate } from '@/time/rate';
import type { Report, Shot } from './report';

export const STATUS_NAMES: Record<Note['status'], string> = { open: 'Open', resolved: 'Resolved' };

export function unitOf({ facts }: Asset): 'Page' | 'Frame' {
  return facts.type === 'pdf' ? 'Page' : 'Frame';
}

export function numberOf({ timing }: Asset, index: FrameIndex): number {
  return timing.startFrame + index;
}

/** "Frame 1036", "Pages 2–4". */
export function placeOf(asset: Asset, first: FrameIndex, last = first): string {
  const [unit, start] = [unitOf(asset), numberOf(asset, first)];
  return first === last ? `${unit} ${start}` : `${unit}s ${start}–${numberOf(asset, last)}`;
}

export function shotName({ name, asset }: Shot): string {
  return `${name} ${asset.name}`;
}

/** "Review notes · Open notes only · 6 January 2027". */
export function subtitleOf({ scope, date }: Report): string {
  return ['Review notes', ...(scope === 'open' ? ['Open notes only'] : []), date].join(' · ');
}

/** The file's name, then what a recipient needs in order to find a frame in it. */
export function mediaFactsOf(asset: Asset): string[] {
  const { fileName, facts, timing } = asset;
  if (facts.type === 'pdf') return [fileName, counted(facts.frameCount, 'page')];
  const size = `${facts.width} × ${facts.height}`;
  return [fileName, size, `${formatRate(timing.rate)} fps`, placeOf(asset, 0, facts.frameCount - 1)];
}

/** What a report covers: one version, or so many shots. */
export function subjectOf({ shots }: Report): string[] {
  const [{ asset }] = shots;
  return shots.length > 1 ? [counted(shots.length, 'shot')] : [asset.name, ...mediaFactsOf(asset)];
}

/** "5 open, 2 resolved". */
export function tallyOf(notes: readonly Note[]): string {
  const open = notes.filter(({ status }) => status === 'open').length;
  if (notes.length === 0) return 'No notes';
  return open === notes.length ? `${open} open` : `${open} open, ${notes.length - open} resolved`;
}

export function reviewersOf(notes: readonly Note[]): string[] {
  return [...new Set(notes.map(({ reviewer }) => reviewer))].filter(Boolean).sort();
}

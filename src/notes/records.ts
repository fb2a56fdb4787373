import type { FrameIndex } from '@/time/frames';
import type { PicturePoint } from './geometry';

export type Label = 0 | 1 | 2 | 3 | 4;
export const LABELS: readonly Label[] = [0, 1, 2, 3, 4];
export const LABEL_COLORS: readonly string[] = ['#F2555A', '#F5C542', '#46C37B', '#4C9AFF', '#B083F0'];

/** In code points. */
export const NOTE_TEXT_LIMIT = 2000;

/** How a note's picture fares in another version. */
export type Verdict = 'changed' | 'unchanged' | 'removed' | 'unsure';

export interface CarriedFrom {
  /** The record with which its chain of carries began. */
  firstId: string;
  /** The version that it was copied from, which may since have been removed, and its frame there. */
  assetId: string;
  index: FrameIndex;
  /** 'removed' and 'unsure' mean that the user chose its frame; null, that the pictures were not compared. */
  verdict: Verdict | null;
}

/** Where a copied record came from, so that copying it again adds nothing. */
export interface Origin {
  via: 'merge' | 'carry';
  /** The id that the record had there. */
  id: string;
  /** A hash of its content as it arrived. */
  fingerprint: string;
  /** Set by a carry. */
  from?: CarriedFrom;
}

interface VersionRecord {
  id: string;
  projectId: string;
  assetId: string;
  /** ISO 8601. Drawings stack in this order. */
  createdAt: string;
  origin: Origin | null;
}

export interface Note extends VersionRecord {
  kind: 'note';
  index: FrameIndex;
  /** Inclusive; equals `index` unless the note covers a range. */
  lastIndex: FrameIndex;
  /** Runs from 1 among the notes that start on one frame. */
  pinNumber: number | null;
  pinAt: PicturePoint | null;
  /** Sorts the notes that start on one frame. */
  order: number;
  label: Label;
  text: string;
  status: 'open' | 'resolved';
  reviewer: string;
  resolvedAt: string | null;
  source: 'manual' | 'voice' | 'merge';
}

export interface Reply extends VersionRecord {
  kind: 'reply';
  noteId: string;
  text: string;
  reviewer: string;
}

export interface InkPoint extends PicturePoint {
  /** Pen pressure, 0–1. */
  p: number;
}

export interface Drawing extends VersionRecord {
  kind: 'drawing';
  /** A drawing that has a note shows over that note's whole range. */
  noteId: string | null;
  index: FrameIndex;
  type: 'stroke' | 'arrow' | 'box' | 'text' | 'image';
  /** #RRGGBB. */
  color: string;
  /** Line width, as a fraction of the picture's longer side. A text label's size follows from it. */
  width: number;
  /** A stroke's path; an arrow's tail and tip; a box's or an image's opposite corners; a text label's top left. */
  points: InkPoint[];
  text: string | null;
  /** The generated name of a PNG or JPEG among the project's images. */
  imageName: string | null;
  opacity: number;
}

export interface ArcPoint extends PicturePoint {
  index: FrameIndex;
}

export interface Arc extends VersionRecord {
  kind: 'arc';
  color: string;
  /** At most one a frame, in frame order. */
  points: ArcPoint[];
}

export type MarkupRecord = Note | Reply | Drawing | Arc;

/** All that reviewers have put on one version. */
export interface Markup {
  projectId: string;
  assetId: string;
  notes: readonly Note[];
  replies: readonly Reply[];
  drawings: readonly Drawing[];
  arcs: readonly Arc[];
}

/** Whether resolved notes, with their pins and drawings, are included. */
export type Scope = 'all' | 'open';

/** One user action. It is stored whole or not at all, and undone as one. */
export interface Edit<R = MarkupRecord> {
  /** New records, and whole replacements of existing ones. */
  put: readonly R[];
  /** Ids. */
  remove: readonly string[];
}

/** What pure rules need from the world in order to make records. */
export interface Author {
  reviewer: string;
  newId(): string;
  /** ISO 8601. */
  now(): string;
}

import type { Asset } from '@/library/records';
import type { Clip } from '@/media/clip';
import type { Markup, Scope } from '@/notes/records';
import type { Task } from '@/platform/files/port';
import type { LetteringPort } from '@/platform/lettering/port';
import type { PicturesPort } from '@/platform/pictures/port';
import type { Shrink } from '@/platform/shrink/port';
import type { OverlaySource } from '@/render/overlay';
import type { Timeline } from '@/time/timeline';

export interface ShotMedia {
  timeline: Timeline;
  /** Rejects when the frame cannot be had. */
  fullPicture: Clip['fullPicture'];
}

/** One version, with its notes as they were when the export began. */
export interface Shot {
  /** The project's. */
  name: string;
  asset: Asset;
  markup: Markup;
  overlays: OverlaySource;
  /** The media is open only while `read` runs, so that a playlist has one decoder at a time. */
  withMedia(read: (media: ShotMedia) => Promise<void>): Promise<void>;
}

export interface Report {
  title: string;
  /** For people: "6 January 2027". */
  date: string;
  scope: Scope;
  labelNames: readonly string[];
  shots: readonly Shot[];
}

/** What an export works with, and answers to. */
export interface Job {
  pictures: Pick<PicturesPort, 'encode'>;
  lettering: LetteringPort;
  shrink: Shrink;
  task: Task;
  /** Told of each frame that is written without its picture. */
  onMissingPicture(): void;
}

import type { FrameIndex } from '@/time/frames';
import type { MeasureLine } from '../drawingShapes';
import type { FrameRect } from '../frameRect';
import type { PicturePoint, ScreenPoint } from '../geometry';
import type { PinnedNote } from '../pins';
import type { Arc, Drawing, Edit } from '../records';
import type { Contact, Press } from './pointers';

/** What is on the stage, the topmost of each kind last. */
export interface Marks {
  drawings: readonly Drawing[];
  arcs: readonly Arc[];
  pins: readonly PinnedNote[];
}

/** A drawing or an arc. */
export interface Selection {
  id: string;
  /** The frame of the arc's point, where one is selected or has just been tapped. */
  index?: FrameIndex;
}

/** All that a tool can see and do. */
export interface ToolHost {
  /** Where the picture lies on the stage. */
  frame(): FrameRect;
  marks(): Marks;
  selection(): Selection | null;
  measure: MeasureLine;
  /** Stops on the frame that is shown, and returns it. */
  pause(): FrameIndex;
  /** The frame that a step is on its way to, if one is. */
  comingFrame(): FrameIndex | null;
  advance(): void;
  pan(from: ScreenPoint, to: ScreenPoint): void;
  /** In the chosen colour and width, with no points yet. It belongs to the note being written, if that is on `index`. */
  newDrawing(type: Drawing['type'], index: FrameIndex): Drawing;
  newArc(): Arc;
  /** Shows an edit without storing it; null ends that. */
  preview(edit: Edit | null): void;
  /** Stores an edit as one step of Undo, and ends the preview. */
  apply(edit: Edit): void;
  select(selection: Selection | null): void;
  /** Asks for the words of a text label, which need not be stored yet. */
  writeLabel(label: Drawing): void;
  /** Adds a pinned note to the frame that is shown, and starts writing it. */
  addPin(at: PicturePoint): void;
  write(noteId: string): void;
  stopWriting(): void;
  /** Moves the laser's spot; null switches it off. */
  shine(at: PicturePoint | null): void;
}

/** Starts the press of a pointer that has just come down. */
export type Tool = (host: ToolHost, at: Contact) => Press;

import type { Rect } from '../frameRect';
import type { PicturePoint, ScreenPoint } from '../geometry';
import type { PinnedNote } from '../pins';
import type { Press } from './pointers';

/** All that a tool can see and do. */
export interface ToolHost {
  /** Where the picture lies on the stage. */
  frame(): Rect;
  /** The pins on the stage, the topmost last. */
  pins(): readonly PinnedNote[];
  /** Stops on the frame that is shown. */
  pause(): void;
  pan(from: ScreenPoint, to: ScreenPoint): void;
  /** Adds a pinned note to the frame that is shown, and starts writing it. */
  addPin(at: PicturePoint): void;
  /** Shows a pin away from its stored place; null puts it back. */
  holdPin(held: { noteId: string; at: PicturePoint } | null): void;
  movePin(noteId: string, at: PicturePoint): void;
  write(noteId: string): void;
  stopWriting(): void;
}

/** Starts the press of a pointer that has just come down. */
export type Tool = (host: ToolHost, at: ScreenPoint) => Press;

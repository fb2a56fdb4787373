/** A place on the upright picture: 0–1 across and down. */
export interface PicturePoint {
  x: number;
  y: number;
  readonly space?: 'picture';
}

/** A place on the stage, in points from its top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
  readonly space?: 'screen';
}

export interface Size {
  width: number;
  height: number;
}

/** A browser does this work itself. */
export function HiddenPages(): null {
  return null;
}

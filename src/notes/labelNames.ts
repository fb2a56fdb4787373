/** What the labels are called until they are named. */
export const LABEL_COLOR_NAMES: readonly string[] = ['Red', 'Yellow', 'Green', 'Blue', 'Purple'];

/** In code points. */
export const LABEL_NAME_LIMIT = 30;

/** Names fit to be stored: trimmed, within the limit, and never blank. */
export function tidyLabelNames(names: readonly string[]): string[] {
  const tidy = (name: string): string =>
    Array.from(name.replace(/\s+/g, ' ').trim()).slice(0, LABEL_NAME_LIMIT).join('');
  return LABEL_COLOR_NAMES.map((colorName, label) => tidy(names[label]) || colorName);
}

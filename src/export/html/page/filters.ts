import { foldText } from '@/notes/foldText';
import { all, byId, type Item } from './elements';

/** A filter with nothing to choose between is not on the page. */
function valueOf(id: string): string {
  return byId<HTMLInputElement>(id)?.value ?? '';
}

function wordsOf({ element }: Item): string {
  const parts = all('.text, bdi', element).map(({ textContent }) => textContent);
  return foldText(parts.join(' '));
}

/** Hides the notes that do not match, and the frames and shots that are left with none. */
export function applyFilters(items: readonly Item[]): void {
  const [search, state, label, reviewer] = ['search', 'state', 'label', 'reviewer'].map(valueOf);
  const words = foldText(search).split(/\s+/).filter(Boolean);
  const filtering = words.length > 0 || Boolean(state || label || reviewer);
  for (const item of items) {
    const { dataset } = item.element;
    item.element.hidden = !(
      (!state || item.tick.checked === (state === 'done')) &&
      (!label || dataset.label === label) &&
      (!reviewer || dataset.reviewer === reviewer) &&
      words.every((word) => wordsOf(item).includes(word))
    );
  }
  for (const group of all('.frame, .shot')) group.hidden = filtering && !group.querySelector('.note:not([hidden])');
  byId('nothing').hidden = !filtering || items.some(({ element }) => !element.hidden);
}

import type { ProjectCard } from './library';

/** Ignores case and Latin accents, however the accents were encoded. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** The cards whose project or file name holds every word of the query. */
export function searchCards(cards: readonly ProjectCard[], query: string): readonly ProjectCard[] {
  if (query.trim() === '') return cards;
  const words = fold(query).split(/\s+/);
  return cards.filter(({ project, asset }) => {
    const names = fold(`${project.name} ${asset.fileName}`);
    return words.every((word) => names.includes(word));
  });
}

interface Named {
  name: string;
}

const EXTENSION = /\.([a-z\d]{1,5})$/i;
/** A minus counts only after a dot or an underscore: in "shot-012" it is a hyphen. */
const NUMBER = /([._]-)?\d+/g;
const SORTED_DIGITS = 24;

/** In lower case, without its dot. */
export const extensionOf = ({ name }: Named): string => EXTENSION.exec(name)?.[1].toLowerCase() ?? '';

export const stemOf = ({ name }: Named): string => name.replace(EXTENSION, '');

/** Names that people would call the same fold to the same text. */
export const fold = (text: string): string => text.normalize().toLowerCase();

/** Numbers count by value and case is ignored. No locale has a say, so that every device finds the same order. */
export function byName<T extends Named>(items: readonly T[]): T[] {
  const keyOf = (item: T): string =>
    `${fold(stemOf(item)).replace(/\d+/g, (digits) => digits.padStart(SORTED_DIGITS, '0'))}\0${item.name}`;
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

/** A stem, cut around one of its numbers. */
export interface NumberedName {
  before: string;
  digits: string;
  after: string;
}

/** The numbers that may be the frame's, likeliest first: from the right, and versions ("v002") last. */
export function numbersIn(stem: string): NumberedName[] {
  const found = [...stem.matchAll(NUMBER)].reverse().map((match) => {
    const [start, end] = [match.index + (match[1] ? 1 : 0), match.index + match[0].length];
    return { before: stem.slice(0, start), digits: stem.slice(start, end), after: stem.slice(end) };
  });
  const isVersion = ({ before }: NumberedName): boolean => /(^|[^a-z])v$/i.test(before);
  return [...found.filter((number) => !isVersion(number)), ...found.filter(isVersion)];
}

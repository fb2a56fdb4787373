export const wordsIn = (text: string) =>
  text
    .toLowerCase()
    .replace('colour', 'color')
    .match(/[\p{L}\d]+/gu) ?? [];

/** Words put in, left out or changed, as a fraction of those that were said. */
export function wordErrorRate(said: string, heard: string) {
  const [a, b] = [wordsIn(said), wordsIn(heard)];
  let row = [...Array(b.length + 1).keys()];
  for (const word of a) {
    const next = [row[0] + 1];
    b.forEach((other, j) => next.push(Math.min(next[j] + 1, row[j + 1] + 1, row[j] + Number(word !== other))));
    row = next;
  }
  return row[b.length] / a.length;
}

/** Repeatable chance, for tests and benchmarks. */
export function seeded(seed: number) {
  let state = seed >>> 0;
  const fraction = () => {
    state = (state + 0x9e3779b9) >>> 0;
    const mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    const more = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((more ^ (more >>> 15)) >>> 0) / 2 ** 32;
  };
  /** Both ends are inclusive. */
  const between = (lowest: number, highest: number) => lowest + Math.floor(fraction() * (highest - lowest + 1));
  const shuffled = <T>(items: readonly T[]) =>
    items
      .map((item) => ({ item, rank: fraction() }))
      .sort((one, other) => one.rank - other.rank)
      .map(({ item }) => item);
  return { fraction, between, shuffled };
}

export type Chance = ReturnType<typeof seeded>;

/** Long work in small steps, so that its caller can let the screen breathe. Each yields how far its stage is, 0–1. */
export type Steps<Result = void> = Generator<number, Result, void>;

export function* forEachStep<T>(items: readonly T[], visit: (item: T, position: number) => void): Steps {
  for (let position = 0; position < items.length; position++) {
    visit(items[position], position);
    yield position / items.length;
  }
}

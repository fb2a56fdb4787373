import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalFile } from '@/platform/files/port';

export interface Offer {
  id: string;
  file: LocalFile;
}

/** The files that the user has chosen to let the computer fetch, newest first. */
export class Offers {
  readonly state: StoreApi<readonly Offer[]> = createStore<readonly Offer[]>(() => []);

  constructor(private readonly newId: () => string) {}

  /** Takes over the file. */
  add(file: LocalFile): void {
    this.state.setState((offers) => [{ id: this.newId(), file }, ...offers], true);
  }

  withdraw(offerId: string): void {
    const offers = this.state.getState();
    this.state.setState(
      offers.filter(({ id }) => id !== offerId),
      true,
    );
    offers.find(({ id }) => id === offerId)?.file.discard?.();
  }

  withdrawAll(): void {
    for (const { id } of this.state.getState()) this.withdraw(id);
  }
}

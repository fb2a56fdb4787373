import { randomUUID } from 'expo-crypto';
import type { LocalFile } from '@/platform/files/port';
import { Offers } from '@/transfer/offers';
import { showMessage } from '@/ui/toast';

export const offers = new Offers(randomUUID);

/** Lets a computer that has the PIN fetch the file, in the running session or the next. */
export function offerFile(file: LocalFile): void {
  offers.add(file);
  showMessage(`“${file.name}” is on offer in Transfer.`);
}

import { getRandomValues, randomUUID } from 'expo-crypto';
import type { Library } from '@/library/library';
import { sockets } from '@/platform/sockets/sockets';
import { Transfer } from '@/transfer/transfer';
import page from '../../../assets/generated/transferPage.json';
import { announceArrival } from './arrivals';
import { offers } from './offers';

let transfer: Transfer | undefined;

/** The app's one transfer, which outlives its tab. */
export function transferOf(library: Library): Transfer {
  return (transfer ??= new Transfer({
    sockets,
    files: library.files,
    page,
    offers,
    ensureSpace: library.ensureSpace,
    newId: randomUUID,
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
    onReceived: (folders, jobId) => announceArrival(transfer!.jobs, jobId, folders),
  }));
}

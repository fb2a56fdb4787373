// Runs in the page of ports.spec.ts, which provides these functions.
import { blobFile } from '../../src/platform/files/blobFile.web';
import type { Outside } from '../../src/platform/testing/contract';
import { contracts } from '../../src/platform/testing/contracts';

const { exchange, fixtureBase64, willPick, downloaded } = window;

const outside: Outside = {
  exchange,
  willPick,
  async fixture(name) {
    const bytes = Uint8Array.from(atob(await fixtureBase64(name)), (byte) => byte.charCodeAt(0));
    return blobFile(new File([bytes], name.split('/').pop()));
  },
  sharedBy: (share) => share().then(() => downloaded()),
};

export const clauses = contracts.map(([title, , expected]) => [title, expected]);
export const observe = (position: number) => contracts[position][1](outside).catch((error) => error.stack);

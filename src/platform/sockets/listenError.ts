import { LocalNetworkDeniedError } from './port';

/** Node, iOS and Android each word a refusal differently, and the phones give no code. */
export function listenError(reason: string): Error {
  const denied = /EACCES|EPERM|permission denied|not permitted/i.test(reason);
  return denied ? new LocalNetworkDeniedError(reason) : new Error(`Transfer could not start: ${reason}`);
}

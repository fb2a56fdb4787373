// The computer at the other end of a Wi-Fi transfer, on loopback.
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { press, textsOf, until } from './app';

export async function startTransfer() {
  await press('Transfer', 'Start');
  await until(() => expect(textsOf('transfer-pin')).toHaveLength(1));
  const [address, pin] = ['transfer-address', 'transfer-pin'].map((id) => textsOf(id)[0]);
  expect(address).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  const call = async (path, withPin, request = {}) => {
    const response = await machine.fetch(`${address}/api/files${path}`, { headers: { 'X-Pin': withPin }, ...request });
    await response.arrayBuffer();
    return response.status;
  };
  return {
    pin,
    statusWith: (guess: string) => call('', guess),
    async send(path: string) {
      expect(await call(`/${basename(path)}`, pin, { method: 'PUT', body: readFileSync(path) })).toBeLessThan(300);
    },
  };
}

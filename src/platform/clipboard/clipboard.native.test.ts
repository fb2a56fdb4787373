import { getImageAsync, setImageAsync } from 'expo-clipboard';
import { clipboard } from './clipboard.native';

jest.mock('expo-clipboard', () => ({ getImageAsync: jest.fn(), setImageAsync: jest.fn() }));

const bytes = Uint8Array.from({ length: 20_000 }, (_, i) => (i * 7) % 256);
const base64 = Buffer.from(bytes).toString('base64');

it('reads a data address with Android’s line breaks, and nothing from an empty clipboard', async () => {
  const data = `data:image/png;base64,${base64.replace(/.{76}/g, '$&\n')}`;
  jest
    .mocked(getImageAsync)
    .mockResolvedValueOnce({ data, size: { width: 1, height: 1 } })
    .mockResolvedValueOnce(null);
  expect(await (await clipboard.readImage())!.read()).toEqual(bytes);
  expect(await clipboard.readImage()).toBeNull();
});

it('copies a picture as bare base64', async () => {
  await clipboard.copyPng(Promise.resolve(bytes));
  expect(setImageAsync).toHaveBeenCalledWith(base64);
});

import { clipboard } from '../clipboard/clipboard';
import { files } from '../files/files';
import { host } from '../host/host';
import { microphone } from '../microphone/microphone';
import { picker } from '../picker/picker';
import { pictures } from '../pictures/pictures';
import { share } from '../share/share';
import { sockets } from '../sockets/sockets';
import { store } from '../store/store';
import { nextTurn } from '../turn/turn';
import { bytesOf, type Clause } from './contract';

const PNG = 'sequence-padded/sh010_v002.1003.png';

export const systemContracts: Clause[] = [
  [
    'host: the only running copy claims the library without waiting, and storage can be protected',
    async () => {
      let waited = false;
      await host.claimLibrary(() => (waited = true));
      return [waited, typeof (await host.protectStorage())];
    },
    [false, 'boolean'],
  ],
  [
    'turn: a loop that awaits it lets a timer through',
    async () => {
      let fired = false;
      setTimeout(() => (fired = true), 0);
      for (const end = Date.now() + 10_000; !fired && Date.now() < end;) await nextTurn();
      return fired;
    },
    true,
  ],
  [
    'picker: picked files keep their names and bytes',
    async ({ willPick, fixture }) => {
      await willPick(['sequence-unpadded/Board 1.JPG', 'text.mp4']);
      const picked = await picker.pickFiles();
      const same = `${await bytesOf(picked[1])}` === `${await bytesOf(await fixture('text.mp4'))}`;
      picked.forEach(picker.discard);
      return [picked.map(({ name }) => name), same];
    },
    [['Board 1.JPG', 'text.mp4'], true],
  ],
  [
    'share: a file leaves under its own name',
    async ({ sharedBy }) => {
      await files.write('out/sh010 ボール #2.csv', new TextEncoder().encode('a,b'));
      const file = await files.open('out/sh010 ボール #2.csv');
      return sharedBy(() => share.share(file, 'text/csv'));
    },
    { name: 'sh010 ボール #2.csv', text: 'a,b' },
  ],
  [
    'clipboard: a copied picture can be pasted, and text is no picture',
    async ({ fixture }) => {
      const png = await bytesOf(await fixture(PNG));
      await clipboard.copyPng(Promise.resolve(png));
      const [original, pasted] = [
        await pictures.decode(png),
        await pictures.decode(await (await clipboard.readImage()).read()),
      ];
      await clipboard.copyText('Hold longer');
      return [pasted.width === original.width, await clipboard.readImage()];
    },
    [true, null],
  ],
  [
    'sockets: a listener on any free port reads what a peer sends, and answers it',
    async ({ exchange }) => {
      let peer;
      async function onConnection(connection) {
        peer = connection.peer;
        const chunk = await connection.read();
        const text = typeof chunk === 'string' ? chunk : String.fromCharCode(...chunk);
        await connection.write(new TextEncoder().encode(`${text} ✓`));
        connection.close();
      }
      const address = await sockets.localAddress();
      const listener = await sockets.listen({ address, port: 0, onConnection, onLost() {} });
      const answer = await exchange(listener.port, 'ping');
      listener.close();
      return [address, peer, answer];
    },
    ['127.0.0.1', '127.0.0.1', 'ping ✓'],
  ],
  [
    'microphone: samples arrive until it is stopped',
    async () => {
      let resolve;
      const promise = new Promise((given) => (resolve = given));
      const stop = await microphone.listen(16_000, { onSamples: (samples) => resolve(samples.length), onLost() {} });
      const count = await promise;
      await stop();
      return count > 0 && count <= 1600;
    },
    true,
  ],
  [
    'store: nothing is owned at first, and buying gives a dated purchase that can be finished',
    async () => {
      const [price, before, purchase] = [await store.price(), await store.find(), await store.buy()];
      await purchase.finish();
      return [price.length > 0, before, purchase.state, Date.now() - Date.parse(purchase.date) < 60_000];
    },
    [true, null, 'purchased', true],
  ],
];

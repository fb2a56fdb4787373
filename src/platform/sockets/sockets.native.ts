import { getIpAddressAsync, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import TcpSocket from 'react-native-tcp-socket';
import { toBase64 } from '../clipboard/base64';
import { listenError } from './listenError';
import type { Connection, SocketsPort } from './port';

/** Beyond this many unread bytes, the sender is made to wait. */
const UNREAD_LIMIT = 2 ** 20;

/** The library is patched to pass base64 through as the native side sends and takes it. */
function connectionOf(socket: TcpSocket.Socket): Connection {
  let unread = '';
  let open = true;
  let wakeReader: (() => void) | undefined;
  let failWrite: (() => void) | undefined;

  function settle(): void {
    open = false;
    wakeReader?.();
    failWrite?.();
  }

  socket.setEncoding('base64');
  socket.on('data', (base64) => {
    unread += atob(base64 as string);
    if (unread.length >= UNREAD_LIMIT) socket.pause();
    wakeReader?.();
  });
  socket.on('close', settle);
  socket.on('error', settle);

  return {
    peer: socket.remoteAddress ?? '',

    async read() {
      while (open && !unread) await new Promise<void>((resolve) => (wakeReader = resolve));
      const chunk = unread;
      unread = '';
      if (open) socket.resume();
      return chunk || null;
    },

    write: (bytes) =>
      new Promise((resolve, reject) => {
        failWrite = () => reject(new Error('The connection was closed.'));
        if (open) socket.write(toBase64(bytes), 'base64', (error) => (error ? reject(error) : resolve()));
        else failWrite();
      }),

    close() {
      if (!open) return;
      settle();
      // Android's reading thread would otherwise wait for ever.
      socket.resume();
      socket.destroy();
    },
  };
}

export const sockets: SocketsPort = {
  async localAddress() {
    const { type } = await getNetworkStateAsync();
    if (type !== NetworkStateType.WIFI && type !== NetworkStateType.ETHERNET) return null;
    const address = await getIpAddressAsync();
    return address === '0.0.0.0' ? null : address;
  },

  listen: ({ address, port, onConnection, onLost }) =>
    new Promise((resolve, reject) => {
      const server = TcpSocket.createServer((socket) => onConnection(connectionOf(socket)));
      let listening = false;
      // The native side sends a string, whatever the types say.
      server.on('error', (error) => (listening ? onLost() : reject(listenError(String(error)))));
      server.listen({ host: address, port, reuseAddress: true }, () => {
        listening = true;
        resolve({ port: server.address()!.port, close: () => void server.close() });
      });
    }),
};

import { getIpAddressAsync, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import { toBase64 } from '@/notes/base64';
import { listenError } from './listenError';
import { LocalNetworkDeniedError, type Connection, type Listener, type ListenRequest, type SocketsPort } from './port';

/** Beyond this many unread bytes, the sender is made to wait. */
const UNREAD_LIMIT = 2 ** 20;
/** The API level from which the local network takes a permission. */
const ANDROID_17 = 37;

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

function listen({ address, port, onConnection, onLost }: ListenRequest): Promise<Listener> {
  return new Promise((resolve, reject) => {
    const server = TcpSocket.createServer((socket) => onConnection(connectionOf(socket)));
    let listening = false;
    // The native side sends a string, whatever the types say.
    server.on('error', (error) => (listening ? onLost() : reject(listenError(String(error)))));
    server.listen({ host: address, port, reuseAddress: true }, () => {
      listening = true;
      resolve({ port: server.address()!.port, close: () => void server.close() });
    });
  });
}

/** Without the permission, Android lets the app listen and then drops every connection. iOS needs none to listen. */
async function askForLocalNetwork(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_17) return;
  const permission = PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK;
  if ((await PermissionsAndroid.request(permission)) !== 'granted') throw new LocalNetworkDeniedError();
}

/** iOS may reclaim a suspended app's listening socket without a word, so it is closed first and opened again after. */
function keptAcrossBackground(first: Listener, request: ListenRequest): Listener {
  let open: Promise<Listener | void> | null = Promise.resolve(first);
  function shut(): void {
    void open?.then((listener) => listener?.close());
    open = null;
  }
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') shut();
    if (state === 'active') open ??= listen({ ...request, port: first.port }).catch(request.onLost);
  });
  return {
    port: first.port,
    close() {
      subscription.remove();
      shut();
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

  async listen(request) {
    await askForLocalNetwork();
    const listener = await listen(request);
    return Platform.OS === 'ios' ? keptAcrossBackground(listener, request) : listener;
  },
};

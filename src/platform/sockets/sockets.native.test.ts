import { moveAppTo, PermissionsAndroid, Platform } from '../host/testing/phoneOs';
import { connect } from 'node:net';
import { LocalNetworkDeniedError } from './port';
import { sockets } from './sockets.native';

jest.mock('expo-network', () => ({}));
jest.mock('react-native', () => {
  const { TcpSockets, NativeEventEmitter } = jest.requireActual('./testing/tcpSockets');
  return { NativeModules: { TcpSockets }, NativeEventEmitter };
});

const onLost = jest.fn();
const listen = () => sockets.listen({ address: '127.0.0.1', port: 0, onConnection: (peer) => peer.close(), onLost });

const answers = (port) =>
  new Promise((resolve) => {
    const client = connect(port, '127.0.0.1', () => resolve(!!client.destroy())).on('error', () => resolve(false));
  });

async function becomes(port, answering) {
  while ((await answers(port)) !== answering);
}

test('Android 17 is asked for the local network, and its refusal is told apart', async () => {
  Object.assign(Platform, { OS: 'android', Version: 36 });
  (await listen()).close();
  expect(PermissionsAndroid.request).not.toHaveBeenCalled();

  Platform.Version = 37;
  PermissionsAndroid.request.mockResolvedValueOnce('never_ask_again').mockResolvedValueOnce('granted');
  await expect(listen()).rejects.toBeInstanceOf(LocalNetworkDeniedError);
  const listener = await listen();
  expect(await answers(listener.port)).toBe(true);
  listener.close();
});

test('iOS listens on the same port after the background, unless it was closed there', async () => {
  Platform.OS = 'ios';
  const { port, close } = await listen();
  moveAppTo('background');
  await becomes(port, false);
  moveAppTo('active');
  await becomes(port, true);

  moveAppTo('background');
  close();
  await becomes(port, false);
  moveAppTo('active');
  expect([await answers(port), onLost.mock.calls]).toEqual([false, []]);
});

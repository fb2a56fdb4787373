// react-native-tcp-socket and expo-network. The "Wi-Fi" is loopback.
import { closeAll, NativeEventEmitter, TcpSockets } from '@/platform/sockets/testing/tcpSockets';
import { device, expoModule, later } from './device';

const EVENTS = ['listening', 'connection', 'data', 'written', 'end', 'close', 'error'];

export function socketModules() {
  const app = require('react-native/Libraries/EventEmitter/RCTDeviceEventEmitter').default;
  const relays = EVENTS.map((name) => new NativeEventEmitter().addListener(name, (event) => app.emit(name, event)));
  device.atExit.push(() => relays.forEach((relay) => relay.remove()), closeAll);
  return {
    TcpSockets: { ...TcpSockets, addListener() {}, removeListeners() {} },
    ExpoNetwork: expoModule({
      getNetworkStateAsync: () => later(() => ({ type: 'WIFI', isConnected: true })),
      getIpAddressAsync: () => later(() => '127.0.0.1'),
    }),
  };
}

// The small modules: random numbers, clipboard, keyboard, screen and backups.
import { randomFillSync, randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { device, expoModule, later } from './device';

const INSETS = { top: 24, right: 0, bottom: 20, left: 0 };

export const system = { clipboard: {} as { text?: string; png?: string }, notBackedUp: [] as string[], keys: null };

export const KEY_CODES = {
  ArrowRight: { ios: '79', android: '22' },
  P: { ios: '19', android: '44' },
  Escape: { ios: '41', android: '111' },
};

export const safeArea = () => ({ insets: INSETS, frame: { x: 0, y: 0, ...device.screen } });

const blobUtil = {
  getConstants: () => ({}),
  fetchBlob() {},
  fetchBlobForm() {},
  addListener() {},
  removeListeners() {},
  excludeFromBackupKey: (url) =>
    later(() => {
      const path = decodeURIComponent(url.replace('file://', ''));
      statSync(path);
      system.notBackedUp.push(path);
    }),
};

export function systemModules() {
  const window = { ...device.screen, scale: 2, fontScale: 1 };
  system.keys = expoModule({
    views: 0,
    // Android adds a view at every start, and can remove only the last.
    startListening: () => void (system.keys.views = device.os === 'ios' ? 1 : system.keys.views + 1),
    stopListening: () => void (system.keys.views = Math.max(0, system.keys.views - 1)),
  });
  const platform = require('react-native/Libraries/BatchedBridge/NativeModules').default.PlatformConstants;
  const constants = {
    ...platform.getConstants(),
    interfaceIdiom: Math.min(window.width, window.height) > 700 ? 'pad' : 'phone',
  };
  platform.getConstants = () => constants;
  return {
    DeviceInfo: { getConstants: () => ({ Dimensions: { window, screen: window } }) },
    RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: safeArea() }) },
    ExpoKeyEvent: system.keys,
    FileReaderModule: {},
    PermissionsAndroid: { checkPermission: () => later(() => false), requestPermission: () => later(() => 'granted') },
    ExponentConstants: { executionEnvironment: 'bare', manifest: {} },
    ExpoKeepAwake: expoModule({ activate: async () => {}, deactivate: async () => {} }),
    ExpoCrypto: { randomUUID: () => randomUUID(), getRandomValues: (array) => randomFillSync(array) },
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    ExpoClipboard: expoModule({
      setStringAsync: (text) => later(() => !!(system.clipboard = { text })),
      setImageAsync: (png) => later(() => void (system.clipboard = { png })),
      getImageAsync: () =>
        later(() => (system.clipboard.png ? { data: `data:image/png;base64,${system.clipboard.png}` } : null)),
    }),
    // It is not linked on Android.
    ReactNativeBlobUtil: device.os === 'ios' ? blobUtil : null,
  };
}

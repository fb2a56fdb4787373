// The parts of React Native that adapters use. Import it first. Tests are compiled for the web, which renames them.
import { EventEmitter } from 'node:events';

function emitter() {
  const events = new EventEmitter();
  return {
    emit: (name, event) => events.emit(name, event),
    addEventListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
}

const mockOs = {
  Platform: { OS: 'ios', Version: 0 },
  AppState: { currentState: 'active', ...emitter() },
  Linking: { getInitialURL: async () => null, ...emitter() },
  PermissionsAndroid: { PERMISSIONS: { ACCESS_LOCAL_NETWORK: 'local network' }, request: jest.fn() },
};

jest.mock('react-native-web/dist/exports/Platform', () => mockOs.Platform);
jest.mock('react-native-web/dist/exports/AppState', () => mockOs.AppState);
jest.mock('react-native-web/dist/exports/Linking', () => mockOs.Linking);
jest.mock('react-native-web/dist/index', () => mockOs);

export const { Platform, AppState, Linking, PermissionsAndroid } = mockOs;

export function moveAppTo(state: 'active' | 'background') {
  AppState.currentState = state;
  AppState.emit('change', state);
}

// React Native's and Expo's own code, for the globals that their start-up adds and the shared code can reach.
import '../../node_modules/react-native/Libraries/Core/setUpGlobals';
import '../../node_modules/react-native/Libraries/Core/setUpNavigator';
import '../../node_modules/expo/virtual/streams';
import { DOMException } from '../../node_modules/expo/src/winter/DOMException';
import { AbortController } from '../../node_modules/react-native/src/private/webapis/dom/abort-api/AbortController';
import { AbortSignal_public } from '../../node_modules/react-native/src/private/webapis/dom/abort-api/AbortSignal';

Object.assign(globalThis, { AbortController, AbortSignal: AbortSignal_public, DOMException });
Symbol.asyncIterator ??= Symbol.for('Symbol.asyncIterator');

// Libraries look at these as they load. They need native modules, and the shared code has no use for them.
for (const name of ['Blob', 'File', 'FormData', 'Headers', 'Request', 'Response', 'URL']) {
  globalThis[name] = function () {
    throw new TypeError(`${name} is not for the shared code.`);
  };
}

// The bundle's assets as a release build names them, with expo-asset and expo-font.
import { copyFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { device, inSandbox, later, pathOf, uriOf } from './device';

/** By address: a file in the iOS bundle, or an Android resource's bare name. */
const bundled = new Map<string, string>();

export const bundledFile = (address: string) => bundled.get(address) ?? pathOf(address);

export function assetModules() {
  jest.dontMock('react-native/asset-registry');
  jest.dontMock('react-native/src/private/assets/AssetRegistry');
  globalThis.registerAsset = (asset, path) => {
    const { AssetRegistry, Image } = require('react-native');
    const id = AssetRegistry.registerAsset({ __packager_asset: true, ...asset });
    bundled.set(Image.resolveAssetSource(id).uri, path);
    return id;
  };
  const fonts: string[] = [];
  const scriptURL = device.os === 'ios' ? 'file:///FrameReview.app/main.jsbundle' : 'assets://index.android.bundle';
  return {
    SourceCode: { getConstants: () => ({ scriptURL }) },
    ExpoAsset: {
      downloadAsync: (address) =>
        later(() => {
          const copy = inSandbox('Caches', `ExponentAsset-${basename(bundledFile(address))}`);
          copyFileSync(bundledFile(address), copy);
          return uriOf(copy);
        }),
    },
    ExpoFontLoader: {
      getLoadedFonts: () => fonts,
      loadAsync: (name, uri) => later(() => void (statSync(pathOf(uri)) && fonts.push(name))),
    },
  };
}

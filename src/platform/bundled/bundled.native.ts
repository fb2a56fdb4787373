import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { diskFile } from '../files/diskFile.native';
import type { OpenBundled } from './port';

export const openBundled: OpenBundled = async (asset, name) => {
  const { localUri } = await Asset.fromModule(asset).downloadAsync();
  // Without a `discard` of its own, the picker would take it for a temporary copy and delete it.
  return { ...diskFile(new File(localUri!), name), discard: () => {} };
};

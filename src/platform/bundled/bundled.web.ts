import { Asset } from 'expo-asset';
import { blobFile } from '../files/blobFile.web';
import type { OpenBundled } from './port';

export const openBundled: OpenBundled = async (asset, name) => {
  const response = await fetch(Asset.fromModule(asset).uri);
  if (!response.ok) throw new Error(`“${name}” is missing from this copy of the app. Reload the page.`);
  return blobFile(new File([await response.blob()], name));
};

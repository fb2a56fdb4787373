import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { deleteIfPresent, diskFile } from '../files/diskFile.native';
import type { LocalFile } from '../files/port';
import { isUsersOwn, pickFolder } from './folders.native';
import { PhotosDeniedError, type PickerPort } from './port';

const picked = new Directory(Paths.cache, 'picked');

/**
 * Each picker leaves its copy in a temporary folder of its own. Gathering them lets one sweep find them all, and a
 * generated name suits Android's video decoder, which does not percent-decode paths.
 */
async function gather(uri: string, name?: string): Promise<LocalFile> {
  const copy = new File(uri);
  const shownName = name ?? copy.name;
  const gathered = new File(picked, randomUUID() + (/\.\w+$/.exec(shownName)?.[0] ?? ''));
  picked.create({ idempotent: true });
  await copy.move(gathered);
  return diskFile(gathered, shownName);
}

export const picker: PickerPort = {
  async pickFiles() {
    // iOS hands over a copy already; Android, without this, the user's own document.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: Platform.OS === 'android' });
    return Promise.all((assets ?? []).map(({ uri, name }) => gather(uri, name)));
  },

  pickFolder,

  async pickPhotos() {
    const { assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'mixed',
      selectionLimit: 0,
      // Any other mode may transcode, which changes the frames.
      assetRepresentationMode: 'current',
    });
    if (errorCode === 'permission') throw new PhotosDeniedError();
    if (errorCode) throw new Error(`Photos could not hand over the media: ${errorMessage ?? errorCode}`);
    // iOS gives stills random names, and Android a database's ids, so they are numbered in the order of the pick.
    let stills = 0;
    const nameOf = ({ type, fileName }: Asset): string | undefined =>
      type?.startsWith('image/') ? `Photo ${++stills}.${type.slice('image/'.length)}` : fileName;
    return Promise.all((assets ?? []).flatMap((asset) => (asset.uri ? [gather(asset.uri, nameOf(asset))] : [])));
  },

  discard(file) {
    if (file.discard) file.discard();
    else if (!isUsersOwn(file)) deleteIfPresent(new File(file.location as string));
  },
  // The second folder holds what Android's picker was still copying when the app was ended.
  sweep: () => [picked, new Directory(Paths.cache, 'DocumentPicker')].forEach(deleteIfPresent),
};

import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { deleteIfPresent } from '../files/diskFile.native';
import { dropSpareCopies, gather, sweepCopies } from './copies.native';
import { isUsersOwn, pickFolder } from './folders.native';
import { watchOpenedFiles } from './openedFiles.native';
import { PhotosDeniedError, type PickerPort } from './port';

/** iOS reports a pick while the picker is still sliding away, and shows no sheet that opens meanwhile. */
const CLOSING_MS = 500;

export const picker: PickerPort = {
  async pickFiles() {
    // iOS hands over a copy already; Android, without this, the user's own document.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: Platform.OS === 'android' });
    return Promise.all((assets ?? []).map(({ uri, name }) => gather(new File(uri), name)));
  },

  pickFolder,

  async pickPhotos() {
    const { assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'mixed',
      selectionLimit: 0,
      // Any other mode may transcode, which changes the frames.
      assetRepresentationMode: 'current',
    });
    if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, CLOSING_MS));
    if (errorCode === 'permission') throw new PhotosDeniedError();
    if (errorCode) throw new Error(`Photos could not hand over the media: ${errorMessage ?? errorCode}`);
    // iOS copies videos to one folder under their own names, and Photos gives all edited ones the same.
    if (assets && new Set(assets.map(({ uri }) => uri)).size < assets.length) {
      throw new Error('Some of these videos have the same name in Photos. Import them one at a time.');
    }
    // iOS gives stills random names, and Android a database's ids, so they are numbered in the order of the pick.
    let stills = 0;
    const nameOf = ({ type, fileName }: Asset): string | undefined =>
      type?.startsWith('image/') ? `Photo ${++stills}.${type.slice('image/'.length)}` : fileName;
    const copies = (assets ?? []).flatMap((asset) => (asset.uri ? [gather(new File(asset.uri), nameOf(asset))] : []));
    return Promise.all(copies).finally(dropSpareCopies);
  },

  watchDrops: watchOpenedFiles,

  discard(file) {
    if (file.discard) file.discard();
    else if (!isUsersOwn(file)) deleteIfPresent(new File(file.location as string));
  },
  sweep: sweepCopies,
};

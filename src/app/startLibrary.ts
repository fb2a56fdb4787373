import { randomUUID } from 'expo-crypto';
import type { Library } from '@/library/library';
import { openLibrary } from '@/library/openLibrary';
import { openRecordStore } from '@/library/storage/recordStore';
import { PreviewStore } from '@/media/previews/previewStore';
import { openMedia, probeMedia } from '@/media/readers';
import { bundledClips } from '@/media/selfTest/bundledClips';
import { guardedVideo } from '@/media/selfTest/guardedVideo';
import { emptyMemoryTiers } from '@/media/tiers/memoryTier';
import { audio } from '@/platform/audio/audio';
import { openBundled } from '@/platform/bundled/bundled';
import { database } from '@/platform/database/database';
import { files } from '@/platform/files/files';
import { host } from '@/platform/host/host';
import { pdf } from '@/platform/pdf/pdf';
import { picker } from '@/platform/picker/picker';
import { pictures } from '@/platform/pictures/pictures';
import { pixels } from '@/platform/pixels/pixels';
import { stills } from '@/platform/stills/stills';
import { video } from '@/platform/video/video';
import { showError } from '@/ui/toast';

const trustedVideo = guardedVideo(bundledClips(openBundled), { video, pictures, pixels, files }, showError);

let claim: Promise<void> | undefined;

/** Wires this platform's adapters into the library. `onWait` runs if another tab has it open. */
export async function startLibrary(onWait: () => void): Promise<Library> {
  // A second attempt must not wait for the first one's claim.
  await (claim ??= host.claimLibrary(onWait));
  const previews = new PreviewStore(files);
  const ports = { previews, files, video, stills, pdf, pictures, pixels, audio };
  const store = await openRecordStore(database);
  try {
    const library = await openLibrary({
      store,
      files,
      picker,
      previews,
      probe: (pick, task) => probeMedia(pick, ports, task?.signal),
      openClip: (request) => openMedia(request, { ...ports, video: trustedVideo }),
      newId: randomUUID,
      now: () => new Date().toISOString(),
      onError: showError,
    });
    host.guardClosing?.(library.hasUnsavedWork);
    host.onMemoryShort?.(emptyMemoryTiers);
    return library;
  } catch (error) {
    // RxDB opens a database only once at a time, and the user may try again.
    await store.close();
    throw error;
  }
}

import { ADTS, CustomSource, FLAC, Input, MATROSKA, MP3, MP4, MPEG_TS, OGG, QTFF, WAVE, WEBM } from 'mediabunny';
import type { LocalFile } from '../files/port';

/** Playlist formats are left out, because they name other files and addresses. The caller disposes the input. */
export function demux(file: Pick<LocalFile, 'size' | 'read'>, readAhead: 'near' | 'far' = 'near'): Input {
  const source = new CustomSource({
    getSize: () => file.size,
    read: (start, end) => file.read(start, end),
    // Despite its name, "network" only means reading further ahead the longer a run goes on.
    prefetchProfile: readAhead === 'far' ? 'network' : 'fileSystem',
    // A read ahead that fails is made again, and reported, when its bytes are needed.
    handleUnhandledError: () => undefined,
  });
  return new Input({ source, formats: [MP4, QTFF, MATROSKA, WEBM, MPEG_TS, WAVE, OGG, FLAC, MP3, ADTS] });
}

const PHOTO_JPEG_IDS: readonly unknown[] = ['jpeg', 'mjpa', 'V_MJPEG'];

/** Each packet of such a track is a JPEG file. Mediabunny has no name for the codec. */
export function isPhotoJpeg(internalCodecId: unknown): boolean {
  return PHOTO_JPEG_IDS.includes(internalCodecId);
}

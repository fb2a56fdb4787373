import type { AudioPort } from '@/platform/audio/port';
import type { FilesPort, LocalFile } from '@/platform/files/port';
import type { PicturesPort } from '@/platform/pictures/port';
import type { PixelsPort } from '@/platform/pixels/port';
import type { VideoPort } from '@/platform/video/port';
import { openClipSound } from '../audio/openClipSound';
import type { Clip } from '../clip';
import type { MediaFacts } from '../facts';
import { FingerprintTaker } from '../fingerprints/fingerprintTaker';
import type { PreviewStore } from '../previews/previewStore';
import { TieredClip } from '../tiers/tieredClip';
import { positionsOf } from './buildFrameTable';
import { decodeTable } from './storedTable';

export interface VideoClipOptions {
  /** Must stay readable until the clip is closed. */
  file: LocalFile;
  facts: MediaFacts;
  table: Uint8Array;
  /** The version's stored folder, which takes the waveform and the fingerprints. */
  folder: string;
  assetId: string;
  previews: PreviewStore;
  files: FilesPort;
  video: VideoPort;
  pictures: PicturesPort;
  pixels: PixelsPort;
  audio: AudioPort;
}

export async function openVideoClip(options: VideoClipOptions): Promise<Clip> {
  const { file, facts, files, audio } = options;
  const table = decodeTable(options.table, facts.frameCount);
  const originSeconds = table.starts[0];
  const durationSeconds = table.starts[facts.frameCount] - originSeconds;
  const waveformPath = `${options.folder}/waveform`;
  const shelf = await options.previews.shelfOf(options.assetId);
  const source = await options.video.open(file, table, facts);
  const sound = facts.hasAudio
    ? await openClipSound({ file, originSeconds, durationSeconds, waveformPath, files, audio })
    : null;
  const positions = facts.variableRate && facts.detectedRate ? positionsOf(table, facts.detectedRate) : undefined;
  const taker = new FingerprintTaker(options, options);
  return new TieredClip({ facts, positions, source, sound, shelf, taker, pictures: options.pictures });
}

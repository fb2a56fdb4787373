import type { InputVideoTrack } from 'mediabunny';
import { isPhotoJpeg } from '@/platform/video/demuxer';

/** By Mediabunny's name for the codec, or else the container's. */
const NAMES: Record<string, string> = {
  avc: 'H.264',
  hevc: 'HEVC',
  vp8: 'VP8',
  vp9: 'VP9',
  av1: 'AV1',
  prores: 'ProRes',
  AVdn: 'DNxHD',
  AVdh: 'DNxHR',
  CFHD: 'CineForm',
  mp4v: 'MPEG-4 Part 2',
  'rle ': 'QuickTime Animation',
  'png ': 'PNG',
};

export async function codecName(track: InputVideoTrack): Promise<string> {
  const id = (await track.getCodec()) ?? (await track.getInternalCodecId());
  if (isPhotoJpeg(id)) return 'Photo-JPEG';
  return typeof id === 'string' ? (NAMES[id] ?? id.trim()) : 'unknown';
}

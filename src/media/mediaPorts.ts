import type { AudioPort } from '@/platform/audio/port';
import type { FilesPort } from '@/platform/files/port';
import type { PdfPort } from '@/platform/pdf/port';
import type { PicturesPort } from '@/platform/pictures/port';
import type { PixelsPort } from '@/platform/pixels/port';
import type { StillsPort } from '@/platform/stills/port';
import type { VideoPort } from '@/platform/video/port';
import type { PreviewStore } from './previews/previewStore';

/** All that reading media needs from outside. */
export interface MediaPorts {
  previews: PreviewStore;
  files: FilesPort;
  video: VideoPort;
  stills: StillsPort;
  pdf: PdfPort;
  pictures: PicturesPort;
  pixels: PixelsPort;
  audio: AudioPort;
}

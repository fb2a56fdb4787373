import type { Size } from '@/notes/geometry';
import type { LocalFile } from '../files/port';
import type { Picture } from '../pictures/port';

/**
 * Reads PNG, JPEG, WebP and TIFF files, and HEIC where the system can, turned as their EXIF says. A picture of another
 * shape is fitted inside `frame`. Errors give the cause as a sentence about the file.
 */
export interface StillsPort {
  measure(file: LocalFile): Promise<Size>;
  picture(file: LocalFile, frame: Size): Promise<Picture>;
  /** Background work: it never holds up `picture`. */
  jpeg(file: LocalFile, frame: Size): Promise<Uint8Array>;
}

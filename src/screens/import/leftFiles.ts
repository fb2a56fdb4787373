import type { LocalFile } from '@/platform/files/port';
import { picker } from '@/platform/picker/picker';

/** Takes back the files that a sheet closed without using. */
export type OnLeft = (files: readonly LocalFile[]) => void;

/** Enough for picked files, whose originals stay where they were. */
export const discardAll: OnLeft = (files) => files.forEach((file) => picker.discard(file));

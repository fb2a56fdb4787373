import { SaveFormat, type SaveOptions } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import { Platform } from 'react-native';
import type { Size } from '@/notes/geometry';
import type { FrameIndex } from '@/time/frames';
import type { FrameTable } from '@/time/frameTable';
import { acrossBackground } from '../host/appLife.native';
import { sameSize } from '../pictures/fitting';
import { savedBytes, withSystemImage } from '../pictures/systemImage.native';
import { playerReady } from './playerReady.native';

const FULL: SaveOptions = { format: SaveFormat.PNG };
const PREVIEW: SaveOptions = { format: SaveFormat.JPEG, compress: 0.8 };
/** In frames. The system and the frame table round a picture's start differently. */
const START_SLACK = 0.125;
const CANCELLED = 'The request was cancelled.';

function encode(still: VideoThumbnail, options: SaveOptions, size?: Size): Promise<Uint8Array> {
  return withSystemImage(
    still,
    (image) => savedBytes(image, options),
    size && !sameSize(size, still) ? size : undefined,
  );
}

/** Exact, upright stills from the system's decoder, through a player that has no view and never plays. */
export class Stills {
  private constructor(
    private readonly player: VideoPlayer,
    private readonly table: FrameTable,
  ) {}

  static async open(uri: string, table: FrameTable): Promise<Stills> {
    // Android takes the text after "file://" as the path, without decoding it, and does not use the player itself.
    if (Platform.OS === 'android') {
      return new Stills(createVideoPlayer(uri.startsWith('file://') ? decodeURIComponent(uri) : uri), table);
    }
    // iOS answers with no stills until the player has loaded the file.
    const player = createVideoPlayer(uri);
    try {
      await playerReady(player);
    } catch (error) {
      player.release();
      throw error;
    }
    return new Stills(player, table);
  }

  /** A PNG, in the decoder's own pixels. */
  async full(index: FrameIndex, signal: AbortSignal): Promise<Uint8Array> {
    return (await this.take([index], signal, (still) => encode(still, FULL)))[0];
  }

  /** JPEGs of exactly `size`, which also undoes an anamorphic squeeze. The indices must ascend. */
  previews(indices: readonly FrameIndex[], size: Size, signal: AbortSignal): Promise<Uint8Array[]> {
    // A square limit holds whether the system applies it before or after it turns the picture upright.
    return this.take(indices, signal, (still) => encode(still, PREVIEW, size), Math.max(size.width, size.height));
  }

  close(): void {
    this.player.release();
  }

  private async take(
    indices: readonly FrameIndex[],
    signal: AbortSignal,
    save: (still: VideoThumbnail) => Promise<Uint8Array>,
    longestSide?: number,
  ): Promise<Uint8Array[]> {
    if (signal.aborted) throw new Error(CANCELLED);
    // iOS gives the frame that covers a time, and Android the one that starts nearest: a quarter in suits both.
    const times = indices.map((index) => this.timeIn(index, 0.25));
    const limit = longestSide ? { maxWidth: longestSide, maxHeight: longestSide } : undefined;
    const stills = await acrossBackground(() => this.player.generateThumbnailsAsync(times, limit));
    try {
      if (stills.length !== indices.length) throw new Error('The system decoder gave no picture.');
      stills.sort((a, b) => a.requestedTime - b.requestedTime);
      const files: Uint8Array[] = [];
      for (const [position, still] of stills.entries()) {
        if (signal.aborted) throw new Error(CANCELLED);
        this.checkFrame(still, indices[position]);
        files.push(await save(still));
      }
      return files;
    } finally {
      for (const still of stills) still.release();
    }
  }

  /** Only iOS reports which picture it took. Android's `actualTime` is the request, rounded to the average rate. */
  private checkFrame({ actualTime }: VideoThumbnail, index: FrameIndex): void {
    if (Platform.OS !== 'ios') return;
    // An edit list may cut into the first picture, which then starts before the table does.
    const early = index > 0 && actualTime < this.timeIn(index - 1, 1 - START_SLACK);
    if (early || actualTime >= this.timeIn(index, 1 - START_SLACK)) {
      throw new Error('The system decoder gave a different frame from the one asked for.');
    }
  }

  private timeIn(index: FrameIndex, fraction: number): number {
    const { starts } = this.table;
    return starts[index] + (starts[index + 1] - starts[index]) * fraction;
  }
}

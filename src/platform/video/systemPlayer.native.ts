import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { clamp, lastAtMost, type FrameIndex } from '@/time/frames';
import type { FrameTable } from '@/time/frameTable';
import { reportInterruption } from '../audio/interruptions';
import type { SystemPlayer } from './port';

/** In seconds. Android cuts positions to whole milliseconds, and reports them as 32-bit floats. */
const POSITION_SLACK = 0.002;
const POLL_MS = 8;
const START_TIMEOUT_MS = 5000;

export class ExpoSystemPlayer implements SystemPlayer {
  private player: VideoPlayer | undefined;
  /** Counts the commands, so that a start notices when it has been overtaken. */
  private command = 0;
  private watching: { remove(): void } | undefined;

  constructor(
    private readonly uri: string,
    private readonly table: FrameTable,
  ) {}

  /** Made at first use: a player holds one of the device's few decoders, and an import needs none. */
  get handle(): VideoPlayer {
    if (!this.player) {
      this.player = createVideoPlayer(this.uri);
      this.player.allowsExternalPlayback = false;
      // The same as the app's own sound, which plays in reverse.
      this.player.preservesPitch = false;
    }
    return this.player;
  }

  /** Also resolves when a later command overtakes it. Rejects when the player fails or does not move. */
  async play(from: FrameIndex, speed: number): Promise<void> {
    this.pause();
    const { handle: player, command } = this;
    const start = this.table.starts[from];
    const deadline = Date.now() + START_TIMEOUT_MS;
    // Neither platform announces the end of a seek.
    const until = async (reached: () => boolean): Promise<void> => {
      while (command === this.command && !reached()) {
        if (player.status === 'error' || Date.now() > deadline) {
          this.pause();
          throw new Error('The system player cannot play this file.');
        }
        await new Promise((resolve) => setTimeout(resolve, POLL_MS));
      }
    };

    // Android's player stays failed once it has lost its decoder, as it may in the background.
    if (player.status === 'error') await player.replaceAsync(this.uri);
    // A player that has reached the end reports "idle", and still seeks.
    await until(() => player.status !== 'loading' && player.duration > 0);
    if (command !== this.command) return;
    player.currentTime = start;
    await until(() => Math.abs(player.currentTime - start) <= POSITION_SLACK);
    if (command !== this.command) return;
    // Setting the rate starts playback on iOS, so it comes after the seek.
    player.playbackRate = speed;
    player.play();
    await until(() => player.currentTime > start + POSITION_SLACK);
    if (command === this.command) this.watching = player.addListener('playingChange', () => this.noticeStop(player));
  }

  pause(): void {
    this.command++;
    this.watching?.remove();
    this.watching = undefined;
    this.player?.pause();
  }

  setMuted(muted: boolean): void {
    this.handle.muted = muted;
  }

  index(): FrameIndex {
    const { starts } = this.table;
    const count = starts.length - 1;
    return clamp(
      lastAtMost(count, (i) => starts[i], (this.player?.currentTime ?? 0) + POSITION_SLACK),
      0,
      count - 1,
    );
  }

  close(): void {
    this.pause();
    this.player?.release();
    this.player = undefined;
  }

  /** The player pauses itself for a call, and stops when it fails. Neither buffering nor the clip's end counts. */
  private noticeStop({ playing, status }: VideoPlayer): void {
    const lastIndex = this.table.starts.length - 2;
    if (!playing && status !== 'loading' && this.index() < lastIndex) reportInterruption();
  }
}

import type { EncodedPacket, EncodedPacketSink } from 'mediabunny';
import { disposableTest } from './disposablePackets';
import { EntryPoints, type Entry } from './entryPoints';
import type { Planes } from './planes';
import type { DecodeRequest } from './trackDecoder';

/** A decoder gives out this many pictures at most beyond the one that was asked for. */
const OVERRUN = 12;
/** Pictures kept from just before a jump's target, for a first step back. */
const KEPT_AFTER_JUMP = 4;
/** A request at most this many frames before the last one means that the user is moving backwards. */
const BACKWARD_REACH = 12;
/** After this many later pictures, the one that was asked for is not coming. */
const GIVE_UP_AFTER = 32;
const QUEUE_DEPTH = 4;
/** A decoder that fails before it has given this many pictures may just have been started in a bad place. */
const PICTURES_TO_SETTLE = 8;

async function copyPlanes(frame: VideoFrame, spare: Uint8Array | undefined): Promise<Planes> {
  try {
    // Some hardware formats have no name, and can be read only through the browser's own conversion.
    const options: VideoFrameCopyToOptions = frame.format ? {} : { format: 'RGBA' };
    const size = frame.allocationSize(options);
    const data = spare?.length === size ? spare : new Uint8Array(size);
    const { width, height } = frame.visibleRect!;
    const { matrix, fullRange } = frame.colorSpace;
    const layout = await frame.copyTo(data, options);
    return { format: frame.format ?? 'RGBA', width, height, data, layout, matrix, fullRange: fullRange ?? false };
  } finally {
    frame.close();
  }
}

/**
 * Reaches any picture of an inter-frame codec through WebCodecs. It goes on from where it is when that is shorter than
 * starting from a keyframe, and keeps the pictures nearest the last request. Pictures are told apart by timestamp, in
 * microseconds, never by counting.
 */
export class GopDecoder {
  private decoder: VideoDecoder | null = null;
  private failure: Error | null = null;
  /** The next packet to feed; null at the track's end. */
  private next: EncodedPacket | null = null;
  private readonly entries: EntryPoints;
  private entry: Entry | null = null;
  private received = 0;
  private keyframeAt = Infinity;
  private readonly inside = new Set<number>();
  private readonly kept = new Map<number, Promise<Planes>>();
  /** A dropped picture's memory. Reusing it is three times as fast as touching new pages. */
  private spare: Uint8Array | undefined;
  private wanted = 0;
  private keepFrom = 0;
  private overshoot = 0;
  private wake: () => void = () => undefined;
  private readonly isDisposable: (packet: Uint8Array) => boolean;

  constructor(
    private readonly packets: EncodedPacketSink,
    private readonly config: VideoDecoderConfig,
    /** How many pictures to keep from before the one asked for, when moving backwards. */
    private readonly history: number,
  ) {
    this.isDisposable = disposableTest(config);
    this.entries = new EntryPoints(packets);
  }

  async decode({ time, turn }: DecodeRequest): Promise<Planes> {
    const target = await this.packets.getPacket(time, { metadataOnly: true });
    if (!target) throw new Error('The file does not hold it.');
    const frames = (this.wanted - target.microsecondTimestamp) / target.microsecondDuration;
    const behind = frames > 0 && frames < BACKWARD_REACH + 0.5 ? this.history : Math.min(this.history, KEPT_AFTER_JUMP);
    this.wanted = target.microsecondTimestamp;
    this.keepFrom = this.wanted - (behind + 0.5) * target.microsecondDuration;
    this.overshoot = 0;
    if (!this.kept.has(this.wanted) && !(await this.isOnTheWay(target))) await this.restart(target);
    for (;;) {
      const planes = this.kept.get(this.wanted);
      if (planes) {
        if (frames < 0) await this.keepBusy();
        return planes;
      }
      await turn();
      if (this.failure && this.received < PICTURES_TO_SETTLE) {
        this.entries.reject(this.entry!);
        await this.restart(target);
      } else if (!this.kept.has(this.wanted)) await this.advance();
    }
  }

  private async isOnTheWay(target: EncodedPacket): Promise<boolean> {
    const keyframe = await this.packets.getKeyPacket(target.timestamp, { metadataOnly: true });
    if (this.kept.has(this.wanted)) return true;
    if (!keyframe || this.failure || this.keyframeAt > this.wanted) return false;
    const position = this.next?.sequenceNumber ?? Infinity;
    return this.inside.has(this.wanted) || (keyframe.sequenceNumber <= position && position <= target.sequenceNumber);
  }

  private async restart(target: EncodedPacket): Promise<void> {
    const entry = await this.entries.before(target);
    this.entry = entry;
    this.next = entry.packet;
    this.keyframeAt = entry.packet.microsecondTimestamp;
    this.received = 0;
    this.inside.clear();
    this.failure = null;
    if (this.decoder?.state === 'configured') this.decoder.reset();
    else this.decoder = this.createDecoder();
    this.decoder.configure(this.config);
    if (entry.primer) this.decoder.decode(entry.primer.toEncodedVideoChunk());
  }

  /** Lets the decoder work on a later picture while the caller converts this one. */
  private async keepBusy(): Promise<void> {
    const ahead = [...this.inside, ...this.kept.keys()].filter((at) => at > this.wanted).length;
    if (this.next && !this.failure && ahead < OVERRUN - 2) await this.feed(this.next);
  }

  private createDecoder(): VideoDecoder {
    const decoder = new VideoDecoder({
      output: (frame) => this.receive(frame),
      error: (error) => {
        this.failure = error;
        this.wake();
      },
    });
    decoder.addEventListener('dequeue', () => this.wake());
    return decoder;
  }

  private async advance(): Promise<void> {
    const { next: packet } = this;
    const decoder = this.decoder!;
    if (this.overshoot > GIVE_UP_AFTER || (!packet && !this.inside.has(this.wanted)))
      this.failure ??= new Error('Its data is damaged.');
    if (this.failure) throw this.failure;
    if (!packet) {
      await decoder.flush();
      this.inside.clear();
    } else if (decoder.decodeQueueSize >= QUEUE_DEPTH) {
      await new Promise<void>((resolve) => (this.wake = resolve));
    } else await this.feed(packet);
  }

  private async feed(packet: EncodedPacket): Promise<void> {
    const at = packet.microsecondTimestamp;
    if (this.isWorthKeeping(at) || !this.isDisposable(packet.data)) {
      this.decoder!.decode(packet.toEncodedVideoChunk());
      this.inside.add(at);
    }
    this.next = await this.packets.getNextPacket(packet);
  }

  /** In an open GOP, pictures shown before the keyframe come out wrong without the GOP before it. */
  private isWorthKeeping(at: number): boolean {
    return at >= Math.max(this.keyframeAt, this.keepFrom);
  }

  private receive(frame: VideoFrame): void {
    const at = frame.timestamp;
    this.inside.delete(at);
    this.received++;
    if (at > this.wanted) this.overshoot++;
    if (!this.isWorthKeeping(at) || this.kept.has(at)) frame.close();
    else {
      const planes = copyPlanes(frame, this.spare);
      this.spare = undefined;
      planes.catch(() => this.kept.delete(at));
      this.kept.set(at, planes);
      if (this.kept.size > this.history + OVERRUN) this.dropLeastUseful();
    }
    this.wake();
  }

  /** The farthest picture goes, but those just ahead stay: making them again would mean going back to the keyframe. */
  private dropLeastUseful(): void {
    const times = [...this.kept.keys()].sort((a, b) => a - b);
    const ahead = times.filter((at) => at > this.wanted).length;
    const victim = ahead >= OVERRUN ? times[times.length - 1] : times[0];
    this.kept.get(victim)?.then(
      ({ data }) => (this.spare = data),
      () => undefined,
    );
    this.kept.delete(victim);
  }
}

import type { EncodedPacket, EncodedPacketSink } from 'mediabunny';

/** A way to start a decoder. */
export interface Entry {
  packet: EncodedPacket;
  /** Decoded first, and thrown away. */
  primer: EncodedPacket | null;
}

/** Failed starts after which a keyframe is passed over. */
const WAYS = 2;

/**
 * Finds where to start decoding. An open GOP's keyframe is followed by orders to drop pictures from before it, and
 * Chromium fails when it never had them. Given the track's first keyframe beforehand, it makes up stand-ins for the gap,
 * which no later picture uses. Where that fails too, decoding starts a keyframe earlier.
 */
export class EntryPoints {
  /** By the keyframe's timestamp. */
  private readonly failures = new Map<number, number>();

  constructor(private readonly packets: EncodedPacketSink) {}

  async before(target: EncodedPacket): Promise<Entry> {
    let packet = await this.packets.getKeyPacket(target.timestamp);
    while (packet && this.failuresAt(packet) >= WAYS) {
      packet = await this.packets.getKeyPacket(packet.timestamp - Math.max(packet.duration / 2, 0.001));
    }
    if (!packet) {
      // The cause may have been a passing one, such as a hardware decoder that was taken away.
      this.failures.clear();
      throw new Error('Its data is damaged.');
    }
    return { packet, primer: this.failuresAt(packet) > 0 ? await this.packets.getFirstKeyPacket() : null };
  }

  /** Notes that the decoder failed from this entry. */
  reject({ packet }: Entry): void {
    this.failures.set(packet.timestamp, this.failuresAt(packet) + 1);
  }

  private failuresAt(packet: EncodedPacket): number {
    return this.failures.get(packet.timestamp) ?? 0;
  }
}

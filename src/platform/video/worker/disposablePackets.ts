const AVC_SLICE = 1;
const AVC_SEI = 6;
const AVC_DELIMITER = 9;

/**
 * A test for H.264 packets that no other picture refers to. Leaving them out on the way to a frame saves a third or more
 * of the work. For other codecs it is always false.
 */
export function disposableTest({ codec, description }: VideoDecoderConfig): (packet: Uint8Array) => boolean {
  if (!codec.startsWith('avc') || !(description instanceof Uint8Array)) return () => false;
  const lengthBytes = (description[4] & 3) + 1;
  return (packet) => {
    let slices = 0;
    for (let at = 0; at + lengthBytes < packet.length;) {
      const length = packet.subarray(at, at + lengthBytes).reduce((sum, byte) => sum * 256 + byte, 0);
      const header = packet[at + lengthBytes];
      const type = header & 0x1f;
      const referenced = (header & 0x60) !== 0;
      if (type === AVC_SLICE && !referenced) slices++;
      else if (type !== AVC_SEI && type !== AVC_DELIMITER) return false;
      at += lengthBytes + length;
    }
    return slices > 0;
  };
}

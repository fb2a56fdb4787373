const CLEAR = 256;
const END = 257;
const FIRST_CODE = 258;
const CODE_LIMIT = 4096;
const FIRST_WIDTH = 9;
const BLOCK_BYTES = 255;

/**
 * GIF's compression of 8-bit indices. It takes a frame in pieces, so that the screen can respond between them, and its
 * loop makes no calls, which are slow without a JIT.
 */
export class Lzw {
  /** At `index << 12 | code`: the code for that code's string followed by that index, or 0. */
  private readonly longer = new Uint16Array(CODE_LIMIT << 8);
  /** Where each code lies in `longer`, which is too large to wipe whole. */
  private readonly places = new Int32Array(CODE_LIMIT);
  private readonly bytes: Uint8Array;
  /** `bits` holds `bitCount` bits that are not in `bytes` yet. `prefix` is the code matched so far, or -1 at first. */
  private state = Lzw.opening();

  private static opening(): Record<'length' | 'bits' | 'bitCount' | 'width' | 'nextCode' | 'prefix', number> {
    return { length: 0, bits: CLEAR, bitCount: FIRST_WIDTH, width: FIRST_WIDTH, nextCode: FIRST_CODE, prefix: -1 };
  }

  constructor(framePixels: number) {
    this.bytes = new Uint8Array(2 * framePixels + 8);
  }

  add(indices: Uint8Array): void {
    const { longer, places, bytes } = this;
    let { length, bits, bitCount, width, nextCode, prefix } = this.state;
    let at = 0;
    if (prefix < 0) prefix = indices[at++];
    for (const end = indices.length; at < end; at++) {
      const place = (indices[at] << 12) | prefix;
      const known = longer[place];
      if (known !== 0) {
        prefix = known;
        continue;
      }
      bits |= prefix << bitCount;
      for (bitCount += width; bitCount >= 8; bitCount -= 8, bits >>= 8) bytes[length++] = bits;
      prefix = place >> 12;
      if (nextCode < CODE_LIMIT) {
        if (nextCode === 1 << width) width++;
        places[nextCode] = place;
        longer[place] = nextCode++;
      } else {
        bits |= CLEAR << bitCount;
        bitCount += width;
        this.forget(nextCode);
        nextCode = FIRST_CODE;
        width = FIRST_WIDTH;
      }
    }
    this.state = { length, bits, bitCount, width, nextCode, prefix };
  }

  /** The frame's image data, in blocks. The next `add` begins another frame. */
  finish(): Uint8Array {
    const { bytes } = this;
    const { width, nextCode, prefix } = this.state;
    let { length, bits, bitCount } = this.state;
    const write = (code: number, codeWidth: number): void => {
      bits |= code << bitCount;
      for (bitCount += codeWidth; bitCount >= 8; bitCount -= 8, bits >>= 8) bytes[length++] = bits;
    };
    write(prefix, width);
    // A reader adds a string after the last code too, which may widen its codes.
    write(END, nextCode === 1 << width && nextCode < CODE_LIMIT ? width + 1 : width);
    write(0, 7);
    this.forget(nextCode);
    this.state = Lzw.opening();
    return inBlocks(bytes.subarray(0, length));
  }

  private forget(nextCode: number): void {
    const { longer, places } = this;
    for (let code = FIRST_CODE; code < nextCode; code++) longer[places[code]] = 0;
  }
}

/** The size of an index, then each block after its length, then an empty one. */
function inBlocks(bytes: Uint8Array): Uint8Array {
  const data = new Uint8Array(bytes.length + Math.ceil(bytes.length / BLOCK_BYTES) + 2);
  data[0] = FIRST_WIDTH - 1;
  for (let from = 0, to = 1; from < bytes.length; from += BLOCK_BYTES, to += BLOCK_BYTES + 1) {
    const block = bytes.subarray(from, from + BLOCK_BYTES);
    data[to] = block.length;
    data.set(block, to + 1);
  }
  return data;
}

import type { LocalFile } from '@/platform/files/port';

const MAGIC = 0x67676d6c;
/** For each of ggml's types: how many weights are in a block, and how many bytes. */
const BLOCKS: Readonly<Record<number, readonly [number, number] | undefined>> = {
  0: [1, 4],
  1: [1, 2],
  2: [32, 18],
  3: [32, 20],
  6: [32, 22],
  7: [32, 24],
  8: [32, 34],
  10: [256, 84],
  11: [256, 110],
  12: [256, 144],
  13: [256, 176],
  14: [256, 210],
};
/** In bytes. Whisper's vocabulary takes about a quarter of this. */
const VOCABULARY_LIMIT = 2 ** 21;

const notWhole = (): Error => new Error('This Whisper model is incomplete or damaged.');

/** Walks a ggml file's header, vocabulary and tensors, and rejects unless they are all there and fill it exactly. */
export async function checkModel(file: LocalFile): Promise<void> {
  async function readInts(start: number, byteCount: number): Promise<(at: number) => number> {
    if (start < 0 || start >= file.size) throw notWhole();
    const bytes = await file.read(start, Math.min(start + byteCount, file.size));
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    return (at) => {
      if (at + 4 > bytes.length) throw notWhole();
      return view.getUint32(at, true);
    };
  }

  const header = file.size >= 4 ? await readInts(0, 56) : null;
  if (header?.(0) !== MAGIC) throw new Error('This is not a Whisper model in ggml format, such as ggml-base.bin.');
  const [encoderLayers, decoderLayers, filterBytes] = [header(20), header(36), 4 * header(48) * header(52)];

  const vocabulary = await readInts(56 + filterBytes, VOCABULARY_LIMIT);
  let vocabularyBytes = 4;
  for (let left = vocabulary(0); left > 0; left--) vocabularyBytes += 4 + vocabulary(vocabularyBytes);

  let at = 56 + filterBytes + vocabularyBytes;
  for (let left = 11 + 15 * encoderLayers + 24 * decoderLayers; left > 0; left--) {
    const tensor = await readInts(at, 28);
    const [dimensions, nameBytes, block] = [tensor(0), tensor(4), BLOCKS[tensor(8)]];
    if (!block || dimensions < 1 || dimensions > 4) throw notWhole();
    let weights = 1;
    for (let i = 0; i < dimensions; i++) weights *= tensor(12 + 4 * i);
    if (weights % block[0] !== 0) throw notWhole();
    at += 12 + 4 * dimensions + nameBytes + (weights / block[0]) * block[1];
  }
  if (at !== file.size) throw notWhole();
}

const ints = (...values: number[]) => Buffer.from(Int32Array.from(values).buffer);

/** A file with a Whisper model's structure, one layer deep, that could recognise nothing. */
export function tinyModel(blocksPerTensor = 1): Buffer {
  const tensors = Array.from({ length: 11 + 15 + 24 }, (_, i) => [
    ints(2, 4, 8, 32, blocksPerTensor),
    Buffer.from('name'),
    Buffer.alloc(34 * blocksPerTensor, i),
  ]);
  const header = ints(0x67676d6c, 2, 1500, 8, 1, 1, 448, 8, 1, 1, 2, 2007);
  const vocabulary = [ints(2, 1), Buffer.from('a'), ints(2), Buffer.from('bc')];
  return Buffer.concat([header, ints(2, 3), Buffer.alloc(24), ...vocabulary, ...tensors.flat()]);
}

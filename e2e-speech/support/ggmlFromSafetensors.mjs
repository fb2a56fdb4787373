// Rewrites a Whisper model from the Transformers layout as the ggml file that whisper.cpp reads.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const MAGIC = 0x67676d6c;
const TENSOR_TYPE = { f32: 0, f16: 1, q8: 8 };
/** Mostly Q8_0, in the second version of the block layouts. */
const FILE_TYPE = 2000 + 7;
const BLOCK = 32;
const END_OF_TEXT = 50257;

const RENAMES = [
  [/^model\./, ''],
  ['.layers.', '.blocks.'],
  ['self_attn_layer_norm', 'attn_ln'],
  ['encoder_attn_layer_norm', 'cross_attn_ln'],
  ['final_layer_norm', 'mlp_ln'],
  ['self_attn', 'attn'],
  ['encoder_attn', 'cross_attn'],
  ['q_proj', 'query'],
  ['k_proj', 'key'],
  ['v_proj', 'value'],
  ['out_proj', 'out'],
  ['fc1', 'mlp.0'],
  ['fc2', 'mlp.2'],
  ['embed_positions.weight', 'positional_embedding'],
  ['embed_tokens', 'token_embedding'],
  ['encoder.layer_norm', 'encoder.ln_post'],
  ['decoder.layer_norm', 'decoder.ln'],
];

const bytesOf = (array) => Buffer.from(array.buffer, array.byteOffset, array.byteLength);
const ints = (...values) => bytesOf(Int32Array.from(values));

function halfFloat(value) {
  const size = Math.abs(value);
  const exponent = Math.max(-14, Math.floor(Math.log2(size)));
  return (value < 0 ? 0x8000 : 0) | (((exponent + 14) << 10) + Math.round(size * 2 ** (10 - exponent)));
}

/** Each block is a scale, then 32 signed bytes. */
function quantised(values) {
  const bytes = Buffer.alloc((values.length / BLOCK) * (BLOCK + 2));
  for (let first = 0, at = 0; first < values.length; first += BLOCK, at += BLOCK + 2) {
    let largest = 0;
    for (let i = 0; i < BLOCK; i++) largest = Math.max(largest, Math.abs(values[first + i]));
    bytes.writeUInt16LE(halfFloat(largest / 127), at);
    if (largest > 0)
      for (let i = 0; i < BLOCK; i++) bytes[at + 2 + i] = Math.round((values[first + i] * 127) / largest);
  }
  return bytes;
}

function tensor(name, shape, values) {
  const type = shape.length === 1 || name.includes('positional') ? 'f32' : shape.length === 3 ? 'f16' : 'q8';
  const sizes = /conv\d\.bias/.test(name) ? [1, shape[0]] : shape.toReversed();
  const data = { f32: bytesOf, f16: (all) => bytesOf(Uint16Array.from(all, halfFloat)), q8: quantised }[type](values);
  return [ints(sizes.length, name.length, TENSOR_TYPE[type], ...sizes), Buffer.from(name), data];
}

function tensors(file) {
  const dataStart = 8 + Number(file.readBigUInt64LE(0));
  return Object.entries(JSON.parse(file.toString('utf8', 8, dataStart)))
    .filter(([name]) => name.startsWith('model.'))
    .flatMap(([name, { shape, data_offsets: offsets }]) => {
      const values = new Float32Array(file.buffer.slice(...offsets.map((at) => file.byteOffset + dataStart + at)));
      return tensor(
        RENAMES.reduce((text, [from, to]) => text.replace(from, to), name),
        shape,
        values,
      );
    });
}

/** The vocabulary spells each byte as a visible character: itself where it is one, else the next from U+0100. */
function vocabulary(ids) {
  const byteOf = new Map();
  for (let byte = 0, spare = 256; byte < 256; byte++) {
    const visible = (byte > 32 && byte < 127) || (byte > 160 && byte !== 173);
    byteOf.set(String.fromCharCode(visible ? byte : spare++), byte);
  }
  const tokens = Object.entries(ids)
    .filter(([, id]) => id < END_OF_TEXT)
    .sort((a, b) => a[1] - b[1])
    .map(([spelling]) => Buffer.from([...spelling].map((character) => byteOf.get(character))));
  return [ints(tokens.length), ...tokens.flatMap((token) => [ints(token.length), token])];
}

export const SOURCE_FILES = ['config.json', 'preprocessor_config.json', 'vocab.json', 'model.safetensors'];

/** `folder` holds `SOURCE_FILES`, with 32-bit weights. */
export function ggmlFromSafetensors(folder) {
  const [config, features, ids] = SOURCE_FILES.slice(0, 3).map((name) =>
    JSON.parse(readFileSync(join(folder, name), 'utf8')),
  );
  const filters = features.mel_filters;
  return Buffer.concat([
    ints(MAGIC, config.vocab_size),
    ints(config.max_source_positions, config.d_model, config.encoder_attention_heads, config.encoder_layers),
    ints(config.max_target_positions, config.d_model, config.decoder_attention_heads, config.decoder_layers),
    ints(config.num_mel_bins, FILE_TYPE, filters.length, filters[0].length),
    bytesOf(Float32Array.from(filters.flat())),
    ...vocabulary(ids),
    ...tensors(readFileSync(join(folder, 'model.safetensors'))),
  ]);
}

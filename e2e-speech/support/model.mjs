import { existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { SOURCE_FILES, ggmlFromSafetensors } from './ggmlFromSafetensors.mjs';

const HUB = process.env.HF_ENDPOINT ?? 'https://huggingface.co';
const FOLDER = resolve('.cache/speech');

async function fetchFile(repository, name) {
  const response = await fetch(`${HUB}/${repository}/resolve/main/${name}`);
  if (!response.ok) throw new Error(`${repository}/${name}: status ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

async function converted() {
  const source = join(FOLDER, 'whisper-tiny');
  mkdirSync(source, { recursive: true });
  for (const name of SOURCE_FILES) writeFileSync(join(source, name), await fetchFile('openai/whisper-tiny', name));
  const model = ggmlFromSafetensors(source);
  rmSync(source, { recursive: true });
  return model;
}

/** The path of the app's small model: whisper.cpp's own file, or else the same weights converted from OpenAI's. */
export async function smallModel() {
  const path = join(FOLDER, 'ggml-tiny-q8_0.bin');
  if (existsSync(path)) return path;
  mkdirSync(FOLDER, { recursive: true });
  const model = await fetchFile('ggerganov/whisper.cpp', 'ggml-tiny-q8_0.bin').catch((error) => {
    console.log(`${error.message}. Converting openai/whisper-tiny instead.`);
    return converted();
  });
  writeFileSync(`${path}.partial`, model);
  renameSync(`${path}.partial`, path);
  return path;
}

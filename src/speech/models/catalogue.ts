import type { Settings } from '@/library/settings';

export type ModelId = Settings['speechModel'];
export type OfferedId = Exclude<ModelId, 'own'>;

export const MODEL_IDS: readonly ModelId[] = ['small', 'better', 'own'];

const HOST = 'https://huggingface.co/ggerganov/whisper.cpp/resolve/main';

/** Multilingual, with 8-bit weights. The sizes are for showing: a download goes by its server's. */
export const OFFERED: Readonly<Record<OfferedId, { url: string; aboutBytes: number }>> = {
  small: { url: `${HOST}/ggml-tiny-q8_0.bin`, aboutBytes: 44e6 },
  better: { url: `${HOST}/ggml-base-q8_0.bin`, aboutBytes: 82e6 },
};

/** In bytes. The browser's engine has 2 GB for a model and its working memory. */
export const MODEL_LIMIT_BYTES = 1.2e9;

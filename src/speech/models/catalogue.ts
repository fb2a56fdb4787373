import type { Settings } from '@/library/settings';

export type ModelId = Settings['speechModel'];
export type OfferedId = Exclude<ModelId, 'own'>;

export const MODEL_IDS: readonly ModelId[] = ['small', 'better', 'own'];

const HOST = 'https://huggingface.co/ggerganov/whisper.cpp/resolve/main';

export interface OfferedModel {
  url: string;
  bytes: number;
  sha256: string;
}

/** Multilingual, with 8-bit weights. */
export const OFFERED: Readonly<Record<OfferedId, OfferedModel>> = {
  small: {
    url: `${HOST}/ggml-tiny-q8_0.bin`,
    bytes: 43_537_433,
    sha256: 'c2085835d3f50733e2ff6e4b41ae8a2b8d8110461e18821b09a15c40c42d1cca',
  },
  better: {
    url: `${HOST}/ggml-base-q8_0.bin`,
    bytes: 81_768_585,
    sha256: 'c577b9a86e7e048a0b7eada054f4dd79a56bbfa911fbdacf900ac5b567cbb7d9',
  },
};

/** In bytes. The browser's engine has 2 GB for a model and its working memory. */
export const MODEL_LIMIT_BYTES = 1.2e9;

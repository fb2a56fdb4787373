import type { Rate } from '@/time/rate';

export interface Entitlement {
  pro: boolean;
  /** ISO 8601, like `lastVerified`. */
  purchasedAt: string | null;
  lastVerified: string | null;
  /** A purchase was begun and is not settled, so the store is asked about it at the next start. */
  unsettled: boolean;
}

export interface Settings {
  reviewerName: string;
  defaultRate: Rate;
  /** One for each label. */
  labelNames: readonly string[];
  /** Per cent of the picture's width and height. */
  safeAction: number;
  safeTitle: number;
  /** With 'auto', fingers draw until a pen has been seen. */
  fingerDrawing: 'auto' | 'always' | 'never';
  /** The speech model to use while it is installed. */
  speechModel: 'small' | 'better' | 'own';
  /** Whisper's code for the spoken language, or 'auto'. */
  speechLanguage: string;
  /** Whether captions show over the picture. */
  showCaptions: boolean;
  entitlement: Entitlement;
}

export const DEFAULT_SETTINGS: Settings = {
  reviewerName: '',
  defaultRate: { num: 24, den: 1 },
  labelNames: ['Red', 'Yellow', 'Green', 'Blue', 'Purple'],
  safeAction: 93,
  safeTitle: 90,
  fingerDrawing: 'auto',
  speechModel: 'small',
  speechLanguage: 'auto',
  showCaptions: true,
  entitlement: { pro: false, purchasedAt: null, lastVerified: null, unsettled: false },
};

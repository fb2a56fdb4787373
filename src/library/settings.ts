import type { Rate } from '@/time/rate';

export interface Entitlement {
  pro: boolean;
  /** ISO 8601, like `lastVerified`. */
  purchasedAt: string | null;
  lastVerified: string | null;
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
  entitlement: Entitlement;
}

export const DEFAULT_SETTINGS: Settings = {
  reviewerName: '',
  defaultRate: { num: 24, den: 1 },
  labelNames: ['Red', 'Yellow', 'Green', 'Blue', 'Purple'],
  safeAction: 93,
  safeTitle: 90,
  fingerDrawing: 'auto',
  entitlement: { pro: false, purchasedAt: null, lastVerified: null },
};

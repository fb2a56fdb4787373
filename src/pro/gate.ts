import type { Entitlement } from '@/library/settings';

export type ExportFormat = 'png' | 'json' | 'pdf' | 'html' | 'markers' | 'gif';

/** All that Pro unlocks. */
export const PRO_FORMATS: readonly ExportFormat[] = ['pdf', 'html', 'markers', 'gif'];

/** The one check for Pro. It reads the stored entitlement, so it needs no connection. */
export function isLocked(format: ExportFormat, entitlement: Entitlement): boolean {
  return PRO_FORMATS.includes(format) && !entitlement.pro;
}

import type { Visibility } from './schemas.js';

/** Whether someone other than the author can have seen the item, now or a moment ago. */
export function isReportable(visibility: Visibility): boolean {
  return visibility !== 'pending' && visibility !== 'rejected' && visibility !== 'held';
}

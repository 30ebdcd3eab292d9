import type { AccountRestrictions } from '@/api/generated/api.schemas';
import type { Tone } from '@/constants/theme';

export const STATUS_LEVELS = ['good', 'warning', 'limited', 'suspended'] as const;
export type StatusLevel = (typeof STATUS_LEVELS)[number];

export const LEVEL_TONES = {
  good: 'success',
  warning: 'warning',
  limited: 'accent',
  suspended: 'danger',
} as const satisfies Record<StatusLevel, Tone>;

export function getStatusLevel(restrictions: AccountRestrictions): StatusLevel {
  if (restrictions.accountStatus !== 'active') return 'suspended';
  if (restrictions.mutedUntil || restrictions.reportingRestrictedUntil) return 'limited';
  return restrictions.violationCount > 0 ? 'warning' : 'good';
}

import type { DecisionRule } from '../cases/decisions.js';

export const STAFF_REJECTION_REASONS = [
  'nudity',
  'violence',
  'harassment',
  'scam',
  'other',
] as const;

const RULES_BY_REASON = new Map<string | null | undefined, DecisionRule>([
  ['nudity', 'sexual'],
  ['violence', 'violence'],
  ['harassment', 'harassment'],
  ['scam', 'scam'],
  ['other', 'other'],
  ['removed_media_match', 'other'],
]);

/** The community rule behind a rejection. A technical reason, such as an unreadable file, has none. */
export function findRejectionRule(
  rejectionReason: string | null | undefined,
): DecisionRule | undefined {
  return RULES_BY_REASON.get(rejectionReason);
}

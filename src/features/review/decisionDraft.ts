import type { CaseDetail, DecisionRule, SanctionInput } from '@/api/generated/api.schemas';

export interface DecisionDraft {
  rule: DecisionRule;
  sanction: SanctionInput | undefined;
  note: string;
}

function suggestSanction({
  author,
  signals,
  isQuarantined,
}: CaseDetail): SanctionInput | undefined {
  if (author.isStaff) return undefined;
  if (isQuarantined) return { kind: 'ban' };
  // Someone who writes of harming themselves needs support, not a penalty.
  return signals.mentionsSelfHarm ? undefined : author.suggestedSanction;
}

/** What Remove sends if the reviewer changes nothing. */
export function createDecisionDraft(detail: CaseDetail): DecisionDraft {
  return { rule: detail.category ?? 'harassment', sanction: suggestSanction(detail), note: '' };
}

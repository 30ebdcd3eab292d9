import type { FanGroupSummary, GroupActivitySide, GroupRole } from '@/api/generated/api.schemas';
import { i18n } from '@/i18n';
import { formatCompactNumber, getFirstName } from '@/lib/format';

export function getGroupName({ name, star }: FanGroupSummary): string {
  return name ?? i18n.t('fanGroups:defaultName', { name: getFirstName(star.displayName) });
}

export function formatMemberCount(count: number): string {
  return i18n.t('fanGroups:memberCount', { count, formattedCount: formatCompactNumber(count) });
}

/** The stance in a debate, and the group's name in a competition. */
export const getSideName = (side: GroupActivitySide) => side.stance || getGroupName(side.group);

export const isModerator = (role: GroupRole) => role === 'star' || role === 'staff';
export const canPost = (role: GroupRole) => role === 'star' || role === 'member';

/** Whole percentages that add up to 100, and that are equal only when the counts are. */
export function getVotePercentages(votesA: number, votesB: number): [number, number] {
  if (votesA === votesB) return [50, 50];
  const roundedPercentage = Math.round((votesA / (votesA + votesB)) * 100);
  const percentageA =
    votesA > votesB ? Math.max(51, roundedPercentage) : Math.min(49, roundedPercentage);
  return [percentageA, 100 - percentageA];
}

import { useQuery } from '@tanstack/react-query';
import { getOwnRestrictions, listOwnDecisions } from '@/api/generated/sanctions';
import { usePagedQuery } from '@/api/usePagedQuery';

export const accountStatusKeys = {
  all: ['accountStatus'] as const,
  restrictions: () => [...accountStatusKeys.all, 'restrictions'] as const,
  decisions: () => [...accountStatusKeys.all, 'decisions'] as const,
};

export const useOwnRestrictions = () =>
  useQuery({ queryKey: accountStatusKeys.restrictions(), queryFn: () => getOwnRestrictions() });

export const useOwnDecisions = () =>
  usePagedQuery(accountStatusKeys.decisions(), (cursor) => listOwnDecisions({ cursor }));

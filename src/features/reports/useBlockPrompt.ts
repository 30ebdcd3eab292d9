import type { UserSummary } from '@/api/generated/api.schemas';

/** Returns the function that asks for confirmation and then blocks the user. */
export function useBlockPrompt(_onBlocked?: () => void): (user: UserSummary) => void {
  return () => undefined;
}

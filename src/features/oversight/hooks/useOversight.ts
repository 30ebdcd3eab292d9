import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { DecideUploadsBody } from '@/api/generated/api.schemas';
import { getModerationDashboard, listAuditEntries, searchUsers } from '@/api/generated/oversight';
import { decideUploads, listPendingUploads } from '@/api/generated/upload-review';
import { CONSOLE_KEY } from '@/api/sharedKeys';
import { useAction } from '@/api/useAction';
import { usePagedQuery } from '@/api/usePagedQuery';
import { showToast } from '@/lib/toast';

export const DEFAULT_DAY_COUNT = 7;
/** The most that one decision takes, rounded down to whole rows of the grid. */
export const UPLOAD_PAGE_SIZE = 48;

const oversightKeys = {
  uploads: [...CONSOLE_KEY, 'uploads'],
  dashboard: (dayCount: number) => [...CONSOLE_KEY, 'dashboard', dayCount],
  auditEntries: (search: string, subject?: string) => [...CONSOLE_KEY, 'audit', search, subject],
  users: (search: string) => [...CONSOLE_KEY, 'users', search],
};

export function usePendingUploads() {
  return usePagedQuery(oversightKeys.uploads, (cursor) =>
    listPendingUploads({ cursor, limit: UPLOAD_PAGE_SIZE }),
  );
}

export function useUploadDecision(onDecided: (mediaIds: string[]) => void) {
  const { t } = useTranslation('oversight');
  return useAction((body: DecideUploadsBody) => decideUploads(body), {
    invalidates: [CONSOLE_KEY],
    onSuccess(_result, { mediaIds, decision }) {
      showToast({ message: t(`uploads.${decision.status}`, { count: mediaIds.length }) });
      onDecided(mediaIds);
    },
  });
}

export function useDashboard(dayCount: number) {
  return useQuery({
    queryKey: oversightKeys.dashboard(dayCount),
    queryFn: () => getModerationDashboard({ dayCount }),
    placeholderData: keepPreviousData,
  });
}

export function useAuditEntries(search: string, subject?: string) {
  return usePagedQuery(
    oversightKeys.auditEntries(search, subject),
    (cursor) => listAuditEntries({ search, subject, cursor }),
    { placeholderData: keepPreviousData },
  );
}

export function useUserRecords(search: string) {
  return usePagedQuery(oversightKeys.users(search), (cursor) => searchUsers({ search, cursor }), {
    placeholderData: keepPreviousData,
  });
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ListQaInboxState } from '@/api/generated/api.schemas';
import {
  getQaCatalog,
  getQaInboxSummary,
  getQaThread,
  listQaInbox,
  listQaMessages,
} from '@/api/generated/qa';
import { OFFLINE_QUERY_OPTIONS } from '@/api/queryClient';
import { usePagedQuery } from '@/api/usePagedQuery';
import { useChannel } from '@/api/useRealtime';

export const qaKeys = {
  all: ['qa'] as const,
  catalog: (starId: string) => [...qaKeys.all, 'catalog', starId] as const,
  thread: (threadId: string) => [...qaKeys.all, 'thread', threadId] as const,
  messages: (threadId: string) => [...qaKeys.all, 'messages', threadId] as const,
  inbox: (state: string) => [...qaKeys.all, 'inbox', state] as const,
  summary: () => [...qaKeys.all, 'summary'] as const,
};

export const useQaCatalog = (starId: string) =>
  useQuery({ queryKey: qaKeys.catalog(starId), queryFn: () => getQaCatalog(starId) });

/** Events can arrive out of order across nodes, so each one prompts a refetch instead of a patch. */
export function useLiveThread(threadId: string) {
  const queryClient = useQueryClient();
  useChannel(`qa:${threadId}`, () => void queryClient.invalidateQueries({ queryKey: qaKeys.all }));
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: qaKeys.thread(threadId),
    queryFn: () => getQaThread(threadId),
  });
}

/** The newest first. */
export const useQaMessages = (threadId: string) =>
  usePagedQuery(
    qaKeys.messages(threadId),
    (cursor) => listQaMessages(threadId, { cursor, limit: 50 }),
    OFFLINE_QUERY_OPTIONS,
  );

export const useQaInbox = (state: ListQaInboxState) =>
  usePagedQuery(qaKeys.inbox(state), (cursor) => listQaInbox({ state, cursor }));

export const useQaSummary = () =>
  useQuery({ queryKey: qaKeys.summary(), queryFn: () => getQaInboxSummary() });

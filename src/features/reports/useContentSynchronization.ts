import { useQueryClient } from '@tanstack/react-query';
import { useChannel } from '@/api/useRealtime';
import { useAccount } from '@/stores/authStore';

const MODERATION_CHANNEL = 'moderation:00000000-0000-0000-0000-000000000000';

/** Refetches the queries that hold an item as soon as moderation hides or removes it. */
export function useContentSynchronization(): void {
  const queryClient = useQueryClient();
  const isActive = useAccount().accountStatus === 'active';
  useChannel(isActive ? MODERATION_CHANNEL : null, (event) => {
    if (event.type !== 'content_withdrawn') return;
    void queryClient.invalidateQueries({
      predicate: (query) => JSON.stringify(query.state.data ?? null).includes(event.targetId),
    });
  });
}

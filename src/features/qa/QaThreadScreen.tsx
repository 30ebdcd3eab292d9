import { useLocalSearchParams } from 'expo-router';
import { QueryScreen } from '@/components/ui/Screen';
import { useAccount } from '@/stores/authStore';
import { FanThread } from './components/FanThread';
import { StarThread } from './components/StarThread';
import { useLiveThread } from './hooks/useQa';

export function QaThreadScreen() {
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  const account = useAccount();
  return (
    <QueryScreen query={useLiveThread(threadId)} skeleton={{ heights: [76, 64, 88] }}>
      {(thread) =>
        thread.star.id === account.id ? (
          <StarThread thread={thread} />
        ) : (
          <FanThread thread={thread} />
        )
      }
    </QueryScreen>
  );
}

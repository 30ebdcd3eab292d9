import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/stores/authStore';
import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';
import { VStack } from './ui/Stack';

/** Renders `children` for a verified star, and otherwise says why the tool is closed. */
export function VerifiedStarGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { role, starStatus } = useAccount();
  if (role === 'star') return children;

  const isPending = starStatus === 'pending';
  return (
    <Screen glow="warning">
      <VStack isFlexible justify="center">
        <EmptyState
          icon={Hourglass}
          title={t(isPending ? 'errors.star_not_verified' : 'starGate.title')}
          message={t(isPending ? 'starGate.pendingMessage' : 'starGate.message')}
          action={{
            label: t(isPending ? 'starGate.pendingAction' : 'starGate.action'),
            onPress: () => router.push('/apply'),
          }}
        />
      </VStack>
    </Screen>
  );
}

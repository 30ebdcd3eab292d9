import { router, Stack } from 'expo-router';
import { useEffect } from 'react';
import { useLiveSession } from '@/features/auth/hooks/useLiveSession';
import { useNotificationDelivery } from '@/features/notifications/hooks/useNotificationDelivery';
import { usePurchaseSynchronization } from '@/features/payments/hooks/usePurchaseSynchronization';
import { useContentSynchronization } from '@/features/reports/useContentSynchronization';
import { useAuthStore } from '@/stores/authStore';
import { STACK_OPTIONS } from './stackOptions';

export function SignedInLayout() {
  useLiveSession();
  useNotificationDelivery();
  usePurchaseSynchronization();
  useContentSynchronization();

  useEffect(() => {
    const { pendingPath } = useAuthStore.getState();
    if (pendingPath === null) return;
    // The navigator registers its routes after this effect has run.
    const timer = setTimeout(() => {
      useAuthStore.setState({ pendingPath: null });
      router.push(pendingPath);
    });
    return () => clearTimeout(timer);
  }, []);

  return <Stack screenOptions={STACK_OPTIONS} />;
}

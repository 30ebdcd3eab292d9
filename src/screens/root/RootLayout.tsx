import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { fontAssets } from '@/constants/fontAssets';
import { usePendingLink } from '@/features/auth/hooks/usePendingLink';
import { useAuthStore } from '@/stores/authStore';
import { AppProviders } from './AppProviders';
import { STACK_OPTIONS } from './stackOptions';

function useSessionStage() {
  return useAuthStore(({ token, account }) => {
    if (token === undefined) return 'loading';
    if (token === null || !account) return 'signedOut';
    if (account.deletionRequestedAt !== null) return 'deletionScheduled';
    return account.isOnboarded ? 'signedIn' : 'onboarding';
  });
}

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const stage = useSessionStage();
  const isReady = stage !== 'loading' && (areFontsLoaded || fontError !== null);
  usePendingLink(stage === 'signedOut');
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <ThemeProvider value={DarkTheme}>
      <StatusBar style="light" />
      <AppProviders>
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Protected guard={stage === 'signedIn'}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'signedOut'}>
            <Stack.Screen name="(auth)/welcome" />
            <Stack.Screen name="(auth)/code" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'onboarding'}>
            <Stack.Screen name="(auth)/onboarding" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'deletionScheduled'}>
            <Stack.Screen name="(auth)/deletion-scheduled" />
          </Stack.Protected>
        </Stack>
      </AppProviders>
    </ThemeProvider>
  );
}

import { focusManager, onlineManager } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';
import { configureApiClient } from '@/api/client';
import { endSession, restoreSession } from '@/features/auth/session';
import {
  EntryExtensionsContext,
  type EntryExtensions,
} from '@/screens/root/EntryExtensionsContext';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { useAuthStore } from '@/stores/authStore';

export function registerApp(services: Services, extensions: EntryExtensions = {}): void {
  void preventAutoHideAsync();
  configureApiClient({
    baseUrl: services.apiBaseUrl,
    getToken: () => useAuthStore.getState().token ?? null,
    onUnauthorized: () => void endSession(services),
  });
  onlineManager.setEventListener(services.watchConnectivity);
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  void restoreSession(services);

  const routes = require.context('../app');
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <EntryExtensionsContext value={extensions}>
        <ExpoRoot context={routes} />
      </EntryExtensionsContext>
    </ServicesContext>
  ));
}

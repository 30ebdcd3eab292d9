import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import AxiosMockAdapter from 'axios-mock-adapter';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { httpClient } from '@/api/client';
import type { Account } from '@/api/generated/api.schemas';
import { realtimeClient, type ClientEvent } from '@/api/realtimeClient';
import { DialogHost } from '@/components/ui/DialogHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { ReportSheetHost } from '@/features/reports/ReportSheetHost';
import { TextWarningPrompt } from '@/features/text-check/TextWarningPrompt';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { useAuthStore } from '@/stores/authStore';
import { resetUserStores } from '@/stores/createUserStore';
import { useDialogStore } from '@/stores/dialogStore';
import { createAccount } from './factories';
import { createFakeServices } from './fakeServices';

/** Answers HTTP at the axios adapter. A request without a handler gets 404. */
export const mockApi = new AxiosMockAdapter(httpClient);

const eventListeners = new Set<(event: ClientEvent) => void>();
jest.spyOn(realtimeClient, 'subscribe').mockImplementation((listener) => {
  eventListeners.add(listener);
  return () => eventListeners.delete(listener);
});

beforeEach(() => {
  jest.clearAllMocks();
  mockApi.reset();
  onlineManager.setOnline(true);
  resetUserStores();
  useDialogStore.setState({ confirmation: null, menu: null });
});

export const emitRealtimeEvent = (event: ClientEvent) =>
  act(() => eventListeners.forEach((listener) => listener(event)));

export const setOnline = (isOnline: boolean) => act(() => onlineManager.setOnline(isOnline));

interface RenderOptions {
  account?: Partial<Account>;
  params?: Record<string, string>;
  services?: Services;
}

export function renderScreen(
  screen: ReactElement,
  { account, params = {}, services = createFakeServices() }: RenderOptions = {},
) {
  useAuthStore.setState({ token: 'token-1', account: createAccount(account) });
  jest.mocked(useLocalSearchParams).mockReturnValue(params);
  // An infinite `gcTime` starts no timer that would outlive the test.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        {screen}
        <ReportSheetHost />
        <TextWarningPrompt />
        <DialogHost />
        <ToastHost />
      </QueryClientProvider>
    </ServicesContext>,
  );
  return { services };
}

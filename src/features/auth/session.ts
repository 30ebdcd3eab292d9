import { getLocales } from 'expo-localization';
import type { Account, SignInResult } from '@/api/generated/api.schemas';
import { revokeCurrentSession } from '@/api/generated/auth';
import { getAccount } from '@/api/generated/profiles';
import { persistOptions, queryClient } from '@/api/queryClient';
import { setLanguage, type Language } from '@/i18n';
import { setFormatCurrency } from '@/lib/format';
import type { Services } from '@/services/types';
import { useAuthStore } from '@/stores/authStore';
import { resetUserStores } from '@/stores/createUserStore';

export const getDeviceLanguage = (): Language =>
  getLocales()[0].languageCode === 'es' ? 'es' : 'en';

function applyAccountSettings(account: Account | null): void {
  setLanguage(account?.language ?? getDeviceLanguage());
  if (account) setFormatCurrency(account.currency);
}

/** Keeps the stored account when the server cannot be reached. */
export async function refreshAccount(): Promise<void> {
  const { token } = useAuthStore.getState();
  const account = await getAccount().catch(() => undefined);
  if (account && useAuthStore.getState().token === token) useAuthStore.setState({ account });
}

export async function restoreSession(services: Services): Promise<void> {
  useAuthStore.subscribe(({ account }) => applyAccountSettings(account));
  // The keychain can be unreadable, for example after a restore onto another device.
  const [token] = await Promise.all([
    services.tokenStorage.getToken().catch(() => null),
    useAuthStore.persist.rehydrate(),
  ]);
  useAuthStore.setState({ token });
  if (token !== null) await refreshAccount();
}

async function clearUserData(services: Services): Promise<void> {
  queryClient.clear();
  resetUserStores();
  await Promise.all([
    persistOptions.persister.removeClient(),
    services.files.clearCache(),
    services.notifier.clearMessages(),
  ]);
}

export async function startSession(
  services: Services,
  { token, user }: SignInResult,
): Promise<void> {
  await clearUserData(services);
  await services.tokenStorage.setToken(token);
  useAuthStore.setState({ token, account: user });
}

/** Forgets the session on this device, with every cache and draft. */
export async function endSession(services: Services): Promise<void> {
  useAuthStore.setState({ token: null });
  await services.tokenStorage.deleteToken();
  await clearUserData(services);
}

/** Also works offline; the token then stays listed under the account's signed-in devices. */
export async function signOut(services: Services): Promise<void> {
  revokeCurrentSession().catch(() => undefined);
  await endSession(services);
}

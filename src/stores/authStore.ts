import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Account } from '@/api/generated/api.schemas';

interface AuthState {
  /** `undefined` until it has been read from secure storage. */
  token: string | null | undefined;
  /** Stays in memory after signing out, so that screens can unmount without it vanishing. */
  account: Account | null;
  /** The route to open once the user is signed in and onboarded. */
  pendingPath: string | null;
}

export const useAuthStore = create<AuthState>()(
  persist((): AuthState => ({ token: undefined, account: null, pendingPath: null }), {
    name: 'account',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ token, account }) => ({ account: token === null ? null : account }),
    skipHydration: true,
  }),
);

export const setAccount = (account: Account) => useAuthStore.setState({ account });

export function useAccount(): Account {
  const account = useAuthStore((state) => state.account);
  if (!account) throw new Error('useAccount was called before sign-in');
  return account;
}

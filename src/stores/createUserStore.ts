import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const resetFunctions = new Set<() => void>();

/** A store that survives a restart and is emptied on sign-out. `name` is its storage key. */
export function createUserStore<State extends object>(name: string, initialState: State) {
  const store = create<State>()(
    persist(() => initialState, { name, storage: createJSONStorage(() => AsyncStorage) }),
  );
  resetFunctions.add(() => store.setState(initialState, true));
  return store;
}

export function resetUserStores(): void {
  resetFunctions.forEach((resetStore) => resetStore());
}

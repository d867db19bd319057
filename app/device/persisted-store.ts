import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

interface PersistedStoreOptions<State> {
  /** The storage key. */
  name: string;
  /** Increment it, and supply `migrate`, when a stored field changes its shape. A new field needs neither. */
  version: number;
  initialState: State;
  /** Uses the storage from `setSecureStorage` in place of AsyncStorage. */
  isSecure?: boolean;
  migrate?: (storedState: unknown, storedVersion: number) => State;
}

const hydrations: Promise<void>[] = [];

// Stores are created on import, before the entry point supplies the secure storage.
let secureStorage: StateStorage | undefined;
const deferredHydrations: (() => void)[] = [];
const secureStorageProxy: StateStorage = {
  getItem: (key) => secureStorage?.getItem(key) ?? null,
  setItem: (key, value) => secureStorage?.setItem(key, value),
  removeItem: (key) => secureStorage?.removeItem(key),
};

/** Creates a zustand store that is restored at start and saved on every change. */
export function createPersistedStore<State>({
  initialState,
  isSecure = false,
  ...options
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      ...options,
      storage: createJSONStorage(() => (isSecure ? secureStorageProxy : AsyncStorage)),
      skipHydration: true,
    }),
  );

  async function restoreState(): Promise<void> {
    await store.persist.rehydrate();
    if (store.persist.hasHydrated() || AppState.currentState !== 'background') return;
    // iOS refuses reads until the first unlock. The initial state would overwrite the stored one at its next change.
    await waitForForeground();
    await store.persist.rehydrate();
  }

  const hydrateStore = (): void => void hydrations.push(restoreState());
  if (isSecure && !secureStorage) deferredHydrations.push(hydrateStore);
  else hydrateStore();
  return store;
}

/** Sets the storage of the secure stores, and starts to restore them. */
export function setSecureStorage(storage: StateStorage): void {
  secureStorage = storage;
  deferredHydrations.splice(0).forEach((hydrateStore) => hydrateStore());
}

/** Resolves when every store created so far is restored. An unreadable store keeps its initial state. */
export async function waitForPersistedStores(): Promise<void> {
  await Promise.all(hydrations);
}

/** True if the AsyncStorage store `name` was never saved. An unreadable store is not absent. */
export function isStoreAbsent(name: string): Promise<boolean> {
  return AsyncStorage.getItem(name).then(
    (json) => json === null,
    () => false,
  );
}

function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

import AsyncStorage from '@react-native-async-storage/async-storage';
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
  const hydrateStore = (): void => void hydrations.push(Promise.resolve(store.persist.rehydrate()));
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

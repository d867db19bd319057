import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychain } from './mocks/secure-store';
import { stores } from './mocks/zustand';

/** Returns every store and both storages to the state of a new installation. */
export async function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
  keychain.clear();
  await AsyncStorage.clear();
}

/** Leaves in the stores only what they persisted, as a new process has it. */
export async function reloadStores() {
  const { entries, keychainEntries } = await readStorages();
  await resetStores();
  await AsyncStorage.multiSet(entries);
  for (const [key, value] of keychainEntries) keychain.set(key, value);
  for (const store of stores) await store.persist?.rehydrate();
}

/** Returns all that the app has saved on the phone, as one text. */
export async function readStoredText() {
  return JSON.stringify(await readStorages());
}

async function readStorages() {
  return {
    entries: await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    keychainEntries: [...keychain],
  };
}

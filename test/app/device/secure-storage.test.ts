import { keychainStorage } from '@egx/app/device/secure-storage';
import * as SecureStore from 'expo-secure-store';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

it('writes an item that stays on this device', async () => {
  jest.spyOn(SecureStore, 'setItemAsync');
  await keychainStorage.setItem('session', 'secret');
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', 'secret', OPTIONS);
});

it('reads an item', async () => {
  jest.spyOn(SecureStore, 'getItemAsync').mockResolvedValueOnce('secret');
  expect(await keychainStorage.getItem('session')).toBe('secret');
});

it('deletes an item', async () => {
  jest.spyOn(SecureStore, 'deleteItemAsync');
  await keychainStorage.removeItem('session');
  expect(SecureStore.deleteItemAsync).toHaveBeenLastCalledWith('session', OPTIONS);
});

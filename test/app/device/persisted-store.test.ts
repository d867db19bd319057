import { createPersistedStore, waitForPersistedStores } from '@egx/app/device/persisted-store';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { delay } from 'es-toolkit';
import { setAppState } from '../support/phone';

const OPTIONS = { name: 'example', version: 1, initialState: { count: 0, label: 'initial' } };

async function openStore(options = OPTIONS) {
  const store = createPersistedStore(options);
  await waitForPersistedStores();
  return store;
}

beforeEach(() => AsyncStorage.clear());

it('restores the state of the previous run', async () => {
  (await openStore()).setState({ count: 3 });
  expect((await openStore()).getState().count).toBe(3);
});

it('gives a new field its initial value', async () => {
  await AsyncStorage.setItem('example', JSON.stringify({ state: { count: 3 }, version: 1 }));
  expect((await openStore()).getState()).toEqual({ count: 3, label: 'initial' });
});

it('migrates the state of an older version', async () => {
  (await openStore()).setState({ count: 3 });
  const store = await openStore({
    ...OPTIONS,
    version: 2,
    migrate: (state) => ({ count: state.count * 10 }),
  });
  expect(store.getState().count).toBe(30);
});

it('starts with the initial state when the stored value is not JSON', async () => {
  await AsyncStorage.setItem('example', '{"state":');
  expect((await openStore()).getState()).toEqual(OPTIONS.initialState);
});

it('reads again in the foreground after a read failed in the background', async () => {
  (await openStore()).setState({ count: 3 });
  await setAppState('background');
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Failed to read storage file.'));
  const opening = openStore();
  await delay(0);
  await setAppState('active');
  expect((await opening).getState().count).toBe(3);
});

it('restores a secure store that was created before its storage was set', async () => {
  jest.resetModules();
  const freshModule = jest.requireActual('@egx/app/device/persisted-store');
  const store = freshModule.createPersistedStore({ ...OPTIONS, isSecure: true });

  freshModule.setSecureStorage({ getItem: async () => JSON.stringify({ state: { count: 3 }, version: 1 }) });
  await freshModule.waitForPersistedStores();
  expect(store.getState().count).toBe(3);
});

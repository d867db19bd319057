import { waitForPersistedStores } from '@egx/app/device/persisted-store';
import { createCacheStore } from '@egx/app/stores/cache-store';
import AsyncStorage from '@react-native-async-storage/async-storage';

const QUERY = '{ companies { ...Name } } fragment Name on Company { id }';

async function restoreStore(query) {
  const store = createCacheStore('sample', query, { data: null });
  await waitForPersistedStores();
  return store;
}

beforeEach(async () => (await restoreStore(QUERY)).setState({ data: 'saved' }));

it('restores the data of the same query', async () => {
  expect((await restoreStore(QUERY)).getState().data).toBe('saved');
});

it('starts empty when a fragment selects another field', async () => {
  expect((await restoreStore(QUERY.replace('{ id }', '{ id symbol }'))).getState().data).toBeNull();
});

it('starts empty when the stored text is truncated', async () => {
  await AsyncStorage.setItem('cache/sample', '{"state":');
  expect((await restoreStore(QUERY)).getState().data).toBeNull();
});

import { deleteSharedFiles, shareJsonFile } from '@egx/app/device/share-file';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

it('shares a file with the latest content', async () => {
  await shareJsonFile('data.json', '{"name":"first"}');
  await shareJsonFile('data.json', '{"name":"منى"}');
  expect(await getSharedFile().text()).toBe('{"name":"منى"}');
});

it('deletes the shared files', async () => {
  await shareJsonFile('data.json', '{}');
  deleteSharedFiles();
  expect(getSharedFile().exists).toBe(false);
});

it('has nothing to delete a second time', () => {
  deleteSharedFiles();
  expect(deleteSharedFiles).not.toThrow();
});

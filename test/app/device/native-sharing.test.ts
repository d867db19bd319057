import { nativeSharing } from '@egx/app/device/native-sharing';
import { File } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));

const { deleteSharedFiles, shareJsonFile, shareText, takeIncomingText } = nativeSharing;
const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

it('shares a text and its link as one message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await shareText('Title\nhttps://api.example/event/1');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Title\nhttps://api.example/event/1' });
});

it('shares a file with the latest content', async () => {
  await shareJsonFile('data.json', '{"name":"first"}');
  await shareJsonFile('data.json', '{"name":"منى"}');
  expect(await getSharedFile().text()).toBe('{"name":"منى"}');
});

it("takes only the text of an incoming share, and erases the system's copy", () => {
  getSharedPayloads.mockReturnValue([
    { shareType: 'text', value: 'Fawry pays EGP 2' },
    { shareType: 'image', value: 'file:///chart.png' },
  ]);
  expect(takeIncomingText()).toBe('Fawry pays EGP 2');
  expect(clearSharedPayloads).toHaveBeenCalled();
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

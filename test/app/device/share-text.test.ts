import { shareText } from '@egx/app/device/share-text';
import { Share } from 'react-native';

it('passes the text to the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await shareText('Title\nhttps://api.example/event/1');
  expect(share).toHaveBeenCalledWith({ message: 'Title\nhttps://api.example/event/1' });
});

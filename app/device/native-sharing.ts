import { Directory, File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from './sharing';

export const nativeSharing: Sharing = { shareText, shareJsonFile, takeIncomingText, deleteSharedFiles };

/** A link must be part of `text`, because Android ignores a separate `url`. */
async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

/** The file stays afterwards, since an Android app may read it after the sheet closes. */
async function shareJsonFile(fileName: string, json: string): Promise<void> {
  const file = new File(getSharedDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** The payloads are not resolved, which would fetch a shared link. On iOS they stay on disk until they are cleared. */
function takeIncomingText(): string {
  const payloads = getSharedPayloads();
  clearSharedPayloads();
  return payloads
    .filter(({ shareType }) => shareType === 'text' || shareType === 'url')
    .map(({ value }) => value)
    .join('\n');
}

function deleteSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

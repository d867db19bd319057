import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet. The file stays afterwards, since an Android app may read it after the sheet closes. */
export async function shareJsonFile(fileName: string, json: string): Promise<void> {
  const file = new File(getSharedDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export function deleteSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

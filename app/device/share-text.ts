import { Share } from 'react-native';

export type ShareOutcome = 'offered' | 'copied';

/** Opens the share sheet. The link is part of `text`, because Android ignores a separate `url`. */
export async function shareText(text: string): Promise<ShareOutcome> {
  await Share.share({ message: text });
  return 'offered';
}

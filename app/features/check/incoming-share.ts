import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../../services';
import { setCheckedMessage } from '../../stores/checked-message';

/** expo-sharing opens this link when another app shares to this one. The content is not in the link. */
const SHARE_LINK = /^[\w.+-]+:\/\/expo-sharing\/?$/;

export function redirectIncomingShare({ path }: { path: string }): string {
  return SHARE_LINK.test(path) ? '/check' : path;
}

/** Checks the text that opened this screen, and any text that is shared while it is open. */
export function useIncomingShare(): void {
  const { sharing } = useServices();
  useEffect(() => {
    function receiveShare(): void {
      const text = sharing.takeIncomingText();
      if (text) setCheckedMessage(text);
    }
    receiveShare();
    const subscription = Linking.addEventListener('url', receiveShare);
    return () => subscription.remove();
  }, [sharing]);
}

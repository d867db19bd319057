import { router } from 'expo-router';
import { setCheckedMessage } from '../stores/checked-message';

/** Opens the answer to `text`, or an empty form without it. */
export function openMessageCheck(text = ''): void {
  setCheckedMessage(text);
  router.push('/check', { dangerouslySingular: true });
}

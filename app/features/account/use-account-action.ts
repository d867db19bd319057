import { useState } from 'react';
import { Keyboard } from 'react-native';
import { describeRequestError } from '../../api/errors';
import { showToast } from '../../ui/toast';
import { API_ERROR_MESSAGES } from './error-messages';

/** Runs a request that has no form, one at a time, and reports its failure in a toast. */
export function useAccountAction(
  sendRequest: () => Promise<void>,
): [isPending: boolean, runAction: () => void] {
  const [isPending, setIsPending] = useState(false);

  function runAction(): void {
    if (isPending) return;
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    setIsPending(true);
    void sendRequest()
      .catch((error: unknown) => showToast({ message: describeRequestError(error, API_ERROR_MESSAGES) }))
      .finally(() => setIsPending(false));
  }

  return [isPending, runAction];
}

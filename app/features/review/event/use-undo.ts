import { useLingui } from '@lingui/react/macro';
import { useClient } from 'urql';
import { showToast } from '../../../ui/toast';
import { describeSaveError } from '../use-editor-mutation';
import { UndoEventActionMutation } from './mutations';
import { getEventVersion, isReviewEvent, type LoadedEvent } from './review-event';

/** Returns a function that undoes the last action on an event. It reports in a toast, so it can outlive its screen. */
export function useUndo(): (event: LoadedEvent) => Promise<void> {
  const { t } = useLingui();
  const client = useClient();
  return async (event) => {
    if (!isReviewEvent(event)) return;
    const { error } = await client.mutation(UndoEventActionMutation, { event: getEventVersion(event) });
    showToast({ message: error ? describeSaveError(error) : t`The change is undone.` });
  };
}

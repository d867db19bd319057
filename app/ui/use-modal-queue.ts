import { useEffect, useId } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

/** Covers the dismissal animation. `onDismiss` cannot replace it: a modal that unmounts while open never calls it. */
const IOS_DISMISSAL_MS = 500;

const useQueueStore = create(() => ({ modalIds: [] as string[], isDismissing: false }));

/**
 * Returns whether the caller's modal may be visible. iOS refuses to present a modal while another one is presented,
 * and React Native does not retry, so open modals are shown one at a time.
 */
export function useModalQueue(isOpen: boolean): boolean {
  const modalId = useId();
  const isFirst = useQueueStore(({ modalIds, isDismissing }) => modalIds[0] === modalId && !isDismissing);

  useEffect(() => {
    if (!isOpen) return;
    useQueueStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () => dequeueModal(modalId);
  }, [isOpen, modalId]);

  return isOpen && isFirst;
}

function dequeueModal(modalId: string): void {
  const { modalIds, isDismissing } = useQueueStore.getState();
  if (Platform.OS === 'ios' && modalIds[0] === modalId && !isDismissing) {
    useQueueStore.setState({ isDismissing: true });
    setTimeout(() => useQueueStore.setState({ isDismissing: false }), IOS_DISMISSAL_MS);
  }
  useQueueStore.setState({ modalIds: modalIds.filter((id) => id !== modalId) });
}

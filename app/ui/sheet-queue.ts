import { useEffect, useEffectEvent, useId } from 'react';
import { create } from 'zustand';

interface QueuedSheet {
  id: string;
  closeSheet: () => void;
}

const useQueueStore = create(() => ({ sheets: [] as QueuedSheet[] }));

/** Returns whether the caller's sheet is first in the queue. Stacked sheets would be dismissed together. */
export function useSheetQueue(isQueued: boolean, onClose: () => void): boolean {
  const id = useId();
  const handleClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!isQueued) return;
    const sheet: QueuedSheet = { id, closeSheet: () => handleClose() };
    useQueueStore.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
    return () =>
      useQueueStore.setState(({ sheets }) => ({ sheets: sheets.filter((other) => other !== sheet) }));
  }, [isQueued, id]);

  return useQueueStore(({ sheets }) => sheets[0]?.id === id);
}

/** Call it when a push or a link opens a screen, which a sheet would cover. */
export function closeSheets(): void {
  useQueueStore.getState().sheets.forEach(({ closeSheet }) => closeSheet());
}

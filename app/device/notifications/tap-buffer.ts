import { parsePushData, type PushData } from '@egx/rules/alerts';
import type { Notifications } from './notifications';

export interface TapBuffer extends Pick<Notifications, 'onTap' | 'getPendingTap'> {
  /** `deliveryId` identifies one arrival of a push. A tap that starts the app can be reported twice with it. */
  reportTap: (deliveryId: unknown, data: unknown) => void;
}

/** Holds the latest tap until the navigator has mounted and subscribed. */
export function createTapBuffer(): TapBuffer {
  let activeListener: ((data: PushData) => void) | null = null;
  let pendingData: PushData | null = null;
  let lastDeliveryId: unknown = null;

  function flushPendingTap(): void {
    if (!activeListener || !pendingData) return;
    activeListener(pendingData);
    pendingData = null;
  }

  return {
    reportTap(deliveryId, data) {
      if (deliveryId === lastDeliveryId) return;
      lastDeliveryId = deliveryId;
      pendingData = parsePushData(data);
      flushPendingTap();
    },
    getPendingTap: () => pendingData,
    onTap(listener) {
      activeListener = listener;
      flushPendingTap();
      return () => {
        activeListener = null;
      };
    },
  };
}

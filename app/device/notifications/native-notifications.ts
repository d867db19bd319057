import { setNotificationHandler } from 'expo-notifications';
import { createExpoAdapter } from './expo-adapter';
import type { Notifications } from './notifications';
import { createTapBuffer } from './tap-buffer';

/** The iOS adapter. The system displays a push in every app state, and replaces one with the same collapse id. */
export function createNativeNotifications(): Notifications {
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  return createExpoAdapter(createTapBuffer());
}

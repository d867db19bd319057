import type { NotificationPermission } from '@egx/app/device/notifications/notifications';
import { createTapBuffer } from '@egx/app/device/notifications/tap-buffer';
import { createPersistedStore } from '@egx/app/device/persisted-store';
import type { PushNotification } from '@egx/rules/alerts';
import { create } from 'zustand';

// The state that a phone's operating system would hold.

export const usePermissionStore = createPersistedStore<{ permission: NotificationPermission }>({
  name: 'dev-notification-permission',
  version: 1,
  initialState: { permission: 'requestable' },
});

/** `onAnswer` is set while the dialog is open. */
export const usePermissionDialog = create<{
  onAnswer: ((permission: NotificationPermission) => void) | null;
}>(() => ({
  onAnswer: null,
}));

/** Newest first. */
export const useBanners = create<{ banners: PushNotification[] }>(() => ({ banners: [] }));

export const tapBuffer = createTapBuffer();

export function removeBanner(id: string): void {
  useBanners.setState(({ banners }) => ({ banners: banners.filter((banner) => banner.id !== id) }));
}

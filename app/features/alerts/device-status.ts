import { create } from 'zustand';
import type { NotificationPermission, Notifications } from '../../device/notifications/notifications';

interface DeviceStatus {
  /** Null until the first check has finished. */
  permission: NotificationPermission | null;
  /** The last request for a push token failed, as it does on a phone without Google Play services. */
  hasTokenError: boolean;
}

export const useDeviceStatus = create<DeviceStatus>(() => ({ permission: null, hasTokenError: false }));

export async function refreshPermission(notifications: Notifications): Promise<NotificationPermission> {
  const permission = await notifications.getPermission();
  useDeviceStatus.setState({ permission });
  return permission;
}

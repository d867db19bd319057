import type { Notifications, PushDevice } from '@egx/app/device/notifications/notifications';
import { createPersistedStore } from '@egx/app/device/persisted-store';
import type { PushNotification } from '@egx/rules/alerts';
import { SECOND_MS } from '@egx/rules/durations';
import { once } from 'es-toolkit';
import { Platform } from 'react-native';
import { getPushSocketUrl } from './api-url';

const RECONNECT_DELAY_MS = 2 * SECOND_MS;

const useTokenStore = createPersistedStore<{ pushToken: string | null }>({
  name: 'dev-push-token',
  version: 1,
  initialState: { pushToken: null },
});

/** The first call of `getDevice` connects to `dev/stand-ins/socket-sender.ts`. */
export function createSocketDevice(
  onPush: (notification: PushNotification) => void,
): Pick<Notifications, 'getDevice' | 'unregisterDevice'> {
  let isRegistered = false;
  const connectDevice = once((): PushDevice => {
    // `crypto.randomUUID` is missing on a page that `--lan` serves over plain HTTP.
    const pushToken = useTokenStore.getState().pushToken ?? `dev-${Math.random().toString(36).slice(2)}`;
    useTokenStore.setState({ pushToken });
    connectSocket(pushToken, (notification) => {
      if (isRegistered) onPush(notification);
    });
    return { pushToken, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  });
  return {
    getDevice() {
      isRegistered = true;
      return Promise.resolve(connectDevice());
    },
    unregisterDevice() {
      isRegistered = false;
      return Promise.resolve();
    },
  };
}

function connectSocket(pushToken: string, onPush: (notification: PushNotification) => void): void {
  const socket = new WebSocket(`${getPushSocketUrl()}/?token=${pushToken}`);
  socket.onmessage = ({ data }) => onPush(JSON.parse(data as string) as PushNotification);
  socket.onclose = () => setTimeout(() => connectSocket(pushToken, onPush), RECONNECT_DELAY_MS);
}

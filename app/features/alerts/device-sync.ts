import { getTokenFamily } from '@egx/rules/accounts';
import type { Client } from 'urql';
import { graphql } from '../../api/graphql';
import { runMutation } from '../../api/requests';
import { startSyncTask } from '../../api/sync-task';
import type { Notifications, PushDevice } from '../../device/notifications/notifications';
import { usePreferences } from '../../stores/preferences';
import { useSession, type Session } from '../../stores/session-store';
import { refreshPermission, useDeviceStatus } from './device-status';

const RegisterDeviceMutation = graphql(`
  mutation RegisterDevice($pushToken: String!, $platform: DevicePlatform!, $lang: Language!) {
    registerDevice(pushToken: $pushToken, platform: $platform, lang: $lang)
  }
`);

const UnregisterDeviceMutation = graphql(`
  mutation UnregisterDevice {
    unregisterDevice
  }
`);

/** Keeps the server's record of this phone current until the returned function is called. */
export function startDeviceSync(client: Client, notifications: Notifications): () => void {
  const task = startSyncTask(() => syncDevice(client, notifications));
  const stopFunctions = [
    task.stop,
    notifications.onTokenChange(task.requestRun),
    useSession.subscribe(({ session }, previous) => {
      if (getSessionKey(session) !== getSessionKey(previous.session)) task.requestRun();
    }),
    usePreferences.subscribe(({ language }, previous) => {
      if (language !== previous.language) task.requestRun();
    }),
    useDeviceStatus.subscribe(({ permission }, previous) => {
      if (previous.permission !== null && permission !== previous.permission) task.requestRun();
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

async function syncDevice(client: Client, notifications: Notifications): Promise<void> {
  const { session, pendingRevocations } = useSession.getState();
  if (!session) {
    // The server deletes a device with its session, and sends alerts to it until the revocation arrives.
    if (pendingRevocations.length > 0) await notifications.unregisterDevice();
  } else if ((await refreshPermission(notifications)) === 'granted') {
    const device = await getDevice(notifications);
    await runMutation(client, RegisterDeviceMutation, {
      ...device,
      lang: usePreferences.getState().language,
    });
  } else {
    // A provider accepts pushes that the phone will not display, and the inbox would list them as sent.
    await runMutation(client, UnregisterDeviceMutation, {});
  }
}

async function getDevice(notifications: Notifications): Promise<PushDevice> {
  try {
    const device = await notifications.getDevice();
    useDeviceStatus.setState({ hasTokenError: false });
    return device;
  } catch (error) {
    useDeviceStatus.setState({ hasTokenError: true });
    throw error;
  }
}

/** Changes with each sign-in, and not with a token refresh. */
function getSessionKey(session: Session | null): string | null {
  return session && getTokenFamily(session.refreshToken);
}
